import { listAccessibilityProblems } from '../../support/browser/accessibility';
import type { BrowserPhone } from '../../support/browser/browserPhone';
import { createAccount } from '../../support/browser/clientSteps';
import {
  listDemoRoutes,
  showRoute,
  waitForRender,
} from '../../support/browser/demoRoutes';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';

const TIMEOUT_MS = 240_000;
const LONG_PRESS_MS = 900;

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

  const getCard = (name: string) => phone.page.getByRole('button', { name });

  async function selectMenuItem(cardName: string, itemName: string) {
    await showRoute(phone, routes.Messages);
    await getCard(cardName).click({ delay: LONG_PRESS_MS });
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
});
