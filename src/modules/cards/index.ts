import type { ClientContext } from '../../app/clientContext';
import { generateId } from '../../services/keys/generateId';
import { parseCardDetails } from './parsing';
import { CARDS_TOPIC } from './types';
import type { CardsModule } from './types';

export function createCardsModule({
  changes,
  database,
  device,
}: ClientContext): CardsModule {
  return {
    async findCard(personaId) {
      const card = await database
        .selectFrom('linkedCards')
        .selectAll()
        .where('personaId', '=', personaId)
        .executeTakeFirst();
      return card ?? null;
    },
    async saveCard(personaId, input) {
      const details = parseCardDetails(input);
      await database
        .insertInto('linkedCards')
        .values({ id: generateId(device.sodium), personaId, ...details })
        .onConflict(conflict =>
          conflict.column('personaId').doUpdateSet(details),
        )
        .execute();
      changes.publish(CARDS_TOPIC);
    },
    async unlinkCard(personaId) {
      await database
        .deleteFrom('linkedCards')
        .where('personaId', '=', personaId)
        .execute();
      changes.publish(CARDS_TOPIC);
    },
  };
}
