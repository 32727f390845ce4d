import type { CallAudio } from '../../../../src/services/device/calls';

const RINGBACK_FREQUENCY_HZ = 425;
const RINGBACK_CADENCE_HZ = 0.3;
const RINGBACK_GAIN = 0.03;

function playRingback(): AudioContext {
  const context = new AudioContext();
  const tone = new OscillatorNode(context, {
    frequency: RINGBACK_FREQUENCY_HZ,
  });
  const cadence = new OscillatorNode(context, {
    type: 'square',
    frequency: RINGBACK_CADENCE_HZ,
  });
  // The square wave adds 1 or -1 to the gate's gain of 1.
  const gate = new GainNode(context);
  cadence.connect(gate.gain);
  tone
    .connect(gate)
    .connect(new GainNode(context, { gain: RINGBACK_GAIN }))
    .connect(context.destination);
  tone.start();
  cadence.start();
  return context;
}

/** A browser has one audio route, so only the ringback has an effect. */
export function createBrowserCallAudio(): CallAudio {
  let ringback: AudioContext | null = null;
  return {
    setActive: () => undefined,
    setRingback(isPlaying) {
      void ringback?.close();
      ringback = isPlaying ? playRingback() : null;
    },
    setSpeaker: () => undefined,
  };
}
