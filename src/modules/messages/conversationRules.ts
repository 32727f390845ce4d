import { z } from 'zod';
import { AppError } from '../../../common/errors';
import type { ErrorCode } from '../../../common/errors';
import { MAX_MESSAGE_LENGTH } from '../../../common/limits';
import type { ScreenedParty } from '../../../common/screening';
import type { Database } from '../../services/database/transaction';
import type { Peer } from '../sessions/types';
import {
  getConversation,
  listSharedConversations,
} from './repositories/conversations';
import type { ClosedReason, Conversation, ConversationMember } from './types';

const ERROR_CODE_BY_CLOSED_REASON: Record<ClosedReason, ErrorCode> = {
  peerUnavailable: 'RECIPIENT_UNAVAILABLE',
  ownNumberChanged: 'PERSONA_HAS_NO_NUMBER',
  notMember: 'NOT_GROUP_MEMBER',
  receiveOnly: 'SHORT_CODE',
};

export async function getWritableConversation(
  database: Database,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await getConversation(database, conversationId);
  const { closedReason } = conversation;
  if (closedReason) {
    throw new AppError(
      ERROR_CODE_BY_CLOSED_REASON[closedReason],
      `conversation.closedReason is ${closedReason}`,
    );
  }
  return conversation;
}

/** The one-to-one conversation in which `ownLineId` can write to `party`. A plain one comes last. */
export async function findOpenConversation(
  database: Database,
  ownLineId: string,
  party: string,
): Promise<Conversation | undefined> {
  const shared = await listSharedConversations(database, ownLineId, party);
  const open = shared.filter(
    ({ isGroup, closedReason }) => !isGroup && !closedReason,
  );
  return open.find(({ transport }) => transport !== 'plain') ?? open[0];
}

/** The encrypted conversation with `party` that closed because their line is gone. */
export async function findUnavailablePeerConversation(
  database: Database,
  ownLineId: string,
  party: string,
): Promise<Conversation | undefined> {
  const shared = await listSharedConversations(database, ownLineId, party);
  return shared.find(({ closedReason }) => closedReason === 'peerUnavailable');
}

export function assertNotPlain({ transport }: Conversation): void {
  if (transport === 'plain') {
    throw new AppError('NOT_AN_APP_USER', 'conversation.transport is plain');
  }
}

export async function getOwnNumber(
  database: Database,
  lineId: string,
): Promise<string> {
  const { e164 } = await database
    .selectFrom('numbers')
    .select('e164')
    .where('lineId', '=', lineId)
    .executeTakeFirstOrThrow();
  return e164;
}

export const toMember = ({ e164, lineId }: Peer): ConversationMember => ({
  party: e164,
  lineId,
});

export const toScreenedParties = ({ lineId, e164 }: Peer): ScreenedParty[] => [
  { kind: 'line', value: lineId },
  { kind: 'number', value: e164 },
];

export const getPeers = ({ members }: Conversation): Peer[] =>
  members.flatMap(({ party, lineId }) =>
    lineId ? [{ lineId, e164: party }] : [],
  );

export const hasMemberLine = (
  { members }: Conversation,
  lineId: string,
): boolean => members.some(member => member.lineId === lineId);

export function parseInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new AppError('INVALID_REQUEST', z.prettifyError(result.error));
  }
  return result.data;
}

/** Only a caption may be blank. */
export function parseText(
  input: string,
  { isCaption }: { isCaption: boolean },
): string {
  const text = input.trim();
  if (text.length === 0 && !isCaption) {
    throw new AppError('INVALID_REQUEST', 'text is blank');
  }
  if (text.length > MAX_MESSAGE_LENGTH) {
    throw new AppError(
      'PAYLOAD_TOO_LARGE',
      `text.length is ${text.length}; the limit is ${MAX_MESSAGE_LENGTH}`,
    );
  }
  return text;
}
