import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientFill, Icon, Text } from '../../../components';
import type { CardDetails } from '../../../modules/cards/types';
import { createStyles } from '../../../theme';

/** Repeats the form's fields, so screen readers skip it. */
export function CardPreview({
  control,
}: {
  control: Control<CardDetails>;
}): ReactElement {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const [label, last4] = useWatch({ control, name: ['label', 'last4'] });
  const digits = /^\d{1,4}$/.test(last4) ? last4 : '';
  return (
    <View aria-hidden style={styles.card}>
      <GradientFill />
      <View style={styles.heading}>
        <Text
          variant="row"
          tone="onAccent"
          numberOfLines={1}
          style={styles.label}
        >
          {label.trim() || t('section')}
        </Text>
        <Icon icon={CreditCard} tone="onAccent" />
      </View>
      <Text variant="heading3" tone="onAccent" tabular>
        •••• {digits.padEnd(4, '•')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: {
    minHeight: 132,
    justifyContent: 'space-between',
    padding: spacing.lg,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
}));
