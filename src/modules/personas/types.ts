import type { NumberOffer } from '../../../common/wire/numbers';
import type { AddressInput } from '../addresses/types';

/** The change topic for personas, their numbers and their addresses. */
export const PERSONAS_TOPIC = 'personas';

export interface PersonaDetails {
  name: string;
  /** `#RRGGBB`. */
  colour: string;
  note: string;
}

export interface PersonaInput extends PersonaDetails {
  expiresAt: number | null;
}

export interface PersonaEdit extends PersonaInput {
  /** False releases the persona's number. */
  keepsNumber: boolean;
  /** Null deletes the persona's address. An existing address keeps its local part. */
  address: AddressInput | null;
}

export interface PersonaNumber extends NumberOffer {
  lineId: string;
}

export interface PersonaAddress {
  lineId: string;
  address: string;
  expiresAt: number | null;
  /** `expiring` during the last 24 hours of a temporary address. */
  status: 'active' | 'expiring' | 'deleted';
}

export interface Persona extends PersonaInput {
  id: string;
  createdAt: number;
  /** `expiring` during the last 24 hours before `expiresAt`. */
  status: 'active' | 'expiring';
  number: PersonaNumber | null;
  /** The address that receives mail now. */
  address: PersonaAddress | null;
  /** Changed, deleted and expired addresses, oldest first. */
  formerAddresses: PersonaAddress[];
}

export interface PersonasModule {
  listPersonas(): Promise<Persona[]>;
  /** Rejects with NOT_FOUND. */
  getPersona(personaId: string): Promise<Persona>;
  createPersonaId(): string;
  /** A retry with the same `personaId` never makes a second persona. */
  createPersona(input: PersonaInput, personaId?: string): Promise<Persona>;
  updatePersona(personaId: string, input: PersonaInput): Promise<void>;
  /** Wipes the phone at once, and the server as soon as it can be reached. */
  deletePersona(personaId: string): Promise<void>;
  /** Copies the server's personas, numbers, addresses and line keys into the local database. */
  syncPersonas(): Promise<void>;
}
