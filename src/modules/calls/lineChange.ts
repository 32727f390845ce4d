import type { ClientContext } from '../../app/clientContext';
import type { CallParties, LineChange } from './types';

/**
 * Compares a call's remote line with every line that the persona has known for the number.
 * The server writes call records, so a later record must not clear a change.
 */
export async function findLineChange(
  database: ClientContext['database'],
  { personaId, remoteE164, remoteLineId, type }: CallParties,
): Promise<LineChange | null> {
  if (!remoteE164) {
    return null;
  }
  const knownLines = await database
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select('lineId')
    .where('party', '=', remoteE164)
    .where('personaId', '=', personaId)
    .where('transport', '=', 'encrypted')
    .union(
      database
        .selectFrom('calls')
        .select('remoteLineId as lineId')
        .where('remoteE164', '=', remoteE164)
        .where('personaId', '=', personaId)
        .where('type', '=', 'app'),
    )
    .execute();
  if (type === 'outside') {
    return knownLines.length > 0 ? 'unencrypted' : null;
  }
  return knownLines.some(({ lineId }) => lineId !== remoteLineId)
    ? 'keyChanged'
    : null;
}
