import type { AxiosInstance } from 'axios';
import type { Country } from '../../common/dialling';
import type { Modules } from '../../src/app/createModules';
import type { PersonaDetails } from '../../src/modules/personas/types';
import { assignAnyNumber } from '../phone/assignAnyNumber';
import type { PeerNumbers } from './types';

export interface DemoContext {
  modules: Modules;
  /** A client of the rig's `/outside` routes. */
  outsideApi: AxiosInstance;
  peerNumbers: PeerNumbers;
}

export interface DemoPersona extends DemoContext {
  id: string;
  e164: string;
  address: string;
}

interface DemoPersonaOptions extends PersonaDetails {
  country: Country;
  addressExpiresAt?: number;
  contacts: { name: string; number?: string; email?: string }[];
}

export async function createDemoPersona(
  context: DemoContext,
  { country, addressExpiresAt, contacts, ...details }: DemoPersonaOptions,
): Promise<DemoPersona> {
  const { modules } = context;
  const { id } = await modules.personas.createPersona({
    ...details,
    expiresAt: null,
  });
  await assignAnyNumber(modules.numbers, id, country);
  await modules.addresses.assignAddress(id, {
    localPart: modules.addresses.suggestLocalPart(),
    expiresAt: addressExpiresAt ?? null,
  });
  for (const contact of contacts) {
    await modules.contacts.addContact(id, {
      number: '',
      email: '',
      ...contact,
    });
  }
  const { number, address } = await modules.personas.getPersona(id);
  return { ...context, id, e164: number!.e164, address: address!.address };
}
