import type { ClientContext } from '../../app/clientContext';
import type { ContactsModule } from '../contacts/types';
import type { MediaModule } from '../media/types';
import type { PersonasModule } from '../personas/types';
import type { SessionsModule } from '../sessions/types';
import type { RecoveryModule } from './types';

interface Dependencies {
  contacts: ContactsModule;
  media: MediaModule;
  personas: PersonasModule;
  sessions: SessionsModule;
}

export function createRecoveryModule(
  _context: ClientContext,
  _dependencies: Dependencies,
): RecoveryModule {
  return {};
}
