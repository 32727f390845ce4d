import { createApiClient } from '../services/api/client';
import { openDatabase } from '../services/database/openDatabase';
import { createBackgroundTasks } from '../services/events/backgroundTasks';
import { createInbox } from '../services/inbox/inbox';
import { createOutbox } from '../services/outbox/outbox';
import { createSocketClient } from '../services/socket/client';
import type { ClientEnvironment } from './clientContext';
import { createModules } from './createModules';
import type { Modules } from './createModules';

export interface OpenAccount {
  modules: Modules;
  close(): Promise<void>;
}

/** Opens the database with the loaded keys, creates the services and modules, and connects. */
export async function openAccount(
  environment: ClientEnvironment,
): Promise<OpenAccount> {
  const { clock, config, device, keyStore } = environment;
  const { databaseKey, deviceKeyPair } = keyStore.getKeys();
  const database = await openDatabase(device.databaseFile, databaseKey);
  const tasks = createBackgroundTasks(device.reportError);
  const transportOptions = {
    serverUrl: config.serverUrl,
    clock,
    device,
    signingKeyPair: deviceKeyPair,
  };
  const api = createApiClient(transportOptions);
  const socket = createSocketClient({ ...transportOptions, tasks });
  const services = { ...environment, api, database, socket, tasks };
  const inbox = createInbox(services);
  const outbox = createOutbox(services);
  const modules = createModules({ ...services, inbox, outbox });

  inbox.start({
    findLine: modules.lines.findLine,
    refreshLines: modules.personas.syncPersonas,
  });
  await outbox.start();
  socket.connect();

  return {
    modules,
    async close() {
      socket.close();
      api.close();
      await tasks.stop();
      await database.destroy();
    },
  };
}
