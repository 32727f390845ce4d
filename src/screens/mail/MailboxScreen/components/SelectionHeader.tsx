import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import MailIcon from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconButton } from '../../../../components';
import type { Selection } from '../../../../hooks';
import {
  useDeleteMails,
  useSetMailsRead,
} from '../../../../modules/mail/hooks';
import type { Mail } from '../../../../modules/mail/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import { DeleteConfirmation } from '../../components/DeleteConfirmation';
import { useMoveWithUndo } from '../../hooks/useMoveWithUndo';

export function SelectionHeader({
  selection: { items: mails, clearSelection },
}: {
  selection: Selection<Mail>;
}): ReactElement {
  const { t } = useTranslation('mail');
  const persona = useActivePersona();
  const moveWithUndo = useMoveWithUndo();
  const setMailsRead = useSetMailsRead();
  const deleteMails = useDeleteMails();
  const [isConfirming, setIsConfirming] = useState(false);
  const mailIds = mails.map(mail => mail.id);
  const hasUnread = mails.some(mail => !mail.isRead);
  const areTrashed = mails.every(mail => mail.folder === 'trash');
  const areRestorable =
    areTrashed || mails.every(mail => mail.folder === 'blocked');

  function moveSelection(target: 'origin' | 'trash'): void {
    moveWithUndo(mails, target);
    clearSelection();
  }

  function toggleRead(): void {
    setMailsRead.mutate({ mailIds, isRead: hasUnread });
    clearSelection();
  }

  return (
    <>
      <Header
        title={t('mailbox.selected', { count: mails.length })}
        subtitle={persona.name}
        onBack={clearSelection}
        actions={
          <>
            {areRestorable ? (
              <IconButton
                icon={ArchiveRestore}
                label={t('actions.restore')}
                onPress={() => moveSelection('origin')}
              />
            ) : (
              <IconButton
                icon={hasUnread ? MailOpen : MailIcon}
                label={t(hasUnread ? 'actions.markRead' : 'actions.markUnread')}
                onPress={toggleRead}
              />
            )}
            <IconButton
              icon={Trash}
              label={t(areTrashed ? 'actions.deleteForever' : 'actions.trash')}
              onPress={() =>
                areTrashed ? setIsConfirming(true) : moveSelection('trash')
              }
            />
          </>
        }
      />
      <DeleteConfirmation
        visible={isConfirming}
        title={t('deletion.title', { count: mails.length })}
        onConfirm={() => deleteMails.mutate(mailIds)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
