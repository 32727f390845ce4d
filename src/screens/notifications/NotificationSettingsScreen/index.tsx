import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Header,
  IconTile,
  ListCard,
  Notice,
  QueryBoundary,
  Screen,
  SectionTitle,
  SwitchRow,
} from '../../../components';
import { useLockState } from '../../../modules/lock/hooks';
import {
  buildContent,
  useNotificationPermission,
  useNotificationSettings,
  useUpdateNotificationSettings,
} from '../../../modules/notifications/hooks';
import type { NotificationSettings } from '../../../modules/notifications/types';
import type { RootScreenProps } from '../../../navigation/types';
import { createStyles } from '../../../theme';

const SETTING_NAMES = ['showsSender', 'showsText', 'showsPersona'] as const;

export function NotificationSettingsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const settingsQuery = useNotificationSettings();
  const updateSettings = useUpdateNotificationSettings();
  const permission = useNotificationPermission();
  const isLockEnabled = useLockState().settings.isEnabled;

  function renderSettings(settings: NotificationSettings): ReactElement {
    const preview = buildContent(
      {
        kind: 'message',
        personaName: t('preview.persona'),
        senderName: t('preview.sender'),
        text: t('preview.text'),
      },
      settings,
    );
    return (
      <View style={styles.rows}>
        {permission.isMissing && (
          <Notice
            tone="warning"
            icon={BellOff}
            message={t('permission.message')}
            action={{
              label: t('permission.action'),
              onPress: permission.requestPermission,
            }}
          />
        )}
        <SectionTitle>{t('preview.title')}</SectionTitle>
        <ListCard
          title={preview.title}
          subtitle={preview.body}
          leading={<IconTile icon={Bell} size={44} />}
        />
        <SectionTitle>{t('contentTitle')}</SectionTitle>
        <Card>
          {SETTING_NAMES.map(name => (
            <SwitchRow
              key={name}
              label={t(name)}
              value={settings[name]}
              disabled={isLockEnabled}
              onValueChange={value => updateSettings.mutate({ [name]: value })}
            />
          ))}
        </Card>
        <Notice
          icon={isLockEnabled ? EyeOff : Eye}
          message={t(isLockEnabled ? 'hiddenByLock' : 'warning')}
        />
      </View>
    );
  }

  return (
    <Screen
      scroll
      gutter="list"
      header={<Header title={t('title')} onBack={navigation.goBack} />}
    >
      <QueryBoundary query={settingsQuery}>{renderSettings}</QueryBoundary>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rows: { gap: spacing.sm },
}));
