import CheckCheck from 'lucide-react-native/icons/check-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, Header, IconButton } from '../../../../components';
import type { Selection } from '../../../../hooks';
import { useConversationBatch } from '../../../../modules/messages/hooks';
import type { ConversationSummary } from '../../../../modules/messages/types';
import { useActivePersona } from '../../../../modules/personas/hooks';

export function SelectionHeader({
  selection: { items, clearSelection },
}: {
  selection: Selection<ConversationSummary>;
}): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const persona = useActivePersona();
  const markRead = useConversationBatch('markConversationRead');
  const deleteConversations = useConversationBatch('deleteConversation');
  const [isConfirming, setIsConfirming] = useState(false);
  const count = items.length;

  function applyToSelection(mutate: (conversationIds: string[]) => void): void {
    mutate(items.map(({ id }) => id));
    clearSelection();
  }

  return (
    <>
      <Header
        title={t('list.selected', { count })}
        subtitle={persona.name}
        onBack={clearSelection}
        actions={
          <>
            <IconButton
              icon={CheckCheck}
              label={t('list.markRead')}
              onPress={() => applyToSelection(markRead.mutate)}
            />
            <IconButton
              icon={Trash}
              label={t('list.deleteSelected')}
              onPress={() => setIsConfirming(true)}
            />
          </>
        }
      />
      <ConfirmationSheet
        visible={isConfirming}
        icon={Trash}
        title={t('list.deleteTitle', { count })}
        message={t('list.deleteMessage')}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={() => applyToSelection(deleteConversations.mutate)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
