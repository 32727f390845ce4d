import type { MediaDevice } from '../../device/media';

export function createNativeMediaDevice(): MediaDevice {
  return {};
}
