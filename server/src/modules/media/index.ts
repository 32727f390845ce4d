import type { ServerContext } from '../../context';
import type { PersonasModule } from '../personas';

export interface MediaModule {}

interface Dependencies {
  personas: PersonasModule;
}

export function createMediaModule(
  _context: ServerContext,
  _dependencies: Dependencies,
): MediaModule {
  return {};
}
