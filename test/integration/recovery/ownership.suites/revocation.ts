import { waitForStatus } from '../../../support/recoveryFixture';
import { waitUntil } from '../../../support/waitUntil';
import {
  accountId,
  expectErased,
  fixture,
  getDatabase,
  key,
  listAccountRows,
  listPersonaIds,
  owner,
  replaceKey,
} from './fixture';

describe('revocation', () => {
  test('a connected old phone is disconnected and erases itself', async () => {
    await fixture.restorePhone(key);
    await waitForStatus(owner.phone, 'absent');
    await expectErased(owner.phone);
  });

  test('the old phone’s push token is dropped', async () => {
    await getDatabase()
      .insertInto('pushTokens')
      .values({ accountId, encryptedToken: Buffer.from('token') })
      .execute();
    await fixture.restorePhone(key);
    expect(await listAccountRows()).not.toContainEqual(
      expect.stringMatching(/^push_tokens/),
    );
  });

  test.each([
    ['the key was replaced', replaceKey],
    [
      'the account was deleted',
      async phone => {
        await phone.client.deleteAccount();
        await waitUntil(() => expectErased(phone));
      },
    ],
  ])('an offline phone erases itself after %s', async (_label, action) => {
    owner.phone.device.network.setOnline(false);
    await action(await fixture.restorePhone(key));

    owner.phone.device.network.setOnline(true);

    await waitForStatus(owner.phone, 'absent');
    await expectErased(owner.phone);
  });

  test('a revocation that the recovery key did not sign erases nothing', async () => {
    owner.phone.device.network.setOnline(false);
    await (await fixture.restorePhone(key)).close();
    await getDatabase()
      .updateTable('deviceRevocations')
      .set({ signature: Buffer.alloc(64, 1).toString('base64') })
      .execute();
    const verify = jest.spyOn(
      owner.phone.device.sodium,
      'crypto_sign_verify_detached',
    );

    owner.phone.device.network.setOnline(true);
    await waitUntil(() => expect(verify).toHaveReturnedWith(false));
    await owner.phone.restart();

    expect(await listPersonaIds(owner.phone)).toEqual([owner.persona.id]);
  });

  test('a mere refusal erases nothing', async () => {
    await getDatabase()
      .updateTable('accounts')
      .set({ devicePublicKey: Buffer.alloc(32) })
      .where('id', '=', accountId)
      .execute();
    await owner.phone.restart();
    await waitUntil(
      () => owner.phone.modules.account.getConnectionStatus() === 'rejected',
    );
    await expect(
      owner.phone.modules.personas.syncPersonas(),
    ).rejects.toMatchObject({ code: 'UNKNOWN_DEVICE' });
    await owner.phone.restart();

    expect(await listPersonaIds(owner.phone)).toEqual([owner.persona.id]);
  });
});
