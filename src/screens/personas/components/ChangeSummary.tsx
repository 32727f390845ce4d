import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components';
import { createStyles } from '../../../theme';

interface ChangeSummaryProps {
  previous: string;
  next: string;
}

/** A new number or address, above the one that it replaces. */
export function ChangeSummary({
  previous,
  next,
}: ChangeSummaryProps): ReactElement {
  const { t } = useTranslation('personas');
  return (
    <View style={useStyles().summary}>
      <Text variant="row" align="center">
        {next}
      </Text>
      <Text variant="label" tone="muted" align="center">
        {t('change.replaces', { previous })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  summary: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colours.accent.tint,
  },
}));
