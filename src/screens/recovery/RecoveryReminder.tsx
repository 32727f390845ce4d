import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useRecoveryStatus } from '../../modules/recovery/hooks';
import type { RootNavigation } from '../../navigation/types';
import { PendingReplacementNotice } from './components/PendingReplacementNotice';

/** Whatever would make a restore fail or lose data. Renders nothing if there is none. */
export function RecoveryReminder(): ReactElement {
  const { t } = useTranslation(['recovery', 'errors']);
  const navigation = useNavigation<RootNavigation>();
  const status = useRecoveryStatus().data;
  return (
    <>
      {status?.isKeyExported === false && (
        <Notice
          tone="warning"
          icon={KeyRound}
          message={t('reminder.message')}
          action={{
            label: t('reminder.action'),
            onPress: () => navigation.navigate('RecoveryKey'),
          }}
        />
      )}
      {status?.backupState === 'full' && (
        <Notice tone="danger" message={t('errors:BACKUP_FULL')} />
      )}
      <PendingReplacementNotice />
    </>
  );
}
