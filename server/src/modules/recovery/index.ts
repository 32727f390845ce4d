import type { ServerContext } from '../../context';
import type { AccountsModule } from '../accounts';
import type { PersonasModule } from '../personas';
import type { PushModule } from '../push';
import { registerBackupRoutes } from './backupRoutes';
import { registerDeletionRoute } from './deletionRoute';
import { registerOwnershipRoutes } from './ownershipRoutes';

export interface RecoveryModule {}

interface Dependencies {
  accounts: AccountsModule;
  personas: PersonasModule;
  push: PushModule;
}

export function createRecoveryModule(
  context: ServerContext,
  { accounts, personas, push }: Dependencies,
): RecoveryModule {
  registerOwnershipRoutes(context, push);
  registerBackupRoutes(context, accounts);
  registerDeletionRoute(context, personas);
  return {};
}
