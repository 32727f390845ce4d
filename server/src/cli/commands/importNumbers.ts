import { readFile } from 'node:fs/promises';
import { Command } from 'commander';
import { sql } from 'kysely';
import type { Database } from '../../services/database';
import { parseCountry } from '../csv/parseCountry';
import { parseCapabilityList, readNumbers } from '../csv/readNumbers';
import type { NumberDefaults, StockNumber } from '../csv/readNumbers';
import { printLine, printTable } from '../output';
import { runWithDatabase } from '../runWithDatabase';

/** One statement, so all or nothing. Never changes availability. Resolves to the count of new numbers. */
async function upsertNumbers(
  database: Database,
  numbers: StockNumber[],
): Promise<number> {
  const { rows } = await sql<{ isNew: boolean }>`
    insert into numbers as stored (e164, country, has_voice, has_sms, has_mms, provider_ref)
    select * from json_to_recordset(${JSON.stringify(numbers)}::json) as imported (
      e164 text, country text, "hasVoice" boolean, "hasSms" boolean,
      "hasMms" boolean, "providerRef" text
    )
    on conflict (e164) do update set
      has_voice = excluded.has_voice,
      has_sms = excluded.has_sms,
      has_mms = excluded.has_mms,
      provider_ref = coalesce(excluded.provider_ref, stored.provider_ref)
    returning xmax = 0 as is_new
  `.execute(database);
  return rows.filter(row => row.isNew).length;
}

function printNumbers(numbers: StockNumber[]): void {
  printTable(
    ['Number', 'Country', 'Voice', 'SMS', 'MMS', 'Reference'],
    numbers.map(({ e164, country, hasVoice, hasSms, hasMms, providerRef }) => [
      e164,
      country,
      ...[hasVoice, hasSms, hasMms].map(flag => (flag ? 'yes' : 'no')),
      providerRef,
    ]),
  );
}

async function importNumbers(
  path: string,
  options: NumberDefaults & { dryRun?: boolean },
): Promise<void> {
  const numbers = readNumbers(await readFile(path), options);
  if (options.dryRun) {
    printNumbers(numbers);
    return;
  }
  const addedCount = await runWithDatabase(database =>
    upsertNumbers(database, numbers),
  );
  printLine(
    `Numbers added: ${addedCount}. Already in stock and updated: ${numbers.length - addedCount}.`,
  );
}

export const createImportNumbersCommand = (): Command =>
  new Command('import-numbers')
    .description('add phone numbers to the stock from a CSV file')
    .argument('<file>')
    .option(
      '--country <code>',
      'the country of numbers in national format',
      parseCountry,
    )
    .option(
      '--capabilities <list>',
      'for a file with no such columns, e.g. voice,sms',
      parseCapabilityList,
    )
    .option('--dry-run', 'print what was read and change nothing')
    .action(importNumbers);
