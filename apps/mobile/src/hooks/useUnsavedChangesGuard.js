import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Holds back every way of leaving the screen while `hasUnsavedChanges`.
 * Returns the props of the Dialog that asks whether to leave.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return {
    isVisible: blockedAction !== null,
    onCancel: () => setBlockedAction(null),
    onConfirm: () => {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
