import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import type { WebRtc } from '../../device/calls';
import { createMediaSession } from '../../webrtc/createMediaSession';

/** The library plays a received audio track by itself. */
export const nativeWebRtc: WebRtc = {
  async openSession(onConnectionChange) {
    const stream = await mediaDevices.getUserMedia({ audio: true });
    const [track] = stream.getAudioTracks();
    return createMediaSession(
      {
        track,
        createConnection(configuration, listener) {
          const connection = new RTCPeerConnection(configuration);
          connection.addTrack(track, stream);
          connection.addEventListener('icecandidate', ({ candidate }) =>
            listener.onCandidate(candidate === null),
          );
          connection.addEventListener(
            'connectionstatechange',
            listener.onStateChange,
          );
          return connection;
        },
        release: () => stream.release(),
      },
      onConnectionChange,
    );
  },
};
