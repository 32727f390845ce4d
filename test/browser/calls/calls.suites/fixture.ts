import {
  createAccount,
  createPersonaWithNumber,
} from '../../../support/browser/clientSteps';
import { setUpBrowserRig } from '../../../support/browser/setUpBrowserRig';
import { exhaustAllowance, getLatestAccountId } from '../../../support/credit';
import { waitUntil } from '../../../support/waitUntil';

export const OUTSIDE_NUMBER = '+13055550143';
export const PHONE_TONE_HZ = 1000;
export const PEER_TONE_HZ = 1400;
export const rig = setUpBrowserRig({
  serviceNames: ['numbers', 'push', 'billing', 'calls'],
});
export let phone, peer, accountId, selling, dating, buying;

export const openCallsTab = (target, persona) =>
  target.evaluate(
    ({ openPersonaScreen }, id) =>
      openPersonaScreen(id, 'Hub', { screen: 'Calls' }),
    persona.id,
  );

export async function dialNumber(target, persona, number) {
  await openCallsTab(target, persona);
  await target.tap('Dialpad');
  await target.fillField('Phone number', number);
  await target.tap('Call');
}

/** `expectedHz` is a multiple of 100, or null for silence. */
export const waitForTone = (target, expectedHz) =>
  waitUntil(async () => {
    const frequencyHz = await target.evaluate(({ device }) =>
      device.webRtc.measureReceivedFrequency(),
    );
    expect(frequencyHz && Math.round(frequencyHz / 100) * 100).toBe(expectedHz);
  });

export const waitForTimer = target =>
  target.page
    .getByRole('dialog')
    .getByText(/^\d:\d\d$/)
    .waitFor();

export const waitForIdle = target =>
  target.page.waitForFunction(
    () => !window.selvary.client.modules.calls.getCall(),
  );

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
