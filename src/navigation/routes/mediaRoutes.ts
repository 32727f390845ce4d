import type { Coordinates } from '../../modules/media/types';
import { LocationScreen } from '../../screens/media/LocationScreen';
import { MediaViewerScreen } from '../../screens/media/MediaViewerScreen';

export type MediaParamList = {
  Location: Coordinates;
  MediaViewer: { fileId: string };
};

export const mediaScreens = {
  Location: LocationScreen,
  MediaViewer: MediaViewerScreen,
};
