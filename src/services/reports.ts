import type { PaperSize } from '@/reports/page';

export interface ReportDocument {
  html: string;
  /** Includes the `.pdf` extension. */
  fileName: string;
  paperSize: PaperSize;
}

/** Both methods resolve if the user cancels, and reject if the PDF cannot be made. */
export interface ReportPrinter {
  shareReport: (report: ReportDocument) => Promise<void>;
  printReport: (report: ReportDocument) => Promise<void>;
}

export interface ReportPreviewProps {
  html: string;
  /** The accessible name of the preview. */
  title: string;
}
