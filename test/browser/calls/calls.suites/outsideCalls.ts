import { MINUTE_MS } from '../../../../common/clock';
import { CARRIER_TONE_HZ } from '../../../../dev/outside/calls/types';
import {
  addCredit,
  exhaustAllowance,
  getLatestAccountId,
} from '../../../support/credit';
import { waitUntil } from '../../../support/waitUntil';
import {
  accountId,
  buying,
  dating,
  dialNumber,
  openCallsTab,
  OUTSIDE_NUMBER,
  peer,
  phone,
  PHONE_TONE_HZ,
  rig,
  selling,
  waitForIdle,
  waitForTimer,
  waitForTone,
} from './fixture';

const GREETING_DURATION_MS = 4000;
const MESSAGE_SAMPLE_COUNT = 12_000;

const getCarrierCall = () => rig.outside.calls.calls.at(-1);

const waitForCarrierTone = expectedHz =>
  waitUntil(() =>
    expect(getCarrierCall().getSummary().heard.frequencyHz).toBe(expectedHz),
  );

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
