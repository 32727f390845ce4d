import type { OutsideContext, OutsideService } from '../types';

export async function startVoiceCarrier(
  _context: OutsideContext,
): Promise<OutsideService> {
  return {};
}
