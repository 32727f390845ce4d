import { createApiClient } from '../services/api/client';
import { openDatabase } from '../services/database/openDatabase';
import { createBackgroundTasks } from '../services/events/backgroundTasks';
import { createInbox } from '../services/inbox/inbox';
import { createOutbox } from '../services/outbox/outbox';
import { createSocketClient } from '../services/socket/client';
import type { ClientContext, ClientEnvironment } from './clientContext';

/** Opens the database with the loaded keys and creates the services, without starting them. */
export async function openContext(
  environment: ClientEnvironment,
): Promise<ClientContext> {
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
  return {
    ...services,
    inbox: createInbox(services),
    outbox: createOutbox(services),
  };
}

export async function closeContext({
  api,
  database,
  socket,
  tasks,
}: ClientContext): Promise<void> {
  socket.close();
  api.close();
  await tasks.stop();
  await database.destroy();
}
