import type { OutsideContext, OutsideService } from '../types';

export async function startBillingStore(
  _context: OutsideContext,
): Promise<OutsideService> {
  return {};
}
