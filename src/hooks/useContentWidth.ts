import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

/** The width of a screen's column, less its padding. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.contentMaximumWidth) - 2 * spacing.lg;
}

export function useCardContentWidth(): number {
  return useColumnWidth() - 2 * spacing.lg;
}
