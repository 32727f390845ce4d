import { ENVELOPE_RETENTION_MS } from '../../../../common/limits';
import {
  acknowledgeEnvelopesRequest,
  ENVELOPE_EVENT_NAMES,
  reserveSequenceRequest,
  sendEnvelopesSchemas,
} from '../../../../common/wire/envelopes';
import type { ServerContext } from '../../context';
import { createBatcher } from '../../services/batcher';
import { EVERY_HOUR } from '../../services/jobs';
import type { LinesModule } from '../lines';
import type { PushModule } from '../push';
import type { ScreeningModule } from '../screening';
import { createDelivery } from './delivery';
import { createGroupCommit } from './groupCommit';
import { deleteEnvelopesBefore, reserveSequences } from './repository';
import { createSealedItemQueue } from './sealedItems';
import type { SealedItemQueue } from './sealedItems';
import { createWakeScheduler } from './wakeScheduler';

const MAX_RESERVATIONS_PER_QUERY = 1000;

export type RelayModule = SealedItemQueue;

interface Dependencies {
  lines: LinesModule;
  push: PushModule;
  screening: ScreeningModule;
}

export function createRelayModule(
  context: ServerContext,
  { lines, push, screening }: Dependencies,
): RelayModule {
  const { clock, database, jobs, lifecycle, realtime } = context;
  const delivery = createDelivery(context);
  const wakeScheduler = createWakeScheduler(context, push);
  const groupCommit = createGroupCommit(context, {
    delivery,
    lines,
    screening,
    wakeScheduler,
  });

  const reservations = createBatcher({
    maxWeight: MAX_RESERVATIONS_PER_QUERY,
    getWeight: () => 1,
    runBatch: (accountIds: string[]) => reserveSequences(database, accountIds),
  });

  for (const eventName of ENVELOPE_EVENT_NAMES) {
    realtime.handleRequest(
      { name: eventName, ...sendEnvelopesSchemas },
      (envelopes, connection) =>
        groupCommit.submit(
          connection.accountId,
          envelopes.map(envelope => ({
            connection,
            eventName,
            envelope,
            pairKey: envelope.senderLineId + envelope.recipientLineId,
          })),
        ),
    );
  }
  realtime.handleRequest(
    acknowledgeEnvelopesRequest,
    async (sequences, connection) => {
      await delivery.acknowledge(connection, sequences);
      return {};
    },
  );
  realtime.handleRequest(reserveSequenceRequest, (_payload, connection) =>
    reservations.add(connection.accountId),
  );

  jobs.schedule('deleteExpiredEnvelopes', EVERY_HOUR, () =>
    deleteEnvelopesBefore(
      database,
      new Date(clock.now() - ENVELOPE_RETENTION_MS),
    ),
  );

  lifecycle.onStop(async () => {
    // Open sockets would keep adding batches.
    await realtime.close();
    await reservations.waitUntilIdle();
    await groupCommit.waitUntilIdle();
    await delivery.waitUntilIdle();
    await wakeScheduler.flush();
  });

  return createSealedItemQueue(context, lines, wakeScheduler);
}
