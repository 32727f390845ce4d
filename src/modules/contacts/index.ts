import type { ClientContext } from '../../app/clientContext';
import type { PersonasModule } from '../personas/types';
import type { ContactsModule } from './types';

interface Dependencies {
  personas: PersonasModule;
}

export function createContactsModule(
  _context: ClientContext,
  _dependencies: Dependencies,
): ContactsModule {
  return {};
}
