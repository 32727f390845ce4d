import type { OutsideContext, OutsideService } from '../types';

export async function startPushNetwork(
  _context: OutsideContext,
): Promise<OutsideService> {
  return {};
}
