import { AppError } from '../../../common/errors';
import { toSqlBoolean } from '../../services/database/tables';
import type { Database } from '../../services/database/transaction';
import type { ContactsTable } from './tables';
import { MAX_LIST_ENTRIES } from './types';
import type { Contact } from './types';

const toContact = (row: ContactsTable): Contact => ({
  ...row,
  isAppUser: row.isAppUser === 1,
});

export async function selectContacts(
  database: Database,
  personaId: string,
): Promise<Contact[]> {
  const rows = await database
    .selectFrom('contacts')
    .selectAll()
    .where('personaId', '=', personaId)
    .execute();
  return rows.map(toContact);
}

export async function getContact(
  database: Database,
  contactId: string,
): Promise<Contact> {
  const row = await database
    .selectFrom('contacts')
    .selectAll()
    .where('id', '=', contactId)
    .executeTakeFirstOrThrow(
      () => new AppError('NOT_FOUND', 'contactId is not a contact'),
    );
  return toContact(row);
}

export async function findContact(
  database: Database,
  personaId: string,
  party: string,
): Promise<Contact | null> {
  const row = await database
    .selectFrom('contacts')
    .selectAll()
    .where('personaId', '=', personaId)
    .where(party.includes('@') ? 'email' : 'e164', '=', party.toLowerCase())
    .executeTakeFirst();
  return row ? toContact(row) : null;
}

export async function isOverListLimit(
  database: Database,
  table: 'contacts' | 'blockedParties',
  personaId: string,
): Promise<boolean> {
  const { rowCount } = await database
    .selectFrom(table)
    .select(database.fn.countAll<number>().as('rowCount'))
    .where('personaId', '=', personaId)
    .executeTakeFirstOrThrow();
  return rowCount > MAX_LIST_ENTRIES;
}

export async function upsertContact(
  transaction: Database,
  contact: Contact,
): Promise<void> {
  for (const party of [contact.e164, contact.email]) {
    const existing =
      party && (await findContact(transaction, contact.personaId, party));
    if (existing && existing.id !== contact.id) {
      throw new AppError('CONTACT_EXISTS');
    }
  }
  const row = { ...contact, isAppUser: toSqlBoolean(contact.isAppUser) };
  await transaction
    .insertInto('contacts')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
  if (await isOverListLimit(transaction, 'contacts', contact.personaId)) {
    throw new AppError('CONTACT_LIST_FULL');
  }
}
