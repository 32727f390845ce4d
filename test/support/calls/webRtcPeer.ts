import { Audio, PeerConnection } from 'node-datachannel';

import { createAudioMeter } from '../../../dev/outside/calls/audioMeter';
import {
  FRAME_SAMPLES,
  generateTone,
} from '../../../server/src/services/media/codecs';
import { startPlayback } from '../../../server/src/services/media/playback';
import { parseRtp, serialiseRtp } from '../../../server/src/services/media/rtp';
import type { RtpPacket } from '../../../server/src/services/media/rtp';

export interface CallPeer {
  offer: string;
  acceptAnswer(sdp: string): unknown;
  getHeardHz(): number | null | Promise<number | null>;
  playTone(toneHz: number): unknown;
  close(): unknown;
}

/** A phone's WebRTC connection in Node. It offers Opus and PCMU, and plays and hears PCMU. */
export async function createWebRtcPeer(onPacket?: (packet: RtpPacket) => void) {
  const connection = new PeerConnection('test', {
    iceServers: [],
    bindAddress: '127.0.0.1',
    disableAutoNegotiation: true,
  });
  const audio = new Audio('0', 'SendRecv');
  audio.addOpusCodec(111);
  audio.addAudioCodec(0, 'PCMU/8000');
  const track = connection.addTrack(audio);
  const meter = createAudioMeter();
  let stopPlayback: (() => void) | undefined;

  // Without these two callbacks the library keeps the process alive.
  connection.onStateChange(state => state === 'closed' && stopPlayback?.());
  track.onClosed(() => stopPlayback?.());
  track.onMessage(message => {
    const packet = parseRtp(message);
    if (packet && onPacket) {
      onPacket(packet);
    } else if (packet) {
      meter.addPayload(packet.payload);
    }
  });
  await new Promise<void>(resolve => {
    connection.onGatheringStateChange(
      state => state === 'complete' && resolve(),
    );
    connection.setLocalDescription('offer');
  });

  const sendPacket = (packet: RtpPacket) =>
    track.isOpen() && track.sendMessageBinary(serialiseRtp(packet));

  return {
    offer: connection.localDescription()?.sdp ?? '',
    acceptAnswer: (sdp: string) =>
      connection.setRemoteDescription(sdp, 'answer'),
    isConnected: () => track.isOpen(),
    getHeardHz: () => meter.getHeard().frequencyHz,
    sendPacket,
    playTone(toneHz: number) {
      stopPlayback = startPlayback(
        offset => generateTone([toneHz], FRAME_SAMPLES, offset),
        sendPacket,
      );
    },
    close() {
      stopPlayback?.();
      track.close();
      connection.close();
    },
  };
}
