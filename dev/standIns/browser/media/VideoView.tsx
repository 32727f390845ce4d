import type { CSSProperties, ReactElement } from 'react';
import type { VideoViewProps } from '../../../../src/services/device/mediaViews';

const STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

export function VideoView({ uri, onError }: VideoViewProps): ReactElement {
  return <video autoPlay controls src={uri} onError={onError} style={STYLE} />;
}
