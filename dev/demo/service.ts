import { z } from 'zod';
import type { OutsideService } from '../outside/types';
import type { PeerPhone } from './peerPhone';
import { renderPicture } from './pictures';
import {
  PEER_NAMES,
  peerMessageSchema,
  peerReactionSchema,
  PICTURE_NAMES,
} from './types';
import type { PeerName } from './types';

const pictureParamsSchema = z.object({ name: z.enum(PICTURE_NAMES) });

/** Hosts the demo's other Selvary users. Each starts on first use and lasts as long as the rig. */
export async function startDemoService(): Promise<OutsideService> {
  const phones = new Map<PeerName, Promise<PeerPhone>>();
  let serverUrl: string;

  function getPhone(name: PeerName): Promise<PeerPhone> {
    // Imported on demand, so that a rig with no demo never loads the client.
    const phone =
      phones.get(name) ??
      import('./peerPhone').then(({ startPeerPhone }) =>
        startPeerPhone(serverUrl, name),
      );
    phones.set(name, phone);
    phone.catch(() => phones.delete(name));
    return phone;
  }

  return {
    async attachServer(server) {
      serverUrl = server.url;
    },
    registerRoutes(app) {
      app.get('/demo/peers', async () =>
        Object.fromEntries(
          await Promise.all(
            PEER_NAMES.map(async name => [name, (await getPhone(name)).e164]),
          ),
        ),
      );
      app.post('/demo/messages', async ({ body }) => {
        const message = peerMessageSchema.parse(body);
        return (await getPhone(message.peer)).sendMessage(message);
      });
      app.post('/demo/reactions', async ({ body }) => {
        const reaction = peerReactionSchema.parse(body);
        await (await getPhone(reaction.peer)).sendReaction(reaction);
      });
      app.get('/demo/pictures/:name', ({ params }) =>
        renderPicture(pictureParamsSchema.parse(params).name),
      );
    },
    async close() {
      for (const phone of await Promise.all(phones.values())) {
        await phone.close();
      }
    },
  };
}
