import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface DiscardGuard {
  isConfirming: boolean;
  /** Call after a successful save, before navigating away. */
  allowRemoval(): void;
  closeConfirmation(): void;
  discardInput(): void;
}

/**
 * Holds back any removal of the screen (button, swipe or hardware back) while
 * `hasUnsavedInput`. Render `DiscardConfirmation` with the result.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const preventedAction = useRef<NavigationAction | null>(null);
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    preventedAction.current = data.action;
    Keyboard.dismiss();
    setIsConfirming(true);
  });

  return {
    isConfirming,
    allowRemoval() {
      isRemovalAllowed.current = true;
    },
    closeConfirmation: () => setIsConfirming(false),
    discardInput() {
      if (preventedAction.current) {
        navigation.dispatch(preventedAction.current);
      }
    },
  };
}
