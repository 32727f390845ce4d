import type { MediaViews } from '../../../../src/services/device/mediaViews';
import { MapView } from './MapView';
import { VideoView } from './VideoView';

/** `/phone?maps=off` shows the app as a build with no Maps key. */
const hasMaps = new URLSearchParams(location.search).get('maps') !== 'off';

export const browserMediaViews: MediaViews = {
  MapView: hasMaps ? MapView : null,
  VideoView,
};
