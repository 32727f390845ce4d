import type { ServerContext } from './context';
import { createAccountsModule } from './modules/accounts';
import type { AccountsModule } from './modules/accounts';
import { createLinesModule } from './modules/lines';
import type { LinesModule } from './modules/lines';

export interface Modules {
  accounts: AccountsModule;
  lines: LinesModule;
}

export function createModules(context: ServerContext): Modules {
  const accounts = createAccountsModule(context);
  const lines = createLinesModule(context);
  return { accounts, lines };
}
