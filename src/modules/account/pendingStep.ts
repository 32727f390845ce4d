import { z } from 'zod';
import { defineStoredItem } from './storedItem';

/**
 * The next step of a restore or a deletion, in `preferences`. It is written
 * before the step starts, and every step is safe to repeat.
 */
export const pendingStepItem = defineStoredItem(
  'pending-account-step',
  z.enum([
    'restore.eraseOldData',
    'restore.replaceDevice',
    'restore.importBackup',
    'delete.queueRequest',
    'delete.erasePhone',
  ]),
);
