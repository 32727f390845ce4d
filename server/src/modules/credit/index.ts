import type { ServerContext } from '../../context';
import type { AccountsModule } from '../accounts';

export interface CreditModule {}

interface Dependencies {
  accounts: AccountsModule;
}

export function createCreditModule(
  _context: ServerContext,
  _dependencies: Dependencies,
): CreditModule {
  return {};
}
