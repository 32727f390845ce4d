import { GOOGLE_MAPS_API_KEY } from '@env/optional';
import { Platform } from 'react-native';
import type { MediaViews } from '../../device/mediaViews';
import { MapView } from './MapView';
import { VideoView } from './VideoView';

/** Apple's maps need no key. Google's crash the app without one. */
const hasMaps = Platform.OS === 'ios' || Boolean(GOOGLE_MAPS_API_KEY);

export const nativeMediaViews: MediaViews = {
  MapView: hasMaps ? MapView : null,
  VideoView,
};
