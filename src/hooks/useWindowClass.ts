import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { sizes } from '@/theme/metrics';

const LARGE_FONT_SCALE = 1.5;

/** True where two fields do not fit side by side, on a small phone or with large text. */
export function useIsWindowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.twoColumnMinimumWidth;
}

/** True while text is so large that a label needs the whole width of its row. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** True for a phone in landscape. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < sizes.shortWindowHeight;
}

/** True while the keyboard leaves too little room for a header above the focused input. */
export function useIsHeaderCollapsed(): boolean {
  const isWindowShort = useIsWindowShort();
  return useKeyboardState(({ isVisible }) => isVisible) && isWindowShort;
}
