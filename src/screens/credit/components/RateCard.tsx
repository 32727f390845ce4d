import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { useFormatMoney } from '../../../modules/credit/hooks';
import { createStyles } from '../../../theme';
import type { RateRow } from '../searchRates';

export function RateCard({ rate }: { rate: RateRow }): ReactElement {
  const { t } = useTranslation('credit');
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const prices = [
    rate.minuteCents
      ? t('rates.perMinute', { price: formatMoney(rate.minuteCents) })
      : t('rates.noCalls'),
    rate.textCents
      ? t('rates.perText', { price: formatMoney(rate.textCents) })
      : t('rates.noTexts'),
  ];
  return (
    <Card style={styles.card}>
      <View accessible style={styles.details}>
        <Text variant="row">{rate.name}</Text>
        <Text variant="label" tone="muted">
          {prices.join(' · ')}
        </Text>
      </View>
      <Text variant="label" tone="muted" tabular>{`+${rate.callingCode}`}</Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 12 },
  details: { flex: 1 },
}));
