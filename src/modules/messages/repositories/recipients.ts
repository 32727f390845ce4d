import type { Database } from '../../../services/database/transaction';
import type { OwnLine } from '../../../services/inbox/types';

export async function addRecipients(
  database: Database,
  messageId: string,
  lineIds: string[],
): Promise<void> {
  await database
    .insertInto('messageRecipients')
    .values(lineIds.map(lineId => ({ messageId, lineId })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function isUnconfirmedRecipient(
  database: Database,
  messageId: string,
  lineId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('messageRecipients')
    .select('lineId')
    .where(builder => builder.and({ messageId, lineId, isDelivered: 0 }))
    .executeTakeFirst();
  return row !== undefined;
}

/** Applies one recipient's receipt. A message is `delivered` once all of its recipients have confirmed it. */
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
  await database
    .updateTable('messages')
    .set({ status: 'delivered', failureCode: null })
    .where(
      'id',
      'in',
      confirmed.map(row => row.messageId),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('messageRecipients')
            .select('lineId')
            .whereRef('messageId', '=', 'messages.id')
            .where('isDelivered', '=', 0),
        ),
      ),
    )
    .execute();
}
