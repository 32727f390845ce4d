import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { loadConfig } from '../../../../server/src/config';
import { buildTestEnvironment } from '../../../support/testServer';
import { waitUntil } from '../../../support/waitUntil';
import {
  deployment,
  listRelayedMails,
  MAIL_FIELDS,
  runSql,
  startMailPersona,
} from './fixture';

describe('the command line', () => {
  test('check passes every service and prints the DNS records', async () => {
    const { code, stdout } = await deployment
      .runCli(['check'])
      .catch(error => error);

    expect(stdout).not.toContain('FAILED');
    expect(code).toBeUndefined();
    expect(stdout.match(/ ok /g)).toHaveLength(8);
    expect(stdout).toContain('selvary.test. MX 10 selvary.test.');
    expect(stdout).toContain('selvary._domainkey.selvary.test. TXT "v=DKIM1');
  });

  test('a command ends cleanly when its output is no longer read', async () => {
    const execution = deployment.runCli(['stock']);
    execution.child.stdout.destroy();

    expect((await execution).stderr).toBe('');
  });

  test('check names each failure and each feature that is off', async () => {
    const { code, stdout } = await deployment
      .runCli(['check'], {
        MM4_URL: '',
        SERVER_KEY: Buffer.alloc(32).toString('base64'),
        SMPP_PASSWORD: 'wrong',
        TURN_SECRET: 'wrong',
      })
      .catch(error => error);

    expect(code).toBe(1);
    expect(stdout).toMatch(/Database +FAILED +SERVER_KEY: differs/);
    expect(stdout).toMatch(/SMPP +FAILED .*ESME_RBINDFAIL/);
    expect(stdout).toMatch(/TURN +FAILED .*TURN_SECRET differs/);
    expect(stdout).toMatch(/MM4 +off +MM4_URL is not set/);
  });

  test('recount-storage corrects a wrong counter', async () => {
    const seller = await startMailPersona();
    await seller.sendMail(MAIL_FIELDS);
    await waitUntil(() => listRelayedMails(seller).length === 1);
    const readCounters = async () =>
      (await runSql('select * from mail_storage order by account_id')).rows;
    const expectedCounters = await readCounters();
    await runSql('update mail_storage set used_bytes = used_bytes + 1');

    await deployment.runCli(['recount-storage']);

    expect(await readCounters()).toEqual(expectedCounters);
  });

  test('generate-keys writes valid private settings once', async () => {
    const command = ['generate-keys', join(deployment.dataDirectory, 'keys')];
    const settingsPath = join(command[1], 'keys.env');

    await deployment.runCli(command);

    const keys = parseEnv(readFileSync(settingsPath, 'utf8'));
    expect(
      loadConfig({ ...buildTestEnvironment(deployment.databaseUrl), ...keys }),
    ).toMatchObject({ ...keys });
    expect(statSync(settingsPath).mode & 0o777).toBe(0o600);
    await expect(deployment.runCli(command)).rejects.toMatchObject({
      stderr: expect.stringContaining('already exists'),
    });
  });
});
