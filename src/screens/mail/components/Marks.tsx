import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import type { IconComponent } from '../../../components';
import { createStyles } from '../../../theme';
import type { TextTone } from '../../../theme';

interface MarkProps {
  icon: IconComponent;
  label: string;
  tone: TextTone;
}

export function Mark({ icon, label, tone }: MarkProps): ReactElement {
  return (
    <View style={useStyles().mark}>
      <Icon icon={icon} size={14} tone={tone} />
      <Text variant="meta" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function EncryptionMark({
  isEndToEnd,
}: {
  isEndToEnd: boolean;
}): ReactElement {
  const { t } = useTranslation('mail');
  return isEndToEnd ? (
    <Mark icon={Lock} label={t('reader.endToEnd')} tone="success" />
  ) : (
    <Mark icon={LockOpen} label={t('reader.notEndToEnd')} tone="primary" />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
