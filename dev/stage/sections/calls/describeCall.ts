import { formatNumber } from '../../../../common/dialling';
import type { CarrierCallSummary } from '../../../outside/calls/types';

export const formatPersonaNumber = (call: CarrierCallSummary): string =>
  formatNumber((call.direction === 'in' ? call.from : call.to) ?? 'Withheld');

export function describeCall({
  direction,
  seconds,
  state,
  status,
}: CarrierCallSummary): string {
  if (state === 'ringing') {
    return direction === 'in' ? 'Incoming call' : 'Ringing…';
  }
  if (state === 'active' || seconds > 0) {
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  }
  return status ? `Refused (${status})` : 'Not answered';
}
