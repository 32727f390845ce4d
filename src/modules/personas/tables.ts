import type { Country } from '../../../common/dialling';
import type { PersonaInput } from './types';

export interface PersonasTable extends PersonaInput {
  id: string;
  createdAt: number;
}

export interface NumbersTable {
  lineId: string;
  personaId: string;
  e164: string;
  country: Country;
  /** JSON. */
  capabilities: string;
}

export interface AddressesTable {
  lineId: string;
  personaId: string;
  position: number;
  address: string;
  status: 'active' | 'deleted';
  expiresAt: number | null;
}

declare module '../../services/database/tables' {
  interface Tables {
    personas: PersonasTable;
    /** Personas wiped from this phone that the server still holds. */
    personaDeletions: { personaId: string };
    numbers: NumbersTable;
    addresses: AddressesTable;
  }
}
