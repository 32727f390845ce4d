import { Command } from 'commander';
import { recountEveryAccount } from '../../modules/mail/mailbox/storage';
import { printLine } from '../output';
import { runWithDatabase } from '../runWithDatabase';

async function recountAndReport(): Promise<void> {
  const correctedCount = await runWithDatabase(recountEveryAccount);
  printLine(`Counters corrected: ${correctedCount}`);
}

export const createRecountStorageCommand = (): Command =>
  new Command('recount-storage')
    .description("recompute each account's mail storage counter from its mail")
    .action(recountAndReport);
