import type { z } from 'zod';
import { ENVELOPE_RETENTION_MS } from '../../../../common/limits';
import type { ScreeningVerdict } from '../../../../common/screening';
import type { IncomingEnvelope } from '../../../../common/wire/envelopes';
import type { ClientContext } from '../../../app/clientContext';
import type { ContactsModule } from '../../contacts/types';
import type {
  Content,
  PeerDelivery,
  ResendRequester,
  SessionsModule,
} from '../../sessions/types';
import { toScreenedParties } from '../conversationRules';
import type { Expiry } from '../expiry';
import type { MessageIdentity } from '../repositories/messages';

const MAX_DEFERRED_PER_PEER = 1000;

/** What is known of a peer's content, whether it has just arrived or was deferred. */
export interface Arrival extends Pick<
  PeerDelivery,
  'transaction' | 'line' | 'peer' | 'contentId'
> {
  envelope: Pick<IncomingEnvelope, 'sequence' | 'acceptedAt'>;
  verdict: ScreeningVerdict;
}

type Handler<Body> = (arrival: Arrival, content: Body) => Promise<void>;

/** Drops the content of blocked peers, and holds content until what it depends on has arrived. */
export interface Dispatcher {
  onContent<Body extends Content>(
    type: Body['type'],
    schema: z.ZodType<Body>,
    handler: Handler<Body>,
  ): void;
  screenPeer(requester: ResendRequester): Promise<ScreeningVerdict>;
  /** Disappearing content is held no longer than its `timerMs`. */
  deferContent(
    arrival: Arrival,
    content: Content & { timerMs?: number | null },
    dependencyKey: string,
  ): Promise<void>;
  /** Hands the contents held under `dependencyKey` to their handlers again, in the server's order. */
  releaseContents(
    delivery: Pick<Arrival, 'transaction' | 'line'>,
    dependencyKey: string,
  ): Promise<void>;
}

export const getMessageDependencyKey = ({
  authorId,
  contentId,
}: MessageIdentity): string => `message:${authorId}:${contentId}`;

interface DispatcherDependencies {
  contacts: ContactsModule;
  expiry: Expiry;
  sessions: SessionsModule;
}

export function createDispatcher(
  { clock }: ClientContext,
  { contacts, expiry, sessions }: DispatcherDependencies,
): Dispatcher {
  const replayersByType = new Map<
    string,
    (delivery: Omit<Arrival, 'verdict'>, content: unknown) => Promise<void>
  >();

  const screenPeer: Dispatcher['screenPeer'] = ({ transaction, line, peer }) =>
    contacts.screenParties(
      transaction,
      line.personaId,
      toScreenedParties(peer),
    );

  return {
    screenPeer,

    onContent(type, schema, handler) {
      async function dispatchContent(
        delivery: Omit<Arrival, 'verdict'>,
        content: z.output<typeof schema>,
      ): Promise<void> {
        const verdict = await screenPeer(delivery);
        if (verdict !== 'blocked') {
          await handler({ ...delivery, verdict }, content);
        }
      }
      sessions.onContent(type, schema, dispatchContent);
      replayersByType.set(type, (delivery, content) =>
        dispatchContent(delivery, schema.parse(content)),
      );
    },

    async deferContent(
      { transaction, line, peer, contentId, envelope },
      content,
      dependencyKey,
    ) {
      const channel = { lineId: line.id, peerLineId: peer.lineId };
      const { rowCount } = await transaction
        .selectFrom('deferredContents')
        .select(({ fn }) => fn.countAll<number>().as('rowCount'))
        .where(builder => builder.and(channel))
        .executeTakeFirstOrThrow();
      if (rowCount >= MAX_DEFERRED_PER_PEER) {
        return;
      }
      await transaction
        .insertInto('deferredContents')
        .values({
          ...channel,
          peerE164: peer.e164,
          dependencyKey,
          contentId,
          content: JSON.stringify(content),
          sequence: envelope.sequence,
          acceptedAt: envelope.acceptedAt,
          expiresAt: clock.now() + (content.timerMs ?? ENVELOPE_RETENTION_MS),
        })
        .onConflict(conflict => conflict.doNothing())
        .execute();
      expiry.scheduleDeletion(transaction);
    },

    async releaseContents({ transaction, line }, dependencyKey) {
      const rows = await transaction
        .deleteFrom('deferredContents')
        .where(builder => builder.and({ lineId: line.id, dependencyKey }))
        .returningAll()
        .execute();
      rows.sort((first, second) => first.sequence - second.sequence);
      for (const { contentId, sequence, acceptedAt, ...row } of rows) {
        const content = JSON.parse(row.content) as Content;
        const peer = { lineId: row.peerLineId, e164: row.peerE164 };
        const envelope = { sequence, acceptedAt };
        await replayersByType.get(content.type)?.(
          { transaction, line, peer, contentId, envelope },
          content,
        );
      }
    },
  };
}
