import type { MediaModule } from '../media/types';
import type { MessagesModule } from '../messages/types';

/** The module only registers handlers; screens reach plain texts through the messages module. */
export type TextsModule = Record<string, never>;

export interface TextsDependencies {
  media: MediaModule;
  messages: MessagesModule;
}
