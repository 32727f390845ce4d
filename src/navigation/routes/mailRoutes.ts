import type { DraftSource } from '../../modules/mail/types';
import { MailComposerScreen } from '../../screens/mail/MailComposerScreen';
import { MailReaderScreen } from '../../screens/mail/MailReaderScreen';

export type MailParamList = {
  MailComposer: { source: DraftSource };
  MailReader: { mailId: string };
};

export const mailScreens = {
  MailComposer: MailComposerScreen,
  MailReader: MailReaderScreen,
};
