import { AppError } from '../../../../common/errors';
import { reserveSequenceRequest } from '../../../../common/wire/envelopes';
import type { ClientContext } from '../../../app/clientContext';

/** Keeps a phone that was offline from encrypting for someone whose removal is still in its queue. */
export interface BacklogGuard {
  /** Rejects with a retryable error while envelopes from before this connection are unprocessed. */
  assertBacklogProcessed(): Promise<void>;
}

interface ConnectionState {
  firstSequence?: number;
  isBacklogProcessed?: boolean;
}

export function createBacklogGuard({ socket }: ClientContext): BacklogGuard {
  let currentConnection: ConnectionState = {};
  socket.onConnected(async () => {
    currentConnection = {};
  });

  return {
    async assertBacklogProcessed() {
      const connection = currentConnection;
      if (connection.isBacklogProcessed) {
        return;
      }
      const { sequence, oldestQueuedSequence } = await socket.request(
        reserveSequenceRequest,
        {},
      );
      connection.firstSequence ??= sequence;
      if (
        oldestQueuedSequence !== null &&
        oldestQueuedSequence < connection.firstSequence
      ) {
        throw new AppError(
          'NO_CONNECTION',
          `envelope ${oldestQueuedSequence} is still queued`,
        );
      }
      connection.isBacklogProcessed = true;
    },
  };
}
