import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SECOND_MS } from '../../../../../common/clock';
import type { Clock } from '../../../../../common/clock';
import { MAX_VOICEMAIL_DURATION_MS } from '../../../../../common/wire/calls';
import {
  FRAME_SAMPLES,
  PCMU_SILENCE,
  SAMPLES_PER_MS,
} from '../../../services/media/codecs';
import { startPlayback } from '../../../services/media/playback';
import { openRtpEndpoint } from '../../../services/media/rtpEndpoint';
import type { MediaNetwork } from '../../../services/media/types';
import type { IncomingSipCall } from '../../../services/sip/types';
import { createRecording } from './recording';

const SILENCE_TIMEOUT_MS = 15 * SECOND_MS;
const SILENT_FRAME = Buffer.alloc(FRAME_SAMPLES, PCMU_SILENCE);

/** Raw PCMU that ends with the tone, written by scripts/generateGreetings.ts. */
const GREETINGS = {
  en: readFileSync(join(__dirname, 'greeting.en.ulaw')),
  fr: readFileSync(join(__dirname, 'greeting.fr.ulaw')),
};

interface RecordOptions {
  clock: Clock;
  network: MediaNetwork;
  /** Ends the call and keeps what has been said. */
  signal: AbortSignal;
}

/** Answers, greets and records. Resolves when the call ends, to null if no message was left. */
export async function recordMessage(
  sipCall: IncomingSipCall,
  { clock, network, signal }: RecordOptions,
): Promise<Int16Array | null> {
  // The number decides the language: the owner's own would be a link between personas.
  const greeting = GREETINGS[sipCall.to.startsWith('+33') ? 'fr' : 'en'];
  const recording = createRecording();
  const recordingStartsAt = clock.now() + greeting.length / SAMPLES_PER_MS;
  let lastSpeechAt = recordingStartsAt;

  const endpoint = await openRtpEndpoint(network, {
    onAudio(packet) {
      if (clock.now() >= recordingStartsAt && recording.addPacket(packet)) {
        lastSpeechAt = clock.now();
      }
    },
  });
  sipCall.setListener({ onRemoteMedia: endpoint.setRemoteMedia });
  sipCall.answer(endpoint.localMedia);

  const isOver = (): boolean =>
    sipCall.isEnded() ||
    signal.aborted ||
    clock.now() >= lastSpeechAt + SILENCE_TIMEOUT_MS ||
    clock.now() >= recordingStartsAt + MAX_VOICEMAIL_DURATION_MS;
  const getFrame = (offset: number): Uint8Array =>
    offset + FRAME_SAMPLES <= greeting.length
      ? greeting.subarray(offset, offset + FRAME_SAMPLES)
      : SILENT_FRAME;

  await new Promise<void>(resolve => {
    const stopPlayback = startPlayback(getFrame, packet => {
      if (isOver()) {
        stopPlayback();
        resolve();
      } else {
        endpoint.sendAudio(packet);
      }
    });
  });
  endpoint.close();
  sipCall.hangUp();
  return recording.getSamples();
}
