import type { OutsideContext, OutsideService } from '../types';

export async function startMailNetwork(
  _context: OutsideContext,
): Promise<OutsideService> {
  return {};
}
