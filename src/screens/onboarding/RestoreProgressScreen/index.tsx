import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  Notice,
  ProgressMeter,
  Screen,
} from '../../../components';
import {
  useEraseLocalData,
  useReloadAccount,
} from '../../../modules/account/hooks';
import { useRestoreProgress } from '../../../modules/recovery/hooks';
import { getErrorMessage } from '../../../utils';
import { BlockingMessage } from '../components/BlockingMessage';

export function RestoreProgressScreen(): ReactElement {
  const { t } = useTranslation('recovery');
  const { stage, fraction, error } = useRestoreProgress();
  const reloadAccount = useReloadAccount();
  const eraseLocalData = useEraseLocalData();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const isPaused = error !== undefined;
  return (
    <Screen
      scroll
      background="surface"
      gutter="form"
      footer={
        isPaused && (
          <>
            <Button
              label={t('progress.retry')}
              loading={reloadAccount.isPending}
              onPress={() => reloadAccount.mutate()}
            />
            <Button
              variant="plain"
              label={t('progress.stop')}
              loading={eraseLocalData.isPending}
              onPress={() => setIsConfirmingStop(true)}
            />
          </>
        )
      }
    >
      <BlockingMessage
        icon={isPaused ? CloudOff : CloudDownload}
        title={t(isPaused ? 'progress.pausedTitle' : 'progress.title')}
        message={t('progress.message')}
      >
        <ProgressMeter
          label={t(`progress.stage.${stage}`)}
          value={Math.floor(100 * fraction)}
          max={100}
          valueLabel={t('progress.percent', {
            percent: Math.floor(100 * fraction),
          })}
        />
        {isPaused && <Notice tone="warning" message={getErrorMessage(error)} />}
      </BlockingMessage>
      <ConfirmationSheet
        visible={isConfirmingStop}
        icon={CloudOff}
        title={t('progress.stopTitle')}
        message={t('progress.stopMessage')}
        confirmLabel={t('progress.stopConfirm')}
        destructive
        onConfirm={() => eraseLocalData.mutate()}
        onClose={() => setIsConfirmingStop(false)}
      />
    </Screen>
  );
}
