import { accountEndpoints } from '../../../common/wire/accounts';
import type { ClientContext } from '../../app/clientContext';
import { defineSetting } from '../../services/database/settings';
import { ACCOUNT_TOPIC } from './types';
import type { AccountModule, ServerInfo } from './types';

const serverInfoSetting = defineSetting<ServerInfo | null>('serverInfo', null);

export function createAccountModule({
  api,
  changes,
  database,
  socket,
}: ClientContext): AccountModule {
  async function refreshServerInfo(): Promise<ServerInfo> {
    const serverInfo = await api.request(accountEndpoints.getServerInfo, {});
    await serverInfoSetting.write(database, serverInfo);
    changes.publish(ACCOUNT_TOPIC);
    return serverInfo;
  }

  socket.onConnected(refreshServerInfo);

  return {
    getConnectionStatus: socket.getStatus,
    onConnectionStatusChange: socket.onStatusChange,
    getServerInfo: async () =>
      (await serverInfoSetting.read(database)) ?? refreshServerInfo(),
  };
}
