import { MINUTE_MS } from '../../../common/clock';
import { formatNumber } from '../../../common/dialling';
import { CARRIER_TONE_HZ } from '../../../dev/outside/calls/types';
import {
  createAccount,
  createPersonaWithNumber,
} from '../../support/browser/clientSteps';
import { setUpBrowserRig } from '../../support/browser/setUpBrowserRig';
import {
  addCredit,
  exhaustAllowance,
  getLatestAccountId,
} from '../../support/credit';
import { waitUntil } from '../../support/waitUntil';

const OUTSIDE_NUMBER = '+13055550143';
const PHONE_TONE_HZ = 1000;
const PEER_TONE_HZ = 1400;
const GREETING_DURATION_MS = 4000;
const MESSAGE_SAMPLE_COUNT = 12_000;
const rig = setUpBrowserRig({
  serviceNames: ['numbers', 'push', 'billing', 'calls'],
});
let phone, peer, accountId, selling, dating, buying;

const getCarrierCall = () => rig.outside.calls.calls.at(-1);

const openCallsTab = (target, persona) =>
  target.evaluate(
    ({ openPersonaScreen }, id) =>
      openPersonaScreen(id, 'Hub', { screen: 'Calls' }),
    persona.id,
  );

async function dialNumber(target, persona, number) {
  await openCallsTab(target, persona);
  await target.tap('Dialpad');
  await target.fillField('Phone number', number);
  await target.tap('Call');
}

/** `expectedHz` is a multiple of 100, or null for silence. */
const waitForTone = (target, expectedHz) =>
  waitUntil(async () => {
    const frequencyHz = await target.evaluate(({ device }) =>
      device.webRtc.measureReceivedFrequency(),
    );
    expect(frequencyHz && Math.round(frequencyHz / 100) * 100).toBe(expectedHz);
  });

const waitForCarrierTone = expectedHz =>
  waitUntil(() =>
    expect(getCarrierCall().getSummary().heard.frequencyHz).toBe(expectedHz),
  );

const waitForTimer = target =>
  target.page
    .getByRole('dialog')
    .getByText(/^\d:\d\d$/)
    .waitFor();

const waitForIdle = target =>
  target.page.waitForFunction(
    () => !window.selvary.client.modules.calls.getCall(),
  );

async function cancelSheet() {
  await phone.tap('Cancel');
  await phone.getByRole('button', 'Cancel').waitFor({ state: 'detached' });
}

async function openPhone(name, toneHz) {
  const target = await rig.openPhone(name);
  await createAccount(target);
  await target.evaluate(
    ({ device }, hz) => device.webRtc.setTestTone(hz),
    toneHz,
  );
  return target;
}

beforeAll(async () => {
  phone = await openPhone('A', PHONE_TONE_HZ);
  accountId = await getLatestAccountId(rig.server);
  selling = await createPersonaWithNumber(phone, 'Selling');
  dating = await createPersonaWithNumber(phone, 'Dating', {
    colour: '#C92A4B',
  });
  peer = await openPhone('B', PEER_TONE_HZ);
  buying = await createPersonaWithNumber(peer, 'Buying');
  await exhaustAllowance(rig.server, accountId);
});

describe('refusals', () => {
  test('Acceptance check 7: Credit block', async () => {
    await dialNumber(phone, selling, OUTSIDE_NUMBER);

    await phone.waitForText('Top up to call this number');
    expect(rig.outside.calls.calls).toEqual([]);
    await cancelSheet();
  });

  test('Acceptance check 8: Emergency number refused', async () => {
    await phone.fillField('Phone number', '');
    for (const key of ['9', '1', '1', 'Call']) {
      await phone.tap(key);
    }

    await phone.waitForText(
      'Emergency calls are not supported; use your phone dialer.',
    );
    expect(rig.outside.calls.calls).toEqual([]);
    await cancelSheet();
  });

  test('offline, an emergency number still leads to the phone’s dialler', async () => {
    await phone.setSwitches({ network: 'offline' });

    await phone.tap('Call');
    await phone.tap('Open phone dialer');

    await phone.waitForText('tel:911');
    await phone.tap('OK');
  });

  test('offline, calling is disabled with "No connection"', async () => {
    await phone.fillField('Phone number', buying.e164);

    await phone.waitForText('No connection');
    expect(await phone.getByRole('button', 'Call').isDisabled()).toBe(true);
    await phone.setSwitches({ network: 'online' });
  });

  test('a denied microphone links to the system settings', async () => {
    await phone.setSwitches({ microphone: 'denied' });

    await phone.tap('Call');
    await phone.tap('Open Settings');

    await phone.waitForText('System settings');
    await phone.tap('OK');
    await phone.setSwitches({ microphone: 'granted' });
  });
});

describe('an app call to "Dating" while "Selling" is on screen', () => {
  test('rings as "Dating"', async () => {
    await dialNumber(peer, buying, dating.e164);

    await phone.waitForText('Incoming call');
    await phone.page.getByRole('dialog').getByText('Dating').waitFor();
  });

  test('carries a distinct tone each way', async () => {
    await phone.tap('Answer');

    await waitForTone(phone, PEER_TONE_HZ);
    await waitForTone(peer, PHONE_TONE_HZ);
  });

  test('is silent on mute', async () => {
    await phone.tap('Mute', 'switch');

    await waitForTone(peer, null);
    await phone.tap('Mute', 'switch');
    await waitForTone(peer, PHONE_TONE_HZ);
  });

  test.each(['callee', 'caller'])(
    'resumes after the %s loses its network',
    async side => {
      const target = side === 'callee' ? phone : peer;
      await target.setSwitches({ network: 'offline' });
      await target.waitForText('Reconnecting');
      await waitForTone(target === phone ? peer : phone, null);

      await target.setSwitches({ network: 'online' });

      await waitForTimer(target);
      await waitForTone(phone, PEER_TONE_HZ);
      await waitForTone(peer, PHONE_TONE_HZ);
    },
  );

  test('can be hidden behind a bar that returns to it', async () => {
    await peer.tap('Hide call');
    await peer.tap('Return to call');

    await waitForTimer(peer);
  });

  test('is followed by the warning about calling back', async () => {
    await peer.tap('Hang up');

    for (const target of [phone, peer]) {
      await target.waitForText('Call back from Selvary');
      await target.tap('Got it');
    }
  });

  test('is logged under and called back from "Dating"', async () => {
    await openCallsTab(phone, selling);
    await phone.waitForText('No calls yet');
    await openCallsTab(phone, dating);

    await phone.tap(`Call ${formatNumber(buying.e164)}`);

    await peer.getByRole('heading', formatNumber(dating.e164)).waitFor();
    await phone.tap('Hang up');
    await Promise.all([phone, peer].map(waitForIdle));
  });

  test('is redialled from Recents as "Dating", and rings on a system screen that names no persona', async () => {
    await openCallsTab(phone, selling);
    await peer.setSwitches({ appState: 'background' });

    await phone.evaluate(
      ({ device }, number) => device.systemCalls.redialNumber(number),
      buying.e164,
    );

    const text = await peer
      .getByRole('region', 'System call screen')
      .innerText();
    expect(text).toContain(formatNumber(dating.e164));
    expect(text).not.toContain('Buying');
    await peer.tap('Accept');
    await waitForTone(phone, PEER_TONE_HZ);
    await peer.tap('End');
    await waitForIdle(phone);
  });
});

describe('an outgoing outside call', () => {
  test('carries a distinct tone each way, and shows the balance', async () => {
    await addCredit(rig.server, accountId, 500);
    rig.outside.calls.setBehaviour('answer');

    await dialNumber(phone, selling, OUTSIDE_NUMBER);

    await waitForTone(phone, CARRIER_TONE_HZ);
    await waitForCarrierTone(PHONE_TONE_HZ);
    await phone.waitForText(/^Credit \$\d\.\d\d$/);
  });

  test('is silent on mute', async () => {
    await phone.tap('Mute', 'switch');

    await waitForCarrierTone(null);
    await phone.tap('Mute', 'switch');
  });

  test('sends keypad tones', async () => {
    await phone.tap('Keypad', 'switch');
    await phone.tap('4');
    await phone.tap('#');

    await waitUntil(() =>
      expect(getCarrierCall().getSummary().digits).toBe('4#'),
    );
  });

  test('resumes after a 5-second drop, and is billed once', async () => {
    await phone.setSwitches({ network: 'offline' });
    await phone.waitForText('Reconnecting');
    await waitForCarrierTone(null);
    rig.clock.advance(5000);

    await phone.setSwitches({ network: 'online' });
    await waitForTimer(phone);
    await waitForTone(phone, CARRIER_TONE_HZ);
    await waitForCarrierTone(PHONE_TONE_HZ);
    await phone.tap('Hang up');

    await phone.waitForText(/^Outgoing · 0:\d\d · \$/);
    expect(rig.outside.calls.calls).toHaveLength(1);
    const { unitCents } = await phone.evaluate(
      ({ client }, number) => client.modules.credit.getQuote('call', number),
      OUTSIDE_NUMBER,
    );
    expect(await rig.server.modules.credit.getUsage(accountId)).toMatchObject({
      creditCents: 500 - unitCents,
    });
  });
});

describe('an incoming outside call', () => {
  test('carries a distinct tone each way', async () => {
    rig.outside.calls.placeCall({ from: OUTSIDE_NUMBER, to: selling.e164 });
    await phone.tap('Answer');

    await waitForTone(phone, CARRIER_TONE_HZ);
    await waitForCarrierTone(PHONE_TONE_HZ);
    getCarrierCall().hangUp();
    await waitForIdle(phone);
  });

  test('offers Save to contacts after a warning', async () => {
    await phone.tap(/Incoming/);
    await phone.tap('Save to contacts', 'menuitem');
    await phone.waitForText(/may show your phone’s own number/);
    await phone.tap('Continue');

    await phone.waitForText(OUTSIDE_NUMBER);
    await phone.tap('Done');
  });

  test('hides Save to contacts when access is denied', async () => {
    await phone.setSwitches({ contacts: 'denied' });

    await phone.tap(/Incoming/);

    await phone.waitForText('Copy number');
    await phone.getByText('Save to contacts').waitFor({ state: 'hidden' });
    await phone.page.keyboard.press('Escape');
  });

  test('goes to voicemail when declined, which plays from history', async () => {
    rig.outside.calls.placeCall({ from: OUTSIDE_NUMBER, to: dating.e164 });
    await phone.tap('Decline');
    const countSamples = () => getCarrierCall().getRecentSamples().length;
    await waitUntil(() => countSamples() > 0);
    rig.clock.advance(GREETING_DURATION_MS);
    const messageEnd = countSamples() + MESSAGE_SAMPLE_COUNT;
    await waitUntil(() => countSamples() > messageEnd);
    getCarrierCall().hangUp();
    await openCallsTab(phone, dating);

    await phone.tap(/^Play/);

    await phone.getByRole('button', /^Pause/).waitFor();
  });
});

test('a Recents tap while the app is closed waits, and asks which persona called', async () => {
  await phone.evaluate(({ client }) => client.close());
  await phone.getByRole('button', 'Dialpad').waitFor({ state: 'hidden' });

  await phone.evaluate(({ client, device }, number) => {
    device.systemCalls.redialNumber(number);
    return client.load();
  }, OUTSIDE_NUMBER);
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Dating' })
    .click();

  await waitForTone(phone, CARRIER_TONE_HZ);
  const callers = rig.outside.calls.calls.map(call => call.getSummary().from);
  expect(callers.filter(from => from === dating.e164)).toHaveLength(1);
  await phone.tap('Hang up');
});

test('a call warns in its last paid minute, and says why it ended', async () => {
  await exhaustAllowance(rig.server, await getLatestAccountId(rig.server), {
    call: 1,
  });
  await peer.setSwitches({ appState: 'foreground' });
  await dialNumber(peer, buying, OUTSIDE_NUMBER);
  await peer.waitForText(/^Your credit runs out in/);

  rig.clock.advance(MINUTE_MS);

  await peer.waitForText('The call ended because your credit ran out.');
});
