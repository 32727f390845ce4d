import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COUNTRIES } from '../../../../../common/dialling';
import { SectionTitle } from '../../../../components';
import { useRates } from '../../../../modules/credit/hooks';
import { RateCard } from '../../components/RateCard';
import { searchRates } from '../../searchRates';
import { useStyles } from '../styles';

/** The rates of the countries that a persona's number can come from. */
export function CommonRates(): ReactElement | null {
  const { t, i18n } = useTranslation('credit');
  const styles = useStyles();
  const rates = (useRates().data ?? []).filter(rate =>
    COUNTRIES.some(country => country === rate.country),
  );
  if (rates.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle>{t('rates.common')}</SectionTitle>
      {searchRates(rates, '', i18n.resolvedLanguage).map(rate => (
        <RateCard key={rate.country} rate={rate} />
      ))}
    </View>
  );
}
