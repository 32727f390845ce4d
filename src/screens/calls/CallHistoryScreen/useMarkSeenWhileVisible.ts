import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useDevice } from '../../../hooks';
import {
  useMarkCallsSeen,
  useUnseenCallCounts,
} from '../../../modules/calls/hooks';
import { useIsUnlocked } from '../../../modules/lock/hooks';
import { useVisibleTarget } from '../../../modules/notifications/hooks';

export function useMarkSeenWhileVisible(personaId: string): void {
  const { onChange, isForeground } = useDevice().appState;
  const isFocused = useIsFocused();
  const isUnlocked = useIsUnlocked();
  const isVisible =
    useSyncExternalStore(onChange, isForeground) && isFocused && isUnlocked;
  const unseenCount = useUnseenCallCounts().data?.[personaId];
  const { mutate: markSeen } = useMarkCallsSeen();

  useVisibleTarget(useMemo(() => ({ kind: 'call', personaId }), [personaId]));
  useEffect(() => {
    if (isVisible && unseenCount) {
      markSeen(personaId);
    }
  }, [isVisible, markSeen, personaId, unseenCount]);
}
