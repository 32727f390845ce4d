import { Command } from 'commander';
import { loadConfig } from '../../config';
import type { Config } from '../../config';
import { listDnsRecords } from '../checks/dnsRecords';
import type { Check } from '../checks';
import { describeError, printLine, printTable } from '../output';

interface CheckResult {
  name: string;
  status: 'ok' | 'off' | 'FAILED';
  detail: string;
}

async function runCheck(
  { name, requiredSetting, probe }: Check,
  config: Config,
): Promise<CheckResult> {
  if (requiredSetting && config[requiredSetting] === undefined) {
    return { name, status: 'off', detail: `${requiredSetting} is not set` };
  }
  try {
    return { name, status: 'ok', detail: await probe(config) };
  } catch (error) {
    return { name, status: 'FAILED', detail: describeError(error) };
  }
}

async function checkDeployment(): Promise<void> {
  const config = loadConfig(process.env);
  // Loaded here, because the protocol libraries would slow every other command.
  const { CHECKS } = await import('../checks');
  const results = await Promise.all(
    CHECKS.map(check => runCheck(check, config)),
  );
  printTable(
    ['Check', 'Result', 'Detail'],
    results.map(({ name, status, detail }) => [name, status, detail]),
  );
  if (results.some(({ status }) => status === 'FAILED')) {
    process.exitCode = 1;
  }
  printLine(
    ['', 'DNS records to publish:', ...listDnsRecords(config)].join('\n'),
  );
}

export const createCheckCommand = (): Command =>
  new Command('check')
    .description(
      'try each configured service, and print the DNS records to publish',
    )
    .action(checkDeployment);
