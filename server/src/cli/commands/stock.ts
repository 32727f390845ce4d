import { Command } from 'commander';
import { COUNTRIES } from '../../../../common/dialling';
import { printTable } from '../output';
import { runWithDatabase } from '../runWithDatabase';

async function printStock(): Promise<void> {
  const now = new Date();
  const counts = await runWithDatabase(database =>
    database
      .selectFrom('numbers')
      .select(({ fn }) => [
        'country',
        fn
          .countAll<number>()
          .filterWhere('availableAt', '<=', now)
          .as('available'),
        fn
          .countAll<number>()
          .filterWhere('availableAt', 'is', null)
          .as('assigned'),
        fn
          .countAll<number>()
          .filterWhere('availableAt', '>', now)
          .as('quarantined'),
      ])
      .groupBy('country')
      .execute(),
  );
  printTable(
    ['Country', 'Available', 'Assigned', 'Quarantined'],
    COUNTRIES.map(country => {
      const {
        available = 0,
        assigned = 0,
        quarantined = 0,
      } = counts.find(row => row.country === country) ?? {};
      return [country, available, assigned, quarantined];
    }),
  );
}

export const createStockCommand = (): Command =>
  new Command('stock')
    .description('count the phone numbers by country')
    .action(printStock);
