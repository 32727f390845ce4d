import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../../device/lock';
import { i18n } from '../../i18n';

/** Android's result for a sensor that is busy. It must not count as a phone with no lock. */
const TEMPORARY_SENSOR_ERROR = 'BIOMETRIC_ERROR_HW_UNAVAILABLE';

export function createNativeBiometrics(): Biometrics {
  // Our patch makes allowDeviceCredentials work on Android 10 and earlier too.
  const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: true });

  async function isAvailable(): Promise<boolean> {
    const { available, error } = await sensor.isSensorAvailable();
    return available || error === TEMPORARY_SENSOR_ERROR;
  }

  return {
    isAvailable,
    async authenticate(reason) {
      if (!(await isAvailable())) {
        return 'unavailable';
      }
      try {
        const { success } = await sensor.simplePrompt({
          promptMessage: reason,
          cancelButtonText: i18n.t('common:cancel'),
          fallbackPromptMessage: i18n.t('recovery:unlock.usePasscode'),
        });
        return success ? 'passed' : 'failed';
      } catch {
        // The library rejects after a lockout, and when the system dismisses the prompt.
        return 'failed';
      }
    },
  };
}
