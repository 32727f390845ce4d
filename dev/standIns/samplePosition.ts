import type { Coordinates } from '../../src/services/device/media';

/** The Eiffel Tower. */
export const SAMPLE_POSITION: Coordinates = {
  latitude: 48.85837,
  longitude: 2.29448,
};
