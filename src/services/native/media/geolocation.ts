import NativeGeolocation from '@react-native-community/geolocation';
import { SECOND_MS } from '../../../../common/clock';
import type { Coordinates, Geolocation } from '../../device/media';

const TIMEOUT_MS = 10 * SECOND_MS;
const MAX_POSITION_AGE_MS = 15 * SECOND_MS;

const requestPosition = (enableHighAccuracy: boolean): Promise<Coordinates> =>
  new Promise((resolve, reject) =>
    NativeGeolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) => resolve({ latitude, longitude }),
      reject,
      {
        enableHighAccuracy,
        timeout: TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    ),
  );

export const nativeGeolocation: Geolocation = {
  getPosition() {
    NativeGeolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      // The platform's own provider, not Google Play services.
      locationProvider: 'android',
    });
    // High accuracy means satellites alone on Android, which times out indoors.
    return requestPosition(true).catch(() => requestPosition(false));
  },
};
