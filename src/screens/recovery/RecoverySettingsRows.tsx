import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components';
import { useRecoveryStatus } from '../../modules/recovery/hooks';
import type { RootNavigation } from '../../navigation/types';

export function RecoverySettingsRows(): ReactElement {
  const { t } = useTranslation('recovery');
  const navigation = useNavigation<RootNavigation>();
  const status = useRecoveryStatus().data;
  const enabledKey = status?.isKeyExported ? 'backup.on' : 'backup.needsKey';
  return (
    <>
      <SettingsRow
        icon={KeyRound}
        label={t('key.title')}
        value={status && t(status.isKeyExported ? 'key.saved' : 'key.notSaved')}
        onPress={() => navigation.navigate('RecoveryKey')}
      />
      <SettingsRow
        icon={RefreshCw}
        label={t('replace.row')}
        onPress={() => navigation.navigate('ReplaceRecoveryKey')}
      />
      <SettingsRow
        icon={CloudUpload}
        label={t('backup.title')}
        value={status && t(status.isHistoryEnabled ? enabledKey : 'backup.off')}
        onPress={() => navigation.navigate('Backup')}
      />
    </>
  );
}
