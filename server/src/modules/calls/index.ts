import type { ServerContext } from '../../context';
import type { CreditModule } from '../credit';
import type { LinesModule } from '../lines';
import type { PersonasModule } from '../personas';
import type { PushModule } from '../push';
import type { RelayModule } from '../relay';
import type { ScreeningModule } from '../screening';

export interface CallsModule {}

interface Dependencies {
  credit: CreditModule;
  lines: LinesModule;
  personas: PersonasModule;
  push: PushModule;
  relay: RelayModule;
  screening: ScreeningModule;
}

export function createCallsModule(
  _context: ServerContext,
  _dependencies: Dependencies,
): CallsModule {
  return {};
}
