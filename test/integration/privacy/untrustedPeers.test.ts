import { CONCURRENT_REMOVAL_WINDOW_MS } from '../../../src/modules/messages/groups/groupSync';
import { assignAnyNumber } from '../../../dev/phone/assignAnyNumber';
import { exchangeGreetings } from '../../support/correspondent';
import {
  createGroup,
  getMessages,
  readGroupState,
  sendRawContent,
  sendToGroup,
  waitForGroup,
  waitUntilSettled,
} from '../../support/messages/groupSteps';
import { runBeforeNextSend } from '../../support/messages/sendFaults';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpMessagingFixture();
let owner, stalker, members;

const waitForDelivery = () => waitUntilSettled(fixture, members);

/** Offline, a phone's envelopes stay in the server's queue, where they can be counted. */
async function disconnectStalker() {
  await waitUntilSettled(fixture, [stalker]);
  stalker.phone.device.network.setOnline(false);
}

async function queueContentForOwner(content) {
  await stalker.phone.modules.sessions.sendContent({
    id: crypto.randomUUID(),
    eventName: 'status',
    senderLineId: stalker.lineId,
    peers: [owner],
    content,
  });
  await disconnectStalker();
}

const blockStalker = () =>
  owner.phone.modules.contacts.blockParty(
    owner.persona.id,
    stalker.e164,
    stalker.lineId,
  );

async function countEnvelopesToStalker() {
  await waitUntilSettled(fixture, [owner]);
  const rows = await fixture.server.context.database
    .selectFrom('envelopes')
    .select('id')
    .where('senderLineId', '=', owner.lineId)
    .where('recipientLineId', '=', stalker.lineId)
    .execute();
  return rows.length;
}

beforeEach(async () => {
  members = await fixture.startPair();
  [owner, stalker] = members;
});

describe('in a group', () => {
  let friend;

  beforeEach(async () => {
    friend = await fixture.startCorrespondent();
    members.push(friend);
    await createGroup(members);
    await waitForDelivery();
  });

  test('a backdated removal deletes none of the removed member’s messages', async () => {
    await sendToGroup(owner, 'He followed me home');
    await waitForDelivery();
    const group = await readGroupState(stalker);
    group.groupState.members[owner.lineId] = { value: null, sequence: 1 };

    await sendRawContent(fixture, stalker, friend, {
      ...group,
      type: 'groupSync',
    });

    expect(await friend.listTexts()).toContain('He followed me home');
  });

  test('a blocked member gets no group update', async () => {
    await blockStalker();
    await disconnectStalker();
    const group = await readGroupState(friend);
    delete group.groupState.members[stalker.lineId];

    await sendRawContent(fixture, friend, owner, {
      ...group,
      type: 'groupSync',
    });

    expect(await countEnvelopesToStalker()).toBe(0);
  });

  test('a member who left and is added again sends no receipt', async () => {
    await getMessages(owner).leaveGroup(owner.groupId);
    await waitForDelivery();
    await getMessages(stalker).addMembers(stalker.groupId, [owner.e164]);

    const { id } = await sendToGroup(stalker, 'Come back');
    await owner.waitForMessage({ text: 'Come back' });
    await waitForDelivery();

    expect((await getMessages(stalker).getMessage(id)).status).toBe('sent');
  });

  test('a member who left requests no resend', async () => {
    await getMessages(owner).leaveGroup(owner.groupId);
    await waitForDelivery();
    await owner.phone.query('delete from peer_records');
    owner.phone.device.network.setOnline(false);
    await queueContentForOwner({ type: 'receipt' });

    owner.phone.device.network.setOnline(true);

    expect(await countEnvelopesToStalker()).toBe(0);
  });

  test('of two members who remove each other at once, the later one is removed on every phone', async () => {
    let isStalkerSending = false;
    runBeforeNextSend(stalker.phone, () => {
      isStalkerSending = true;
      return waitForGroup(friend, { members: [{ lineId: owner.lineId }] });
    });
    await getMessages(stalker).removeMember(stalker.groupId, owner.lineId);
    await waitUntil(() => isStalkerSending);

    await getMessages(owner).removeMember(owner.groupId, stalker.lineId);

    await waitForGroup(stalker, { closedReason: 'notMember' });
    await waitForDelivery();
    await waitForGroup(friend, { members: [{ lineId: owner.lineId }] });
    expect(
      await getMessages(owner).getConversation(owner.groupId),
    ).toMatchObject({
      closedReason: null,
      members: [{ lineId: friend.lineId }],
    });
  });

  test('a member who was removed some time ago gets no answer', async () => {
    await getMessages(friend).removeMember(friend.groupId, stalker.lineId);
    await waitForDelivery();
    await owner.phone.query('update messages set sent_at = sent_at - ?', [
      CONCURRENT_REMOVAL_WINDOW_MS,
    ]);
    owner.phone.device.network.setOnline(false);
    await queueContentForOwner({
      ...(await readGroupState(stalker)),
      type: 'message',
      sequence: 1,
      revision: 0,
      text: '',
      notice: {
        type: 'removed',
        peer: { lineId: friend.lineId, e164: friend.e164 },
      },
    });

    owner.phone.device.network.setOnline(true);

    expect(await countEnvelopesToStalker()).toBe(0);
  });
});

test('a resend request that was queued before a block is not sent', async () => {
  await stalker.sendText(owner, 'First');
  await waitForDelivery();
  await owner.phone.query('delete from peer_records');
  await stalker.sendText(owner, 'Second');
  const gap = await owner.waitForMessage({ kind: 'gap' });
  await disconnectStalker();
  owner.phone.device.network.setOnline(false);
  await getMessages(owner).acceptConversation(gap.conversationId);
  await blockStalker();

  owner.phone.device.network.setOnline(true);

  expect(await countEnvelopesToStalker()).toBe(0);
});

describe('after a change of number', () => {
  let contentId;

  beforeEach(async () => {
    ({ contentId } = await stalker.sendText(owner, 'To the old number'));
    await waitForDelivery();
    const { numbers, personas } = owner.phone.modules;
    await assignAnyNumber(numbers, owner.persona.id, 'US');
    const { number } = await personas.getPersona(owner.persona.id);
    Object.assign(owner, { e164: number.e164, lineId: number.lineId });
    await exchangeGreetings(stalker, owner);
  });

  test('a content id that the old number received is not dropped as a duplicate', async () => {
    const content = {
      type: 'message',
      sequence: 1,
      revision: 0,
      text: 'Probe',
    };

    await sendRawContent(fixture, stalker, owner, content, contentId);

    expect(await owner.listTexts()).toEqual(
      expect.arrayContaining(['To the old number', 'Probe']),
    );
  });

  test('a deletion sent to the new number does not reach the old conversation', async () => {
    await sendRawContent(fixture, stalker, owner, {
      type: 'delete',
      contentId,
    });

    expect(await owner.listTexts()).toContain('To the old number');
  });
});
