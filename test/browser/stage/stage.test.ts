import type { Page } from 'playwright';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';

const EMPTY_LIST_PROMPT = 'Create your first persona';

const rig = setUpBrowserRig();
let stage: Page;

const getControls = name =>
  stage.getByRole('region', { name: `Phone ${name}` });
const getFrame = name => stage.frame({ url: new RegExp(`device=${name}`) })!;
const getStartButton = name =>
  getFrame(name).getByRole('button', { name: 'Start', exact: true });
const getStatus = name =>
  getFrame(name).evaluate(() => window.selvary!.client.getStatus());

async function waitForPhones() {
  await stage.getByRole('button', { name: 'Reset phone' }).nth(1).waitFor();
}

async function selectOption(name, label, option) {
  await getControls(name)
    .getByRole('radiogroup', { name: label })
    .getByRole('radio', { name: option })
    .check();
}

beforeAll(async () => {
  stage = await rig.openStage();
  await waitForPhones();
  for (const name of ['A', 'B']) {
    await getStartButton(name).click();
    await getFrame(name).getByText(EMPTY_LIST_PROMPT).waitFor();
  }
});

test('GET /outside/info names the running server', async () => {
  const response = await fetch(`${rig.stageUrl}/outside/info`);

  expect(await response.json()).toMatchObject({
    mailDomain: 'selvary.test',
    serverUrl: rig.serverUrl,
  });
});

test('the network switch affects only its own phone', async () => {
  const isOnline = name =>
    getFrame(name).evaluate(() => window.selvary!.device.network.isOnline());

  await selectOption('A', 'Network', 'Offline');

  expect([await isOnline('A'), await isOnline('B')]).toEqual([false, true]);
});

test('a permission set to Ask takes its status from a system dialog', async () => {
  await getControls('B').getByText('Permissions').click();
  await selectOption('B', 'Microphone', 'Ask');

  const status = getFrame('B').evaluate(() =>
    window.selvary!.device.permissions.request('microphone'),
  );
  await getFrame('B').getByRole('button', { name: "Don't allow" }).click();

  expect(await status).toBe('denied');
});

test('a phone that is open in another tab shows a notice', async () => {
  const tab = await stage.context().newPage();
  await tab.goto('/phone?device=B');

  expect(await tab.getByRole('paragraph').innerText()).toContain(
    'open in another tab',
  );
  await tab.close();
});

test('a reset erases only its own phone', async () => {
  await getControls('A').getByRole('button', { name: 'Reset phone' }).click();
  await getStartButton('A').waitFor();
  await stage.reload();
  await waitForPhones();

  expect([await getStatus('A'), await getStatus('B')]).toEqual([
    'absent',
    'ready',
  ]);
});
