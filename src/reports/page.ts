export const PAPER_SIZES = ['A4', 'Letter'] as const;

export type PaperSize = (typeof PAPER_SIZES)[number];

export const PAGE_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export const PAGE_MARGIN_PT = 42;

/** Adds the page size and margins as CSS, for renderers that take them from nowhere else. */
export function addPageRule(html: string, paperSize: PaperSize): string {
  const pageRule = `<style>@page{size:${paperSize};margin:${PAGE_MARGIN_PT}pt}</style>`;
  return html.replace('</head>', `${pageRule}</head>`);
}
