import type { Database } from '../../../services/database/transaction';
import type { OwnLine } from '../../../services/inbox/types';
import type { Peer } from '../../sessions/types';

/** A message is `delivered` once it has recipients and all of them have confirmed it. */
async function markConfirmedMessages(
  database: Database,
  messageIds: string[],
): Promise<void> {
  await database
    .updateTable('messages')
    .set({ status: 'delivered', failureCode: null })
    .where('id', 'in', messageIds)
    .where(
      ({ selectFrom }) =>
        selectFrom('messageRecipients')
          .select(({ fn }) => fn.min('isDelivered').as('isDelivered'))
          .whereRef('messageId', '=', 'messages.id'),
      '=',
      1,
    )
    .execute();
}

export async function replaceRecipients(
  database: Database,
  messageId: string,
  peers: Peer[],
): Promise<void> {
  await database
    .deleteFrom('messageRecipients')
    .where('messageId', '=', messageId)
    .execute();
  if (peers.length > 0) {
    await database
      .insertInto('messageRecipients')
      .values(peers.map(peer => ({ messageId, ...peer })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export async function deleteRecipient(
  database: Database,
  messageId: string,
  lineId: string,
): Promise<void> {
  await database
    .deleteFrom('messageRecipients')
    .where(builder => builder.and({ messageId, lineId }))
    .execute();
  await markConfirmedMessages(database, [messageId]);
}

export function listRecipients(
  database: Database,
  filter: { messageId: string; isDelivered?: 0 },
): Promise<Peer[]> {
  return database
    .selectFrom('messageRecipients')
    .select(['lineId', 'e164'])
    .where(builder => builder.and(filter))
    .execute();
}

/** Applies one recipient's receipt. */
export async function recordDeliveries(
  database: Database,
  authorLine: OwnLine,
  recipientLineId: string,
  contentIds: string[],
): Promise<void> {
  const confirmed = await database
    .updateTable('messageRecipients')
    .set({ isDelivered: 1 })
    .where('lineId', '=', recipientLineId)
    .where('messageId', 'in', builder =>
      builder
        .selectFrom('messages')
        .select('id')
        .where('personaId', '=', authorLine.personaId)
        .where('authorId', '=', authorLine.id)
        .where('contentId', 'in', contentIds),
    )
    .returning('messageId')
    .execute();
  await markConfirmedMessages(
    database,
    confirmed.map(row => row.messageId),
  );
}
