import { getErrorCode, isRetryableError } from '../../../common/errors';
import { textEndpoints } from '../../../common/wire/texts';
import type { OutgoingText } from '../../../common/wire/texts';
import type { ClientContext } from '../../app/clientContext';
import type { Coordinates, MediaModule } from '../media/types';
import type { PlainTransport } from '../messages/types';

/** About one metre. */
const COORDINATE_DECIMALS = 5;

function formatLocation(location: Coordinates): string {
  const latitude = location.latitude.toFixed(COORDINATE_DECIMALS);
  const longitude = location.longitude.toFixed(COORDINATE_DECIMALS);
  return `${latitude}, ${longitude}\nhttps://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}&zoom=17`;
}

export function createPlainTransport(
  { api }: ClientContext,
  media: MediaModule,
): PlainTransport {
  // Kept between automatic retries, so that a video is uploaded once.
  const uploadsByMessageId = new Map<string, OutgoingText['file']>();

  async function uploadFile(
    lineId: string,
    fileId: string,
  ): Promise<OutgoingText['file']> {
    const { mimeType, sizeBytes } = await media.getFile(fileId);
    const body = await media.readBytes(fileId);
    const file = await api.request(textEndpoints.uploadFile, {
      params: { lineId },
      body,
    });
    return { ...file, mimeType, sizeBytes };
  }

  return {
    async sendMessage(
      { ownLineId: lineId, members },
      { id, text, fileId, location },
    ) {
      const file = fileId
        ? (uploadsByMessageId.get(id) ?? (await uploadFile(lineId, fileId)))
        : null;
      uploadsByMessageId.delete(id);
      const body = {
        id,
        to: members.map(member => member.party),
        text: location ? `${text}\n${formatLocation(location)}`.trim() : text,
        file,
      };
      try {
        await api.request(textEndpoints.send, { params: { lineId }, body });
      } catch (error) {
        if (file && isRetryableError(getErrorCode(error))) {
          uploadsByMessageId.set(id, file);
        }
        throw error;
      }
    },
  };
}
