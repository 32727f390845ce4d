import type { ClientContext } from '../../app/clientContext';
import { MAX_DIMENSION, MAX_DURATION_MS } from './descriptor';
import { readWholeFile } from './fileStore';
import { stripMp4 } from './formats/mp4';
import { createMemorySource } from './formats/segments';
import type { StrippedMedia } from './formats/types';
import type { MediaFileRow } from './tables';

/** Covers the largest incoming MMS. The file is parsed in memory. */
const MAX_MEASURED_BYTES = 8 * 2 ** 20;

const keepInRange = (value: number | undefined, max: number): number | null =>
  value && value <= max ? Math.round(value) : null;

export const getMeasurements = (
  media: StrippedMedia,
): Pick<MediaFileRow, 'width' | 'height' | 'durationMs'> => ({
  width: keepInRange(media.dimensions?.width, MAX_DIMENSION),
  height: keepInRange(media.dimensions?.height, MAX_DIMENSION),
  durationMs: keepInRange(media.durationMs, MAX_DURATION_MS),
});

/** A video or voice note from an MMS arrives without the duration that its player needs. */
export async function saveMissingMeasurements(
  { database, device }: ClientContext,
  row: MediaFileRow,
): Promise<void> {
  const isPlayable = row.kind === 'video' || row.kind === 'voice';
  if (
    !isPlayable ||
    row.durationMs !== null ||
    row.sizeBytes > MAX_MEASURED_BYTES
  ) {
    return;
  }
  const source = createMemorySource(await readWholeFile(device, row));
  // The player may still accept a file that is not a well-formed MP4.
  const media = await stripMp4(source).catch(() => null);
  if (media) {
    await database
      .updateTable('mediaFiles')
      .set(getMeasurements(media))
      .where('id', '=', row.id)
      .execute();
  }
}
