import {
  buying,
  dialNumber,
  OUTSIDE_NUMBER,
  phone,
  rig,
  selling,
} from './fixture';

async function cancelSheet() {
  await phone.tap('Cancel');
  await phone.getByRole('button', 'Cancel').waitFor({ state: 'detached' });
}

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
