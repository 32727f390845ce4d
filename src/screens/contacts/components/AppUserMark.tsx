import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { createStyles } from '../../../theme';

export function AppUserMark(): ReactElement {
  const { t } = useTranslation('contacts');
  return (
    <View role="img" aria-label={t('appUser.label')} style={useStyles().mark}>
      <Icon icon={Lock} size={14} tone="accent" />
      <Text variant="metaStrong" tone="accent">
        {t('appUser.mark')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
