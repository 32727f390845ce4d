import type { MailViews } from '../../device/mailViews';
import { MailEditorView } from './MailEditorView';
import { MailReaderView } from './MailReaderView';

export const nativeMailViews: MailViews = { MailEditorView, MailReaderView };
