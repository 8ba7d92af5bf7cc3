import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

/** The width inside a card: the screen's column less its padding and the card's. */
export function useCardContentWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.contentMaximumWidth) - 4 * spacing.lg;
}
