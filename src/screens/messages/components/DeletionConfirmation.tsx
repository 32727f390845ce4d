import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components';
import { useDeleteConversation } from '../../../modules/messages/hooks';
import type { Conversation } from '../../../modules/messages/types';
import { canLeaveGroup } from './LeaveConfirmation';

interface DeletionConfirmationProps {
  conversation: Conversation;
  visible: boolean;
  onClose(): void;
  onDeleted?(): void;
}

export function DeletionConfirmation({
  conversation,
  onDeleted,
  ...overlayProps
}: DeletionConfirmationProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const deleteConversation = useDeleteConversation(conversation.id);
  const staysInGroup = canLeaveGroup(conversation);
  return (
    <ConfirmationSheet
      {...overlayProps}
      icon={Trash}
      title={t('deletion.title')}
      message={t(staysInGroup ? 'deletion.groupMessage' : 'deletion.message')}
      confirmLabel={t('common:delete')}
      destructive
      onConfirm={() =>
        deleteConversation.mutate(undefined, { onSuccess: onDeleted })
      }
    />
  );
}
