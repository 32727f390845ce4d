import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { useDeviceViews } from '../../../hooks';
import type { Coordinates } from '../../../modules/media/types';
import type { PersonaNavigation } from '../../../navigation/types';
import { formatCoordinates } from '../formatting';
import { BUBBLE_WIDTH, useBubbleStyles } from './bubbleStyles';
import type { BubbleProps } from './bubbleStyles';
import { MapArt } from './MapArt';

/** Shows no real map, because loading tiles would tell the map provider the location. */
export function LocationBubble({
  coordinates,
  isOutgoing,
  onLongPress,
}: BubbleProps & { coordinates: Coordinates }): ReactElement {
  const bubbleStyles = useBubbleStyles();
  const { t } = useTranslation('media');
  const navigation = useNavigation<PersonaNavigation>();
  const { MapView } = useDeviceViews();
  return (
    <Touchable
      onPress={() => navigation.navigate('Location', coordinates)}
      onLongPress={onLongPress}
      style={[
        isOutgoing ? bubbleStyles.outgoing : bubbleStyles.incoming,
        styles.bubble,
      ]}
    >
      <View aria-hidden style={styles.art}>
        <MapArt />
      </View>
      <View style={styles.texts}>
        <Text variant="row" tone={isOutgoing ? 'onAccent' : 'primary'}>
          {t('location.title')}
        </Text>
        <Text variant="meta" tone={isOutgoing ? 'onAccent' : 'muted'}>
          {MapView ? t('location.showMap') : formatCoordinates(coordinates)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: { width: BUBBLE_WIDTH },
  art: {
    height: 110,
    margin: 3,
    marginBottom: 0,
    borderRadius: 17,
    overflow: 'hidden',
  },
  texts: { paddingVertical: 10, paddingHorizontal: 14 },
});
