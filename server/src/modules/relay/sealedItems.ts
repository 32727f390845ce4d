import { encodeJson } from '../../../../common/encoding';
import type { IncomingEventName } from '../../../../common/wire/envelopes';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../services/database';
import type { LinesModule, LiveLine } from '../lines';
import { deleteCollapsedEnvelopes, insertEnvelopes } from './repository';
import { enqueuedTopic, sealedItemsCommittedTopic } from './topics';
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
  /** A constant UUID. The item replaces those with the same one in its line's queue. */
  collapseId?: string;
}

export interface SealedItemQueue {
  /** Delivers after `transaction` commits. Resolves to false, storing nothing, if the line is not live. */
  enqueueSealedItem(
    transaction: Transaction,
    sealedItem: SealedItem,
  ): Promise<boolean>;
  /** The same for many items at once, whose lines `transaction` has found to be live. */
  enqueueSealedItems(
    transaction: Transaction,
    sealedItems: (Omit<SealedItem, 'lineId'> & { line: LiveLine })[],
  ): Promise<void>;
}

export function createSealedItemQueue(
  { bus, clock, crypto }: ServerContext,
  lines: LinesModule,
  wakeScheduler: WakeScheduler,
): SealedItemQueue {
  bus.subscribe(sealedItemsCommittedTopic, keys =>
    keys.forEach(wakeScheduler.scheduleWake),
  );

  const enqueueSealedItems: SealedItemQueue['enqueueSealedItems'] = async (
    transaction,
    sealedItems,
  ) => {
    const envelopes = sealedItems.map(
      ({ line, id, eventName, item, collapseId }) => ({
        id,
        eventName,
        collapseId,
        recipientAccountId: line.accountId,
        recipientLineId: line.id,
        sender: null,
        body: crypto
          .sealToInbox(line.inboxPublicKey, encodeJson(item))
          .toString('base64'),
      }),
    );
    await deleteCollapsedEnvelopes(transaction, envelopes);
    const sequences = await insertEnvelopes(
      transaction,
      envelopes,
      clock.now(),
      bus.buildPublication(enqueuedTopic, {
        accountIds: sealedItems.map(({ line }) => line.accountId),
        skipSource: false,
      }),
    );
    const wakingKeys = sealedItems.flatMap(
      ({ line, eventName, isSilent }, index) => {
        const sequence = sequences[index];
        return sequence && !isSilent && eventName !== 'status'
          ? { accountId: line.accountId, sequence }
          : [];
      },
    );
    if (wakingKeys.length > 0) {
      await bus.publish(sealedItemsCommittedTopic, wakingKeys, {
        processId: bus.processId,
        transaction,
      });
    }
  };

  return {
    enqueueSealedItems,
    async enqueueSealedItem(transaction, sealedItem) {
      const line = await lines.findById(sealedItem.lineId, transaction);
      if (line) {
        await enqueueSealedItems(transaction, [{ ...sealedItem, line }]);
      }
      return line !== null;
    },
  };
}
