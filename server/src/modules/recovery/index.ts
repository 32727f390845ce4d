import type { ServerContext } from '../../context';
import type { AccountsModule } from '../accounts';
import type { PersonasModule } from '../personas';
import type { PushModule } from '../push';

export interface RecoveryModule {}

interface Dependencies {
  accounts: AccountsModule;
  personas: PersonasModule;
  push: PushModule;
}

export function createRecoveryModule(
  _context: ServerContext,
  _dependencies: Dependencies,
): RecoveryModule {
  return {};
}
