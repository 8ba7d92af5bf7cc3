import { useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** Scrolls a descendant of `contentRef` to the top of `scrollViewRef`. */
export function useScrollToView() {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToView(view: View | null | undefined) {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: top, animated: !isMotionReduced });
    });
  }

  return { scrollViewRef, contentRef, scrollToView };
}
