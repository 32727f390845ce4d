import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COUNTRIES, formatNumber } from '../../../../common/dialling';
import type { Country } from '../../../../common/dialling';
import {
  Chips,
  ConfirmationSheet,
  Notice,
  QueryBoundary,
  Screen,
  TextField,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks';
import {
  useAssignNumber,
  useNumberOffers,
} from '../../../modules/numbers/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { getErrorMessage } from '../../../utils';
import { ActivePersonaHeader } from '../../hub/components';
import { ChangeSummary } from '../components/ChangeSummary';
import { NumberOfferList } from './components/NumberOfferList';
import { useStyles } from './styles';

const SEARCH_DEBOUNCE_MS = 300;

const EXAMPLE_PREFIXES: Record<Country, string> = {
  US: '212',
  CA: '416',
  GB: '020',
  FR: '01',
};

const getLocaleCountry = (locale: string): Country =>
  COUNTRIES.find(country => locale.split('-').includes(country)) ?? 'US';

export function NumberPickerScreen({
  navigation,
}: PersonaScreenProps<'NumberPicker'>): ReactElement {
  const { t, i18n } = useTranslation('personas');
  const styles = useStyles();
  const { id, number } = useActivePersona();
  const [isChangingNumber] = useState(number !== null);
  const [country, setCountry] = useState<Country>(
    number?.country ?? getLocaleCountry(i18n.language),
  );
  const [prefix, setPrefix] = useState('');
  const [selectedE164, setSelectedE164] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const debouncedPrefix = useDebouncedValue(prefix, SEARCH_DEBOUNCE_MS);
  const offers = useNumberOffers(country, prefix === '' ? '' : debouncedPrefix);
  const assignNumber = useAssignNumber(id);

  function selectCountry(selectedCountry: Country): void {
    setCountry(selectedCountry);
    setPrefix('');
    if (assignNumber.isError) {
      assignNumber.reset();
    }
  }

  function reserveNumber(e164: string): void {
    assignNumber.mutate(e164, { onSuccess: () => navigation.goBack() });
  }

  function selectNumber(e164: string): void {
    if (assignNumber.isPending) {
      return;
    }
    if (number) {
      setSelectedE164(e164);
      setIsConfirming(true);
    } else {
      reserveNumber(e164);
    }
  }

  return (
    <Screen
      scroll
      gutter="list"
      header={
        <ActivePersonaHeader
          title={t(isChangingNumber ? 'number.change' : 'number.pick')}
        />
      }
      footer={
        assignNumber.error && (
          <Notice tone="danger" message={getErrorMessage(assignNumber.error)} />
        )
      }
    >
      <View style={styles.filters}>
        <Chips
          label={t('number.country')}
          options={COUNTRIES.map(value => ({
            value,
            label: t(`number.countries.${value}`),
          }))}
          value={country}
          onChange={selectCountry}
        />
        <TextField
          label={t('number.prefix')}
          placeholder={t('number.prefixPlaceholder', {
            example: EXAMPLE_PREFIXES[country],
          })}
          value={prefix}
          onChangeText={setPrefix}
          keyboardType="phone-pad"
          returnKeyType="done"
        />
      </View>
      <QueryBoundary query={offers}>
        {data => (
          <NumberOfferList
            offers={data}
            pendingE164={assignNumber.isPending ? assignNumber.variables : null}
            onSelect={selectNumber}
          />
        )}
      </QueryBoundary>
      {number && (
        <ConfirmationSheet
          visible={isConfirming}
          icon={RefreshCw}
          title={t('number.changeTitle')}
          message={t('number.changeMessage')}
          confirmLabel={t('change.confirm')}
          destructive
          onConfirm={() => reserveNumber(selectedE164)}
          onClose={() => setIsConfirming(false)}
        >
          <ChangeSummary
            previous={formatNumber(number.e164)}
            next={formatNumber(selectedE164)}
          />
        </ConfirmationSheet>
      )}
    </Screen>
  );
}
