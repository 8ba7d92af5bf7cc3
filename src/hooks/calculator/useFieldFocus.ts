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
    const { setFocus, clearFocus } = fieldFocus.focusStore.getState();
    // Android's back button hides the keyboard without a blur, so it can return without a focus.
    function restoreFocus() {
      for (const [name, input] of fieldFocus.inputs) if (input?.isFocused()) setFocus(name);
    }
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', clearFocus),
      Keyboard.addListener('keyboardDidShow', restoreFocus),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [fieldFocus]);

  return fieldFocus;
}
