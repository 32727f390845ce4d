import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  Header,
  ListSeparator,
  QueryBoundary,
  Screen,
  SearchField,
  Text,
} from '../../../components';
import { useRates } from '../../../modules/credit/hooks';
import { useListStyles } from '../listStyles';
import { RateCard } from '../components/RateCard';
import { searchRates } from '../searchRates';

export function RatesScreen(): ReactElement {
  const { t, i18n } = useTranslation('credit');
  const styles = useListStyles();
  const navigation = useNavigation();
  const ratesQuery = useRates();
  const [searchText, setSearchText] = useState('');
  const emptyReason = ratesQuery.data?.length ? 'noMatch' : 'empty';
  return (
    <Screen
      header={
        <Header title={t('rates.title')} onBack={() => navigation.goBack()} />
      }
    >
      <View style={styles.search}>
        <SearchField
          label={t('rates.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryBoundary query={ratesQuery}>
        {rates => (
          <FlashList
            tabIndex={0}
            data={searchRates(rates, searchText, i18n.resolvedLanguage)}
            keyExtractor={rate => rate.country}
            renderItem={({ item }) => <RateCard rate={item} />}
            ItemSeparatorComponent={ListSeparator}
            ListHeaderComponent={
              <Text variant="meta" style={styles.hint}>
                {t('rates.hint')}
              </Text>
            }
            ListEmptyComponent={
              <EmptyState
                illustration="search"
                title={t(`rates.${emptyReason}`)}
                message={t(`rates.${emptyReason}Message`)}
              />
            }
            contentContainerStyle={styles.content}
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
