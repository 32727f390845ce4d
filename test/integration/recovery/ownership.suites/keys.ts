import { exportKey, waitForStatus } from '../../../support/recoveryFixture';
import {
  fixture,
  key,
  KILL_ERROR,
  listPersonaIds,
  owner,
  replaceKey,
  restartAfterKill,
} from './fixture';

test.each(['revealKey', 'generateReplacementKey'])(
  '%s needs an unlock',
  async method => {
    owner.phone.device.biometrics.result = 'failed';
    await expect(
      owner.phone.modules.recovery[method]('Unlock'),
    ).rejects.toMatchObject({ code: 'UNLOCK_FAILED' });
  },
);

describe('replacing the key', () => {
  test('the old key works until the new one is confirmed', async () => {
    await owner.phone.modules.recovery.generateReplacementKey('Replace');
    expect(await listPersonaIds(await fixture.restorePhone(key))).toEqual([
      owner.persona.id,
    ]);
  });

  test('shuts out a thief who had restored with the old key', async () => {
    const thief = await fixture.restorePhone(key);
    await replaceKey(await fixture.restorePhone(key));

    await waitForStatus(thief, 'absent');
    await expect(thief.client.restoreAccount(key)).rejects.toMatchObject({
      code: 'UNKNOWN_RECOVERY_KEY',
    });
  });

  test('later records use a new backup key, and the new recovery key opens both', async () => {
    const newKey = await replaceKey(owner.phone);
    await owner.phone.modules.contacts.blockParty(
      owner.persona.id,
      '+12025550198',
    );
    await exportKey(owner.phone);

    const phone = await fixture.restorePhone(newKey);

    const keyIndexes = (await fixture.listRecords(owner)).map(
      ({ ciphertext }) => ciphertext.readUint32BE(1),
    );
    expect(keyIndexes.sort()).toEqual([0, 1]);
    expect(
      await phone.modules.contacts.listBlockedParties(owner.persona.id),
    ).toHaveLength(2);
  });

  test('finishes after a kill that follows the server’s commit', async () => {
    const { device, modules } = owner.phone;
    const newKey = await modules.recovery.generateReplacementKey('Replace');
    const { setItem } = device.secrets;
    jest
      .spyOn(device.secrets, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValue(KILL_ERROR);
    await expect(modules.recovery.replaceKey(newKey)).rejects.toBe(KILL_ERROR);

    await restartAfterKill(owner.phone);

    expect(await exportKey(owner.phone)).toBe(newKey);
  });
});
