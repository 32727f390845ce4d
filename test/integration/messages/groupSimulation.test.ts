import fc from 'fast-check';
import { AppError } from '../../../common/errors';
import { MAX_GROUP_MEMBERS } from '../../../common/limits';
import { REACTION_EMOJI } from '../../../src/modules/messages/types';
import { startLossyProxy } from '../../support/lossyProxy';
import {
  createGroup,
  getMessages,
  sendToGroup,
  waitUntilSettled,
} from '../../support/messages/groupSteps';
import { interceptSends } from '../../support/messages/sendFaults';
import { setUpMessagingFixture } from '../../support/messagingFixture';

const SEED = Number(process.env.SIMULATION_SEED ?? 20);
const STEP_COUNT = Number(process.env.SIMULATION_STEPS ?? 60);
/** Each author adds 19 handshakes to the run time. */
const AUTHOR_COUNT = Number(process.env.SIMULATION_AUTHORS ?? 4);

const fixture = setUpMessagingFixture();

async function readConversation(member) {
  const { title } = await getMessages(member).getConversation(member.groupId);
  const messages = (await member.listMessages()).map(message => ({
    contentId: message.contentId,
    text: message.text,
    isEdited: message.editedAt !== null,
    isDeleted: message.deletedAt !== null,
    reactions: message.reactions
      .map(({ emoji, sender }) => emoji + sender)
      .sort(),
  }));
  return { title, messages };
}

function createActions(proxy, expectedTexts) {
  const findOwnMessage = async author =>
    (await author.listMessages()).findLast(({ id }) => expectedTexts.has(id));

  async function send(author, _member, step) {
    const { id, text } = await sendToGroup(author, `Message ${step}`);
    expectedTexts.set(id, text);
  }

  return {
    send,
    async sendTwice(author, member, step) {
      const restore = interceptSends(
        author.phone,
        async (outgoing, sendContent) => {
          restore();
          await sendContent(outgoing);
          throw new AppError('NO_CONNECTION');
        },
      );
      await send(author, member, step);
    },
    async edit(author, _member, step) {
      const message = await findOwnMessage(author);
      if (message) {
        await getMessages(author).editMessage(message.id, `Edit ${step}`);
        expectedTexts.set(message.id, `Edit ${step}`);
      }
    },
    async delete(author) {
      const message = await findOwnMessage(author);
      if (message) {
        await getMessages(author).deleteMessage(message.id);
        expectedTexts.delete(message.id);
      }
    },
    async react(author, _member, step) {
      const message = (await author.listMessages()).findLast(({ contentId }) =>
        expectedTexts.has(contentId),
      );
      if (message) {
        await getMessages(author).setReaction(
          message.id,
          REACTION_EMOJI[step % REACTION_EMOJI.length],
        );
      }
    },
    rename: (author, _member, step) =>
      getMessages(author).renameGroup(author.groupId, `Title ${step}`),
    disconnect: (_author, { phone }) => phone.device.network.setOnline(false),
    reconnect: ({ phone }) => phone.device.network.setOnline(true),
    restart: (author, member, step) =>
      (step % 2 ? author : member).phone.restart(),
    dropConnections: () => proxy.resetConnections(),
  };
}

test('20 phones end with the same conversation despite drops, duplicates and restarts', async () => {
  const proxy = fixture.closeAfterTest(
    await startLossyProxy(fixture.server.url),
  );
  const members = await Promise.all(
    Array.from({ length: MAX_GROUP_MEMBERS }, (_, index) =>
      fixture.startCorrespondent(
        index % 4 === 1 ? { serverUrl: proxy.url } : {},
      ),
    ),
  );
  await createGroup(members);
  const expectedTexts = new Map();
  const actions = createActions(proxy, expectedTexts);
  const steps = fc.sample(
    fc.record({
      name: fc.constantFrom('send', 'send', ...Object.keys(actions)),
      author: fc.constantFrom(...members.slice(0, AUTHOR_COUNT)),
      member: fc.constantFrom(...members),
    }),
    { seed: SEED, numRuns: STEP_COUNT, unbiased: true },
  );

  for (const [step, { name, author, member }] of steps.entries()) {
    await actions[name](author, member, step);
    // One round trip lets the phones' traffic interleave with the steps.
    await fixture.countQueuedEnvelopes(member);
  }
  members.forEach(({ phone }) => phone.device.network.setOnline(true));
  await waitUntilSettled(fixture, members);

  const conversations = await Promise.all(members.map(readConversation));
  const texts = conversations[0].messages
    .filter(({ text }) => text)
    .map(({ contentId, text }) => [contentId, text]);
  expect(new Set(steps.map(({ name }) => name))).toEqual(
    new Set(Object.keys(actions)),
  );
  expect(new Map(texts)).toEqual(expectedTexts);
  conversations.forEach(conversation =>
    expect(conversation).toEqual(conversations[0]),
  );
}, 240_000);
