import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { sizes } from '@/theme/metrics';

/** True for a phone in landscape. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < sizes.shortWindowHeight;
}

/** True while the keyboard leaves too little room for a header above the focused input. */
export function useIsHeaderCollapsed(): boolean {
  const isWindowShort = useIsWindowShort();
  return useKeyboardState(({ isVisible }) => isVisible) && isWindowShort;
}
