import { toSqlBoolean } from '../../services/database/tables';
import type { Database } from '../../services/database/transaction';
import type { AppUserStatus } from './types';

/**
 * Reads the persona's history instead of the directory, because a look-up would
 * tell the server about a contact that the user may never message or call.
 */
export async function isAppUserInHistory(
  database: Database,
  personaId: string,
  e164: string,
): Promise<boolean> {
  const conversations = await database
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select('closedReason')
    .where('party', '=', e164)
    .where('personaId', '=', personaId)
    .where('transport', '=', 'encrypted')
    .where('isGroup', '=', 0)
    .execute();
  const latestCall = await database
    .selectFrom('calls')
    .select('type')
    .where('remoteE164', '=', e164)
    .where('personaId', '=', personaId)
    // An outside caller's number can be forged, so it proves nothing.
    .where(({ or }) => or({ type: 'app', direction: 'out' }))
    .orderBy('startedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (latestCall?.type === 'outside') {
    return false;
  }
  return conversations.length > 0
    ? conversations.some(
        ({ closedReason }) => closedReason !== 'peerUnavailable',
      )
    : latestCall !== undefined;
}

/** Returns whether a contact changed. */
export async function updateAppUserStatus(
  transaction: Database,
  { personaId, e164, isAppUser }: AppUserStatus,
): Promise<boolean> {
  const updatedRow = await transaction
    .updateTable('contacts')
    .set({ isAppUser: toSqlBoolean(isAppUser) })
    .where('personaId', '=', personaId)
    .where('e164', '=', e164)
    .where('isAppUser', '!=', toSqlBoolean(isAppUser))
    .returning('id')
    .executeTakeFirst();
  return updatedRow !== undefined;
}
