import Bell from 'lucide-react-native/icons/bell';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { version } from '../../../../app.json';
import { Wordmark } from '../../../assets';
import {
  Header,
  Screen,
  SectionTitle,
  SettingsRow,
  Text,
} from '../../../components';
import { useServerAddress } from '../../../modules/account/hooks';
import { useLockState } from '../../../modules/lock/hooks';
import type { HomeTabScreenProps } from '../../../navigation/types';
import { DeleteEverythingRow } from '../../recovery/DeleteEverythingRow';
import { RecoverySettingsRows } from '../../recovery/RecoverySettingsRows';
import { useStyles } from './styles';

export function AppSettingsScreen({
  navigation,
}: HomeTabScreenProps<'AppSettings'>): ReactElement {
  const { t } = useTranslation(['settings', 'lock', 'notifications']);
  const styles = useStyles();
  const serverAddress = useServerAddress();
  const isLockEnabled = useLockState().settings.isEnabled;
  return (
    <Screen header={<Header title={t('title')} />} scroll gutter="list">
      <View style={styles.rows}>
        <SectionTitle>{t('sections.privacy')}</SectionTitle>
        <SettingsRow
          icon={LockKeyhole}
          label={t('lock:title')}
          value={t(isLockEnabled ? 'lock:on' : 'lock:off')}
          onPress={() => navigation.navigate('AppLock')}
        />
        <SettingsRow
          icon={Bell}
          label={t('notifications:title')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <SettingsRow
          icon={ShieldCheck}
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SectionTitle>{t('sections.account')}</SectionTitle>
        <RecoverySettingsRows />
        <SettingsRow icon={Server} label={t('server')} value={serverAddress} />
        <DeleteEverythingRow />
      </View>
      <View style={styles.footer}>
        <Wordmark size={24} />
        <Text variant="meta" tone="muted">
          {t('version', { version })}
        </Text>
      </View>
    </Screen>
  );
}
