import { Command } from 'commander';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import { COUNTRIES, parseDialledNumber } from '../../../../common/dialling';
import type { Database, Transaction } from '../../services/database';
import { printLine } from '../output';
import { runWithDatabase } from '../runWithDatabase';

/** The address, or the number as each country reads it: an abuse report may quote a national form. */
function listReadings(input: string): string[] {
  if (input.includes('@')) {
    return (
      input.toLowerCase().match(/[a-z0-9.+_-]+@[a-z0-9.-]*[a-z0-9]/g) ?? []
    );
  }
  return COUNTRIES.flatMap(country => {
    const dialled = parseDialledNumber(input, country);
    return dialled.kind === 'number' ? dialled.e164 : [];
  });
}

const LINE_NAME = sql<string>`coalesce(e164, address)`.as('lineName');

const hasLineName = (names: string[]): RawBuilder<SqlBool> =>
  sql`(e164 = any(${names}) or address = any(${names}))`;

/** The one number or address that `input` names, among those that are held or suspended. */
async function resolveLineName(
  database: Database,
  input: string,
): Promise<string> {
  const readings = listReadings(input);
  if (readings.length === 0) {
    throw new Error(`"${input}" is not a phone number or an email address`);
  }
  const matches = await database
    .selectFrom('lines')
    .select(LINE_NAME)
    .where(hasLineName(readings))
    .union(
      database
        .selectFrom('suspensions')
        .select('lineName')
        .where('lineName', 'in', readings),
    )
    .execute();
  const names = matches.map(match => match.lineName);
  if (names.length === 0) {
    throw new Error(`No persona has "${input}"`);
  }
  if (names.length > 1) {
    throw new Error(
      `"${input}" matches ${names.join(' and ')}; give one of these`,
    );
  }
  return names[0];
}

export async function storeSuspension(
  transaction: Transaction,
  lineName: string,
  isSuspended: boolean,
): Promise<void> {
  const holder = transaction
    .selectFrom('personas')
    .innerJoin('lines', 'lines.personaId', 'personas.id')
    .select(['accountId', LINE_NAME])
    .where(hasLineName([lineName]));
  if (isSuspended) {
    await transaction
      .insertInto('suspensions')
      .columns(['accountId', 'lineName'])
      .expression(holder)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  } else {
    await transaction
      .deleteFrom('suspensions')
      .where('lineName', '=', lineName)
      .execute();
  }
  // A line's trigger updates its persona, and a change of number locks the persona first.
  await holder.forNoKeyUpdate('personas').execute();
  await transaction
    .updateTable('lines')
    .set({ isSuspended })
    .where(hasLineName([lineName]))
    .execute();
}

const setSuspension = (input: string, isSuspended: boolean): Promise<void> =>
  runWithDatabase(async database => {
    const lineName = await resolveLineName(database, input);
    await database
      .transaction()
      .execute(transaction =>
        storeSuspension(transaction, lineName, isSuspended),
      );
    printLine(`${lineName} is ${isSuspended ? 'suspended' : 'not suspended'}.`);
  });

async function printSuspensions(): Promise<void> {
  const suspensions = await runWithDatabase(database =>
    database
      .selectFrom('suspensions')
      .select('lineName')
      .distinct()
      .orderBy('lineName')
      .execute(),
  );
  printLine(
    suspensions.map(({ lineName }) => lineName).join('\n') ||
      'Nothing is suspended.',
  );
}

/** The argument is variadic, so that a number with spaces needs no quotes. */
const createSetterCommand = (name: string, isSuspended: boolean): Command =>
  new Command(name)
    .argument('<number-or-address...>')
    .action((words: string[]) => setSuspension(words.join(' '), isSuspended));

export const createSuspendCommand = (): Command =>
  createSetterCommand('suspend', true).description(
    'stop one number or address from sending and calling, and its owner from taking another',
  );

export const createUnsuspendCommand = (): Command =>
  createSetterCommand('unsuspend', false).description('lift a suspension');

export const createSuspensionsCommand = (): Command =>
  new Command('suspensions')
    .description('list the suspended numbers and addresses')
    .action(printSuspensions);
