import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../../../common/clock';
import { ENVELOPE_RETENTION_MS } from '../../../../../common/limits';
import type { CallEndReason } from '../../../../../common/wire/calls';
import type { ServerContext } from '../../../context';
import { SAMPLE_RATE } from '../../../services/media/codecs';
import { encodeWav } from '../../../services/media/wav';
import type { IncomingSipCall } from '../../../services/sip/types';
import type { LinesModule } from '../../lines';
import type { RelayModule } from '../../relay';
import { buildCallRecord } from '../callViews';
import { getMediaNetwork } from '../trunkSettings';
import type { CallLeg } from '../types';
import { recordMessage } from './answeringMachine';
import { registerVoicemailRoutes } from './routes';

/** Each recording holds 1 MB of memory. */
const MAX_CONCURRENT_RECORDINGS = 200;
const MESSAGE_LIMIT = { name: 'voicemails', maxCount: 100, windowMs: DAY_MS };

export interface Voicemail {
  /** A blocked caller has no `leg`. They hear the same greeting, and their message is discarded. */
  takeMessage(
    sipCall: IncomingSipCall,
    leg: CallLeg | undefined,
    reason: CallEndReason,
  ): void;
}

export function createVoicemail(
  context: ServerContext,
  { lines, relay }: { lines: LinesModule; relay: RelayModule },
): Voicemail {
  const { blobs, clock, config, crypto, database, logger, rateLimits } =
    context;
  const shutdown = new AbortController();
  const recordings = new Set<Promise<unknown>>();

  async function storeMessage(
    leg: CallLeg,
    reason: CallEndReason,
    samples: Int16Array,
  ): Promise<void> {
    const { lineId } = leg;
    const line = await lines.findById(lineId);
    if (!line) {
      return;
    }
    await rateLimits.consume(MESSAGE_LIMIT, lineId);
    const blobId = await blobs.put(
      crypto.sealToInbox(line.inboxPublicKey, encodeWav(samples)),
      { expiresAt: clock.now() + ENVELOPE_RETENTION_MS },
    );
    const id = randomUUID();
    const voicemail = { id, seconds: Math.ceil(samples.length / SAMPLE_RATE) };
    await database.transaction().execute(async transaction => {
      await transaction
        .insertInto('voicemails')
        .values({ id, lineId, blobId })
        .execute();
      await relay.enqueueSealedItem(transaction, {
        lineId,
        id: randomUUID(),
        eventName: 'message.new',
        item: { ...buildCallRecord(leg, reason), voicemail },
        isSilent: leg.verdict !== 'allow',
      });
    });
  }

  registerVoicemailRoutes(context);
  context.lifecycle.onStop(async () => {
    shutdown.abort();
    await Promise.all(recordings);
  });

  return {
    takeMessage(sipCall, leg, reason) {
      if (recordings.size >= MAX_CONCURRENT_RECORDINGS) {
        sipCall.hangUp();
        return;
      }
      const network = getMediaNetwork(config);
      const recording = recordMessage(sipCall, {
        clock,
        network,
        signal: shutdown.signal,
      })
        .then(samples => samples && leg && storeMessage(leg, reason, samples))
        .catch(error => {
          sipCall.hangUp();
          logger.warn({ err: error }, 'voicemail failed');
        })
        .finally(() => recordings.delete(recording));
      recordings.add(recording);
    },
  };
}
