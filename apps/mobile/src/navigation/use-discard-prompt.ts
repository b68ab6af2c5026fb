import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from './routes.ts';

export interface DiscardPrompt {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** While `isEnabled`, holds an action that would remove the screen until the user confirms it. */
export function useDiscardPrompt(isEnabled: boolean): DiscardPrompt {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setPendingAction(data.action));

  function confirmDiscard(): void {
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }

  return {
    isOpen: pendingAction !== null,
    onConfirm: confirmDiscard,
    onClose: () => setPendingAction(null),
  };
}
