import type { ReportPreviewProps } from '@/services/reports';

export function IframeReportPreview({ html, title }: ReportPreviewProps) {
  return <iframe title={title} srcDoc={html} sandbox="" style={{ flex: 1, border: 0 }} />;
}
