import type { ClientContext } from '../../app/clientContext';
import type { ContactsModule } from '../contacts/types';
import type { CreditModule } from '../credit/types';
import type { MediaModule } from '../media/types';
import type { MessagesModule } from '../messages/types';
import type { PersonasModule } from '../personas/types';
import type { TextsModule } from './types';

interface Dependencies {
  contacts: ContactsModule;
  credit: CreditModule;
  media: MediaModule;
  messages: MessagesModule;
  personas: PersonasModule;
}

export function createTextsModule(
  _context: ClientContext,
  _dependencies: Dependencies,
): TextsModule {
  return {};
}
