import { useReducer } from 'react';
import { WebView } from 'react-native-webview';

import type { ReportPreviewProps } from '../reports';

export function WebViewReportPreview({ html, title }: ReportPreviewProps) {
  // The system may end the web view's process while the user shares to another app. The view then
  // stays blank until it is mounted again.
  const [mountCount, remount] = useReducer((count: number) => count + 1, 0);
  return (
    <WebView
      key={mountCount}
      aria-label={title}
      source={{ html }}
      javaScriptEnabled={false}
      // By default iOS turns numbers into telephone links.
      dataDetectorTypes={['none']}
      // A URL outside the whitelist would open in the browser, so all pass it and are refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onContentProcessDidTerminate={remount}
      onRenderProcessGone={remount}
    />
  );
}
