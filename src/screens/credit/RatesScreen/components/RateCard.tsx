import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../../components';
import { useFormatMoney } from '../../../../modules/credit/hooks';
import type { RateRow } from '../searchRates';

export function RateCard({ rate }: { rate: RateRow }): ReactElement {
  const { t } = useTranslation('credit');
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
    <ListCard
      title={rate.name}
      subtitle={prices.join(' · ')}
      meta={`+${rate.callingCode}`}
    />
  );
}
