import type { ClientContext } from '../../app/clientContext';
import type { LockModule } from './types';

export function createLockModule(_context: ClientContext): LockModule {
  return {};
}
