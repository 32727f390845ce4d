import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { systemClock } from '../../common/clock';
import { startVoiceCarrier } from '../../dev/outside/calls';
import { startMailNetwork } from '../../dev/outside/mail';
import { startTextCarrier } from '../../dev/outside/texts';
import { findFreePort } from '../../dev/rig/ports';
import { startResources } from '../../dev/rig/resources';
import { getServerBuildPath } from './serverBuild';
import { createTestEnvironment } from './testBackend';
import { createTestDatabase } from './testDatabase';
import { buildTestEnvironment, TEST_MAIL_DOMAIN } from './testServer';
import { waitUntil } from './waitUntil';

const NUMBER_ROWS = Array.from(
  { length: 40 },
  (_, index) => `+${12025550100 + index},yes,yes`,
);

/** The built server in a temporary directory, joined to the stand-in carriers by settings alone. */
export const startBuiltDeployment = () =>
  startResources(async track => {
    const { dataDirectory, databaseUrl } = track(
      await createTestEnvironment(createTestDatabase),
    );
    const context = {
      allocatePort: findFreePort,
      clock: systemClock,
      dataDirectory,
      mailDomain: TEST_MAIL_DOMAIN,
    };
    const outside = {
      texts: track(await startTextCarrier(context)),
      mail: track(await startMailNetwork(context)),
      calls: track(await startVoiceCarrier(context)),
    };
    const settings = {
      ...buildTestEnvironment(databaseUrl),
      ...outside.texts.settings,
      ...outside.mail.settings,
      ...outside.calls.settings,
      BLOB_DIRECTORY: join(dataDirectory, 'blobs'),
      METRICS_PORT: '0',
    };
    const runNode = (commandArguments: string[], overrides = {}) =>
      promisify(execFile)(process.execPath, commandArguments, {
        cwd: getServerBuildPath(),
        env: { ...settings, ...overrides },
      });
    const runCli = (commandArguments: string[], overrides = {}) =>
      runNode(['cli.js', ...commandArguments], overrides);

    function importRows(command: string, rows: string[]) {
      const path = join(dataDirectory, `${command}.csv`);
      writeFileSync(path, rows.join('\n'));
      return runCli([command, path]);
    }

    const execution = runNode(['main.js']);
    const exit = Promise.allSettled([execution]);
    track({
      close() {
        execution.child.kill('SIGKILL');
        return exit;
      },
    });
    let log = '';
    execution.child.stdout.on('data', chunk => (log += chunk));
    const waitForLogField = (name: string) =>
      Promise.race([
        execution,
        waitUntil(
          () => new RegExp(`"${name}":"(.+?)"`).exec(log)?.[1] ?? false,
        ),
      ]);
    const url = await waitForLogField('url');
    await importRows('import-numbers', ['number,voice,sms', ...NUMBER_ROWS]);
    await importRows('import-rates', ['country,text,minute', 'US,0.01,0.02']);

    return {
      url,
      metricsUrl: await waitForLogField('metricsUrl'),
      clock: systemClock,
      dataDirectory,
      databaseUrl,
      execution,
      outside,
      importRows,
      runCli,
    };
  });
