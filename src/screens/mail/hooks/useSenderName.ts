import { useContactLookup } from '../../../modules/contacts/hooks';
import type { Mail } from '../../../modules/mail/types';

/** May be empty. Only a verified sender takes a contact's name, so a forger cannot borrow it. */
export function useSenderName({
  authentication,
  from,
  personaId,
}: Mail): string {
  const contact = useContactLookup(personaId)(from.address.toLowerCase());
  return contact && authentication === 'verified' ? contact.name : from.name;
}
