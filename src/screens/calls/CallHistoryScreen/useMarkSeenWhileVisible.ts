import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useDevice } from '../../../hooks';
import {
  useMarkCallsSeen,
  useUnseenCallCounts,
} from '../../../modules/calls/hooks';
import { useVisibleTarget } from '../../../modules/notifications/hooks';

export function useMarkSeenWhileVisible(personaId: string): void {
  const { onChange, isForeground } = useDevice().appState;
  const isFocused = useIsFocused();
  const isVisible = useSyncExternalStore(onChange, isForeground) && isFocused;
  const unseenCount = useUnseenCallCounts().data?.[personaId];
  const { mutate: markSeen } = useMarkCallsSeen();

  useVisibleTarget(useMemo(() => ({ kind: 'call', personaId }), [personaId]));
  useEffect(() => {
    if (isVisible && unseenCount) {
      markSeen(personaId);
    }
  }, [isVisible, markSeen, personaId, unseenCount]);
}
