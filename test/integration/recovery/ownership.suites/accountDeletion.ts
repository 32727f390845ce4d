import { addCredit } from '../../../support/credit';
import { waitUntil } from '../../../support/waitUntil';
import {
  accountId,
  expectErased,
  failCalls,
  fixture,
  getDatabase,
  key,
  KILL_ERROR,
  listAccountRows,
  owner,
  restartAfterKill,
} from './fixture';

describe('Delete everything', () => {
  test('erases the phone offline, and the server after a restart and a reconnection', async () => {
    const { device } = owner.phone;
    await addCredit(fixture.server, accountId, 500);
    device.network.setOnline(false);

    await owner.phone.client.deleteAccount();
    expect(await device.databaseFile.exists()).toBe(false);
    await owner.phone.restart();
    device.network.setOnline(true);

    await waitUntil(() => expectErased(owner.phone));
    expect(await listAccountRows()).toEqual([]);
  });

  test('releases the number', async () => {
    const { number } = await owner.phone.createPersona();
    await owner.phone.client.deleteAccount();
    await waitUntil(() => expectErased(owner.phone));
    const { availableAt } = await getDatabase()
      .selectFrom('numbers')
      .select('availableAt')
      .where('e164', '=', number.e164)
      .executeTakeFirst();
    expect(availableAt.getTime()).toBeGreaterThan(Date.now());
  });

  test.each([
    ['queuing the request', device => failCalls(device.secrets, 'setItem')],
    [
      'deleting the database',
      device => failCalls(device.databaseFile, 'delete'),
    ],
  ])('finishes after a kill while %s', async (_step, injectFailure) => {
    injectFailure(owner.phone.device);
    await owner.phone.client.deleteAccount();
    expect(owner.phone.reportedErrors.splice(0)).toEqual([KILL_ERROR]);

    await restartAfterKill(owner.phone);

    await waitUntil(() => expectErased(owner.phone));
    expect(await listAccountRows()).toEqual([]);
  });

  test('from a phone that has since been revoked leaves the account alone', async () => {
    owner.phone.device.network.setOnline(false);
    await owner.phone.client.deleteAccount();
    await fixture.restorePhone(key);

    owner.phone.device.network.setOnline(true);

    await waitUntil(() => expectErased(owner.phone));
    expect(await listAccountRows()).toContainEqual(
      expect.stringMatching(/^personas/),
    );
  });
});
