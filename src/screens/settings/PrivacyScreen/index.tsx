import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Header, IconTile, Screen, Text } from '../../../components';
import { useStyles } from './styles';

const TOPICS = [
  { key: 'account', icon: UserRoundX, tone: 'accent' },
  { key: 'encryption', icon: Lock, tone: 'accent' },
  { key: 'phone', icon: Smartphone, tone: 'accent' },
  { key: 'separation', icon: EyeOff, tone: 'accent' },
  { key: 'server', icon: Server, tone: 'warning' },
  { key: 'outside', icon: LockOpen, tone: 'warning' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <Header title={t('privacy.title')} onBack={() => navigation.goBack()} />
      }
      scroll
      gutter="list"
    >
      <View style={styles.topics}>
        {TOPICS.map(({ key, icon, tone }) => (
          <Card key={key} style={styles.topic}>
            <View style={styles.heading}>
              <IconTile icon={icon} size={32} tone={tone} />
              <Text variant="row" role="heading" style={styles.title}>
                {t(`privacy.${key}.title`)}
              </Text>
            </View>
            <Text variant="label" tone="muted">
              {t(`privacy.${key}.text`)}
            </Text>
          </Card>
        ))}
      </View>
    </Screen>
  );
}
