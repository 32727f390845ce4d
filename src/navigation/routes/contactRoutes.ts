import type { ContactInput } from '../../modules/contacts/types';
import { BlockedListScreen } from '../../screens/contacts/BlockedListScreen';
import { ContactFormScreen } from '../../screens/contacts/ContactFormScreen';
import { ContactListScreen } from '../../screens/contacts/ContactListScreen';

export type ContactParamList = {
  BlockedList: undefined;
  /** Edits `contactId`, or else starts a new contact with the given fields. */
  ContactForm: ({ contactId?: string } & Partial<ContactInput>) | undefined;
  Contacts: undefined;
};

export const contactScreens = {
  BlockedList: BlockedListScreen,
  ContactForm: ContactFormScreen,
  Contacts: ContactListScreen,
};
