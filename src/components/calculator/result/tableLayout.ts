import type { Table } from '@/calculators/core/result';
import type { Formatter } from '@/i18n/formatter';
import { estimateTextWidth } from '@/theme/estimateTextWidth';
import { iconSizes, spacing } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

export interface ColumnWidth {
  /** The width of the column's longest word or number. */
  minimum: number;
  /** The width at which no text of the column wraps. */
  preferred: number;
}

/** What a badge's icon and padding add to its text. */
const BADGE_WIDTH = iconSizes.small + spacing.xs + spacing.sm;

const WORD_BOUNDARY_PATTERN = / |(?=（)/;

function estimateWidth(text: string): number {
  return Math.ceil(estimateTextWidth(text, TEXT_VARIANTS.caption.style.fontSize));
}

function estimateCellWidth(text: string, hasBadge: boolean): ColumnWidth {
  const badgeWidth = hasBadge ? BADGE_WIDTH : 0;
  return {
    minimum: badgeWidth + Math.max(...text.split(WORD_BOUNDARY_PATTERN).map(estimateWidth)),
    preferred: badgeWidth + estimateWidth(text),
  };
}

/** Rows are separate views, so their shared column widths must be known before layout. */
export function estimateColumnWidths(
  { columns, rows }: Table,
  formatValue: Formatter['formatValue'],
  fontScale: number,
): ColumnWidth[] {
  return columns.map((header, index) => {
    const cells = rows.flatMap((row) => row[index] ?? []);
    const widths = [
      estimateCellWidth(formatValue(header), false),
      ...cells.map(({ value, status }) =>
        estimateCellWidth(formatValue(value), status !== undefined),
      ),
    ];
    return {
      minimum: fontScale * Math.max(...widths.map(({ minimum }) => minimum)),
      preferred: fontScale * Math.max(...widths.map(({ preferred }) => preferred)),
    };
  });
}
