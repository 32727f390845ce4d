import type { ServerContext } from '../../context';
import { registerAddressesRoutes } from './routes';
import { createAddressesService } from './service';
import type { AddressesDependencies, AddressesModule } from './service';

export type { AddressesModule };

export function createAddressesModule(
  context: ServerContext,
  dependencies: AddressesDependencies,
): AddressesModule {
  const addresses = createAddressesService(context, dependencies);
  registerAddressesRoutes(context, addresses);
  return addresses;
}
