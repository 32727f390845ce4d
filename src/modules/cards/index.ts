import type { ClientContext } from '../../app/clientContext';
import type { CardsModule } from './types';

export function createCardsModule(_context: ClientContext): CardsModule {
  return {};
}
