import type { ComponentType } from 'react';
import type { Coordinates } from './media';

export interface MapViewProps {
  coordinates: Coordinates;
  markerColour: string;
  /** Allows panning and zooming. */
  interactive: boolean;
}

export interface VideoViewProps {
  uri: string;
  onError(): void;
}

/** Each view fills its parent. */
export interface MediaViews {
  /** Null in a build that cannot show maps, such as Android without a Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  /** Plays at once, with the platform's controls. */
  VideoView: ComponentType<VideoViewProps>;
}
