import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BACKUP_QUOTA_BYTES } from '../../../../common/wire/recovery';
import {
  Card,
  ConfirmationSheet,
  Header,
  ProgressMeter,
  QueryBoundary,
  Screen,
  SwitchRow,
} from '../../../components';
import {
  useRecoveryStatus,
  useSetHistoryEnabled,
} from '../../../modules/recovery/hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { formatByteSize } from '../../../utils';
import { RecoveryReminder } from '../RecoveryReminder';
import { RestoredItems } from '../components/RestoredItems';
import { useStyles } from '../components/styles';

export function BackupScreen({
  navigation,
}: RootScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation('recovery');
  const styles = useStyles();
  const status = useRecoveryStatus();
  const setHistoryEnabled = useSetHistoryEnabled();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      scroll
      gutter="list"
      header={
        <Header title={t('backup.title')} onBack={() => navigation.goBack()} />
      }
    >
      <QueryBoundary query={status}>
        {({ backupState, isHistoryEnabled, isKeyExported, usedBytes }) => (
          <View style={styles.sections}>
            <RecoveryReminder />
            {isKeyExported && (
              <Card style={styles.card}>
                <ProgressMeter
                  label={t(`backup.state.${backupState}`)}
                  value={usedBytes}
                  max={BACKUP_QUOTA_BYTES}
                  valueLabel={t('backup.usage', {
                    used: formatByteSize(usedBytes),
                    quota: formatByteSize(BACKUP_QUOTA_BYTES),
                  })}
                  tone={backupState === 'full' ? 'danger' : 'accent'}
                />
              </Card>
            )}
            <Card>
              <SwitchRow
                label={t('backup.history')}
                description={t('backup.historyDescription')}
                value={isHistoryEnabled}
                disabled={setHistoryEnabled.isPending}
                onValueChange={isEnabled =>
                  isEnabled
                    ? setHistoryEnabled.mutate(true)
                    : setIsConfirming(true)
                }
              />
            </Card>
            <Card style={styles.card}>
              <RestoredItems />
            </Card>
          </View>
        )}
      </QueryBoundary>
      <ConfirmationSheet
        visible={isConfirming}
        icon={CloudOff}
        title={t('backup.disableTitle')}
        message={t('backup.disableMessage')}
        confirmLabel={t('backup.disable')}
        destructive
        onConfirm={() => setHistoryEnabled.mutate(false)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
