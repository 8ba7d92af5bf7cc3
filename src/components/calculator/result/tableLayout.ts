import type { Table } from '@/calculators/core/result';
import type { Formatter } from '@/i18n/formatter';

export interface ColumnWidth {
  /** The width of the column's longest word or number. */
  minimum: number;
  /** The width at which no text of the column wraps. */
  preferred: number;
}

// Average widths at normal text size, in points.
const DIGIT_WIDTH = 8.5;
const CHINESE_CHARACTER_WIDTH = 13;
const OTHER_CHARACTER_WIDTH = 6.6;
/** What a badge's icon and padding add to its text. */
const BADGE_WIDTH = 26;

const CHINESE_CHARACTER_PATTERN = /[\u2E80-\uFFEF]/;
const WORD_BOUNDARY_PATTERN = / |(?=（)/;

function getCharacterWidth(character: string): number {
  if (/\d/.test(character)) return DIGIT_WIDTH;
  return CHINESE_CHARACTER_PATTERN.test(character)
    ? CHINESE_CHARACTER_WIDTH
    : OTHER_CHARACTER_WIDTH;
}

function estimateTextWidth(text: string): number {
  return Array.from(text).reduce((width, character) => width + getCharacterWidth(character), 0);
}

function estimateCellWidth(text: string, hasBadge: boolean): ColumnWidth {
  const badgeWidth = hasBadge ? BADGE_WIDTH : 0;
  return {
    minimum: badgeWidth + Math.max(...text.split(WORD_BOUNDARY_PATTERN).map(estimateTextWidth)),
    preferred: badgeWidth + estimateTextWidth(text),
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
