import type { MediaViews } from '../../device/mediaViews';

export const nativeMediaViews: MediaViews = {};
