import type {
  ScreenedParty,
  ScreeningSwitches,
  ScreeningVerdict,
} from '../../../common/screening';
import type {
  Database,
  Transaction,
} from '../../services/database/transaction';

/** The change feed topic for contacts, blocked parties and screening switches. */
export const CONTACTS_TOPIC = 'contacts';

export const MAX_CONTACT_NAME_LENGTH = 60;
/** The limit of each persona's contacts, and of its blocked parties. */
export const MAX_LIST_ENTRIES = 2000;

/** As typed. An empty `number` or `email` means none; one of them is required. */
export interface ContactInput {
  name: string;
  number: string;
  email: string;
}

export interface Contact {
  id: string;
  personaId: string;
  name: string;
  e164: string | null;
  /** Lower case. */
  email: string | null;
  /** As last learnt from a message or a call. False while unknown. */
  isAppUser: boolean;
}

/** What a persona has just learnt about a number. */
export interface AppUserStatus {
  personaId: string;
  e164: string;
  isAppUser: boolean;
}

/** A party as the user knows it: any identifier but a line id. */
export interface Party extends ScreenedParty {
  kind: Exclude<ScreenedParty['kind'], 'line'>;
}

export interface BlockedParty extends Party {
  /** A contact's number and email are blocked together, as one entry. */
  contact: Contact | null;
}

/**
 * A `party` string is a number (E.164 or as typed), a short code, a sender
 * name, a mail address or `@domain`. Methods that take a `database` can run
 * inside the caller's transaction; the others must not.
 */
export interface ContactsModule {
  /** Sorted by name. */
  listContacts(personaId: string): Promise<Contact[]>;
  /** Rejects with CONTACT_EXISTS if another contact has the number or email. */
  addContact(personaId: string, input: ContactInput): Promise<Contact>;
  updateContact(contactId: string, input: ContactInput): Promise<Contact>;
  /** A blocked contact's number and email stay blocked. */
  deleteContact(contactId: string): Promise<void>;
  /** The contact's name, or else the formatted party. */
  getDisplayName(personaId: string, party: string): Promise<string>;
  /** Stores nothing unless the number is a contact's. */
  recordAppUserStatus(
    transaction: Transaction,
    status: AppUserStatus,
  ): Promise<void>;

  listBlockedParties(personaId: string): Promise<BlockedParty[]>;
  /**
   * Takes effect on the phone at once, and on the server when it can be
   * reached. Pass an app user's `lineId` when it is known.
   */
  blockParty(
    personaId: string,
    party: string,
    lineId?: string | null,
  ): Promise<void>;
  unblockParty(personaId: string, party: string): Promise<void>;
  /** `parties` holds every identifier of one sender; see `listMailParties` for mail. */
  screenParties(
    database: Database,
    personaId: string,
    parties: ScreenedParty[],
  ): Promise<ScreeningVerdict>;

  getSwitches(personaId: string): Promise<ScreeningSwitches>;
  setSwitches(
    personaId: string,
    switches: Partial<ScreeningSwitches>,
  ): Promise<void>;
  /** Resolves once the server has every pending change. Rejects if it cannot be reached. */
  flushScreening(): Promise<void>;
  /** Queues every persona's lists and switches for the server again. Call it after a restore. */
  resyncScreening(): Promise<void>;
}
