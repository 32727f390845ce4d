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
import { createContactsModule } from '../modules/contacts';
import type { ContactsModule } from '../modules/contacts/types';
import { createNotificationsModule } from '../modules/notifications';
import type { NotificationsModule } from '../modules/notifications/types';
import { createMediaModule } from '../modules/media';
import type { MediaModule } from '../modules/media/types';
import { createCreditModule } from '../modules/credit';
import type { CreditModule } from '../modules/credit/types';
import { createTextsModule } from '../modules/texts';
import type { TextsModule } from '../modules/texts/types';
import { createMailModule } from '../modules/mail';
import type { MailModule } from '../modules/mail/types';
import { createCallsModule } from '../modules/calls';
import type { CallsModule } from '../modules/calls/types';
import { createCardsModule } from '../modules/cards';
import type { CardsModule } from '../modules/cards/types';
import { createRecoveryModule } from '../modules/recovery';
import type { RecoveryModule } from '../modules/recovery/types';
import { createLockModule } from '../modules/lock';
import type { LockModule } from '../modules/lock/types';

export interface Modules {
  account: AccountModule;
  addresses: AddressesModule;
  lines: LinesModule;
  messages: MessagesModule;
  numbers: NumbersModule;
  personas: PersonasModule;
  sessions: SessionsModule;
  contacts: ContactsModule;
  notifications: NotificationsModule;
  media: MediaModule;
  credit: CreditModule;
  texts: TextsModule;
  mail: MailModule;
  calls: CallsModule;
  cards: CardsModule;
  recovery: RecoveryModule;
  lock: LockModule;
}

/** Creates each module after the modules that it depends on. */
export function createModules(context: ClientContext): Modules {
  const account = createAccountModule(context);
  const lines = createLinesModule(context);
  const personas = createPersonasModule(context, { lines });
  const sessions = createSessionsModule(context, { lines });
  const numbers = createNumbersModule(context, { lines, personas, sessions });
  const addresses = createAddressesModule(context, { lines, personas });
  const contacts = createContactsModule(context, { personas });
  const notifications = createNotificationsModule(context, {
    contacts,
    personas,
  });
  const media = createMediaModule(context);
  const credit = createCreditModule(context);
  const messages = createMessagesModule(context, {
    contacts,
    media,
    notifications,
    personas,
    sessions,
  });
  const texts = createTextsModule(context, { media, messages });
  const mail = createMailModule(context, {
    account,
    contacts,
    lines,
    media,
    notifications,
    personas,
  });
  const calls = createCallsModule(context, {
    contacts,
    credit,
    lines,
    media,
    notifications,
    personas,
    sessions,
  });
  const cards = createCardsModule(context);
  const recovery = createRecoveryModule(context, { media });
  const lock = createLockModule(context);
  return {
    account,
    addresses,
    calls,
    cards,
    contacts,
    credit,
    lines,
    lock,
    mail,
    media,
    messages,
    notifications,
    numbers,
    personas,
    recovery,
    sessions,
    texts,
  };
}
