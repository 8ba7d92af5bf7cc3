import { lightColors } from '@/theme/colors';

export const PAPER_SIZES = ['A4', 'Letter'] as const;

export type PaperSize = (typeof PAPER_SIZES)[number];

export const PAGE_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export const PAGE_MARGIN_PT = 42;

const PAGE_NUMBER_RULE = `@bottom-right {
  content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: ${lightColors.textTertiary};
}`;

/** Adds the page size, margins and page numbers as CSS, which is where Chromium takes them from. */
export function addPageRule(html: string, paperSize: PaperSize): string {
  const pageRule = `<style>@page { size: ${paperSize}; margin: ${PAGE_MARGIN_PT}pt; ${PAGE_NUMBER_RULE} }</style>`;
  return html.replace('</head>', `${pageRule}</head>`);
}
