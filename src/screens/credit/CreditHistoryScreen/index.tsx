import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HISTORY_DAY_COUNT } from '../../../../common/wire/credit';
import {
  EmptyState,
  Header,
  ListSeparator,
  QueryBoundary,
  Screen,
  Text,
} from '../../../components';
import { useCreditHistory } from '../../../modules/credit/hooks';
import { useListStyles } from '../listStyles';
import { HistoryCard } from './components/HistoryCard';
import { mergeTexts } from './mergeTexts';

export function CreditHistoryScreen(): ReactElement {
  const { t } = useTranslation('credit');
  const styles = useListStyles();
  const navigation = useNavigation();
  const historyQuery = useCreditHistory();
  return (
    <Screen
      header={
        <Header title={t('history.title')} onBack={() => navigation.goBack()} />
      }
    >
      <QueryBoundary query={historyQuery}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              illustration="credit"
              title={t('history.empty')}
              message={t('history.emptyMessage')}
            />
          ) : (
            <FlashList
              tabIndex={0}
              data={mergeTexts(items)}
              renderItem={({ item }) => <HistoryCard item={item} />}
              ItemSeparatorComponent={ListSeparator}
              ListHeaderComponent={
                <Text variant="meta" style={styles.hint}>
                  {t('history.hint', { dayCount: HISTORY_DAY_COUNT })}
                </Text>
              }
              contentContainerStyle={styles.content}
              maintainVisibleContentPosition={{ disabled: true }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
