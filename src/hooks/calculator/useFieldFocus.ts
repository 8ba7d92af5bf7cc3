import { useEffect, useState } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';

import { createFocusStore } from '@/stores/focusStore';

/** Tracks the mounted fields of a form and which of them the keyboard belongs to. */
export function useFieldFocus() {
  const [fieldFocus] = useState(() => ({
    inputs: new Map<string, TextInput | null>(),
    containers: new Map<string, View | null>(),
    focusStore: createFocusStore(),
  }));

  useEffect(() => {
    const { clearFocus } = fieldFocus.focusStore.getState();
    const subscription = Keyboard.addListener('keyboardDidHide', clearFocus);
    return () => subscription.remove();
  }, [fieldFocus]);

  return fieldFocus;
}
