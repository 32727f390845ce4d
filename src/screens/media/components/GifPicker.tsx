import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  Chips,
  EmptyState,
  QueryBoundary,
  SearchField,
} from '../../../components';
import { useGifs } from '../../../modules/media/hooks';
import type { Gif } from '../../../modules/media/types';
import { createStyles } from '../../../theme';
import { searchGifs } from '../searchGifs';
import { GifTile, useGifTileStyles } from './GifTile';

const COLUMN_COUNT = 3;
const ALL_CATEGORIES = '';

function GridSkeleton(): ReactElement {
  const styles = useStyles();
  const tileStyles = useGifTileStyles();
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      {Array.from({ length: COLUMN_COUNT ** 2 }, (_tile, index) => (
        <View key={index} style={styles.skeletonCell}>
          <View style={tileStyles.tile} />
        </View>
      ))}
    </View>
  );
}

export function GifPicker({
  onSelect,
}: {
  onSelect(gifId: string): void;
}): ReactElement {
  const styles = useStyles();
  const { t, i18n } = useTranslation('media');
  const gridHeight = useWindowDimensions().height / 2;
  const gifsQuery = useGifs();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(ALL_CATEGORIES);
  const language = i18n.resolvedLanguage === 'fr' ? 'fr' : 'en';
  const categories = new Set(
    gifsQuery.data?.map(gif => gif.category[language]),
  );

  function renderGrid(gifs: Gif[]): ReactElement {
    const matches = searchGifs(gifs, query).filter(
      gif => category === ALL_CATEGORIES || gif.category[language] === category,
    );
    if (matches.length === 0) {
      return (
        <EmptyState
          illustration="search"
          title={t('gifs.emptyTitle')}
          message={t('gifs.emptyMessage')}
        />
      );
    }
    return (
      <FlashList
        // A new list starts at the top.
        key={`${category}/${query}`}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        data={matches}
        numColumns={COLUMN_COUNT}
        keyExtractor={gif => gif.id}
        renderItem={({ item: gif }) => (
          <GifTile
            gifId={gif.id}
            title={gif.title[language]}
            onPress={() => onSelect(gif.id)}
          />
        )}
      />
    );
  }

  return (
    <View style={styles.picker}>
      <SearchField
        label={t('gifs.search')}
        value={query}
        onChangeText={text => {
          setQuery(text);
          setCategory(ALL_CATEGORIES);
        }}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.categories}
        contentContainerStyle={styles.categoriesContent}
      >
        <Chips
          label={t('gifs.categories')}
          options={[
            { value: ALL_CATEGORIES, label: t('gifs.all') },
            ...[...categories].map(name => ({ value: name, label: name })),
          ]}
          value={category}
          onChange={name => {
            setCategory(name);
            setQuery('');
          }}
        />
      </ScrollView>
      <View style={[styles.grid, { height: gridHeight }]}>
        <QueryBoundary query={gifsQuery} skeleton={<GridSkeleton />}>
          {renderGrid}
        </QueryBoundary>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  picker: { gap: spacing.sm },
  categories: { marginHorizontal: -spacing.lg },
  categoriesContent: { paddingHorizontal: spacing.lg },
  grid: {
    marginHorizontal: -spacing.xs,
    marginBottom: -spacing.lg,
    overflow: 'hidden',
  },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '33.3%' },
}));
