import { decideVerdict, hashParty } from '../../../../common/screening';
import type {
  ScreenedParty,
  ScreeningVerdict,
} from '../../../../common/screening';
import type { ServerContext } from '../../context';
import type { Database } from '../../services/database';
import { selectMatchingHashes, selectSettings } from './repository';
import type { ScreeningHashesTable, ScreeningList } from './tables';

export interface ScreeningQuery {
  /** The recipient. */
  personaId: string;
  /** Every identifier of the one sender; none for a withheld number. */
  parties: ScreenedParty[];
}

export interface ScreeningModule {
  screenParty(
    query: ScreeningQuery,
    transaction?: Database,
  ): Promise<ScreeningVerdict>;
  /** One verdict a query, in at most two statements. */
  screenParties(
    queries: ScreeningQuery[],
    transaction?: Database,
  ): Promise<ScreeningVerdict[]>;
}

const getRowKey = ({ personaId, list, hash }: ScreeningHashesTable): string =>
  personaId + list + hash;

export function createScreeningService({
  crypto,
  database,
}: ServerContext): ScreeningModule {
  async function screenParties(
    queries: ScreeningQuery[],
    transaction: Database = database,
  ): Promise<ScreeningVerdict[]> {
    const personaIds = new Set(queries.map(query => query.personaId));
    const rows = await selectSettings(transaction, [...personaIds]);
    const settingsByPersona = new Map(
      rows.map(row => [
        row.personaId,
        { ...row, key: crypto.decrypt(row.encryptedKey) },
      ]),
    );
    const hashedQueries = queries.map(({ personaId, parties }) => {
      const settings = settingsByPersona.get(personaId);
      const candidates = settings
        ? parties.map(party => ({
            personaId,
            hash: hashParty(settings.key, party),
          }))
        : [];
      return { parties, settings, candidates };
    });
    const matches = await selectMatchingHashes(
      transaction,
      hashedQueries.flatMap(query => query.candidates),
    );
    const matchedKeys = new Set(matches.map(getRowKey));

    return hashedQueries.map(({ parties, settings, candidates }) => {
      const isListed = (list: ScreeningList): boolean =>
        candidates.some(candidate =>
          matchedKeys.has(getRowKey({ ...candidate, list })),
        );
      return decideVerdict({
        parties,
        doNotDisturb: settings?.doNotDisturb ?? false,
        contactsOnly: settings?.contactsOnly ?? false,
        isBlocked: isListed('blocked'),
        isContact: isListed('contacts'),
      });
    });
  }

  return {
    screenParties,
    async screenParty(query, transaction) {
      const [verdict] = await screenParties([query], transaction);
      return verdict!;
    },
  };
}
