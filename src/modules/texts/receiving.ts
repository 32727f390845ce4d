import { decodeBase64, decodeJson } from '../../../common/encoding';
import { joinSms } from '../../../common/smsEncoding';
import {
  incomingTextSchema,
  longTextSchema,
  sealedSegmentSchema,
  textStatusSchema,
} from '../../../common/wire/texts';
import type {
  IncomingText,
  LongText,
  TextStatus,
} from '../../../common/wire/texts';
import type { ClientContext } from '../../app/clientContext';
import { openSealedItem } from '../../services/crypto/sealedItems';
import type { Delivery } from '../../services/inbox/types';
import type { TextsDependencies } from './types';

export function registerTextHandlers(
  { device, inbox }: ClientContext,
  { media, messages }: TextsDependencies,
): void {
  async function storeText(
    delivery: Delivery,
    { from, others, text, file }: IncomingText,
  ): Promise<void> {
    const { transaction, line, envelope } = delivery;
    const mediaFile = file
      ? await media.registerIncoming(
          transaction,
          line.personaId,
          {
            ...file,
            version: 1,
            durationMs: null,
            thumbnail: null,
            waveform: null,
          },
          // The sender cannot observe this download, and the upload expires.
          { autoDownload: true, isPrivate: true },
        )
      : undefined;
    await messages.storePlainMessage(delivery, {
      contentId: envelope.id,
      sender: from,
      recipients: others,
      text,
      file: mediaFile,
    });
  }

  async function storeLongText(
    delivery: Delivery,
    { sealedSegments }: LongText,
  ): Promise<void> {
    const segments = sealedSegments.map(sealed => {
      if (sealed === null) {
        return null;
      }
      const opened = openSealedItem(
        device.sodium,
        decodeBase64(sealed),
        delivery.line.keys,
      );
      const segment = sealedSegmentSchema.parse(decodeJson(opened));
      return { ...segment, bytes: decodeBase64(segment.bytes) };
    });
    await messages.storePlainMessage(delivery, {
      contentId: delivery.envelope.id,
      sender: segments.find(segment => segment !== null)!.from,
      text: joinSms(segments),
      isIncomplete: segments.includes(null),
    });
  }

  const applyStatus = (
    { transaction }: Delivery,
    { messageId, outcome }: TextStatus,
  ): Promise<void> =>
    messages.setPlainStatus(
      transaction,
      messageId,
      outcome === 'delivered'
        ? { status: outcome }
        : { status: 'failed', failureCode: outcome },
    );

  inbox.onSealedItem('text.incoming', incomingTextSchema, storeText);
  inbox.onSealedItem('text.long', longTextSchema, storeLongText);
  inbox.onSealedItem('text.status', textStatusSchema, applyStatus);
}
