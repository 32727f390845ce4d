import type { ClientContext } from '../../app/clientContext';
import type { AccountModule } from '../account/types';
import type { ContactsModule } from '../contacts/types';
import type { LinesModule } from '../lines/types';
import type { MediaModule } from '../media/types';
import type { NotificationsModule } from '../notifications/types';
import type { PersonasModule } from '../personas/types';

export interface MailDependencies {
  account: AccountModule;
  contacts: ContactsModule;
  lines: LinesModule;
  media: MediaModule;
  notifications: NotificationsModule;
  personas: PersonasModule;
}

export type MailContext = ClientContext & MailDependencies;
