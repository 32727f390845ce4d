import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LogoMark } from '../../../assets';
import { useStyles } from './styles';

export function SplashScreen(): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <View
      style={styles.screen}
      accessible
      role="progressbar"
      aria-label={t('loading')}
    >
      <LogoMark size={88} />
    </View>
  );
}
