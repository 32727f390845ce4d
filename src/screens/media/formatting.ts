import { SECOND_MS } from '../../../common/clock';
import type { Coordinates } from '../../modules/media/types';
import { formatDuration } from '../../utils';

/** Always with decimal points, which is the form that maps apps accept. */
export const formatCoordinates = ({
  latitude,
  longitude,
}: Coordinates): string => `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;

export const formatDurationMs = (durationMs: number): string =>
  formatDuration(Math.round(durationMs / SECOND_MS));
