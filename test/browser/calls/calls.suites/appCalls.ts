import { formatNumber } from '../../../../common/dialling';
import {
  buying,
  dating,
  dialNumber,
  openCallsTab,
  peer,
  PEER_TONE_HZ,
  phone,
  PHONE_TONE_HZ,
  selling,
  waitForIdle,
  waitForTimer,
  waitForTone,
} from './fixture';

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
