import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContextMenu } from '../../../../components';
import type { ContextMenuItem } from '../../../../components';
import type { AnchoredMenuProps } from '../../../../hooks';
import { useMarkConversationRead } from '../../../../modules/messages/hooks';
import type { ConversationSummary } from '../../../../modules/messages/types';
import { DeletionConfirmation } from '../../components/DeletionConfirmation';
import { useMemberActions } from '../../hooks/useMemberActions';

interface ConversationMenuProps extends AnchoredMenuProps {
  conversation: ConversationSummary;
  onSelect?(conversationId: string): void;
}

function BaseMenu({
  conversation,
  memberActions = [],
  onSelect,
  ...menuProps
}: ConversationMenuProps & {
  memberActions?: ContextMenuItem[];
}): ReactElement {
  const { t } = useTranslation('messages');
  const markRead = useMarkConversationRead(conversation.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const items: ContextMenuItem[] = [];
  if (conversation.unreadCount > 0) {
    items.push({
      icon: CheckCheck,
      label: t('list.markRead'),
      onPress: () => markRead.mutate(),
    });
  }
  if (onSelect) {
    items.push({
      icon: CircleCheck,
      label: t('list.select'),
      onPress: () => onSelect(conversation.id),
    });
  }
  items.push(...memberActions, {
    icon: Trash,
    label: t('deletion.action'),
    destructive: true,
    onPress: () => setIsConfirmingDeletion(true),
  });

  return (
    <>
      <ContextMenu {...menuProps} items={items} />
      <DeletionConfirmation
        conversation={conversation}
        visible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}

function DirectConversationMenu(props: ConversationMenuProps): ReactElement {
  const { conversation } = props;
  const { actions, confirmations } = useMemberActions(
    conversation,
    conversation.members[0],
  );
  return (
    <>
      <BaseMenu {...props} memberActions={actions} />
      {confirmations}
    </>
  );
}

/** Lets the user block a sender or delete a conversation without reading it. */
export function ConversationMenu(props: ConversationMenuProps): ReactElement {
  return props.conversation.isGroup ? (
    <BaseMenu {...props} />
  ) : (
    <DirectConversationMenu {...props} />
  );
}
