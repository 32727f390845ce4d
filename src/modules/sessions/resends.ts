import { encodeJson } from '../../../common/encoding';
import { AppError } from '../../../common/errors';
import { ENVELOPE_RETENTION_MS } from '../../../common/limits';
import type { ClientContext } from '../../app/clientContext';
import type { ContentDescriptor } from '../../services/crypto/sessions/messageFormat';
import { runTransaction } from '../../services/database/transaction';
import { generateId } from '../../services/keys/generateId';
import type { LinesModule } from '../lines/types';
import type { Transmitter } from './transmitter';
import type {
  Peer,
  ResendPolicy,
  ResendRequester,
  PeerDelivery,
} from './types';

/** A resend that fails is requested again until this count, so no exchange can loop. */
export const MAX_RESEND_COUNT = 3;

type ResendTarget = Omit<ContentDescriptor, 'kind'>;
type EnqueueJob = (
  requester: ResendRequester,
  target: ResendTarget,
) => Promise<void>;

interface ResendJob extends ResendTarget {
  lineId: string;
  peer: Peer;
}

export interface Resends {
  setPolicy(policy: ResendPolicy): void;
  /** For an envelope that a resend cannot repair. */
  recordGap(delivery: PeerDelivery): Promise<void>;
  recordIdentityChange(delivery: PeerDelivery): Promise<void>;
  handleUndecryptable(
    delivery: PeerDelivery,
    resendCount: number,
  ): Promise<void>;
  enqueueRequest: EnqueueJob;
  handleRequest: EnqueueJob;
}

export function createResends(
  { database, device, outbox }: ClientContext,
  lines: LinesModule,
  transmitter: Transmitter,
): Resends {
  let policy: ResendPolicy | undefined;

  async function sendJob(
    { lineId, peer, contentId, resendCount }: ResendJob,
    kind: ContentDescriptor['kind'],
    plaintext: Uint8Array,
  ): Promise<void> {
    const [result] = await transmitter.sendTransmission({
      lineId,
      peerLineIds: [peer.lineId],
      descriptor: { kind, contentId, resendCount },
      plaintext,
    });
    if (result !== 'accepted') {
      throw new AppError(result);
    }
  }

  function registerJob(
    kind: string,
    send: (job: ResendJob) => Promise<void>,
  ): EnqueueJob {
    const enqueueItem = outbox.register<ResendJob>(kind, {
      send: item => send(item.payload),
      timeoutMs: ENVELOPE_RETENTION_MS,
    });
    return ({ transaction, line, peer }, { contentId, resendCount }) =>
      enqueueItem(transaction, {
        id: generateId(device.sodium),
        personaId: line.personaId,
        queueKey: `${kind} ${line.id} ${peer.lineId}`,
        payload: { lineId: line.id, peer, contentId, resendCount },
      });
  }

  const queryPolicy = <Result>(
    { lineId, peer }: ResendJob,
    query: (requester: ResendRequester) => Promise<Result> | undefined,
  ): Promise<Result | undefined> =>
    runTransaction(database, async transaction => {
      const line = await lines.getLine(transaction, lineId);
      return query({ transaction, line, peer });
    });

  const enqueueRequest = registerJob('sessions.resend-request', async job => {
    const isBlocked = await queryPolicy(job, requester =>
      policy?.isPeerBlocked?.(requester),
    );
    if (!isBlocked) {
      await sendJob(job, 'resend-request', new Uint8Array());
    }
  });

  // The content is read at send time, so a message deleted meanwhile stays deleted.
  const enqueueResend = registerJob('sessions.resend', async job => {
    const resendable = await queryPolicy(job, requester =>
      policy?.findResendableContent(requester, job.contentId),
    );
    if (resendable) {
      await sendJob(job, resendable.eventName, encodeJson(resendable.content));
    }
  });

  return {
    setPolicy(newPolicy) {
      policy = newPolicy;
    },
    enqueueRequest,
    async recordGap(delivery) {
      await policy?.handleUndecryptable(delivery);
    },
    async recordIdentityChange(delivery) {
      await policy?.handleIdentityChange?.(delivery);
    },
    async handleUndecryptable(delivery, resendCount) {
      const mayRequest = await policy?.handleUndecryptable(delivery);
      if (mayRequest && resendCount < MAX_RESEND_COUNT) {
        await enqueueRequest(delivery, {
          contentId: delivery.contentId,
          resendCount: resendCount + 1,
        });
      }
    },
    async handleRequest(requester, target) {
      if (
        target.resendCount <= MAX_RESEND_COUNT &&
        (await policy?.findResendableContent(requester, target.contentId))
      ) {
        await enqueueResend(requester, target);
      }
    },
  };
}
