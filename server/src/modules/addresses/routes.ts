import { addressEndpoints } from '../../../../common/wire/addresses';
import type { ServerContext } from '../../context';
import type { AddressesModule } from './service';

export function registerAddressesRoutes(
  { http }: ServerContext,
  addresses: AddressesModule,
): void {
  http.route(
    addressEndpoints.checkAvailability,
    async ({ accountId, body }) => ({
      isAvailable: await addresses.isAvailable(accountId, body.localPart),
    }),
  );

  http.route(addressEndpoints.assign, async ({ accountId, params, body }) => {
    await addresses.assignAddress({ ...params, accountId }, body);
    return {};
  });

  http.route(
    addressEndpoints.setExpiry,
    async ({ accountId, params, body }) => {
      await addresses.setExpiry({ ...params, accountId }, body.expiresAt);
      return {};
    },
  );

  http.route(addressEndpoints.delete, async ({ accountId, params }) => {
    await addresses.stopAddress({ ...params, accountId });
    return {};
  });
}
