import { getCountryCallingCode } from 'libphonenumber-js/max';
import { DAY_MS, HOUR_MS } from '../../../../common/clock';
import type { Country } from '../../../../common/dialling';
import { NUMBER_QUARANTINE_MS } from '../../../../common/limits';
import type { NewLine } from '../../../../common/wire/lines';
import type { NumberOffer } from '../../../../common/wire/numbers';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../services/database';
import type { RateLimit } from '../../services/rateLimits';
import type { LinesModule } from '../lines';
import type { PersonaKey, PersonasModule } from '../personas';
import {
  deleteNumberLine,
  reserveNumber,
  sampleAvailableNumbers,
} from './repository';

export const NUMBER_SEARCH_LIMIT: RateLimit = {
  name: 'numberSearches',
  maxCount: 600,
  windowMs: HOUR_MS,
};

export const NUMBER_CHANGE_LIMIT: RateLimit = {
  name: 'numberChanges',
  maxCount: 20,
  windowMs: 7 * DAY_MS,
};

interface NumberSearch {
  country: Country;
  prefix: string;
}

interface NumberAssignment {
  e164: string;
  line: NewLine;
}

export interface NumbersDependencies {
  personas: PersonasModule;
  lines: LinesModule;
}

export interface NumbersModule {
  searchNumbers(
    accountId: string,
    search: NumberSearch,
  ): Promise<NumberOffer[]>;
  assignNumber(
    persona: PersonaKey,
    assignment: NumberAssignment,
  ): Promise<void>;
  unassignNumber(persona: PersonaKey): Promise<void>;
  releaseNumber(persona: PersonaKey, transaction: Transaction): Promise<void>;
}

export function createNumbersService(
  { database, clock, rateLimits }: ServerContext,
  { personas, lines }: NumbersDependencies,
): NumbersModule {
  async function searchNumbers(
    accountId: string,
    { country, prefix }: NumberSearch,
  ): Promise<NumberOffer[]> {
    await rateLimits.consume(NUMBER_SEARCH_LIMIT, accountId);
    const callingCode = getCountryCallingCode(country);
    // People write area codes with the trunk prefix, as in 020 or 1 212.
    const trunkPrefix = callingCode === '1' ? /^1/ : /^0/;
    const e164Prefix = `+${callingCode}${prefix.replace(trunkPrefix, '')}`;
    return sampleAvailableNumbers(
      database,
      { country, e164Prefix },
      clock.now(),
    );
  }

  function releaseNumber(
    { personaId }: PersonaKey,
    transaction: Transaction,
  ): Promise<void> {
    const availableAt = clock.now() + NUMBER_QUARANTINE_MS;
    return deleteNumberLine(transaction, personaId, availableAt);
  }

  async function assignNumber(
    persona: PersonaKey,
    { e164, line }: NumberAssignment,
  ): Promise<void> {
    const { accountId, personaId } = persona;
    // A refused assignment reveals availability too.
    await rateLimits.consume(NUMBER_SEARCH_LIMIT, accountId);
    await personas.runWithLock(persona, async transaction => {
      const storedLine = await lines.findById(line.id, transaction);
      if (storedLine?.personaId === personaId && storedLine.e164 === e164) {
        return;
      }
      await rateLimits.consume(NUMBER_CHANGE_LIMIT, accountId, { transaction });
      await reserveNumber(transaction, e164, clock.now());
      await releaseNumber(persona, transaction);
      await lines.createLine({ ...line, personaId, e164 }, transaction);
    });
  }

  function unassignNumber(persona: PersonaKey): Promise<void> {
    return personas.runWithLock(persona, transaction =>
      releaseNumber(persona, transaction),
    );
  }

  return { searchNumbers, assignNumber, unassignNumber, releaseNumber };
}
