import { createContext, useId, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/theme/metrics';

import { useAppEnvironment } from './useAppEnvironment';

interface SheetInputs {
  /** Android opens no keyboard for an input that takes the focus before its sheet is shown. */
  isShown: boolean;
  setFocusedView: (view: View | null) => void;
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetInputs | null>(null);

/** iOS refuses a second modal and never retries it, so sheets are presented in mounting order. */
export function useIsSheetPresentable(): boolean {
  const { sheetQueueStore } = useAppEnvironment();
  const sheetId = useId();
  useLayoutEffect(() => {
    sheetQueueStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      sheetQueueStore.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetQueueStore, sheetId]);
  return useStore(sheetQueueStore, ({ sheetIds }) => (sheetIds[0] ?? sheetId) === sheetId);
}

/** Keeps the focused input of a sheet in view when the keyboard shrinks its scroll view. */
export function useSheetInputs() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedViewRef = useRef<View>(null);
  const [isShown, setIsShown] = useState(false);
  const sheetInputs = useMemo(
    (): SheetInputs => ({
      isShown,
      setFocusedView: (view) => {
        focusedViewRef.current = view;
      },
    }),
    [isShown],
  );

  function scrollToFocusedView({ nativeEvent }: LayoutChangeEvent) {
    if (!contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    focusedViewRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(top + height + spacing.lg - viewportHeight, 0);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return {
    scrollViewRef,
    contentRef,
    sheetInputs,
    scrollToFocusedView,
    markShown: () => setIsShown(true),
  };
}
