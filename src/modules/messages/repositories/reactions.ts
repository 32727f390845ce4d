import type { Tables } from '../../../services/database/tables';
import type { Database } from '../../../services/database/transaction';

type ReactionRow = Tables['messageReactions'];

export function findReaction(
  database: Database,
  messageId: string,
  authorId: string,
): Promise<ReactionRow | undefined> {
  return database
    .selectFrom('messageReactions')
    .selectAll()
    .where(builder => builder.and({ messageId, authorId }))
    .executeTakeFirst();
}

/** Keeps the stored reaction unless `reaction.revision` is higher. */
export async function saveReaction(
  database: Database,
  reaction: ReactionRow,
): Promise<void> {
  const { emoji, revision } = reaction;
  await database
    .insertInto('messageReactions')
    .values(reaction)
    .onConflict(conflict =>
      conflict
        .doUpdateSet({ emoji, revision })
        .where('messageReactions.revision', '<', revision),
    )
    .execute();
}
