import { Command } from 'commander';
import { createCheckCommand } from './commands/check';
import { createGenerateKeysCommand } from './commands/generateKeys';
import { createImportNumbersCommand } from './commands/importNumbers';
import { createImportRatesCommand } from './commands/importRates';
import { createRecountStorageCommand } from './commands/recountStorage';
import { createStockCommand } from './commands/stock';
import {
  createSuspendCommand,
  createSuspensionsCommand,
  createUnsuspendCommand,
} from './commands/suspensions';
import { describeError } from './output';

// A reader such as `head` may close the pipe before the command has finished.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

new Command('selvary')
  .description(
    "Administer a Selvary server. Commands read the server's settings from the environment.",
  )
  .addCommand(createGenerateKeysCommand())
  .addCommand(createCheckCommand())
  .addCommand(createImportNumbersCommand())
  .addCommand(createImportRatesCommand())
  .addCommand(createStockCommand())
  .addCommand(createSuspendCommand())
  .addCommand(createUnsuspendCommand())
  .addCommand(createSuspensionsCommand())
  .addCommand(createRecountStorageCommand())
  .parseAsync()
  .catch((error: unknown) => {
    process.stderr.write(`${describeError(error)}\n`);
    process.exitCode = 1;
  });
