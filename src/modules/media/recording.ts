import { Mutex } from 'async-mutex';
import { encodeBase64 } from '../../../common/encoding';
import type { Device } from '../../services/device';
import { generateId } from '../../services/keys/generateId';
import { WAVEFORM_BAR_COUNT } from './descriptor';
import type { Importer } from './importing';
import { requirePermission } from './requirePermission';
import type { MediaModule } from './types';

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
  { files, permissions, sodium, soundRecorder }: Device,
  importer: Importer,
  stopSound: () => Promise<void>,
): Pick<MediaModule, 'startRecording'> {
  const recorderMutex = new Mutex();

  return {
    async startRecording(personaId, onChange) {
      await requirePermission(permissions, 'microphone');
      await stopSound();
      const path = `${files.plaintextDirectory}/${generateId(sodium)}.m4a`;
      const levels: number[] = [];
      const releaseRecorder = await recorderMutex.acquire();
      let durationMs = 0;
      let isEnded = false;

      async function endRecording<Result>(
        processFile: () => Promise<Result>,
      ): Promise<Result> {
        isEnded = true;
        try {
          await soundRecorder.stop().finally(releaseRecorder);
          return await processFile();
        } finally {
          await files.delete(path);
        }
      }

      try {
        await soundRecorder.start(path, (elapsedMs, level) => {
          durationMs = Math.round(elapsedMs);
          levels.push(level);
          onChange({ durationMs, levels: levels.slice(-WAVEFORM_BAR_COUNT) });
        });
      } catch (error) {
        releaseRecorder();
        throw error;
      }
      return {
        finish: () =>
          endRecording(() =>
            importer.importFile(
              personaId,
              { path },
              { durationMs, waveform: buildWaveform(levels) },
            ),
          ),
        async discard() {
          if (!isEnded) {
            await endRecording(() => Promise.resolve());
          }
        },
      };
    },
  };
}
