import { MAX_GROUP_MEMBERS } from '../../../common/limits';
import {
  acceptGroup,
  createGroup,
  getMessages,
  readGroupState,
  sendRawContent,
  sendToGroup,
  waitForGroup,
  waitUntilSettled,
} from '../../support/messages/groupSteps';
import {
  refuseSendsTo,
  runBeforeNextSend,
} from '../../support/messages/sendFaults';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import { waitUntil } from '../../support/waitUntil';

const OUTSIDE_NUMBER = '+13055550123';
const fixture = setUpMessagingFixture();

const startMembers = count =>
  Promise.all(
    Array.from({ length: count }, () => fixture.startCorrespondent()),
  );

async function startGroupOfThree() {
  const members = await startMembers(3);
  await createGroup(members);
  await waitUntilSettled(fixture, members);
  return members;
}

describe('a removed member', () => {
  it('is sent nothing, even by a member who was offline at the removal', async () => {
    const [landlord, tenant, removed] = await startGroupOfThree();
    tenant.phone.device.network.setOnline(false);
    await getMessages(landlord).removeMember(landlord.groupId, removed.lineId);
    await waitForGroup(removed, { closedReason: 'notMember' });
    await waitUntilSettled(fixture, [landlord, removed]);
    removed.phone.device.network.setOnline(false);

    await sendToGroup(tenant, 'New door code');
    tenant.phone.device.network.setOnline(true);
    await landlord.waitForMessage({ text: 'New door code' });

    expect(await fixture.countQueuedEnvelopes(removed)).toBe(0);
  });

  it('can neither post nor rejoin, even with a backdated message', async () => {
    const [landlord, tenant, removed] = await startGroupOfThree();
    await getMessages(landlord).removeMember(landlord.groupId, removed.lineId);
    await waitUntilSettled(fixture, [landlord, tenant, removed]);
    const group = await readGroupState(removed);
    const { sequence } = group.groupState.members[removed.lineId];
    group.groupState.members[removed.lineId] = {
      value: removed.e164,
      sequence: sequence + 1,
    };

    await sendRawContent(fixture, removed, tenant, {
      ...group,
      type: 'message',
      sequence: 1,
      revision: 0,
      text: 'Still here',
    });

    await expect(sendToGroup(removed, 'Hello')).rejects.toMatchObject({
      code: 'NOT_GROUP_MEMBER',
    });
    expect(await tenant.listTexts()).not.toContain('Still here');
    await waitForGroup(tenant, { members: [{ lineId: landlord.lineId }] });
  });

  it('cannot post by editing an earlier message', async () => {
    const [landlord, tenant, removed] = await startGroupOfThree();
    const { contentId } = await sendToGroup(removed, 'Hello');
    await waitUntilSettled(fixture, [removed]);
    await getMessages(landlord).removeMember(landlord.groupId, removed.lineId);
    await waitUntilSettled(fixture, [landlord, tenant]);

    await sendRawContent(fixture, removed, tenant, {
      type: 'edit',
      contentId,
      revision: 1,
      text: 'Still here',
      timerMs: null,
    });

    expect(await tenant.listTexts()).toEqual(['', 'Hello', '']);
  });
});

describe('a group', () => {
  it('converges when two members add people at the same moment', async () => {
    const [landlord, tenant, agent] = await startGroupOfThree();
    const [plumber, painter] = await startMembers(2);
    const everyone = [landlord, tenant, agent, plumber, painter];
    let readyCount = 0;
    for (const { phone } of [landlord, tenant]) {
      runBeforeNextSend(phone, () => {
        readyCount++;
        return waitUntil(() => readyCount === 2);
      });
    }

    await getMessages(landlord).addMembers(landlord.groupId, [plumber.e164]);
    await getMessages(tenant).addMembers(tenant.groupId, [painter.e164]);
    await Promise.all([plumber, painter].map(acceptGroup));
    await waitUntilSettled(fixture, everyone);

    const states = await Promise.all(everyone.map(readGroupState));
    expect(Object.keys(states[0].groupState.members)).toHaveLength(5);
    expect(states).toEqual(everyone.map(() => states[0]));
  });

  it('holds a message that overtakes the invitation of an unreachable member', async () => {
    const [landlord, tenant, agent] = await startMembers(3);
    const restoreSends = refuseSendsTo(landlord.phone, agent);
    await getMessages(landlord).startGroup(landlord.persona.id, [
      tenant.e164,
      agent.e164,
    ]);
    await acceptGroup(tenant);
    await sendToGroup(tenant, 'Early');
    await waitUntilSettled(fixture, [tenant, agent]);
    expect(await agent.listConversations()).toEqual([]);

    restoreSends();

    expect(await agent.waitForMessage({ text: 'Early' })).toMatchObject({
      conversation: { isGroup: true },
    });
  });

  it('carries on when a member’s line is gone', async () => {
    const [landlord, tenant, agent] = await startGroupOfThree();
    await agent.phone.modules.personas.deletePersona(agent.persona.id);
    await waitUntil(
      async () =>
        (await landlord.phone.modules.sessions.lookUpPeer(agent.e164)) === null,
    );

    const { id } = await sendToGroup(landlord, 'Rent is due');

    await tenant.waitForMessage({ text: 'Rent is due' });
    expect(
      await landlord.waitForMessage({ id, status: 'delivered' }),
    ).toMatchObject({ conversation: { closedReason: null } });
  });

  it('learns that a member left who deleted the conversation while offline', async () => {
    const [landlord, tenant, agent] = await startGroupOfThree();
    agent.phone.device.network.setOnline(false);
    await getMessages(agent).leaveGroup(agent.groupId);
    await getMessages(agent).deleteConversation(agent.groupId);

    agent.phone.device.network.setOnline(true);

    await waitForGroup(landlord, { members: [{ lineId: tenant.lineId }] });
    expect(await agent.listConversations()).toEqual([]);
  });

  it('resends a message and an edit to a member who lost every session', async () => {
    const members = await startGroupOfThree();
    const [landlord, tenant] = members;
    const { id } = await sendToGroup(landlord, 'Monday');
    await waitUntilSettled(fixture, members);
    await tenant.phone.query('delete from peer_records');

    await getMessages(landlord).editMessage(id, 'Tuesday');
    await sendToGroup(landlord, 'At noon');
    await waitUntilSettled(fixture, members);

    expect(await tenant.listTexts()).toEqual(['', 'Tuesday', 'At noon']);
    expect(await tenant.listConversations()).toHaveLength(1);
  });

  it('stays encrypted and unchanged when an outsider is added', async () => {
    const [landlord, tenant, agent] = await startGroupOfThree();
    const messages = getMessages(landlord);

    await expect(
      messages.addMembers(landlord.groupId, [OUTSIDE_NUMBER]),
    ).rejects.toMatchObject({ code: 'NOT_AN_APP_USER' });
    await messages.startGroup(landlord.persona.id, [
      tenant.e164,
      agent.e164,
      OUTSIDE_NUMBER,
    ]);

    await waitForGroup(landlord, { transport: 'plain' });
    expect(await messages.getConversation(landlord.groupId)).toMatchObject({
      transport: 'encrypted',
      members: [{}, {}],
    });
  });

  it('is refused with a 21st member', async () => {
    const [landlord] = await startMembers(1);
    const numbers = Array.from(
      { length: MAX_GROUP_MEMBERS },
      (_, index) => `+1305555${String(100 + index).padStart(4, '0')}`,
    );

    await expect(
      getMessages(landlord).startGroup(landlord.persona.id, numbers),
    ).rejects.toMatchObject({ code: 'GROUP_FULL' });
  });

  it('from a stranger is held silently under contacts-only', async () => {
    const [stranger, tenant, agent] = await startMembers(3);
    await tenant.phone.modules.contacts.setSwitches(tenant.persona.id, {
      contactsOnly: true,
    });

    const { id } = await getMessages(stranger).startGroup(stranger.persona.id, [
      tenant.e164,
      agent.e164,
    ]);
    await getMessages(stranger).sendText(id, 'Hello all');
    await tenant.waitForMessage({ text: 'Hello all' });
    await waitUntil(
      async () =>
        (await agent.phone.device.notifier.listDisplayed()).length === 1,
    );

    expect(await tenant.listConversations()).toMatchObject([{ isHeld: true }]);
    expect(await getMessages(tenant).getUnreadCounts()).toEqual({});
    expect(await tenant.phone.device.notifier.listDisplayed()).toEqual([]);
  });
});
