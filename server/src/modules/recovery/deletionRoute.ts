import { recoveryEndpoints } from '../../../../common/wire/recovery';
import type { ServerContext } from '../../context';
import type { PersonasModule } from '../personas';
import type { PersonaKey } from '../personas/repository';

export function registerDeletionRoute(
  { database, http, realtime }: ServerContext,
  personas: PersonasModule,
): void {
  /** Returns a persona that must be deleted first, or null once the account is gone. */
  const deleteAccountIfEmpty = (
    devicePublicKey: string,
  ): Promise<PersonaKey | null> =>
    database.transaction().execute(async transaction => {
      const account = await transaction
        .selectFrom('accounts')
        .select('id')
        .where('devicePublicKey', '=', Buffer.from(devicePublicKey, 'base64'))
        .forUpdate()
        .executeTakeFirst();
      if (!account) {
        return null;
      }
      const persona = await transaction
        .selectFrom('personas')
        .select(['accountId', 'id as personaId'])
        .where('accountId', '=', account.id)
        .executeTakeFirst();
      if (persona) {
        return persona;
      }
      await transaction
        .deleteFrom('accounts')
        .where('id', '=', account.id)
        .execute();
      await realtime.disconnectAccount(account.id, transaction);
      return null;
    });

  http.selfSignedRoute(
    recoveryEndpoints.deleteAccount,
    async ({ publicKey }) => {
      // A cascade from the account would skip the hooks that release each persona's number.
      let persona = await deleteAccountIfEmpty(publicKey);
      while (persona) {
        await personas.deletePersona(persona);
        persona = await deleteAccountIfEmpty(publicKey);
      }
      return {};
    },
  );
}
