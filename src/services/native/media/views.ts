import { GOOGLE_MAPS_API_KEY } from '@env';
import { Platform } from 'react-native';
import type { MediaViews } from '../../device/mediaViews';
import { MapView } from './MapView';
import { VideoView } from './VideoView';

/** Apple's maps need no key. Google's crash the app without one. */
const hasMaps = Platform.OS === 'ios' || GOOGLE_MAPS_API_KEY !== '';

export const nativeMediaViews: MediaViews = {
  MapView: hasMaps ? MapView : null,
  VideoView,
};
