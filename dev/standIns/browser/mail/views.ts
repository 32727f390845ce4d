import type { MailViews } from '../../../../src/services/device/mailViews';
import { MailEditorView, MailReaderView } from './MailFrames';

export const browserMailViews: MailViews = { MailEditorView, MailReaderView };
