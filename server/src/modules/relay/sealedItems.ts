import { encodeJson } from '../../../../common/encoding';
import type { IncomingEventName } from '../../../../common/wire/envelopes';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../services/database';
import type { LinesModule } from '../lines';
import { insertEnvelopes } from './repository';
import { enqueuedTopic, sealedItemCommittedTopic } from './topics';
import type { WakeScheduler } from './wakeScheduler';

export interface SealedItem {
  lineId: string;
  eventName: IncomingEventName;
  /** A UUID. A repeat is ignored while the first is queued. */
  id: string;
  /** Any JSON value. Large content belongs in a blob. */
  item: unknown;
  /** Suppresses the push wake-up, as a `silent` or `held` verdict requires. `status` never wakes. */
  isSilent?: boolean;
}

/** Delivers after `transaction` commits. Resolves to false, storing nothing, if the line is not live. */
export type EnqueueSealedItem = (
  transaction: Transaction,
  sealedItem: SealedItem,
) => Promise<boolean>;

export function createSealedItemEnqueuer(
  { bus, clock, crypto }: ServerContext,
  lines: LinesModule,
  wakeScheduler: WakeScheduler,
): EnqueueSealedItem {
  bus.subscribe(sealedItemCommittedTopic, wakeScheduler.scheduleWake);

  return async (transaction, { lineId, eventName, id, item, isSilent }) => {
    const line = await lines.findById(lineId, transaction);
    if (!line) {
      return false;
    }
    const { accountId, inboxPublicKey } = line;
    const sealed = crypto.sealToInbox(inboxPublicKey, encodeJson(item));
    const envelope = {
      id,
      eventName,
      recipientAccountId: accountId,
      recipientLineId: lineId,
      sender: null,
      body: sealed.toString('base64'),
    };
    const [sequence] = await insertEnvelopes(
      transaction,
      [envelope],
      clock.now(),
      bus.buildPublication(enqueuedTopic, {
        accountIds: [accountId],
        skipSource: false,
      }),
    );
    if (sequence && !isSilent && eventName !== 'status') {
      await bus.publish(
        sealedItemCommittedTopic,
        { accountId, sequence },
        { processId: bus.processId, transaction },
      );
    }
    return true;
  };
}
