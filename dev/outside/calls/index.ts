import { LOOPBACK_HOST } from '../../rig/ports';
import { startResources } from '../../rig/resources';
import type { OutsideContext, OutsideService } from '../types';
import { startCarrier } from './carrier';
import type { Carrier } from './carrier';
import { registerCarrierRoutes } from './routes';
import { startTurnRelay } from './turnRelay';

export async function startVoiceCarrier({
  allocatePort,
}: OutsideContext): Promise<OutsideService & Carrier> {
  const serverPort = await allocatePort();
  const carrierPort = await allocatePort();
  const { carrier, relay, close } = await startResources(async track => ({
    relay: track(await startTurnRelay(await allocatePort())),
    carrier: track(await startCarrier({ carrierPort, serverPort })),
  }));
  return {
    ...carrier,
    settings: {
      ...relay.settings,
      SIP_PORT: String(serverPort),
      SIP_TRUNK_ADDRESSES: LOOPBACK_HOST,
      SIP_TRUNK_HOST: LOOPBACK_HOST,
      SIP_TRUNK_PORT: String(carrierPort),
      VOICE_PUBLIC_ADDRESS: LOOPBACK_HOST,
    },
    info: { sipPort: serverPort },
    registerRoutes: app => registerCarrierRoutes(app, carrier),
    async close() {
      await close();
    },
  };
}
