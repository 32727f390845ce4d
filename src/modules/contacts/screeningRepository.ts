import { AppError } from '../../../common/errors';
import { decideVerdict } from '../../../common/screening';
import type {
  ScreenedParty,
  ScreeningSwitches,
  ScreeningVerdict,
} from '../../../common/screening';
import { toSqlBoolean } from '../../services/database/tables';
import type { Database } from '../../services/database/transaction';
import {
  findContact,
  isOverListLimit,
  selectContacts,
} from './contactRepository';
import { indexContacts } from './search';
import type { BlockedPartiesTable } from './tables';
import type { BlockedParty, Party } from './types';

export async function selectSwitches(
  database: Database,
  personaId: string,
): Promise<ScreeningSwitches> {
  const row = await database
    .selectFrom('screeningSwitches')
    .selectAll()
    .where('personaId', '=', personaId)
    .executeTakeFirst();
  return {
    doNotDisturb: row?.doNotDisturb === 1,
    contactsOnly: row?.contactsOnly === 1,
  };
}

export async function updateSwitches(
  transaction: Database,
  personaId: string,
  changedSwitches: Partial<ScreeningSwitches>,
): Promise<void> {
  const switches = {
    ...(await selectSwitches(transaction, personaId)),
    ...changedSwitches,
  };
  const columns = {
    doNotDisturb: toSqlBoolean(switches.doNotDisturb),
    contactsOnly: toSqlBoolean(switches.contactsOnly),
  };
  await transaction
    .insertInto('screeningSwitches')
    .values({ personaId, ...columns })
    .onConflict(conflict => conflict.column('personaId').doUpdateSet(columns))
    .execute();
}

export function selectBlockedRows(
  database: Database,
  personaId: string,
): Promise<BlockedPartiesTable[]> {
  return database
    .selectFrom('blockedParties')
    .selectAll()
    .where('personaId', '=', personaId)
    .orderBy('value')
    .execute();
}

/** One entry for each contact, and one for each other party. */
export async function selectBlockedParties(
  database: Database,
  personaId: string,
): Promise<BlockedParty[]> {
  const contactsByParty = indexContacts(
    await selectContacts(database, personaId),
  );
  const entries = new Map<string, BlockedParty>();
  for (const { id, kind, value } of await selectBlockedRows(
    database,
    personaId,
  )) {
    const contact = contactsByParty.get(value) ?? null;
    const entryId = contact?.id ?? id;
    if (!entries.has(entryId)) {
      entries.set(entryId, { kind, value, contact });
    }
  }
  return [...entries.values()];
}

export async function insertBlockedParty(
  transaction: Database,
  row: BlockedPartiesTable,
): Promise<void> {
  const { lineId } = row;
  await transaction
    .insertInto('blockedParties')
    .values(row)
    .onConflict(conflict =>
      lineId
        ? conflict
            .columns(['personaId', 'kind', 'value'])
            .doUpdateSet({ lineId })
        : conflict.doNothing(),
    )
    .execute();
  if (await isOverListLimit(transaction, 'blockedParties', row.personaId)) {
    throw new AppError('BLOCKED_LIST_FULL');
  }
}

export async function deleteBlockedParty(
  transaction: Database,
  personaId: string,
  { kind, value }: Party,
): Promise<void> {
  await transaction
    .deleteFrom('blockedParties')
    .where(({ and }) => and({ personaId, kind, value }))
    .execute();
}

/** Whether a text came from exactly `sender`, or a block on it has outlived its conversation. */
export async function isKnownTextSender(
  database: Database,
  personaId: string,
  sender: string,
): Promise<boolean> {
  const member = await database
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select('party')
    .where('party', '=', sender)
    .where('personaId', '=', personaId)
    .executeTakeFirst();
  return (
    member !== undefined ||
    isAnyPartyBlocked(database, personaId, [
      { kind: 'number', value: sender },
      { kind: 'senderName', value: sender },
    ])
  );
}

export async function isAnyPartyBlocked(
  database: Database,
  personaId: string,
  parties: ScreenedParty[],
): Promise<boolean> {
  const row = await database
    .selectFrom('blockedParties')
    .select('id')
    .where(({ and, or }) =>
      or(
        parties.map(({ kind, value }) =>
          kind === 'line'
            ? and({ personaId, lineId: value })
            : and({ personaId, kind, value }),
        ),
      ),
    )
    .executeTakeFirst();
  return row !== undefined;
}

export async function screenParties(
  database: Database,
  personaId: string,
  parties: ScreenedParty[],
): Promise<ScreeningVerdict> {
  const switches = await selectSwitches(database, personaId);
  const number = parties.find(({ kind }) => kind === 'number');
  const contact =
    switches.contactsOnly &&
    number &&
    (await findContact(database, personaId, number.value));
  return decideVerdict({
    ...switches,
    parties,
    isBlocked: await isAnyPartyBlocked(database, personaId, parties),
    isContact: Boolean(contact),
  });
}
