import { createAccountModule } from '../modules/account';
import type { AccountModule } from '../modules/account/types';
import { createAddressesModule } from '../modules/addresses';
import type { AddressesModule } from '../modules/addresses/types';
import { createLinesModule } from '../modules/lines';
import type { LinesModule } from '../modules/lines/types';
import { createMessagesModule } from '../modules/messages';
import type { MessagesModule } from '../modules/messages/types';
import { createNumbersModule } from '../modules/numbers';
import type { NumbersModule } from '../modules/numbers/types';
import { createPersonasModule } from '../modules/personas';
import type { PersonasModule } from '../modules/personas/types';
import { createSessionsModule } from '../modules/sessions';
import type { SessionsModule } from '../modules/sessions/types';
import type { ClientContext } from './clientContext';

export interface Modules {
  account: AccountModule;
  addresses: AddressesModule;
  lines: LinesModule;
  messages: MessagesModule;
  numbers: NumbersModule;
  personas: PersonasModule;
  sessions: SessionsModule;
}

/** Creates each module after the modules that it depends on. */
export function createModules(context: ClientContext): Modules {
  const account = createAccountModule(context);
  const lines = createLinesModule(context);
  const personas = createPersonasModule(context, { lines });
  const sessions = createSessionsModule(context, { lines });
  const numbers = createNumbersModule(context, { lines, personas, sessions });
  const addresses = createAddressesModule(context, { lines, personas });
  const messages = createMessagesModule(context, { personas, sessions });
  return { account, addresses, lines, messages, numbers, personas, sessions };
}
