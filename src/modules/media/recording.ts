import { Mutex } from 'async-mutex';
import { MINUTE_MS } from '../../../common/clock';
import { encodeBase64 } from '../../../common/encoding';
import type { Device } from '../../services/device';
import { generateId } from '../../services/keys/generateId';
import { WAVEFORM_BAR_COUNT } from './descriptor';
import type { Importer } from './importing';
import { requirePermission } from './requirePermission';
import type { MediaModule, RecordingState } from './types';

const MAX_RECORDING_MS = 10 * MINUTE_MS;

/** Each bar is the peak of its share of `levels`. */
function buildWaveform(levels: number[]): string {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  const bars = new Uint8Array(WAVEFORM_BAR_COUNT).map((_bar, index) => {
    const share = levels.slice(
      Math.floor(index * levelsPerBar),
      Math.ceil((index + 1) * levelsPerBar),
    );
    return Math.round(Math.max(0, ...share) * 255);
  });
  return encodeBase64(bars);
}

export function createRecording(
  device: Device,
  importer: Importer,
  stopSound: () => Promise<void>,
): Pick<MediaModule, 'startRecording' | 'stopRecording'> {
  const { appState, files, permissions, sodium, soundRecorder } = device;
  const recorderMutex = new Mutex();
  let stopActiveRecorder: (() => Promise<RecordingState>) | null = null;

  /**
   * Resolves to an idempotent function that stops the recorder. It also stops
   * at the time limit and when the app leaves the foreground.
   */
  async function startRecorder(
    path: string,
    onChange: (state: RecordingState) => void,
  ): Promise<() => Promise<RecordingState>> {
    const releaseMutex = await recorderMutex.acquire();
    const state: RecordingState = {
      durationMs: 0,
      levels: [],
      isStopped: false,
    };
    let stopped: Promise<void> | undefined;
    let unsubscribe: (() => void) | undefined;

    function releaseRecorder(): void {
      stopActiveRecorder = null;
      releaseMutex();
    }

    async function stopRecorder(): Promise<RecordingState> {
      unsubscribe?.();
      state.isStopped = true;
      onChange({ ...state });
      await (stopped ??= soundRecorder.stop().finally(releaseRecorder));
      return state;
    }

    try {
      const started = soundRecorder.start(path, (durationMs, level) => {
        state.durationMs = Math.round(durationMs);
        state.levels.push(level);
        onChange({ ...state });
        if (durationMs >= MAX_RECORDING_MS) {
          stopRecorder().catch(device.reportError);
        }
      });
      stopActiveRecorder = () => started.then(stopRecorder);
      await started;
      unsubscribe = appState.onChange(isForeground => {
        if (!isForeground) {
          stopRecorder().catch(device.reportError);
        }
      });
    } catch (error) {
      releaseRecorder();
      throw error;
    }
    return stopRecorder;
  }

  return {
    async stopRecording() {
      await stopActiveRecorder?.();
    },
    async startRecording(personaId, onChange) {
      await requirePermission(permissions, 'microphone');
      await stopSound();
      const path = `${files.plaintextDirectory}/${generateId(sodium)}.m4a`;
      const stopRecorder = await startRecorder(path, onChange);
      let isFinishing = false;
      return {
        async finish() {
          isFinishing = true;
          try {
            const { durationMs, levels } = await stopRecorder();
            const details = { durationMs, waveform: buildWaveform(levels) };
            return await importer.importFile(personaId, { path }, details);
          } finally {
            await files.delete(path);
          }
        },
        async discard() {
          if (!isFinishing) {
            await stopRecorder().finally(() => files.delete(path));
          }
        },
      };
    },
  };
}
