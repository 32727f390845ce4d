import { matchesNumberQuery } from '../../../common/dialling';
import { foldText } from '../../../common/foldText';
import { listContactParties } from './parsing';
import type { Contact } from './types';

/** Contacts by E.164 number and by mail address. */
export function indexContacts(contacts: Contact[]): Map<string, Contact> {
  return new Map(
    contacts.flatMap(contact =>
      listContactParties(contact).map(({ value }) => [value, contact] as const),
    ),
  );
}

/** Ignores case, accents, word order, and a number's separators and leading zeros. */
export function searchContacts(contacts: Contact[], query: string): Contact[] {
  const terms = foldText(query).split(/\s+/);
  return contacts.filter(({ name, e164, email }) => {
    const text = foldText(`${name} ${email ?? ''} ${e164 ?? ''}`);
    return (
      terms.every(term => text.includes(term)) ||
      (e164 !== null && matchesNumberQuery(e164, query))
    );
  });
}
