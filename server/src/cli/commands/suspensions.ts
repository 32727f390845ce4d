import { Command } from 'commander';
import { COUNTRIES, parseDialledNumber } from '../../../../common/dialling';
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

async function setSuspension(
  input: string,
  isSuspended: boolean,
): Promise<void> {
  const readings = listReadings(input);
  if (readings.length === 0) {
    throw new Error(`"${input}" is not a phone number or an email address`);
  }
  await runWithDatabase(async database => {
    const lines = await database
      .selectFrom('lines')
      .select(({ fn }) => ['id', fn.coalesce('e164', 'address').as('name')])
      .where(where =>
        where('e164', 'in', readings).or('address', 'in', readings),
      )
      .execute();
    const names = lines.map(line => line.name);
    if (lines.length === 0) {
      throw new Error(`No persona has "${input}"`);
    }
    if (lines.length > 1) {
      throw new Error(
        `"${input}" matches ${names.join(' and ')}; give one of these`,
      );
    }
    await database
      .updateTable('lines')
      .set({ isSuspended })
      .where('id', '=', lines[0].id)
      .execute();
    printLine(`${names[0]} is ${isSuspended ? 'suspended' : 'not suspended'}.`);
  });
}

async function printSuspensions(): Promise<void> {
  const lines = await runWithDatabase(database =>
    database
      .selectFrom('lines')
      .select(({ fn }) => fn.coalesce('e164', 'address').as('name'))
      .where('isSuspended', '=', true)
      .orderBy('name')
      .execute(),
  );
  printLine(lines.map(line => line.name).join('\n') || 'Nothing is suspended.');
}

/** The argument is variadic, so that a number with spaces needs no quotes. */
const createSetterCommand = (name: string, isSuspended: boolean): Command =>
  new Command(name)
    .argument('<number-or-address...>')
    .action((words: string[]) => setSuspension(words.join(' '), isSuspended));

export const createSuspendCommand = (): Command =>
  createSetterCommand('suspend', true).description(
    'stop one number or address from sending and calling',
  );

export const createUnsuspendCommand = (): Command =>
  createSetterCommand('unsuspend', false).description('lift a suspension');

export const createSuspensionsCommand = (): Command =>
  new Command('suspensions')
    .description('list the suspended numbers and addresses')
    .action(printSuspensions);
