import { watchRevocation } from '../modules/recovery/revocation';
import type { ClientEnvironment } from './clientContext';
import { createModules } from './createModules';
import type { Modules } from './createModules';
import { closeContext, openContext } from './openContext';

export interface OpenAccount {
  modules: Modules;
  close(): Promise<void>;
}

/** Opens the database with the loaded keys, creates the services and modules, and connects. */
export async function openAccount(
  environment: ClientEnvironment,
  onRevoked: () => void,
): Promise<OpenAccount> {
  const context = await openContext(environment);
  const modules = createModules(context);

  watchRevocation(context, onRevoked);
  context.inbox.start({
    findLine: modules.lines.findLine,
    refreshLines: modules.personas.syncPersonas,
  });
  await context.outbox.start();
  context.socket.connect();

  return { modules, close: () => closeContext(context) };
}
