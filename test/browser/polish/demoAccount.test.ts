import { formatNumber } from '../../../common/dialling';
import { listAccessibilityProblems } from '../../support/browser/accessibility';
import type { BrowserPhone } from '../../support/browser/browserPhone';
import { createAccount } from '../../support/browser/clientSteps';
import {
  listDemoRoutes,
  showRoute,
  waitForRender,
} from '../../support/browser/demoRoutes';
import { longPress } from '../../support/browser/screenSteps';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';
import { waitUntil } from '../../support/waitUntil';

const TIMEOUT_MS = 240_000;

const rig = setUpBrowserRig();
let phone: BrowserPhone;

beforeAll(async () => {
  phone = await rig.openPhone('A', { width: 320, height: 720 });
});

describe('before an account exists', () => {
  test('Welcome has no accessibility problem', async () => {
    await phone.waitForText('Start');

    expect(await listAccessibilityProblems(phone.page)).toEqual([]);
  });

  test.each(['Restore with a recovery key', 'Use another server'])(
    '"%s" has no accessibility problem',
    async linkText => {
      await phone.getByText(linkText).click();
      await waitForRender(phone);

      expect(await listAccessibilityProblems(phone.page)).toEqual([]);
      await phone.tap('Back');
    },
  );
});

describe('on the demo account', () => {
  let routes;

  const getPersonaId = () => routes.Messages.params.personaId;
  const getCard = (name: string) => phone.page.getByRole('button', { name });

  async function selectMenuItem(cardName: string, itemName: string) {
    await showRoute(phone, routes.Messages);
    await longPress(getCard(cardName), phone.getByRole('menu'));
    await phone.tap(itemName, 'menuitem');
  }

  beforeAll(async () => {
    // The demo replaces this account.
    await createAccount(phone);
    await phone.evaluate(({ loadDemoAccount }) => loadDemoAccount());
    routes = await listDemoRoutes(phone);
  }, TIMEOUT_MS);

  test(
    'no route has a serious axe violation or a target under 44 points',
    async () => {
      const problems = [];
      for (const [name, route] of Object.entries(routes)) {
        await showRoute(phone, route);
        expect(
          await phone.evaluate(
            ({ navigationRef }) => navigationRef.getCurrentRoute().name,
          ),
        ).toBe(name);
        for (const problem of await listAccessibilityProblems(phone.page)) {
          problems.push(`${name}: ${problem}`);
        }
      }

      expect(problems).toEqual([]);
    },
    TIMEOUT_MS,
  );

  test('blocking from the conversation list hides the last message', async () => {
    await selectMenuItem('Sofa buyer', 'Block');
    await phone.tap('Block');
    await phone.waitForText('Blocked');

    expect(await getCard('Sofa buyer').innerText()).not.toContain('van');
  });

  test('deleting from the conversation list removes only that conversation', async () => {
    await selectMenuItem('Courier', 'Delete conversation');
    await phone.tap('Delete');
    await phone.getByText('Courier').waitFor({ state: 'hidden' });

    expect(await phone.getByText('Bike buyer').count()).toBe(1);
  });

  test('the Unread filter hides read conversations in a long list', async () => {
    const [{ number }] = await phone.evaluate(({ client }) =>
      client.modules.personas.listPersonas(),
    );
    for (const from of ['+13055550110', '+13055550111', '+13055550112']) {
      await rig.outside.texts.sms.deliverText({
        from,
        to: number.e164,
        text: 'Still for sale?',
      });
    }
    await showRoute(phone, routes.Messages);

    await phone.tap('Unread', 'radio');
    await phone.waitForText('+1 305 555 0112');

    expect(await phone.getByText('Bike buyer').count()).toBe(0);
  });

  test('deleting a selection removes only the selected conversations', async () => {
    await selectMenuItem('Bike buyer', 'Select');
    await phone.tap('Select all');
    await phone.tap(/Bike buyer/, 'checkbox');

    await phone.tap('Delete selected');
    await phone.tap('Delete');

    await waitUntil(async () =>
      expect(
        await phone.evaluate(
          ({ client }, id) => client.modules.messages.listConversations(id),
          getPersonaId(),
        ),
      ).toMatchObject([
        { id: routes.Conversation.params.params.conversationId },
      ]),
    );
  });

  test('the call history has no call button for a blocked number', async () => {
    await phone.evaluate(
      ({ client }, id) =>
        client.modules.contacts.blockParty(id, '+15035550177'),
      getPersonaId(),
    );

    await showRoute(phone, routes.Calls);
    await phone.waitForText('+1 503 555 0177');

    await waitUntil(async () =>
      expect(
        await phone.getByRole('button', 'Call +1 503 555 0177').count(),
      ).toBe(0),
    );
  });

  test('calling back after a change of number asks before it reveals the new one', async () => {
    const e164 = await phone.evaluate(async ({ client }, id) => {
      const [offer] = await client.modules.numbers.searchNumbers('US', '');
      await client.modules.numbers.assignNumber(id, offer.e164);
      return offer.e164;
    }, getPersonaId());
    await showRoute(phone, routes.Calls);
    await phone.waitForText(formatNumber(e164));

    await phone.tap('Call Courier');

    await phone.waitForText('Show your new number?');
    expect(
      await phone.evaluate(({ client }) => client.modules.calls.getCall()),
    ).toBeNull();
  });
});
