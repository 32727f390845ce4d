import { AppError } from '../../../common/errors';
import type { Permissions } from '../../services/device/system';

const REFUSAL_CODES = {
  camera: 'CAMERA_DENIED',
  location: 'LOCATION_DENIED',
  microphone: 'RECORDING_DENIED',
  photos: 'PHOTOS_DENIED',
} as const;

export async function requirePermission(
  permissions: Permissions,
  name: keyof typeof REFUSAL_CODES,
): Promise<void> {
  if ((await permissions.request(name)) === 'denied') {
    throw new AppError(REFUSAL_CODES[name]);
  }
}
