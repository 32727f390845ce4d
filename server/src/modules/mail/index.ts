import type { ServerContext } from '../../context';
import type { AccountsModule } from '../accounts';
import type { LinesModule } from '../lines';
import type { PersonasModule } from '../personas';
import type { PushModule } from '../push';
import type { RelayModule } from '../relay';
import type { ScreeningModule } from '../screening';

export interface MailModule {}

interface Dependencies {
  accounts: AccountsModule;
  lines: LinesModule;
  personas: PersonasModule;
  push: PushModule;
  relay: RelayModule;
  screening: ScreeningModule;
}

export function createMailModule(
  _context: ServerContext,
  _dependencies: Dependencies,
): MailModule {
  return {};
}
