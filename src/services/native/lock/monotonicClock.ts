import { DeviceEventEmitter, Platform, Settings } from 'react-native';
import type { MonotonicClock } from '../../device/lock';

/** It stops while the phone sleeps, on both platforms. */
declare const performance: { now(): number };

/**
 * An event from MainActivity, and a user defaults key that SceneDelegate rewrites.
 * Both compare the system clock with a native clock that counts sleep.
 */
const SYSTEM_CLOCK_CHANGED = 'systemClockChanged';

export const nativeMonotonicClock: MonotonicClock = {
  now: () => performance.now(),
  onSystemClockChange(listener) {
    if (Platform.OS === 'ios') {
      const watchId = Settings.watchKeys(SYSTEM_CLOCK_CHANGED, listener);
      return () => Settings.clearWatch(watchId);
    }
    const subscription = DeviceEventEmitter.addListener(
      SYSTEM_CLOCK_CHANGED,
      listener,
    );
    return () => subscription.remove();
  },
};
