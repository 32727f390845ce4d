import { addressEndpoints } from '../../../common/wire/addresses';
import type { ClientContext } from '../../app/clientContext';
import type { LinesModule } from '../lines/types';
import { assignLine } from '../personas/assignLine';
import type { PersonasModule } from '../personas/types';
import { suggestLocalPart } from './suggestLocalPart';
import type { AddressesModule } from './types';

interface Dependencies {
  lines: LinesModule;
  personas: PersonasModule;
}

export function createAddressesModule(
  { api, device }: ClientContext,
  { lines, personas }: Dependencies,
): AddressesModule {
  return {
    suggestLocalPart: () => suggestLocalPart(device.sodium),
    async checkAvailability(localPart) {
      const { isAvailable } = await api.request(
        addressEndpoints.checkAvailability,
        { body: { localPart } },
      );
      return isAvailable;
    },
    assignAddress: (personaId, { localPart, expiresAt }) =>
      assignLine(personas, {
        personaId,
        sendRequest: () =>
          api.request(addressEndpoints.assign, {
            params: { personaId },
            body: { localPart, expiresAt, line: lines.generateLine() },
          }),
        isAssigned: ({ address }) =>
          address?.address.split('@')[0] === localPart &&
          address.expiresAt === expiresAt,
      }),
    async setAddressExpiry(personaId, expiresAt) {
      await api.request(addressEndpoints.setExpiry, {
        params: { personaId },
        body: { expiresAt },
      });
      await personas.syncPersonas();
    },
    async deleteAddress(personaId) {
      await api.request(addressEndpoints.delete, { params: { personaId } });
      await personas.syncPersonas();
    },
  };
}
