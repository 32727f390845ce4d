import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoViewProps } from '../../device/mediaViews';

export function VideoView({ uri, onError }: VideoViewProps): ReactElement {
  return (
    <Video
      controls
      source={{ uri }}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      allowsExternalPlayback={false}
      onError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
