import type { ClientContext } from '../../app/clientContext';
import type { PersonasModule } from '../personas/types';
import type { MediaModule } from './types';

interface Dependencies {
  personas: PersonasModule;
}

export function createMediaModule(
  _context: ClientContext,
  _dependencies: Dependencies,
): MediaModule {
  return {};
}
