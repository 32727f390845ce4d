import type { AddressesModule } from '../addresses/types';
import type { NumbersModule } from '../numbers/types';
import type { PersonaEdit, PersonasModule } from './types';

interface Dependencies {
  addresses: AddressesModule;
  numbers: NumbersModule;
  personas: PersonasModule;
}

/** Safe to retry after a failure. The irreversible steps run last. */
export async function applyEdit(
  { addresses, numbers, personas }: Dependencies,
  personaId: string,
  { keepsNumber, address, ...input }: PersonaEdit,
): Promise<void> {
  await personas.updatePersona(personaId, input);
  const current = await personas.getPersona(personaId);
  if (address && !current.address) {
    await addresses.assignAddress(personaId, address);
  } else if (address && address.expiresAt !== current.address?.expiresAt) {
    await addresses.setAddressExpiry(personaId, address.expiresAt);
  } else if (!address && current.address) {
    await addresses.deleteAddress(personaId);
  }
  if (!keepsNumber && current.number) {
    await numbers.releaseNumber(personaId);
  }
}
