import { EXPIRY_WARNING_MS } from '../../../common/limits';
import type { Persona, PersonaAddress } from './types';

export function getExpiryStatus(
  expiresAt: number | null,
  now: number,
): PersonaAddress['status'] {
  if (expiresAt === null || now < expiresAt - EXPIRY_WARNING_MS) {
    return 'active';
  }
  return now < expiresAt ? 'expiring' : 'deleted';
}

/** When a persona or an address next changes status. Infinity if none ever will. */
export function findNextStatusChange(personas: Persona[], now: number): number {
  const changeTimes = personas
    .flatMap(persona => [persona.expiresAt, persona.address?.expiresAt])
    .flatMap(expiresAt =>
      expiresAt ? [expiresAt - EXPIRY_WARNING_MS, expiresAt] : [],
    );
  return Math.min(...changeTimes.filter(time => time > now));
}
