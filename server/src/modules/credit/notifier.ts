import { z } from 'zod';
import { creditChangedEvent } from '../../../../common/wire/credit';
import type { ServerContext } from '../../context';
import type { Database } from '../../services/database';
import type { BusTopic } from '../../services/realtime/bus';

const committedTopic = {
  name: 'credit.committed',
  payload: z.object({ accountId: z.string() }),
} as const satisfies BusTopic;

/** Emits `creditChangedEvent` to the account's phone when `transaction` commits. */
export type NotifyChange = (
  accountId: string,
  transaction: Database,
) => Promise<void>;

export function createNotifier({ bus, realtime }: ServerContext): NotifyChange {
  bus.subscribe(committedTopic, ({ accountId }) =>
    realtime.emitToAccount(accountId, creditChangedEvent, {}),
  );
  return (accountId, transaction) =>
    bus.publish(
      committedTopic,
      { accountId },
      { transaction, processId: bus.processId },
    );
}
