import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Card } from './Card';
import type { CardProps } from './Card';

interface SettingsRowProps extends Omit<CardProps, 'children' | 'style'> {
  icon: IconComponent;
  label: string;
  value?: string;
  destructive?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function SettingsRow({
  icon,
  label,
  value,
  destructive = false,
  trailing,
  ...cardProps
}: SettingsRowProps): ReactElement {
  const styles = useStyles();
  const tone = destructive ? 'danger' : 'primary';
  const chevron = cardProps.onPress && !destructive && (
    <Icon icon={ChevronRight} size={20} tone="muted" />
  );
  return (
    <Card {...cardProps} style={styles.row}>
      <Icon icon={icon} size={22} tone={tone} />
      <View style={styles.texts}>
        <Text variant="row" tone={tone} style={styles.text}>
          {label}
        </Text>
        {value ? (
          <Text variant="label" tone="muted" style={styles.text}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing ?? chevron}
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
    borderRadius: sizes.control / 2,
  },
  // A value that doesn't fit beside the label wraps under it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { maxWidth: '100%' },
}));
