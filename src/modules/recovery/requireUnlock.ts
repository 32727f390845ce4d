import { AppError } from '../../../common/errors';
import type { Biometrics } from '../../services/device/lock';

/** A phone with no biometrics and no passcode passes, or its owner could never export the key. */
export async function requireUnlock(
  biometrics: Biometrics,
  reason: string,
): Promise<void> {
  if ((await biometrics.authenticate(reason)) === 'failed') {
    throw new AppError('UNLOCK_FAILED');
  }
}
