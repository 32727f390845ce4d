import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../components';
import { useLockState, useUnlockApp } from '../../../modules/lock/hooks';
import { useCallUiStore } from '../../../store/callUi.store';
import { BlockingMessage } from '../../onboarding/components/BlockingMessage';

export function LockScreen({ hasCall }: { hasCall: boolean }): ReactElement {
  const { t } = useTranslation(['lock', 'calls']);
  const { isPromptDue } = useLockState();
  const {
    mutate: unlockApp,
    isError,
    isPending,
  } = useUnlockApp(t('reasons.unlock'));

  useEffect(() => {
    if (isPromptDue) {
      unlockApp();
    }
  }, [isPromptDue, unlockApp]);

  return (
    <Screen
      scroll
      gutter="form"
      footer={
        <>
          {hasCall && (
            <Button
              label={t('calls:screen.return')}
              variant="secondary"
              onPress={() => useCallUiStore.setState({ minimisedCallId: null })}
            />
          )}
          <Button
            label={t('screen.unlock')}
            loading={isPending}
            onPress={() => unlockApp()}
          />
        </>
      }
    >
      <BlockingMessage
        icon={LockKeyhole}
        title={t('screen.title')}
        message={t(isError ? 'screen.failed' : 'screen.message')}
      />
    </Screen>
  );
}
