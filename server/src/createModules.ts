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
import { registerPrekeysModule } from './modules/prekeys';
import { createPushModule } from './modules/push';
import type { PushModule } from './modules/push';
import { createRelayModule } from './modules/relay';
import type { RelayModule } from './modules/relay';
import { createScreeningModule } from './modules/screening';
import type { ScreeningModule } from './modules/screening';
import { createMediaModule } from './modules/media';
import type { MediaModule } from './modules/media';
import { createCreditModule } from './modules/credit';
import type { CreditModule } from './modules/credit';
import { createTextsModule } from './modules/texts';
import type { TextsModule } from './modules/texts';
import { createMailModule } from './modules/mail';
import type { MailModule } from './modules/mail';
import { createCallsModule } from './modules/calls';
import type { CallsModule } from './modules/calls';
import { createRecoveryModule } from './modules/recovery';
import type { RecoveryModule } from './modules/recovery';

export interface Modules {
  accounts: AccountsModule;
  lines: LinesModule;
  personas: PersonasModule;
  numbers: NumbersModule;
  addresses: AddressesModule;
  screening: ScreeningModule;
  push: PushModule;
  relay: RelayModule;
  media: MediaModule;
  credit: CreditModule;
  texts: TextsModule;
  mail: MailModule;
  calls: CallsModule;
  recovery: RecoveryModule;
}

export function createModules(context: ServerContext): Modules {
  const accounts = createAccountsModule(context);
  const lines = createLinesModule(context);
  const personas = createPersonasModule(context, { accounts });
  const numbers = createNumbersModule(context, { personas, lines });
  const addresses = createAddressesModule(context, { personas, lines });
  const screening = createScreeningModule(context, { personas });
  const push = createPushModule(context);
  const relay = createRelayModule(context, { lines, push, screening });
  registerPrekeysModule(context, { lines });
  const media = createMediaModule(context, { personas });
  const credit = createCreditModule(context);
  const texts = createTextsModule(context, {
    credit,
    lines,
    media,
    relay,
    screening,
  });
  const mail = createMailModule(context, { lines, personas, relay, screening });
  const calls = createCallsModule(context, {
    credit,
    lines,
    push,
    relay,
    screening,
  });
  const recovery = createRecoveryModule(context, { accounts, personas, push });
  return {
    accounts,
    lines,
    personas,
    numbers,
    addresses,
    screening,
    push,
    relay,
    media,
    credit,
    texts,
    mail,
    calls,
    recovery,
  };
}
