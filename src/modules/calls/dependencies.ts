import type { ContactsModule } from '../contacts/types';
import type { CreditModule } from '../credit/types';
import type { LinesModule } from '../lines/types';
import type { MediaModule } from '../media/types';
import type { NotificationsModule } from '../notifications/types';
import type { PersonasModule } from '../personas/types';
import type { SessionsModule } from '../sessions/types';

export interface Dependencies {
  contacts: ContactsModule;
  credit: CreditModule;
  lines: LinesModule;
  media: MediaModule;
  notifications: NotificationsModule;
  personas: PersonasModule;
  sessions: SessionsModule;
}
