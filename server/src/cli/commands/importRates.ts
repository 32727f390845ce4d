import { readFile } from 'node:fs/promises';
import { Command, Option } from 'commander';
import { creditSettings } from '../../config/credit';
import { upsertRates } from '../../modules/credit/rates';
import { PRICE_UNITS, readRates } from '../csv/readRates';
import type { RateOptions } from '../csv/readRates';
import { printLine, printTable } from '../output';
import { readSetting } from '../readSetting';
import { runWithDatabase } from '../runWithDatabase';

async function importRates(
  path: string,
  options: Omit<RateOptions, 'currency'> & { dryRun?: boolean },
): Promise<void> {
  const currency = readSetting(
    'CREDIT_CURRENCY',
    creditSettings.CREDIT_CURRENCY,
  );
  const rates = readRates(await readFile(path), { ...options, currency });
  if (options.dryRun) {
    printTable(
      ['Country', 'Text cents', 'Minute cents'],
      rates.map(rate => [rate.country, rate.textCents, rate.minuteCents]),
    );
    return;
  }
  await runWithDatabase(database => upsertRates(database, rates));
  printLine(`Rates saved: ${rates.length}.`);
}

export const createImportRatesCommand = (): Command =>
  new Command('import-rates')
    .description(
      'set the prices of texts and minutes by country from a CSV file',
    )
    .argument('<file>')
    .addOption(
      new Option(
        '--unit <unit>',
        'of prices that name none; major is dollars, euros or pounds',
      ).choices(PRICE_UNITS),
    )
    .option('--round-up', 'round fractions of a cent up')
    .option('--dry-run', 'print what was read and change nothing')
    .action(importRates);
