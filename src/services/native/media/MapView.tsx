import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';
import type { MapViewProps } from '../../device/mediaViews';

/** About a kilometre across. */
const REGION_SPAN = { latitudeDelta: 0.008, longitudeDelta: 0.008 };

export function MapView({
  coordinates,
  interactive,
  markerColour,
}: MapViewProps): ReactElement {
  return (
    <NativeMapView
      initialRegion={{ ...coordinates, ...REGION_SPAN }}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      showsMyLocationButton={false}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={coordinates} pinColor={markerColour} />
    </NativeMapView>
  );
}
