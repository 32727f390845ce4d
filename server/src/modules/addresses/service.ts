import { DAY_MS, HOUR_MS } from '../../../../common/clock';
import { AppError } from '../../../../common/errors';
import type { NewLine } from '../../../../common/wire/lines';
import type { ServerContext } from '../../context';
import { parseExpiry } from '../../services/database/expiry';
import type { RateLimit } from '../../services/rateLimits';
import type { LinesModule } from '../lines';
import type { PersonaKey, PersonasModule } from '../personas';
import {
  isAddressIssued,
  reserveAddress,
  stopAddressLine,
  updateLineExpiry,
} from './repository';

export const ADDRESS_CHECK_LIMIT: RateLimit = {
  name: 'addressChecks',
  maxCount: 600,
  windowMs: HOUR_MS,
};

export const ADDRESS_CHANGE_LIMIT: RateLimit = {
  name: 'addressChanges',
  maxCount: 30,
  windowMs: DAY_MS,
};

interface AddressAssignment {
  localPart: string;
  expiresAt: number | null;
  line: NewLine;
}

export interface AddressesDependencies {
  personas: PersonasModule;
  lines: LinesModule;
}

export interface AddressesModule {
  isAvailable(accountId: string, localPart: string): Promise<boolean>;
  assignAddress(
    persona: PersonaKey,
    assignment: AddressAssignment,
  ): Promise<void>;
  /** Throws NOT_FOUND once the address has stopped: it cannot be revived. */
  setExpiry(persona: PersonaKey, expiresAt: number | null): Promise<void>;
  stopAddress(persona: PersonaKey): Promise<void>;
}

export function createAddressesService(
  { config, database, clock, crypto, rateLimits }: ServerContext,
  { personas, lines }: AddressesDependencies,
): AddressesModule {
  const buildAddress = (localPart: string): string =>
    `${localPart}@${config.MAIL_DOMAIN}`;

  const hashAddress = (address: string): Buffer =>
    crypto.computeKeyedHash('issued-address', address);

  async function isAvailable(
    accountId: string,
    localPart: string,
  ): Promise<boolean> {
    await rateLimits.consume(ADDRESS_CHECK_LIMIT, accountId);
    const addressHash = hashAddress(buildAddress(localPart));
    return !(await isAddressIssued(database, addressHash));
  }

  async function assignAddress(
    persona: PersonaKey,
    assignment: AddressAssignment,
  ): Promise<void> {
    const { accountId, personaId } = persona;
    const address = buildAddress(assignment.localPart);
    // A refused assignment reveals availability too.
    await rateLimits.consume(ADDRESS_CHECK_LIMIT, accountId);
    await personas.runWithLock(persona, async transaction => {
      const storedLine = await lines.findById(assignment.line.id, transaction);
      if (
        storedLine?.personaId === personaId &&
        storedLine.address === address
      ) {
        return;
      }
      const expiresAt = parseExpiry(assignment.expiresAt, clock.now());
      await rateLimits.consume(ADDRESS_CHANGE_LIMIT, accountId, {
        transaction,
      });
      await reserveAddress(transaction, hashAddress(address));
      await stopAddressLine(transaction, personaId);
      await lines.createLine(
        { ...assignment.line, personaId, address, expiresAt },
        transaction,
      );
    });
  }

  function setExpiry(
    persona: PersonaKey,
    expiresAt: number | null,
  ): Promise<void> {
    return personas.runWithLock(persona, async transaction => {
      const liveLines = await lines.listByPersona(
        persona.personaId,
        transaction,
      );
      const line = liveLines.find(({ address }) => address !== null);
      if (!line) {
        throw new AppError('NOT_FOUND', 'the persona has no live address');
      }
      const expiry = parseExpiry(expiresAt, clock.now());
      await updateLineExpiry(transaction, line.id, expiry);
    });
  }

  function stopAddress(persona: PersonaKey): Promise<void> {
    return personas.runWithLock(persona, transaction =>
      stopAddressLine(transaction, persona.personaId),
    );
  }

  return { isAvailable, assignAddress, setExpiry, stopAddress };
}
