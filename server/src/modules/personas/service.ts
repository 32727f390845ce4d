import { AppError } from '../../../../common/errors';
import { MAX_PERSONAS } from '../../../../common/limits';
import type { PersonaRecord } from '../../../../common/wire/personas';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../services/database';
import { parseExpiry } from '../../services/database/expiry';
import type { AccountsModule } from '../accounts';
import { selectPersonaRecords } from './records';
import {
  deletePersonaRow,
  insertPersona,
  lockPersona,
  selectExpiredPersonas,
  selectLivePersonas,
  updatePersonaRow,
} from './repository';
import type { PersonaKey } from './repository';

type PersonaFields = Pick<PersonaRecord, 'encryptedDetails' | 'expiresAt'>;

type DeletionHook = (
  persona: PersonaKey,
  transaction: Transaction,
) => Promise<void>;

export interface PersonasDependencies {
  accounts: AccountsModule;
}

export interface PersonasModule {
  listPersonas(accountId: string): Promise<PersonaRecord[]>;
  createPersona(persona: PersonaKey, fields: PersonaFields): Promise<void>;
  updatePersona(persona: PersonaKey, fields: PersonaFields): Promise<void>;
  /** Succeeds if the persona is already gone, so that a retry is safe. */
  deletePersona(persona: PersonaKey): Promise<void>;
  deleteExpiredPersonas(): Promise<void>;
  /** Throws NOT_FOUND unless the persona is live and belongs to the account. */
  requireOwned(persona: PersonaKey, transaction?: Database): Promise<void>;
  /** Like `requireOwned`, then runs `operation` in a transaction that holds the persona's lock. */
  runWithLock<Result>(
    persona: PersonaKey,
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** `hook` runs before the cascading DELETE, with the account and persona locked. */
  onPersonaDeleting(hook: DeletionHook): void;
}

const createNotFoundError = (): AppError =>
  new AppError('NOT_FOUND', 'the account has no such live persona');

export function createPersonasService(
  { database, clock, logger }: ServerContext,
  { accounts }: PersonasDependencies,
): PersonasModule {
  const deletionHooks: DeletionHook[] = [];

  function createPersona(
    { accountId, personaId }: PersonaKey,
    fields: PersonaFields,
  ): Promise<void> {
    return database.transaction().execute(async transaction => {
      await accounts.lockAccount(transaction, accountId);
      const now = clock.now();
      const personas = await selectLivePersonas(transaction, accountId, now);
      if (personas.some(persona => persona.id === personaId)) {
        return;
      }
      if (personas.length >= MAX_PERSONAS) {
        throw new AppError('PERSONA_LIMIT_REACHED');
      }
      await insertPersona(transaction, {
        id: personaId,
        accountId,
        encryptedDetails: fields.encryptedDetails,
        expiresAt: parseExpiry(fields.expiresAt, now),
        createdAt: new Date(now),
      });
    });
  }

  async function requireOwned(
    { accountId, personaId }: PersonaKey,
    transaction: Database = database,
  ): Promise<void> {
    const now = clock.now();
    const personas = await selectLivePersonas(transaction, accountId, now);
    if (!personas.some(persona => persona.id === personaId)) {
      throw createNotFoundError();
    }
  }

  function runWithLock<Result>(
    persona: PersonaKey,
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return database.transaction().execute(async transaction => {
      if ((await lockPersona(transaction, persona, clock.now())) !== 'live') {
        throw createNotFoundError();
      }
      return operation(transaction);
    });
  }

  function updatePersona(
    persona: PersonaKey,
    fields: PersonaFields,
  ): Promise<void> {
    return runWithLock(persona, transaction =>
      updatePersonaRow(transaction, persona.personaId, {
        encryptedDetails: fields.encryptedDetails,
        expiresAt: parseExpiry(fields.expiresAt, clock.now()),
      }),
    );
  }

  function deletePersona(
    persona: PersonaKey,
    { onlyIfExpired = false } = {},
  ): Promise<void> {
    return database.transaction().execute(async transaction => {
      await accounts.lockAccount(transaction, persona.accountId);
      const state = await lockPersona(transaction, persona, clock.now());
      if (!state || (onlyIfExpired && state !== 'expired')) {
        return;
      }
      for (const hook of deletionHooks) {
        await hook(persona, transaction);
      }
      await deletePersonaRow(transaction, persona.personaId);
    });
  }

  async function deleteExpiredPersonas(): Promise<void> {
    for (const persona of await selectExpiredPersonas(database, clock.now())) {
      try {
        // An extension of the end date may have committed since the selection.
        await deletePersona(persona, { onlyIfExpired: true });
      } catch (error) {
        logger.error({ err: error }, 'deletion of an expired persona failed');
      }
    }
  }

  return {
    listPersonas: accountId =>
      selectPersonaRecords(database, accountId, clock.now()),
    createPersona,
    updatePersona,
    deletePersona,
    deleteExpiredPersonas,
    requireOwned,
    runWithLock,
    onPersonaDeleting: hook => deletionHooks.push(hook),
  };
}
