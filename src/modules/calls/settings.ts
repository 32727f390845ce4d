import type { ClientContext } from '../../app/clientContext';
import { defineSetting } from '../../services/database/settings';
import { toSqlBoolean } from '../../services/database/tables';
import type { Database } from '../../services/database/transaction';
import { CALLS_TOPIC } from './types';
import type { CallSettings } from './types';

type WarningState = 'notDue' | 'due' | 'acknowledged';

const WARNING_SETTINGS = {
  recents: defineSetting<WarningState>('calls.recentsWarning', 'notDue'),
  addressBook: defineSetting<WarningState>('calls.addressBookWarning', 'due'),
};

export async function readShowsInRecents(
  database: Database,
  personaId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('callSettings')
    .select('showsInRecents')
    .where('personaId', '=', personaId)
    .executeTakeFirst();
  return row?.showsInRecents !== 0;
}

export async function markRecentsWarningDue({
  changes,
  database,
}: ClientContext): Promise<void> {
  if ((await WARNING_SETTINGS.recents.read(database)) === 'notDue') {
    await WARNING_SETTINGS.recents.write(database, 'due');
    changes.publish(CALLS_TOPIC);
  }
}

export function createCallSettings({
  changes,
  database,
}: ClientContext): CallSettings {
  return {
    getShowsInRecents: personaId => readShowsInRecents(database, personaId),
    async setShowsInRecents(personaId, showsInRecents) {
      await database
        .replaceInto('callSettings')
        .values({ personaId, showsInRecents: toSqlBoolean(showsInRecents) })
        .execute();
      changes.publish(CALLS_TOPIC);
    },
    isWarningDue: async warning =>
      (await WARNING_SETTINGS[warning].read(database)) === 'due',
    async acknowledgeWarning(warning) {
      await WARNING_SETTINGS[warning].write(database, 'acknowledged');
      changes.publish(CALLS_TOPIC);
    },
  };
}
