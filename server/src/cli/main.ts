import { Command } from 'commander';
import { createImportNumbersCommand } from './commands/importNumbers';
import { createImportRatesCommand } from './commands/importRates';
import { createStockCommand } from './commands/stock';

new Command('selvary')
  .description('Administer the Selvary database at DATABASE_URL.')
  .addCommand(createImportNumbersCommand())
  .addCommand(createImportRatesCommand())
  .addCommand(createStockCommand())
  .parseAsync()
  .catch((error: NodeJS.ErrnoException) => {
    process.stderr.write(`${error.message || error.code}\n`);
    process.exitCode = 1;
  });
