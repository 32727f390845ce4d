import { PeerConnection } from 'node-datachannel';
import type { Track } from 'node-datachannel';
import { PAYLOAD_TYPES } from './codecs';
import { restrictToPcmu } from './phoneSdp';
import { createRtpRebaser, parseRtp, serialiseRtp } from './rtp';
import type { RtpPacket } from './rtp';
import type { MediaNetwork } from './types';

/** One WebRTC connection to a phone. */
export interface PhoneLeg {
  answer: string;
  sendAudio(packet: RtpPacket): void;
  close(): void;
}

export async function openPhoneLeg(
  { bindAddress, publicAddress, portRange }: MediaNetwork,
  offer: string,
  onAudio: (packet: RtpPacket) => void,
): Promise<PhoneLeg> {
  const connection = new PeerConnection('phone', {
    iceServers: [],
    bindAddress,
    disableAutoNegotiation: true,
    enableIceUdpMux: true,
    portRangeBegin: portRange.first,
    portRangeEnd: portRange.last,
  });
  const rebasePacket = createRtpRebaser();
  let track: Track | undefined;

  const detachTrack = (): void => {
    track = undefined;
  };
  // The library releases a connection and a track only from these two callbacks.
  connection.onStateChange(state => state === 'closed' && detachTrack());
  connection.onTrack(newTrack => {
    track = newTrack;
    track.onClosed(detachTrack);
    track.onMessage(message => {
      const packet = parseRtp(message);
      if (packet?.payloadType === PAYLOAD_TYPES.PCMU) {
        onAudio(packet);
      }
    });
  });

  function close(): void {
    track?.close();
    connection.close();
  }

  try {
    await new Promise<void>(resolve => {
      connection.onGatheringStateChange(state => {
        if (state === 'complete') {
          resolve();
        }
      });
      connection.setRemoteDescription(restrictToPcmu(offer), 'offer');
      connection.setLocalDescription('answer');
    });
  } catch (error) {
    close();
    throw error;
  }

  const answer = connection.localDescription()?.sdp ?? '';
  return {
    answer: answer.replaceAll(` ${bindAddress}`, ` ${publicAddress}`),
    sendAudio(packet) {
      try {
        if (track?.isOpen()) {
          track.sendMessageBinary(serialiseRtp(rebasePacket(packet)));
        }
      } catch {
        // The library's own thread can close the track between the two calls.
        detachTrack();
      }
    },
    close,
  };
}
