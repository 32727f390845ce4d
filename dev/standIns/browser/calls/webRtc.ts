import type { WebRtc } from '../../../../src/services/device/calls';
import { createMediaSession } from '../../../../src/services/webrtc/createMediaSession';
import type { SwitchStore } from '../switchStore';

export interface BrowserWebRtc extends WebRtc {
  /** Later calls send this tone instead of the microphone. */
  setTestTone(frequencyHz: number): void;
  /** The loudest frequency received in the current call, or null for silence. */
  measureReceivedFrequency(): number | null;
}

const TONE_GAIN = 0.2;
const SILENCE_THRESHOLD_DB = -65;
const FFT_SIZE = 4096;

function createTone(context: AudioContext, frequency: number): AudioNode {
  const oscillator = new OscillatorNode(context, { frequency });
  oscillator.start();
  return oscillator.connect(new GainNode(context, { gain: TONE_GAIN }));
}

/** Null if the machine has no microphone or the browser refuses it; the call then sends silence. */
const openMicrophone = (): Promise<MediaStream | null> =>
  navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);

function findPeakFrequency(analyser: AnalyserNode): number | null {
  const levels = new Float32Array(analyser.frequencyBinCount);
  analyser.getFloatFrequencyData(levels);
  const peakLevel = Math.max(...levels);
  return peakLevel > SILENCE_THRESHOLD_DB
    ? (levels.indexOf(peakLevel) * analyser.context.sampleRate) / FFT_SIZE
    : null;
}

export function createBrowserWebRtc(switches: SwitchStore): BrowserWebRtc {
  let testToneHz: number | null = null;
  let analyser: AnalyserNode | null = null;

  return {
    setTestTone(frequencyHz) {
      testToneHz = frequencyHz;
    },
    measureReceivedFrequency: () => analyser && findPeakFrequency(analyser),
    async openSession(onConnectionChange) {
      const microphone = testToneHz ? null : await openMicrophone();
      const context = new AudioContext();
      const uplink = new GainNode(context);
      const destination = context.createMediaStreamDestination();
      const [track] = destination.stream.getAudioTracks();
      const speaker = new Audio();
      const source = microphone
        ? context.createMediaStreamSource(microphone)
        : createTone(context, testToneHz ?? 0);
      source.connect(uplink).connect(destination);

      // The Network switch cannot drop UDP packets, so it silences both directions.
      const unsubscribe = switches.subscribe(({ network }) => {
        speaker.muted = network === 'offline';
        uplink.gain.value = network === 'offline' ? 0 : 1;
      });

      function playTrack(event: RTCTrackEvent): void {
        const stream = new MediaStream([event.track]);
        speaker.autoplay = true;
        speaker.srcObject = stream;
        analyser = new AnalyserNode(context, {
          fftSize: FFT_SIZE,
          smoothingTimeConstant: 0,
        });
        context.createMediaStreamSource(stream).connect(analyser);
      }

      return createMediaSession(
        {
          track,
          createConnection(configuration, listener) {
            const connection = new RTCPeerConnection(configuration);
            connection.addTrack(track, destination.stream);
            connection.onicecandidate = ({ candidate }) =>
              listener.onCandidate(candidate === null);
            connection.onconnectionstatechange = listener.onStateChange;
            connection.ontrack = playTrack;
            return connection;
          },
          release() {
            unsubscribe();
            microphone?.getTracks().forEach(input => input.stop());
            speaker.srcObject = null;
            analyser = null;
            void context.close();
          },
        },
        onConnectionChange,
      );
    },
  };
}
