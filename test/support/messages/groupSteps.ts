import { waitForEmptyOutbox } from '../correspondent';
import { waitUntil } from '../waitUntil';

export const getMessages = ({ phone }) => phone.modules.messages;

export function waitForGroup(member, expectedFields = {}) {
  return waitUntil(async () => {
    const group = (await member.listConversations()).find(
      ({ isGroup }) => isGroup,
    );
    expect(group).toMatchObject(expectedFields);
    return group;
  });
}

/** Accepts the member's group, and stores its local id as `member.groupId`. */
export async function acceptGroup(member) {
  member.groupId = (await waitForGroup(member)).id;
  await getMessages(member).acceptConversation(member.groupId);
}

export async function createGroup([creator, ...others], title = 'Flat share') {
  await getMessages(creator).startGroup(
    creator.persona.id,
    others.map(({ e164 }) => e164),
    title,
  );
  for (const member of [creator, ...others]) {
    await acceptGroup(member);
  }
}

export const sendToGroup = (member, text) =>
  getMessages(member).sendText(member.groupId, text);

/** Resolves once the members' outboxes and server queues have been empty twice in a row. */
export function waitUntilSettled(fixture, members) {
  return waitUntil(async () => {
    for (const member of [...members, ...members]) {
      expect(await fixture.countQueuedEnvelopes(member)).toBe(0);
      expect(await member.phone.query('select kind from outbox_items')).toEqual(
        [],
      );
    }
  }, 100_000);
}

/** Sends `content` as a modified client would, and waits until `recipient` has processed it. */
export async function sendRawContent(
  fixture,
  sender,
  recipient,
  content,
  id = crypto.randomUUID(),
) {
  await waitForEmptyOutbox(sender.phone);
  await sender.phone.modules.sessions.sendContent({
    id,
    eventName: 'status',
    senderLineId: sender.lineId,
    peers: [recipient],
    content,
  });
  await waitUntil(
    async () => (await fixture.countQueuedEnvelopes(recipient)) === 0,
  );
}

export async function readGroupState({ phone }) {
  const [row] = await phone.query('select group_id, state from group_states');
  return { groupId: row.group_id, groupState: JSON.parse(row.state) };
}
