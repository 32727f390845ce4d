import type { ServerContext } from '../../context';
import { registerAccountsRoutes } from './routes';
import { createAccountsService } from './service';
import type { AccountsModule } from './service';

export type { AccountsModule };

export function createAccountsModule(context: ServerContext): AccountsModule {
  const accounts = createAccountsService(context);
  registerAccountsRoutes(context, accounts);
  return accounts;
}
