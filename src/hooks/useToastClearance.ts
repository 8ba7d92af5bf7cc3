import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useAppEnvironment } from './useAppEnvironment';

/** Returns the `onLayout` handler of a footer, which toasts stay above while its screen is in front. */
export function useToastClearance() {
  const { toastStore } = useAppEnvironment();
  const [footerHeight, setFooterHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      toastStore.setState({ footerHeight });
      return () => toastStore.setState({ footerHeight: 0 });
    }, [toastStore, footerHeight]),
  );

  return ({ nativeEvent }: LayoutChangeEvent) => setFooterHeight(nativeEvent.layout.height);
}
