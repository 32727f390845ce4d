import { useLayoutEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { Concealable } from '../../components/layout/Concealable';
import { FullScreenOverlay } from '../../components/overlays/FullScreenOverlay';
import { useLiveCall } from '../../modules/calls/hooks';
import { useIsUnlocked, useLockState } from '../../modules/lock/hooks';
import { useCallUiStore } from '../../store/callUi.store';
import { useConcealmentStore } from '../../store/concealment.store';
import { SplashScreen } from '../onboarding/SplashScreen';
import { LockScreen } from './LockScreen';

/** Mounts `children` at the first unlock. Later locks only conceal them, so typed input is kept. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('lock');
  const { status } = useLockState();
  const call = useLiveCall();
  const minimisedCallId = useCallUiStore(state => state.minimisedCallId);
  const isCallOnScreen = call !== null && call.id !== minimisedCallId;
  const isUnlocked = status === 'unlocked';
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (isUnlocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }

  useLayoutEffect(() => {
    useConcealmentStore.setState({ isConcealed: !isUnlocked });
    return () => useConcealmentStore.setState({ isConcealed: false });
  }, [isUnlocked]);

  return (
    <>
      {hasBeenUnlocked && <Concealable>{children}</Concealable>}
      {!isUnlocked && <SplashScreen />}
      {status === 'locked' && !isCallOnScreen && (
        <FullScreenOverlay
          label={t('title')}
          onRequestClose={BackHandler.exitApp}
        >
          <LockScreen hasCall={call !== null} />
        </FullScreenOverlay>
      )}
    </>
  );
}

/** For managers that act by themselves, such as one that dials. */
export function UnlockedOnly({ children }: PropsWithChildren): ReactNode {
  return useIsUnlocked() ? children : null;
}
