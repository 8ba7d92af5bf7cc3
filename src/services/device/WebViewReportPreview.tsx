import { WebView } from 'react-native-webview';

import type { ReportPreviewProps } from '../reports';

export function WebViewReportPreview({ html, title }: ReportPreviewProps) {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      javaScriptEnabled={false}
      // A URL outside the whitelist would open in the browser, so all pass it and are refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
    />
  );
}
