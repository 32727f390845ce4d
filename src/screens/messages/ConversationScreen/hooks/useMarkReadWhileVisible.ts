import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useDevice } from '../../../../hooks';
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
  const { mutate: markRead } = useMarkConversationRead(conversationId);

  useEffect(() => {
    if (isFocused && isForeground && loadedAt > 0) {
      markRead();
    }
  }, [isFocused, isForeground, loadedAt, markRead]);
}
