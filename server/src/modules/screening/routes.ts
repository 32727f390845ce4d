import { AppError } from '../../../../common/errors';
import {
  MAX_SCREENING_HASHES,
  screeningEndpoints,
} from '../../../../common/wire/screening';
import type { ScreeningChange } from '../../../../common/wire/screening';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../services/database';
import type { PersonasModule } from '../personas';
import { applyListChange, selectSettings, upsertSettings } from './repository';

/** Fits `add` and `remove` of the maximum size for both lists. */
const BODY_LIMIT_BYTES = 2 ** 20;

export function registerScreeningRoutes(
  { crypto, http }: ServerContext,
  personas: PersonasModule,
): void {
  async function applyChange(
    transaction: Transaction,
    personaId: string,
    change: ScreeningChange,
  ): Promise<void> {
    const key = Buffer.from(change.key, 'base64');
    const [stored] = await selectSettings(transaction, [personaId]);
    const isNewKey =
      !stored || !crypto.decrypt(stored.encryptedKey).equals(key);
    await upsertSettings(transaction, {
      personaId,
      encryptedKey: crypto.encrypt(key),
      doNotDisturb: change.doNotDisturb,
      contactsOnly: change.contactsOnly,
    });
    for (const list of ['blocked', 'contacts'] as const) {
      const replaceExisting = isNewKey || change[list]?.replaceExisting;
      const hashCount = await applyListChange(
        transaction,
        { personaId, list },
        { ...change[list], replaceExisting },
      );
      if (hashCount > MAX_SCREENING_HASHES) {
        throw new AppError(
          'PAYLOAD_TOO_LARGE',
          `${list} would hold more than ${MAX_SCREENING_HASHES} hashes`,
        );
      }
    }
  }

  http.route(
    screeningEndpoints.update,
    ({ accountId, params: { personaId }, body }) =>
      personas.runWithLock({ accountId, personaId }, async transaction => {
        await applyChange(transaction, personaId, body);
        return {};
      }),
    { bodyLimit: BODY_LIMIT_BYTES },
  );
}
