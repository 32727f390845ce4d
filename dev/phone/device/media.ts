import type { MediaDevice } from '../../../src/services/device/media';

export interface NodeMediaDevice extends MediaDevice {}

export function createNodeMediaDevice(): NodeMediaDevice {
  return {};
}
