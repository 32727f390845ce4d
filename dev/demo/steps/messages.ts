import { encodeBase64 } from '../../../common/encoding';
import type { Message } from '../../../src/modules/messages/types';
import { buildMessageInput } from '../buildMessageInput';
import type { DemoPersona } from '../demoPersona';
import type { DemoContent, PeerName, PictureName } from '../types';
import { waitForValue } from '../waitForValue';

/** Each step resolves once it shows on the phone, which keeps the history in order. */
export interface DemoConversation {
  sendMessage(content: DemoContent): Promise<Message>;
  receiveMessage(peer: PeerName, content: DemoContent): Promise<Message>;
  receiveReaction(
    peer: PeerName,
    target: Message,
    emoji: string,
  ): Promise<void>;
  markRead(): Promise<void>;
}

async function fetchPicture(
  { outsideApi }: DemoPersona,
  name: PictureName,
): Promise<Uint8Array> {
  const { data } = await outsideApi.get<ArrayBuffer>(`/demo/pictures/${name}`, {
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data);
}

export async function openConversation(
  persona: DemoPersona,
  recipients: string[],
  title?: string,
): Promise<DemoConversation> {
  const { outsideApi, peerNumbers } = persona;
  const { media, messages } = persona.modules;
  const { id } = await messages.startGroup(persona.id, recipients, title);
  await messages.acceptConversation(id);
  const listOtherMembers = (peer: PeerName): string[] =>
    [persona.e164, ...recipients].filter(e164 => e164 !== peerNumbers[peer]);

  return {
    async sendMessage(content) {
      const input = await buildMessageInput(media, persona.id, content, name =>
        fetchPicture(persona, name),
      );
      const message = await messages.sendMessage(id, input);
      await waitForValue(
        'a message to be sent',
        async () =>
          (await messages.getMessage(message.id)).status !== 'sending',
      );
      return message;
    },
    async receiveMessage(peer, content) {
      const { data } = await outsideApi.post<{ contentId: string }>(
        '/demo/messages',
        { peer, to: listOtherMembers(peer), content },
      );
      return waitForValue(`a message from ${peer}`, async () =>
        (await messages.listMessages(id)).messages.find(
          ({ contentId }) => contentId === data.contentId,
        ),
      );
    },
    async receiveReaction(peer, { contentId }, emoji) {
      const to = listOtherMembers(peer);
      await outsideApi.post('/demo/reactions', { peer, to, contentId, emoji });
    },
    markRead: () => messages.markConversationRead(id),
  };
}

/** Delivers a text over SMPP, or over MM4 if it has a `picture`. */
export async function receiveText(
  persona: DemoPersona,
  from: string,
  text: string,
  picture?: PictureName,
): Promise<void> {
  const { e164, modules, outsideApi } = persona;
  if (picture) {
    const base64 = encodeBase64(await fetchPicture(persona, picture));
    const files = [{ contentType: 'image/jpeg', base64 }];
    await outsideApi.post('/mms', { from, to: [e164], text, files });
  } else {
    await outsideApi.post('/texts', { from, to: e164, text });
  }
  await waitForValue(`a text from ${from}`, async () =>
    (await modules.messages.listConversations(persona.id)).some(
      ({ lastMessage }) => lastMessage?.text === text,
    ),
  );
}
