import type { AxiosInstance } from 'axios';
import type { Client } from '../../src/app/client';
import { PACK_CENTS_BY_ID } from '../../common/charging';
import { addClubHistory, createClubPersona } from './histories/club';
import { addDatingHistory, createDatingPersona } from './histories/dating';
import { addSellingHistory, createSellingPersona } from './histories/selling';
import type { PeerNumbers } from './types';

/** Replaces the phone's account with a new one, and gives it a history by using the product. */
export async function loadDemoAccount(
  client: Client,
  outsideApi: AxiosInstance,
): Promise<void> {
  const peerNumbers = (await outsideApi.get<PeerNumbers>('/demo/peers')).data;
  if (client.getStatus() === 'ready') {
    await client.deleteAccount();
  }
  await client.createAccount();
  await client.modules.calls.acknowledgeWarning('recents');

  const context = { modules: client.modules, outsideApi, peerNumbers };
  const selling = await createSellingPersona(context);
  const dating = await createDatingPersona(context);
  const club = await createClubPersona(context);
  const [packId] = PACK_CENTS_BY_ID.keys();
  await Promise.all([
    client.modules.credit.buyPack(packId),
    addSellingHistory(selling),
    addDatingHistory(dating),
    addClubHistory(club),
  ]);
  await client.modules.recovery.confirmExport();
  await client.device.notifier.cancelAll();
}
