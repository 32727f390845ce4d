import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, Text } from '../../../components';
import { useDeviceViews } from '../../../hooks';
import type { Coordinates } from '../../../modules/media/types';
import { createStyles, useTheme } from '../../../theme';
import { formatCoordinates } from '../formatting';

interface LocationMapProps {
  coordinates: Coordinates;
  interactive?: boolean;
}

/** A map over its coordinates. Mounting it loads map tiles. */
export function LocationMap({
  coordinates,
  interactive = false,
}: LocationMapProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { t } = useTranslation('media');
  const { MapView } = useDeviceViews();
  return (
    <View style={styles.container}>
      {MapView ? (
        <View style={styles.frame}>
          <MapView
            coordinates={coordinates}
            interactive={interactive}
            markerColour={colours.accent.fill}
          />
        </View>
      ) : (
        <View style={[styles.frame, styles.fallback]}>
          <IconTile round icon={MapPin} size={64} />
          <Text variant="label" tone="muted" align="center">
            {t('location.noMap')}
          </Text>
        </View>
      )}
      <Text variant="row" align="center" tabular selectable>
        {formatCoordinates(coordinates)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  container: { flexGrow: 1, gap: spacing.md },
  frame: {
    flexGrow: 1,
    minHeight: 200,
    borderRadius: radii.panel,
    overflow: 'hidden',
    backgroundColor: colours.background.muted,
  },
  fallback: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
}));
