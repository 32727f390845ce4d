import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../../../../common/clock';
import { encodeJson } from '../../../../../common/encoding';
import type { LongText, SealedSegment } from '../../../../../common/wire/texts';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../services/database';
import { EVERY_MINUTE } from '../../../services/jobs';
import type { Concatenation } from '../../../services/smpp/messages';
import type { LiveLine } from '../../lines';
import { lockByHash } from '../locks';
import type { TextsDependencies } from '../types';

export const REASSEMBLY_TIMEOUT_MS = 5 * MINUTE_MS;
/** Too short to confirm a guess at the content. */
const CHECKSUM_BYTES = 2;

interface ReceivedSegment extends Concatenation {
  line: LiveLine;
  content: SealedSegment;
  isSilent: boolean;
}

/** Holds a segment until its text is complete or has timed out. */
export type StoreSegment = (
  transaction: Transaction,
  segment: ReceivedSegment,
) => Promise<void>;

export function createReassembly(
  { clock, crypto, database, jobs }: ServerContext,
  { relay }: TextsDependencies,
): StoreSegment {
  async function releaseText(
    transaction: Transaction,
    textHash: Buffer,
  ): Promise<void> {
    const segments = await transaction
      .deleteFrom('textSegments')
      .where('textHash', '=', textHash)
      .returningAll()
      .execute();
    if (segments.length === 0) {
      return;
    }
    const [{ lineId, segmentCount, isSilent }] = segments;
    const item: LongText = {
      type: 'text.long',
      sealedSegments: Array(segmentCount).fill(null),
    };
    for (const { position, sealedSegment } of segments) {
      item.sealedSegments[position - 1] = sealedSegment.toString('base64');
    }
    await relay.enqueueSealedItem(transaction, {
      lineId,
      eventName: 'message.new',
      id: randomUUID(),
      item,
      isSilent,
    });
  }

  jobs.schedule('releaseIncompleteTexts', EVERY_MINUTE, async () => {
    const texts = await database
      .selectFrom('textSegments')
      .select('textHash')
      .where('receivedAt', '<=', new Date(clock.now() - REASSEMBLY_TIMEOUT_MS))
      .groupBy('textHash')
      .orderBy(({ fn }) => fn.min('receivedAt'))
      .execute();
    for (const { textHash } of texts) {
      await database.transaction().execute(async transaction => {
        await lockByHash(transaction, textHash);
        await releaseText(transaction, textHash);
      });
    }
  });

  return async (
    transaction,
    { line, content, isSilent, reference, count, position },
  ) => {
    const textHash = crypto.computeKeyedHash(
      'long-text',
      JSON.stringify([line.id, content.from, reference, count]),
    );
    const checksum = crypto
      .computeKeyedHash('text-segment', content.bytes)
      .subarray(0, CHECKSUM_BYTES);
    await lockByHash(transaction, textHash);
    const stored = await transaction
      .selectFrom('textSegments')
      .select(['position', 'checksum'])
      .where('textHash', '=', textHash)
      .execute();
    const conflicting = stored.find(segment => segment.position === position);
    if (conflicting?.checksum.equals(checksum)) {
      return;
    }
    if (conflicting) {
      // The sender has reused the reference, so the earlier text will never be completed.
      await releaseText(transaction, textHash);
    }
    await transaction
      .insertInto('textSegments')
      .values({
        textHash,
        position,
        segmentCount: count,
        lineId: line.id,
        checksum,
        sealedSegment: crypto.sealToInbox(
          line.inboxPublicKey,
          encodeJson(content),
        ),
        isSilent,
        receivedAt: new Date(clock.now()),
      })
      .execute();
    if (!conflicting && stored.length + 1 === count) {
      await releaseText(transaction, textHash);
    }
  };
}
