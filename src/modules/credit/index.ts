import type { ClientContext } from '../../app/clientContext';
import type { CreditModule } from './types';

export function createCreditModule(_context: ClientContext): CreditModule {
  return {};
}
