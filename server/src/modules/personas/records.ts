import type { PersonaRecord } from '../../../../common/wire/personas';
import type { Database } from '../../services/database';
import { isUnexpired } from '../../services/database/expiry';
import { toNumberOffer } from '../numbers/repository';
import { selectLivePersonas } from './repository';

/** An account's live personas, each with its number and addresses. */
export async function selectPersonaRecords(
  database: Database,
  accountId: string,
  now: number,
): Promise<PersonaRecord[]> {
  const personas = await selectLivePersonas(database, accountId, now);
  if (personas.length === 0) {
    return [];
  }
  const personaIds = personas.map(persona => persona.id);
  const linesQuery = database
    .selectFrom('lines')
    .select(['id', 'personaId', 'encryptedKeys'])
    .where('personaId', 'in', personaIds);
  const numbers = await linesQuery
    .innerJoin('numbers', 'numbers.e164', 'lines.e164')
    .selectAll('numbers')
    .execute();
  const addresses = await linesQuery
    .select(['address', 'expiresAt', 'isStopped'])
    .select(isUnexpired('lines', now).as('isUnexpired'))
    .where('address', 'is not', null)
    .$narrowType<{ address: string }>()
    .orderBy('sequence')
    .execute();

  return personas.map(persona => {
    const number = numbers.find(row => row.personaId === persona.id);
    return {
      id: persona.id,
      encryptedDetails: persona.encryptedDetails,
      expiresAt: persona.expiresAt?.getTime() ?? null,
      createdAt: persona.createdAt.getTime(),
      number: number
        ? {
            ...toNumberOffer(number),
            line: { id: number.id, encryptedKeys: number.encryptedKeys },
          }
        : null,
      addresses: addresses
        .filter(row => row.personaId === persona.id)
        .map(row => ({
          address: row.address,
          status: row.isUnexpired && !row.isStopped ? 'active' : 'deleted',
          expiresAt: row.expiresAt?.getTime() ?? null,
          line: { id: row.id, encryptedKeys: row.encryptedKeys },
        })),
    };
  });
}
