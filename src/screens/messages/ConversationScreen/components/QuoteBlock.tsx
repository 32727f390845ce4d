import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../components';
import type { Quote } from '../../../../modules/messages/types';
import { createStyles } from '../../../../theme';
import { formatPreview, formatSender } from '../../formatting';
import { useFormatContext } from '../../hooks/useFormatContext';

export function QuoteBlock({ quote }: { quote: Quote | null }): ReactElement {
  const context = useFormatContext();
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <View style={styles.rule} />
      <View style={styles.texts}>
        {quote && (
          <Text variant="metaStrong" tone="accent" numberOfLines={1}>
            {formatSender(quote, context)}
          </Text>
        )}
        <Text variant="label" tone="muted" numberOfLines={2}>
          {quote
            ? formatPreview(quote, context)
            : context.t('bubble.missingQuote')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  block: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingEnd: 12,
    borderRadius: radii.thumbnail,
    backgroundColor: colours.background.muted,
  },
  rule: {
    width: 3,
    borderRadius: radii.pill,
    backgroundColor: colours.accent.fill,
  },
  texts: { flexShrink: 1 },
}));
