import { addPageRule } from '@/reports/page';
import type { ReportDocument, ReportPrinter } from '@/services/reports';

function openPrintDialog({ html, paperSize }: ReportDocument): Promise<void> {
  return new Promise((resolve) => {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = addPageRule(html, paperSize);
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

/** A browser makes a PDF only through its print dialog, so sharing opens that dialog too. */
export const browserReportPrinter: ReportPrinter = {
  printReport: openPrintDialog,
  shareReport: openPrintDialog,
};
