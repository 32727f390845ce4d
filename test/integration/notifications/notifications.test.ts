import { DAY_MS, MINUTE_MS } from '../../../common/clock';
import { createCorrespondent } from '../../support/correspondent';
import { startTestBackend } from '../../support/testBackend';
import { startTestPhone } from '../../support/testPhone';
import { waitUntil } from '../../support/waitUntil';

let backend;
let phone;
let owner;
let sender;
let request;

const listDisplayed = () => phone.device.notifier.listDisplayed();
const waitForDisplayedCount = count =>
  waitUntil(async () => expect(await listDisplayed()).toHaveLength(count));

/** `updateSettings` runs after every queued display and withdrawal. */
async function drainAndList() {
  await phone.modules.notifications.updateSettings({});
  return listDisplayed();
}

function showAndList(overrides = {}) {
  phone.modules.notifications.showNotification({ ...request, ...overrides });
  return drainAndList();
}

beforeAll(async () => {
  backend = await startTestBackend({ serviceNames: ['numbers', 'push'] });
  sender = await createCorrespondent(await startTestPhone(backend.serverUrl));
});

beforeEach(async () => {
  backend.outside.push.setAvailable(true);
  await backend.server.context.database.deleteFrom('pushTokens').execute();
  phone = await startTestPhone(backend.serverUrl, {
    pushGateway: backend.outside.push.createGateway(),
  });
  owner = await createCorrespondent(phone);
  const target = {
    kind: 'message',
    personaId: owner.persona.id,
    conversationId: 'conversation-1',
  };
  request = {
    id: 'message-1',
    target,
    sender: 'MyBank',
    text: 'Door code 4321',
  };
});

afterEach(async () => {
  await phone.close();
  expect(phone.reportedErrors).toEqual([]);
});

afterAll(async () => {
  await sender.phone.close();
  await backend.close();
});

describe('content', () => {
  test('holds no sender, text or persona by default', async () => {
    const displayed = await showAndList();
    expect(displayed).toMatchObject([
      { title: 'Selvary', body: 'New message' },
    ]);
    expect(JSON.stringify(displayed)).not.toMatch(/MyBank|Door code|Selling/);
  });

  test.each([
    ['showsSender', 'MyBank', 'New message'],
    ['showsText', 'Selvary', 'Door code 4321'],
    ['showsPersona', 'Selling', 'New message'],
  ])('%s reveals only its own field', async (setting, title, body) => {
    await phone.modules.notifications.updateSettings({ [setting]: true });
    expect(await showAndList()).toMatchObject([{ title, body }]);
  });
});

describe('suppression', () => {
  test('displays only the last of a burst from one sender', async () => {
    const display = jest.spyOn(phone.device.notifier, 'display');
    phone.modules.notifications.showNotification(request);
    await showAndList({ id: 'message-2' });
    expect(display.mock.calls).toMatchObject([[{ itemId: 'message-2' }]]);
  });

  test('shows nothing under Do not disturb', async () => {
    await phone.modules.contacts.setSwitches(owner.persona.id, {
      doNotDisturb: true,
    });
    expect(await showAndList()).toEqual([]);
  });

  test('shows nothing from a sender name blocked in another case', async () => {
    await phone.modules.contacts.blockParty(owner.persona.id, 'MYBANK');
    expect(await showAndList()).toEqual([]);
  });

  test('shows nothing from a blocked mail domain', async () => {
    await phone.modules.contacts.blockParty(owner.persona.id, '@shop.example');
    const target = { kind: 'mail', personaId: owner.persona.id };
    expect(await showAndList({ target, sender: 'news@Shop.example' })).toEqual(
      [],
    );
  });

  test('contacts-only silences a stranger but not a named sender', async () => {
    await phone.modules.contacts.setSwitches(owner.persona.id, {
      contactsOnly: true,
    });
    expect(await showAndList({ sender: sender.e164 })).toEqual([]);
    expect(await showAndList()).toHaveLength(1);
  });

  test('a visible target is suppressed only in the foreground', async () => {
    phone.modules.notifications.registerVisibleTarget(request.target);
    expect(await showAndList()).toEqual([]);
    phone.device.appState.setForeground(false);
    expect(await showAndList()).toHaveLength(1);
  });
});

describe('withdrawal', () => {
  test.each([
    [
      'its item is withdrawn',
      () => phone.modules.notifications.withdrawNotifications([request.id]),
    ],
    [
      'its target is withdrawn',
      () => phone.modules.notifications.withdrawTarget(request.target),
    ],
    [
      'its persona is deleted',
      () => phone.modules.personas.deletePersona(owner.persona.id),
    ],
    [
      'the user hides content',
      () => phone.modules.notifications.updateSettings({ showsText: false }),
    ],
    ['the account is erased', () => phone.client.eraseLocalData()],
  ])(
    'a notification from an earlier run goes when %s',
    async (_name, action) => {
      expect(await showAndList()).toHaveLength(1);
      await phone.restart();
      await action();
      await waitForDisplayedCount(0);
    },
  );

  test('a withdrawal does not overtake its display', async () => {
    phone.modules.notifications.showNotification(request);
    phone.modules.notifications.withdrawNotifications([request.id]);
    expect(await drainAndList()).toEqual([]);
  });
});

describe('push', () => {
  test('a wake-up that carries only its kind connects a suspended phone', async () => {
    await waitUntil(() =>
      backend.server.context.database
        .selectFrom('pushTokens')
        .selectAll()
        .executeTakeFirstOrThrow(),
    );
    // The socket closes, and no network event follows to reopen it.
    phone.device.network.setOnline(false);
    jest.spyOn(phone.device.network, 'isOnline').mockReturnValue(true);
    await sender.sendText(owner, 'Hello');
    await owner.waitForMessage({ text: 'Hello' });
    expect(backend.outside.push.sentWakeUps.at(-1).wakeUp).toEqual({
      kind: 'message',
    });
  });

  test('the socket delivers while push is down', async () => {
    backend.outside.push.setAvailable(false);
    await phone.restart();
    await sender.sendText(owner, 'Hello');
    expect(await owner.waitForMessage({ text: 'Hello' })).toMatchObject({
      sender: sender.e164,
    });
  });
});

describe('with the app lock', () => {
  const enableLock = () =>
    phone.modules.lock.updateSettings({ isEnabled: true }, 'reason');

  beforeEach(() =>
    phone.modules.notifications.updateSettings({
      showsPersona: true,
      showsSender: true,
      showsText: true,
    }),
  );

  test('a notification reveals nothing', async () => {
    await enableLock();
    expect(await showAndList()).toMatchObject([
      { title: 'Selvary', body: 'New message' },
    ]);
  });

  test('enabling it withdraws the displayed notifications', async () => {
    expect(await showAndList()).toHaveLength(1);
    await enableLock();
    expect(await drainAndList()).toEqual([]);
  });
});

describe('expiry reminders', () => {
  const expiresAt = Date.now() + 3 * DAY_MS;

  const setEndDate = endDate =>
    phone.modules.personas.updatePersona(owner.persona.id, {
      ...owner.persona,
      expiresAt: endDate,
    });

  async function listDisplayedAt(time) {
    await drainAndList();
    phone.device.notifier.displayDueNotifications(time);
    return listDisplayed();
  }

  test('a persona is announced 24 hours before its end, without its name', async () => {
    await setEndDate(expiresAt);
    expect(await listDisplayedAt(expiresAt - DAY_MS - MINUTE_MS)).toEqual([]);
    expect(await listDisplayedAt(expiresAt - DAY_MS + MINUTE_MS)).toMatchObject(
      [{ title: 'Selvary', body: 'Something you set up ends within a day' }],
    );
  });

  test('a temporary address schedules a reminder', async () => {
    await phone.modules.addresses.assignAddress(owner.persona.id, {
      localPart: 'temporary',
      expiresAt,
    });
    await waitUntil(async () =>
      expect(await phone.device.notifier.listScheduledIds()).toHaveLength(1),
    );
  });

  test.each([
    ['removing the end date', () => setEndDate(null)],
    [
      'deleting the persona',
      () => phone.modules.personas.deletePersona(owner.persona.id),
    ],
  ])('%s cancels the reminder', async (_name, applyChange) => {
    await setEndDate(expiresAt);
    await drainAndList();
    await applyChange();
    expect(await listDisplayedAt(expiresAt)).toEqual([]);
  });
});
