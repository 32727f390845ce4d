import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useDevice } from '../../../../hooks';
import { useIsUnlocked } from '../../../../modules/lock/hooks';
import { useMarkConversationRead } from '../../../../modules/messages/hooks';

/** Marks the conversation read after each load. `loadedAt` is 0 before the first. */
export function useMarkReadWhileVisible(
  conversationId: string,
  loadedAt: number,
): void {
  const { appState } = useDevice();
  const isForeground = useSyncExternalStore(
    appState.onChange,
    appState.isForeground,
  );
  const isFocused = useIsFocused();
  const isVisible = useIsUnlocked() && isFocused && isForeground;
  const { mutate: markRead } = useMarkConversationRead(conversationId);

  useEffect(() => {
    if (isVisible && loadedAt > 0) {
      markRead();
    }
  }, [isVisible, loadedAt, markRead]);
}
