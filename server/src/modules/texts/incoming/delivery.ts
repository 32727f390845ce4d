import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../../../common/clock';
import { isFullNumber } from '../../../../../common/dialling';
import { MAX_GROUP_MEMBERS } from '../../../../../common/limits';
import type {
  ScreenedParty,
  ScreeningVerdict,
} from '../../../../../common/screening';
import { listTextSenderParties } from '../../../../../common/texting';
import type {
  IncomingFile,
  IncomingText,
} from '../../../../../common/wire/texts';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../services/database';
import type { MmsFile } from '../../../services/mm4/messages';
import type { LiveLine } from '../../lines';
import { measureImage } from '../files/images';
import type { TextsDependencies } from '../types';

/**
 * A unit is a segment, or 10 KiB of a picture text. One sender can use only a
 * fifth of a line's bound, so a flood does not keep other senders out. Both
 * reopen on a timer: a bound that reopened as the queue drained would show
 * which lines share a phone.
 */
const UNIT_BYTES = 10 * 2 ** 10;
export const SENDER_LIMIT = {
  name: 'textsFromSender',
  maxCount: 10_000,
  windowMs: DAY_MS,
};
const LINE_LIMIT = {
  name: 'textsToLine',
  maxCount: 5 * SENDER_LIMIT.maxCount,
  windowMs: DAY_MS,
};

interface Sender {
  from: string;
  /** Set when the sender is a persona on this server. */
  senderLineId?: string;
}

interface IncomingContent extends Sender {
  /** Every listed recipient. */
  members: string[];
  text: string;
  files: MmsFile[];
}

export interface PreparedDelivery {
  store(transaction: Transaction): Promise<void>;
}

export interface IncomingDelivery {
  /** Screens the sender, then counts `byteCount` against the line's bounds. Throws RATE_LIMITED. */
  admitSender(
    line: LiveLine,
    sender: Sender,
    byteCount: number,
  ): Promise<ScreeningVerdict>;
  /** Admits the sender and uploads the files. Null, with nothing stored, for a blocked sender. */
  prepareDelivery(
    line: LiveLine,
    content: IncomingContent,
  ): Promise<PreparedDelivery | null>;
}

function listParties({ from, senderLineId }: Sender): ScreenedParty[] {
  const parties = listTextSenderParties(from);
  return senderLineId
    ? [...parties, { kind: 'line', value: senderLineId }]
    : parties;
}

export function createIncomingDelivery(
  { rateLimits }: ServerContext,
  { media, relay, screening }: TextsDependencies,
): IncomingDelivery {
  async function admitSender(
    line: LiveLine,
    sender: Sender,
    byteCount: number,
  ): Promise<ScreeningVerdict> {
    const verdict = await screening.screenParty({
      personaId: line.personaId,
      parties: listParties(sender),
    });
    const count = Math.max(1, Math.ceil(byteCount / UNIT_BYTES));
    await rateLimits.consume(SENDER_LIMIT, line.id + sender.from, { count });
    if (verdict !== 'blocked') {
      await rateLimits.consume(LINE_LIMIT, line.id, { count });
    }
    return verdict;
  }

  const uploadFile = async (
    line: LiveLine,
    { contentType, bytes }: MmsFile,
  ): Promise<IncomingFile> => ({
    ...(await media.storeUpload(line.personaId, bytes)),
    ...(await measureImage(bytes)),
    mimeType: contentType,
    sizeBytes: bytes.length,
  });

  async function prepareDelivery(
    line: LiveLine,
    content: IncomingContent,
  ): Promise<PreparedDelivery | null> {
    const { from, members, text } = content;
    const byteCount = content.files.reduce(
      (sum, file) => sum + Math.max(file.bytes.length, UNIT_BYTES),
      Buffer.byteLength(text),
    );
    const verdict = await admitSender(line, content, byteCount);
    if (verdict === 'blocked') {
      return null;
    }
    const others = [...new Set(members)]
      .filter(
        party => isFullNumber(party) && party !== from && party !== line.e164,
      )
      .slice(0, MAX_GROUP_MEMBERS - 2);
    const files = await Promise.all(
      content.files.map(file => uploadFile(line, file)),
    );
    // A message holds one file, so the text becomes the last file's caption.
    const items = (files.length > 0 ? files : [null]).map(
      (file, index, { length }): IncomingText => ({
        type: 'text.incoming',
        from,
        others,
        text: index === length - 1 ? text : '',
        file,
      }),
    );
    return {
      async store(transaction) {
        for (const item of items) {
          await relay.enqueueSealedItem(transaction, {
            lineId: line.id,
            eventName: 'message.new',
            id: randomUUID(),
            item,
            isSilent: verdict !== 'allow',
          });
        }
      },
    };
  }

  return { admitSender, prepareDelivery };
}
