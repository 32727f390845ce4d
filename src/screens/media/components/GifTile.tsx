import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Text, Touchable } from '../../../components';
import { useGifUri } from '../../../modules/media/hooks';
import { createStyles } from '../../../theme';

interface GifTileProps {
  gifId: string;
  title: string;
  onPress(): void;
}

export function GifTile({ gifId, title, onPress }: GifTileProps): ReactElement {
  const styles = useGifTileStyles();
  const { data: uri } = useGifUri(gifId);
  return (
    <Touchable aria-label={title} onPress={onPress} style={styles.tile}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Text variant="meta" tone="muted" align="center" numberOfLines={3}>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

export const useGifTileStyles = createStyles(({ colours, radii, spacing }) => ({
  tile: {
    aspectRatio: 1,
    justifyContent: 'center',
    margin: spacing.xs,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
    backgroundColor: colours.background.muted,
  },
}));
