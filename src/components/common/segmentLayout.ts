import { estimateTextWidth } from '@/theme/estimateTextWidth';
import { borderWidths, sizes, spacing } from '@/theme/metrics';

const TRACK_INSET = 2 * (spacing.xxs + borderWidths.thick);

function getLineWidth(segmentWidths: number[]): number {
  return segmentWidths.reduce((total, width) => total + width + spacing.xxs, TRACK_INSET);
}

/**
 * The flex sizes of segments on one line: equal, unless only their own widths fit. Returns
 * undefined if those do not fit either, so that the segments must form a column.
 */
export function getSegmentSizes(labels: readonly string[], fontSize: number, lineWidth: number) {
  const widths = labels.map((label) =>
    Math.max(estimateTextWidth(label, fontSize) + 2 * spacing.xs, sizes.touchTarget),
  );
  if (getLineWidth(widths) > lineWidth) return undefined;

  const largestWidth = Math.max(...widths);
  const canBeEqual = getLineWidth(widths.map(() => largestWidth)) <= lineWidth;
  // Yoga adds free space to `minWidth` where `flexBasis` is smaller, so the basis is never 0.
  return widths.map((minWidth) => ({ minWidth, flexBasis: canBeEqual ? largestWidth : minWidth }));
}
