import type { ServerContext } from './context';
import { createAccountsModule } from './modules/accounts';
import type { AccountsModule } from './modules/accounts';
import { createAddressesModule } from './modules/addresses';
import type { AddressesModule } from './modules/addresses';
import { createLinesModule } from './modules/lines';
import type { LinesModule } from './modules/lines';
import { createNumbersModule } from './modules/numbers';
import type { NumbersModule } from './modules/numbers';
import { createPersonasModule } from './modules/personas';
import type { PersonasModule } from './modules/personas';

export interface Modules {
  accounts: AccountsModule;
  lines: LinesModule;
  personas: PersonasModule;
  numbers: NumbersModule;
  addresses: AddressesModule;
}

export function createModules(context: ServerContext): Modules {
  const accounts = createAccountsModule(context);
  const lines = createLinesModule(context);
  const personas = createPersonasModule(context, { accounts });
  const numbers = createNumbersModule(context, { personas, lines });
  const addresses = createAddressesModule(context, { personas, lines });
  return {
    accounts,
    lines,
    personas,
    numbers,
    addresses,
  };
}
