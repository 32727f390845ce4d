import type { ClientContext } from '../../app/clientContext';
import type { ContactsModule } from '../contacts/types';
import type { PersonasModule } from '../personas/types';
import type { NotificationsModule } from './types';

interface Dependencies {
  contacts: ContactsModule;
  personas: PersonasModule;
}

export function createNotificationsModule(
  _context: ClientContext,
  _dependencies: Dependencies,
): NotificationsModule {
  return {};
}
