import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditMessage } from '../../../../modules/messages/hooks';
import type { Conversation, Message } from '../../../../modules/messages/types';
import { DiscardConfirmation } from '../../../../navigation/DiscardConfirmation';
import { useDiscardGuard } from '../../../../navigation/useDiscardGuard';
import { ComposerField } from './ComposerField';
import { ComposerHeading } from './ComposerHeading';

interface MessageEditorProps {
  conversation: Conversation;
  message: Message;
  onClose(): void;
}

export function MessageEditor({
  conversation,
  message,
  onClose,
}: MessageEditorProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const editMessage = useEditMessage();
  const [text, setText] = useState(message.text);
  const guard = useDiscardGuard(text !== message.text);
  return (
    <ComposerField
      autoFocus
      value={text}
      onChangeText={setText}
      action={{
        icon: Check,
        label: t('common:save'),
        disabled:
          editMessage.isPending || (message.kind === 'text' && !text.trim()),
        onPress: () =>
          editMessage.mutate(
            { messageId: message.id, text },
            { onSuccess: onClose },
          ),
      }}
    >
      <ComposerHeading
        icon={Pencil}
        title={t('editing.title')}
        text={t(
          conversation.transport === 'plain'
            ? 'editing.plain'
            : 'editing.encrypted',
        )}
        onCancel={onClose}
      />
      <DiscardConfirmation guard={guard} />
    </ComposerField>
  );
}
