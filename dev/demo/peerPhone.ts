import type { Country } from '../../common/dialling';
import { createClient } from '../../src/app/createClient';
import type { Conversation } from '../../src/modules/messages/types';
import { PERSONA_COLOURS } from '../../src/theme/palette';
import { assignAnyNumber } from '../phone/assignAnyNumber';
import { createNodeDevice } from '../phone/device';
import { buildMessageInput } from './buildMessageInput';
import { renderPicture } from './pictures';
import type { PeerMessage, PeerName, PeerReaction } from './types';
import { waitForValue } from './waitForValue';

const PEER_COUNTRIES: Record<PeerName, Country> = {
  buyer: 'US',
  date: 'FR',
  captain: 'GB',
  mechanic: 'GB',
};

export interface PeerPhone {
  e164: string;
  sendMessage(message: PeerMessage): Promise<{ contentId: string }>;
  sendReaction(reaction: PeerReaction): Promise<void>;
  close(): Promise<void>;
}

/** Another user: the real client on an in-memory device, with one persona. */
export async function startPeerPhone(
  serverUrl: string,
  name: PeerName,
): Promise<PeerPhone> {
  const device = await createNodeDevice(console.error);
  const client = createClient({ serverUrl }, device);
  await client.load();
  await client.createAccount();
  const { media, messages, numbers, personas } = client.modules;
  const { id: personaId } = await personas.createPersona({
    name,
    colour: PERSONA_COLOURS[0],
    note: '',
    expiresAt: null,
  });
  await assignAnyNumber(numbers, personaId, PEER_COUNTRIES[name]);
  const { number } = await personas.getPersona(personaId);

  /** The demo account creates the groups, so a peer waits for its invitation. */
  function openConversation(to: string[]): Promise<Conversation> {
    if (to.length === 1) {
      return messages.startConversation(personaId, to[0]);
    }
    return waitForValue('the group', async () =>
      (await messages.listConversations(personaId)).find(({ members }) =>
        to.every(e164 => members.some(({ party }) => party === e164)),
      ),
    );
  }

  return {
    e164: number!.e164,
    async sendMessage({ to, content }) {
      const { id } = await openConversation(to);
      const { contentId } = await messages.sendMessage(
        id,
        await buildMessageInput(media, personaId, content, renderPicture),
      );
      return { contentId };
    },
    async sendReaction({ to, contentId, emoji }) {
      const { id } = await openConversation(to);
      const target = await waitForValue('the reaction target', async () =>
        (await messages.listMessages(id)).messages.find(
          message => message.contentId === contentId,
        ),
      );
      await messages.setReaction(target.id, emoji);
    },
    close: () => client.close(),
  };
}
