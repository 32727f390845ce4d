import type { ClientContext } from '../../app/clientContext';
import { runTransaction } from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import { generateId } from '../../services/keys/generateId';
import type { PersonasModule } from '../personas/types';
import { isAppUserInHistory, updateAppUserStatus } from './appUserStatus';
import {
  findContact,
  getContact,
  selectContacts,
  upsertContact,
} from './contactRepository';
import {
  formatParty,
  listContactParties,
  parseContactInput,
  parseParties,
  parseTextSender,
} from './parsing';
import {
  deleteBlockedParty,
  insertBlockedParty,
  isAnyPartyBlocked,
  isKnownTextSender,
  screenParties,
  selectBlockedParties,
  selectSwitches,
  updateSwitches,
} from './screeningRepository';
import { createScreeningUploader } from './screeningUploader';
import { CONTACTS_TOPIC } from './types';
import type { Contact, ContactInput, ContactsModule, Party } from './types';

interface Dependencies {
  personas: PersonasModule;
}

export function createContactsModule(
  context: ClientContext,
  { personas }: Dependencies,
): ContactsModule {
  const { changes, database, device } = context;
  const uploader = createScreeningUploader(context);
  const nameCollator = new Intl.Collator();

  function commitChange(
    personaId: string,
    change: (transaction: Transaction) => Promise<unknown>,
  ): Promise<void> {
    return runTransaction(database, async transaction => {
      await change(transaction);
      await uploader.enqueueUpload(transaction, personaId);
      changes.publish(CONTACTS_TOPIC, transaction);
    });
  }

  /** The readings of `input`, with the other identifiers of the contact that it names. */
  async function resolveParties(
    personaId: string,
    input: string,
  ): Promise<Party[]> {
    const { number } = await personas.getPersona(personaId);
    const parties =
      input && (await isKnownTextSender(database, personaId, input))
        ? parseTextSender(input)
        : parseParties(input, number);
    const contacts = await Promise.all(
      parties.map(({ value }) => findContact(database, personaId, value)),
    );
    return [...parties, ...contacts.flatMap(listContactParties)];
  }

  async function insertBlockedParties(
    transaction: Transaction,
    personaId: string,
    parties: Party[],
    lineId: string | null = null,
  ): Promise<void> {
    for (const party of parties) {
      await insertBlockedParty(transaction, {
        ...party,
        id: generateId(device.sodium),
        personaId,
        lineId: party.kind === 'number' ? lineId : null,
      });
    }
  }

  async function isKnownAppUser(
    transaction: Transaction,
    personaId: string,
    e164: string | null,
  ): Promise<boolean> {
    if (!e164) {
      return false;
    }
    const stored = await findContact(transaction, personaId, e164);
    return (
      stored?.isAppUser ?? isAppUserInHistory(transaction, personaId, e164)
    );
  }

  async function saveContact(
    personaId: string,
    input: ContactInput,
    previous: Contact | null,
  ): Promise<Contact> {
    const { number } = await personas.getPersona(personaId);
    const id = previous?.id ?? generateId(device.sodium);
    const fields = parseContactInput(input, number);
    await commitChange(personaId, async transaction => {
      const isAppUser = await isKnownAppUser(
        transaction,
        personaId,
        fields.e164,
      );
      const contact = { id, personaId, ...fields, isAppUser };
      await upsertContact(transaction, contact);
      // A block follows the person to any number or address added later.
      if (
        await isAnyPartyBlocked(
          transaction,
          personaId,
          [contact, previous].flatMap(listContactParties),
        )
      ) {
        await insertBlockedParties(
          transaction,
          personaId,
          listContactParties(contact),
        );
      }
    });
    return getContact(database, id);
  }

  return {
    screenParties,
    listContacts: async personaId =>
      (await selectContacts(database, personaId)).sort((left, right) =>
        nameCollator.compare(left.name, right.name),
      ),
    addContact: (personaId, input) => saveContact(personaId, input, null),
    async updateContact(contactId, input) {
      const previous = await getContact(database, contactId);
      return saveContact(previous.personaId, input, previous);
    },
    async deleteContact(contactId) {
      const { personaId } = await getContact(database, contactId);
      await commitChange(personaId, transaction =>
        transaction
          .deleteFrom('contacts')
          .where('id', '=', contactId)
          .execute(),
      );
    },
    getDisplayName: async (personaId, party) =>
      (await findContact(database, personaId, party))?.name ??
      formatParty(party),
    async recordAppUserStatus(transaction, status) {
      if (await updateAppUserStatus(transaction, status)) {
        changes.publish(CONTACTS_TOPIC, transaction);
      }
    },
    listBlockedParties: personaId => selectBlockedParties(database, personaId),
    async blockParty(personaId, input, lineId) {
      const parties = await resolveParties(personaId, input);
      await commitChange(personaId, transaction =>
        insertBlockedParties(transaction, personaId, parties, lineId),
      );
    },
    async unblockParty(personaId, input) {
      const parties = await resolveParties(personaId, input);
      await commitChange(personaId, async transaction => {
        for (const party of parties) {
          await deleteBlockedParty(transaction, personaId, party);
        }
      });
    },
    getSwitches: personaId => selectSwitches(database, personaId),
    setSwitches: (personaId, switches) =>
      commitChange(personaId, transaction =>
        updateSwitches(transaction, personaId, switches),
      ),
    flushScreening: uploader.flushUploads,
    async resyncScreening() {
      const allPersonas = await personas.listPersonas();
      await runTransaction(database, async transaction => {
        for (const { id } of allPersonas) {
          await uploader.enqueueUpload(transaction, id);
        }
        changes.publish(CONTACTS_TOPIC, transaction);
      });
    },
  };
}
