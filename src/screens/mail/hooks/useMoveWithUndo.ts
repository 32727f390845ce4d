import { useTranslation } from 'react-i18next';
import { useMoveMails } from '../../../modules/mail/hooks';
import type { Mail, MailFolder, MoveTarget } from '../../../modules/mail/types';
import { showActionToast } from '../../../services/toast';

export type MoveWithUndo = (mails: Mail[], target: 'origin' | 'trash') => void;

const UNDO_TARGETS: Record<MailFolder, MoveTarget> = {
  inbox: 'origin',
  sent: 'origin',
  trash: 'trash',
  blocked: 'blocked',
};

export function useMoveWithUndo(): MoveWithUndo {
  const { t } = useTranslation('mail');
  const { mutate } = useMoveMails();

  function undoMove(mails: Mail[]): void {
    for (const folder of new Set(mails.map(mail => mail.folder))) {
      const mailIds = mails
        .filter(mail => mail.folder === folder)
        .map(mail => mail.id);
      mutate({ mailIds, target: UNDO_TARGETS[folder] });
    }
  }

  return (mails, target) => {
    const restoredText = t(
      mails.some(mail => mail.deliveryStatus)
        ? 'toasts.restored'
        : 'toasts.restoredToInbox',
    );
    mutate({ mailIds: mails.map(mail => mail.id), target });
    showActionToast(target === 'trash' ? t('toasts.trashed') : restoredText, {
      label: t('actions.undo'),
      onPress: () => undoMove(mails),
    });
  };
}
