import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../../../../../common/clock';
import { parseCarrierAddress } from '../../../../../common/dialling';
import { encodeBase64 } from '../../../../../common/encoding';
import { AppError } from '../../../../../common/errors';
import { joinSms } from '../../../../../common/smsEncoding';
import type { ServerContext } from '../../../context';
import type { Mm4Message } from '../../../services/mm4/messages';
import type { SmppHandlers } from '../../../services/smpp/incomingRequests';
import type { IncomingSms } from '../../../services/smpp/messages';
import { findDestinationLine } from '../numberLines';
import type { NumberLine } from '../numberLines';
import type { TextsDependencies } from '../types';
import { createDeduplication } from './deduplication';
import type { IncomingDelivery, PreparedDelivery } from './delivery';
import { createReassembly } from './reassembly';

/** An SMS has no id, so it is recognised by content, and only briefly. */
const SMS_REPEAT_WINDOW_MS = 10 * MINUTE_MS;
const MMS_REPEAT_WINDOW_MS = 3 * DAY_MS;
const MAX_MMS_FILE_COUNT = 20;
const MAX_MMS_TEXT_LENGTH = 10_000;

export interface Receiver extends Omit<SmppHandlers, 'receiveReceipt'> {
  receiveMms(message: Mm4Message, recipient: string): Promise<void>;
}

/** A text for a number that nobody holds is accepted and dropped, exactly as a blocked one is. */
export function createReceiver(
  context: ServerContext,
  dependencies: TextsDependencies,
  incoming: IncomingDelivery,
): Receiver {
  const { database } = context;
  const { lines } = dependencies;
  const deduplication = createDeduplication(context);
  const storeSegment = createReassembly(context, dependencies);

  async function prepareSms(
    line: NumberLine,
    sms: IncomingSms,
  ): Promise<PreparedDelivery | null> {
    const { source, segment, concatenation } = sms;
    const from = parseCarrierAddress(source.address, source.type, line.country);
    if (!concatenation) {
      const text = joinSms([segment]);
      return text
        ? incoming.prepareDelivery(line, { from, members: [], text, files: [] })
        : null;
    }
    const verdict = await incoming.admitSender(
      line,
      { from },
      segment.bytes.length,
    );
    if (verdict === 'blocked') {
      return null;
    }
    const content = {
      from,
      encoding: segment.encoding,
      bytes: encodeBase64(segment.bytes),
    };
    return {
      store: transaction =>
        storeSegment(transaction, {
          ...concatenation,
          line,
          content,
          isSilent: verdict !== 'allow',
        }),
    };
  }

  return {
    confirmDeliveries: deduplication.deleteRecords,

    async receiveSms(sms, sessionId, closeSignal) {
      const line = await findDestinationLine(database, lines, sms.destination);
      const delivery = line && (await prepareSms(line, sms));
      const identity = {
        fields: [sms],
        sessionId,
        closeSignal,
        retentionMs: SMS_REPEAT_WINDOW_MS,
      };
      return delivery && deduplication.storeOnce(identity, delivery);
    },

    async receiveMms(
      { messageId, from, to, text = '', files = [] },
      recipient,
    ) {
      if (
        files.length > MAX_MMS_FILE_COUNT ||
        text.length > MAX_MMS_TEXT_LENGTH
      ) {
        throw new AppError(
          'PAYLOAD_TOO_LARGE',
          `the limits are ${MAX_MMS_FILE_COUNT} files and ${MAX_MMS_TEXT_LENGTH} characters`,
        );
      }
      const line = await findDestinationLine(database, lines, {
        address: recipient,
        type: 'unknown',
      });
      if (!line || (!text && files.length === 0)) {
        return;
      }
      const parseParty = (address: string): string =>
        parseCarrierAddress(address, 'unknown', line.country);
      const delivery = await incoming.prepareDelivery(line, {
        from: parseParty(from),
        members: to.map(parseParty),
        text,
        files,
      });
      if (delivery) {
        await deduplication.storeOnce(
          {
            fields: [line.id, from, messageId],
            sessionId: randomUUID(),
            retentionMs: MMS_REPEAT_WINDOW_MS,
          },
          delivery,
        );
      }
    },
  };
}
