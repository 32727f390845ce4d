import { randomBytes } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import type {
  CallAudio,
  CallsDevice,
  WebRtc,
} from '../../../src/services/device/calls';
import {
  createEmptySystemCallState,
  createStandInSystemCalls,
} from '../../standIns/systemCalls';
import type { StandInSystemCalls } from '../../standIns/systemCalls';

/** Signals like a phone, and carries no audio. */
interface SilentWebRtc extends WebRtc {
  microphone: 'closed' | 'open' | 'muted';
}

interface SilentCallAudio extends CallAudio {
  isRingbackPlaying: boolean;
}

export interface NodeCallsDevice extends CallsDevice {
  callAudio: SilentCallAudio;
  systemCalls: StandInSystemCalls;
  webRtc: SilentWebRtc;
}

function buildSdp(setup: 'actpass' | 'active'): string {
  const fingerprint = randomBytes(32)
    .toString('hex')
    .toUpperCase()
    .replace(/..(?!$)/g, '$&:');
  return [
    'v=0',
    'o=- 1 1 IN IP4 127.0.0.1',
    's=-',
    't=0 0',
    'a=group:BUNDLE 0',
    'm=audio 9 UDP/TLS/RTP/SAVPF 0 8',
    'c=IN IP4 0.0.0.0',
    `a=ice-ufrag:${randomBytes(4).toString('hex')}`,
    `a=ice-pwd:${randomBytes(12).toString('hex')}`,
    `a=fingerprint:sha-256 ${fingerprint}`,
    `a=setup:${setup}`,
    'a=mid:0',
    'a=sendrecv',
    'a=rtcp-mux',
    'a=rtpmap:0 PCMU/8000',
    'a=rtpmap:8 PCMA/8000',
    // No media engine here checks TCP candidates, so nothing is sent to this address.
    'a=candidate:1 1 tcp 1 127.0.0.1 9 typ relay',
    '',
  ].join('\r\n');
}

function createSilentWebRtc(): SilentWebRtc {
  const webRtc: SilentWebRtc = {
    microphone: 'closed',
    async openSession(onConnectionChange) {
      webRtc.microphone = 'open';
      return {
        createOffer: async () => buildSdp('actpass'),
        async createAnswer() {
          onConnectionChange(true);
          return buildSdp('active');
        },
        acceptAnswer: async () => onConnectionChange(true),
        closeConnection: () => undefined,
        setMuted(isMuted) {
          webRtc.microphone = isMuted ? 'muted' : 'open';
        },
        close() {
          webRtc.microphone = 'closed';
        },
      };
    },
  };
  return webRtc;
}

function createSilentCallAudio(): SilentCallAudio {
  const callAudio: SilentCallAudio = {
    isRingbackPlaying: false,
    setActive: () => undefined,
    setRingback(isPlaying) {
      callAudio.isRingbackPlaying = isPlaying;
    },
    setSpeaker: () => undefined,
  };
  return callAudio;
}

export function createNodeCallsDevice(): NodeCallsDevice {
  return {
    addressBook: { openNewContact: async () => undefined },
    callAudio: createSilentCallAudio(),
    systemCalls: createStandInSystemCalls(
      createStore(createEmptySystemCallState),
    ),
    webRtc: createSilentWebRtc(),
  };
}
