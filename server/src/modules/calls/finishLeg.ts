import type { CallEndReason } from '../../../../common/wire/calls';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../services/database';
import type { CreditModule } from '../credit';
import type { RelayModule } from '../relay';
import { buildCallRecord } from './callViews';
import type { LegStore } from './legStore';
import type { CallLeg } from './types';

/** Frees the account, settles the charge and queues the sealed record, once across all processes. */
export type FinishLeg = (leg: CallLeg, reason: CallEndReason) => Promise<void>;

interface Dependencies {
  credit: CreditModule;
  legStore: LegStore;
  relay: RelayModule;
}

export function createLegFinisher(
  { database }: ServerContext,
  { credit, legStore, relay }: Dependencies,
): FinishLeg {
  async function settleCharge(
    leg: CallLeg,
    transaction: Transaction,
  ): Promise<number> {
    const { accountId, recordId, minuteCents, durationMs } = leg;
    if (minuteCents === null || durationMs === null) {
      return 0;
    }
    const account = await transaction
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', accountId)
      .executeTakeFirst();
    const call = { accountId, callId: recordId, minuteCents, durationMs };
    return account ? (await credit.settleCall(call, transaction)).costCents : 0;
  }

  return (leg, reason) =>
    database.transaction().execute(async transaction => {
      if (!(await legStore.releaseLeg(leg, transaction))) {
        return;
      }
      const record = buildCallRecord(
        leg,
        reason,
        await settleCharge(leg, transaction),
      );
      await relay.enqueueSealedItem(transaction, {
        lineId: leg.lineId,
        id: leg.recordId,
        // The same name as a text's, so that the queue does not show which items are calls.
        eventName: 'message.new',
        item: record,
        isSilent: record.state !== 'missed' || record.verdict !== 'allow',
      });
    });
}
