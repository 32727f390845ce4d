import uuid from 'react-native-uuid';
import type { Sodium } from '../device/sodium';

/** Peers see ids, and Math.random output would let them link one phone's personas. */
export function generateId(sodium: Sodium): string {
  return uuid.v4({ random: Array.from(sodium.randombytes_buf(16)) });
}
