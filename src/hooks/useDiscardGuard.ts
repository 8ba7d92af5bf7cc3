import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

/** Holds back any navigation away from a screen with unsaved edits until the user decides. */
export function useDiscardGuard(hasUnsavedEdits: boolean) {
  const navigation = useNavigation();
  const route = useRoute();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    // A link can remove this screen from under others, and a covered screen cannot show its sheet.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setPendingAction(data.action);
  });

  return {
    isConfirmingDiscard: pendingAction !== undefined,
    keepEditing: () => setPendingAction(undefined),
    leaveScreen: () => {
      setPendingAction(undefined);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
  };
}
