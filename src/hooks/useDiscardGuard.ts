import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

/** Holds back any navigation away from a screen with unsaved edits until the user decides. */
export function useDiscardGuard(hasUnsavedEdits: boolean) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedEdits, ({ data }) => setPendingAction(data.action));

  return {
    isAsking: pendingAction !== undefined,
    keepEditing: () => setPendingAction(undefined),
    leaveScreen: () => {
      setPendingAction(undefined);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
  };
}
