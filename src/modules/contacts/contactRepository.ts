import { AppError } from '../../../common/errors';
import type { Database } from '../../services/database/transaction';
import { MAX_LIST_ENTRIES } from './types';
import type { Contact } from './types';

export function selectContacts(
  database: Database,
  personaId: string,
): Promise<Contact[]> {
  return database
    .selectFrom('contacts')
    .selectAll()
    .where('personaId', '=', personaId)
    .execute();
}

export function getContact(
  database: Database,
  contactId: string,
): Promise<Contact> {
  return database
    .selectFrom('contacts')
    .selectAll()
    .where('id', '=', contactId)
    .executeTakeFirstOrThrow(
      () => new AppError('NOT_FOUND', 'contactId is not a contact'),
    );
}

export async function findContact(
  database: Database,
  personaId: string,
  party: string,
): Promise<Contact | null> {
  const contact = await database
    .selectFrom('contacts')
    .selectAll()
    .where('personaId', '=', personaId)
    .where(party.includes('@') ? 'email' : 'e164', '=', party.toLowerCase())
    .executeTakeFirst();
  return contact ?? null;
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
  await transaction
    .insertInto('contacts')
    .values(contact)
    .onConflict(conflict => conflict.column('id').doUpdateSet(contact))
    .execute();
  if (await isOverListLimit(transaction, 'contacts', contact.personaId)) {
    throw new AppError('CONTACT_LIST_FULL');
  }
}
