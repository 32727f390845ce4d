import { randomUUID } from 'node:crypto';
import { MAX_GROUP_MEMBERS } from '../../../common/limits';
import {
  acceptGroup,
  createGroup,
  getMessages,
  readGroupState,
  sendRawContent,
  sendToGroup,
  waitUntilSettled,
} from '../../support/messages/groupSteps';
import { runBeforeNextSend } from '../../support/messages/sendFaults';
import { setUpMessagingFixture } from '../../support/messagingFixture';

const fixture = setUpMessagingFixture();

let landlord, tenant, agent, everyone;

const waitForDelivery = () => waitUntilSettled(fixture, everyone);

const addMember = (member, { e164 }) =>
  getMessages(member).addMembers(member.groupId, [e164]);

const removeMember = (member, { lineId }) =>
  getMessages(member).removeMember(member.groupId, lineId);

async function startNewcomer() {
  const newcomer = await fixture.startCorrespondent();
  everyone.push(newcomer);
  return newcomer;
}

/** Makes `change` on the member's phone, and resolves to a function that lets its envelopes leave. */
async function holdChange({ phone }, change) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const held = new Promise(resolve =>
    runBeforeNextSend(phone, () => {
      resolve();
      return released;
    }),
  );
  await change();
  await held;
  return release;
}

/** The line ids that the member's phone lists, its own included, or none if it is not in the group. */
async function readMemberIds(member) {
  const [{ members, closedReason }] = await member.listConversations();
  return closedReason
    ? []
    : [member, ...members].map(({ lineId }) => lineId).sort();
}

async function expectAgreement(members, otherLineIds = []) {
  const expectedIds = [
    ...members.map(({ lineId }) => lineId),
    ...otherLineIds,
  ].sort();
  expect(await Promise.all(everyone.map(readMemberIds))).toEqual(
    everyone.map(member => (members.includes(member) ? expectedIds : [])),
  );
}

beforeEach(async () => {
  everyone = await Promise.all(
    Array.from({ length: 3 }, () => fixture.startCorrespondent()),
  );
  [landlord, tenant, agent] = everyone;
  await createGroup(everyone);
  await waitForDelivery();
});

describe('the loser of a mutual removal', () => {
  beforeEach(async () => {
    const release = await holdChange(tenant, () =>
      removeMember(tenant, landlord),
    );
    await removeMember(landlord, tenant);
    await waitUntilSettled(fixture, [landlord, agent]);
    release();
    await waitForDelivery();
  });

  test.each([
    ['the winner', () => landlord],
    ['a third member', () => agent],
  ])(
    'agrees on the members after %s adds them again',
    async (_name, getInviter) => {
      await addMember(getInviter(), tenant);
      await waitForDelivery();

      await expectAgreement(everyone);
    },
  );
});

test('a former member can be added by someone who joined after them', async () => {
  const plumber = await startNewcomer();
  await removeMember(landlord, tenant);
  await addMember(landlord, plumber);
  await acceptGroup(plumber);

  await addMember(plumber, tenant);
  await sendToGroup(plumber, 'Welcome back');
  await waitForDelivery();

  expect(await tenant.listTexts()).toContain('Welcome back');
});

describe('when two members fill the last slot at once', () => {
  let plumber, painter, otherLineIds, releases;

  /** Adds members that have no phone, which costs no handshakes. */
  async function addAbsentMembers() {
    const group = await readGroupState(landlord);
    otherLineIds = Array.from(
      { length: MAX_GROUP_MEMBERS - everyone.length - 1 },
      () => randomUUID(),
    );
    otherLineIds.forEach((lineId, index) => {
      group.groupState.members[lineId] = {
        value: `+1305555${1000 + index}`,
        sequence: 0,
      };
    });
    const content = { ...group, type: 'groupSync' };
    await sendRawContent(fixture, tenant, landlord, content);
    await sendRawContent(fixture, landlord, tenant, content);
    await sendRawContent(fixture, landlord, agent, content);
  }

  function releaseChanges() {
    releases.forEach(release => release());
    return waitForDelivery();
  }

  beforeEach(async () => {
    await addAbsentMembers();
    [plumber, painter] = await Promise.all([startNewcomer(), startNewcomer()]);
    releases = [
      await holdChange(landlord, () => addMember(landlord, plumber)),
      await holdChange(tenant, () => addMember(tenant, painter)),
    ];
  });

  test('only the earlier addition stands, on every phone', async () => {
    await releaseChanges();

    await expectAgreement([landlord, tenant, agent, plumber], otherLineIds);
  });

  test('the later addition does not take a slot that is freed afterwards', async () => {
    await releaseChanges();

    await removeMember(landlord, agent);
    await waitForDelivery();

    await expectAgreement([landlord, tenant, plumber], otherLineIds);
  });

  test('both stand if a member leaves at the same time', async () => {
    releases.push(
      await holdChange(agent, () =>
        getMessages(agent).leaveGroup(agent.groupId),
      ),
    );

    await releaseChanges();

    await expectAgreement([landlord, tenant, plumber, painter], otherLineIds);
  });
});
