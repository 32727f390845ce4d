import type { OutsideContext, OutsideService } from '../types';

export async function startTextCarrier(
  _context: OutsideContext,
): Promise<OutsideService> {
  return {};
}
