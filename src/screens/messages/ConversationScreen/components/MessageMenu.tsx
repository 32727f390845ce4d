import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, ContextMenu } from '../../../../components';
import type { ContextMenuItem } from '../../../../components';
import { useCopyText } from '../../../../hooks';
import {
  useDeleteMessage,
  useSetReaction,
} from '../../../../modules/messages/hooks';
import type {
  Conversation,
  TimelineMessage,
} from '../../../../modules/messages/types';
import { getMessagePermissions } from '../getMessagePermissions';
import { ReactionPicker } from './ReactionPicker';

export interface MessageSelection {
  message: TimelineMessage;
  anchor: { x: number; y: number };
  /** The selection outlives the menu, for the action that was chosen in it. */
  isMenuOpen: boolean;
}

interface MessageMenuProps {
  conversation: Conversation;
  selection: MessageSelection;
  onClose(): void;
  onReply(): void;
  onEdit(): void;
}

export function MessageMenu({
  conversation,
  selection: { message, anchor, isMenuOpen },
  onClose,
  onReply,
  onEdit,
}: MessageMenuProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const copyText = useCopyText();
  const setReaction = useSetReaction();
  const deleteMessage = useDeleteMessage();
  const [deletion, setDeletion] = useState({
    isConfirming: false,
    isForEveryone: false,
  });
  const { isForEveryone } = deletion;
  const { canRespond, canEdit, canDeleteForEveryone } = getMessagePermissions(
    conversation,
    message,
  );
  const isPlainOwnMessage =
    conversation.transport === 'plain' && message.isOutgoing;
  const localMessageKey = isPlainOwnMessage
    ? 'messageDeletion.plainMessage'
    : 'messageDeletion.localMessage';

  const items: (ContextMenuItem | false)[] = [
    canRespond && { icon: Reply, label: t('menu.reply'), onPress: onReply },
    message.text !== '' && {
      icon: Copy,
      label: t('common:copy'),
      onPress: () => copyText(message.text),
    },
    canEdit && { icon: Pencil, label: t('common:edit'), onPress: onEdit },
    {
      icon: Trash,
      label: t('menu.deleteForMe'),
      destructive: true,
      onPress: () => setDeletion({ isConfirming: true, isForEveryone: false }),
    },
    canDeleteForEveryone && {
      icon: Trash,
      label: t('menu.deleteForEveryone'),
      destructive: true,
      onPress: () => setDeletion({ isConfirming: true, isForEveryone: true }),
    },
  ];

  function chooseReaction(emoji: string | null): void {
    onClose();
    setReaction.mutate({ messageId: message.id, emoji });
  }

  return (
    <>
      <ContextMenu
        visible={isMenuOpen}
        anchor={anchor}
        header={
          canRespond && (
            <ReactionPicker
              value={message.reactions.find(({ isOwn }) => isOwn)?.emoji}
              onChange={chooseReaction}
            />
          )
        }
        items={items.filter(item => item !== false)}
        onClose={onClose}
      />
      <ConfirmationSheet
        visible={deletion.isConfirming}
        icon={Trash}
        title={t(
          isForEveryone
            ? 'messageDeletion.everyoneTitle'
            : 'messageDeletion.localTitle',
        )}
        message={t(
          isForEveryone ? 'messageDeletion.everyoneMessage' : localMessageKey,
        )}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={() =>
          deleteMessage.mutate({ messageId: message.id, isForEveryone })
        }
        onClose={() => setDeletion({ isConfirming: false, isForEveryone })}
      />
    </>
  );
}
