import { runCommand, waitForStatus } from '../../../support/recoveryFixture';
import {
  failCalls,
  fixture,
  key,
  KILL_ERROR,
  owner,
  restartAfterKill,
} from './fixture';

function failStatements({ databaseFile }, text) {
  const { open } = databaseFile;
  jest.spyOn(databaseFile, 'open').mockImplementation(async databaseKey => {
    const connection = await open(databaseKey);
    failCalls(connection, 'execute', text);
    return connection;
  });
}

describe('restore', () => {
  test('the scriptable phone restores from the exported key', async () => {
    const phone = await fixture.createPhone();
    await runCommand(phone, { do: 'restore', key: key.toLowerCase() });
    expect(await runCommand(phone, { do: 'personas' })).toMatchObject({
      ok: [{ id: owner.persona.id }],
    });
  });

  test.each([
    ['erasing old data', device => failCalls(device.databaseFile, 'delete')],
    [
      'revoking the old phone',
      device => failCalls(device.preferences, 'setItem', 'importBackup'),
    ],
    [
      'storing a page',
      device => failStatements(device, 'insert into "restore_records"'),
    ],
    [
      'ending the download',
      device => failStatements(device, 'restoreRecordCount,1'),
    ],
    ['importing tables', device => failStatements(device, 'insert into calls')],
    [
      'creating triggers',
      device => failStatements(device, 'trigger backup__calls'),
    ],
    [
      'finishing',
      device =>
        failCalls(device.preferences, 'removeItem', 'pending-account-step'),
    ],
  ])('resumes after a kill while %s', async (_step, injectFailure) => {
    const phone = await fixture.createPhone();
    injectFailure(phone.device);
    await expect(phone.client.restoreAccount(key)).rejects.toBe(KILL_ERROR);

    await restartAfterKill(phone);

    await waitForStatus(phone, 'ready');
    expect(
      await phone.modules.contacts.listBlockedParties(owner.persona.id),
    ).toHaveLength(1);
  });

  test('an interrupted restore does not take the account back from a later one', async () => {
    const phone = await fixture.createPhone();
    failCalls(phone.device.preferences, 'setItem', 'importBackup');
    await expect(phone.client.restoreAccount(key)).rejects.toBe(KILL_ERROR);
    await phone.close();
    await fixture.restorePhone(key);

    await restartAfterKill(phone);

    await waitForStatus(phone, 'absent');
  });
});
