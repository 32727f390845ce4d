import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Chips,
  Header,
  Notice,
  Screen,
  SectionTitle,
  SwitchRow,
} from '../../../components';
import {
  useIsLockAvailable,
  useLockState,
  useUpdateLockSettings,
} from '../../../modules/lock/hooks';
import { LOCK_TIMEOUTS_MINUTES } from '../../../modules/lock/types';
import type { RootScreenProps } from '../../../navigation/types';
import { createStyles } from '../../../theme';

export function LockSettingsScreen({
  navigation,
}: RootScreenProps<'AppLock'>): ReactElement {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  const { isEnabled, timeoutMinutes } = useLockState().settings;
  const isAvailable = useIsLockAvailable();
  const updateSettings = useUpdateLockSettings(t('reasons.change'));
  const timeoutOptions = LOCK_TIMEOUTS_MINUTES.map(minutes => ({
    value: String(minutes),
    label:
      minutes === 0
        ? t('timeout.immediate')
        : t('timeout.delayed', { minutes }),
  }));

  return (
    <Screen
      scroll
      gutter="list"
      header={<Header title={t('title')} onBack={navigation.goBack} />}
    >
      <View style={styles.rows}>
        {isAvailable === false && (
          <Notice
            tone="warning"
            icon={TriangleAlert}
            message={t('unavailable')}
          />
        )}
        <Card>
          <SwitchRow
            icon={LockKeyhole}
            label={t('switch.label')}
            description={t('switch.description')}
            value={isEnabled}
            disabled={!isEnabled && !isAvailable}
            onValueChange={value => updateSettings.mutate({ isEnabled: value })}
          />
        </Card>
        {isEnabled && (
          <>
            <SectionTitle>{t('timeout.title')}</SectionTitle>
            <Chips
              label={t('timeout.title')}
              options={timeoutOptions}
              value={String(timeoutMinutes)}
              onChange={value =>
                updateSettings.mutate({ timeoutMinutes: Number(value) })
              }
            />
          </>
        )}
        <Notice icon={EyeOff} message={t('effects')} />
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rows: { gap: spacing.sm },
}));
