import type { MediaViews } from '../../../../src/services/device/mediaViews';

export const browserMediaViews: MediaViews = {};
