import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import Reply from 'lucide-react-native/icons/reply';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { TextInput } from 'react-native';
import { IconButton } from '../../../../components';
import type { MediaFile } from '../../../../modules/media/types';
import {
  useMessage,
  useSendMessages,
} from '../../../../modules/messages/hooks';
import type {
  Conversation,
  MessageInput,
} from '../../../../modules/messages/types';
import { DiscardConfirmation } from '../../../../navigation/DiscardConfirmation';
import { useDiscardGuard } from '../../../../navigation/useDiscardGuard';
import {
  AttachmentPreviews,
  AttachmentSheet,
  VoiceRecorder,
} from '../../../media';
import { useFallbackConfirmation } from '../../../texts';
import { formatPreview, formatSender } from '../../formatting';
import { useFormatContext } from '../../hooks/useFormatContext';
import { useDraft } from '../hooks/useDraft';
import { ComposerField } from './ComposerField';
import { ComposerHeading } from './ComposerHeading';

interface ComposerProps {
  conversation: Conversation;
  /** Renders nothing, but keeps the draft and its attachments. */
  isHidden: boolean;
  quotedMessageId?: string;
  onClearQuote(): void;
  onSent(): void;
}

export function Composer({
  conversation,
  isHidden,
  quotedMessageId,
  onClearQuote,
  onSent,
}: ComposerProps): ReactElement | null {
  const context = useFormatContext();
  const { t } = context;
  const sendMessages = useSendMessages(conversation);
  const { confirmSend, confirmation } = useFallbackConfirmation(conversation);
  const quoteQuery = useMessage(quotedMessageId);
  const [text, setText] = useDraft(conversation);
  const [files, setFiles] = useState<MediaFile[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isRecording, setIsRecording] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const guard = useDiscardGuard(files.length > 0 && !isHidden);
  const isEmpty = text.trim() === '' && files.length === 0;
  const isClosed = conversation.closedReason !== null;

  useEffect(() => {
    if (quotedMessageId) {
      inputRef.current?.focus();
    }
  }, [quotedMessageId]);

  // A closed conversation keeps a draft on screen, so that it can be copied.
  if (isHidden || (isClosed && isEmpty)) {
    return null;
  }

  function submitInputs(
    [first, ...others]: MessageInput[],
    onError?: () => void,
  ): void {
    onClearQuote();
    sendMessages
      .mutateAsync([{ ...first, quotedMessageId }, ...others])
      .then(onSent, () => onError?.());
  }

  /** Each file is a message of its own, and the text is the first one's caption. */
  function sendDraft(): void {
    const [first, ...others] = files.map(file => ({ fileId: file.id }));
    setText('');
    setFiles([]);
    submitInputs([{ ...first, text }, ...others], () => {
      setText(typedSince => text + typedSince);
      setFiles(addedSince => [...files, ...addedSince]);
    });
  }

  function sendFile(file: MediaFile): void {
    confirmSend({ text: '', files: [file] }, () =>
      submitInputs([{ fileId: file.id }]),
    );
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  const action = isEmpty
    ? {
        icon: Mic,
        label: t('composer.record'),
        onPress: () => setIsRecording(true),
      }
    : {
        icon: SendHorizontal,
        label: t('composer.send'),
        onPress: () => confirmSend({ text, files }, sendDraft),
      };

  return (
    <>
      <AttachmentSheet
        visible={isSheetOpen}
        personaId={conversation.personaId}
        onClose={() => setIsSheetOpen(false)}
        onFiles={added => setFiles(current => [...current, ...added])}
        onGif={sendFile}
        onLocation={location =>
          confirmSend({ text: '', files: [] }, () =>
            submitInputs([{ location }]),
          )
        }
      />
      {isRecording ? (
        <VoiceRecorder
          personaId={conversation.personaId}
          onRecorded={sendFile}
          onClose={() => setIsRecording(false)}
        />
      ) : (
        <ComposerField
          ref={inputRef}
          value={text}
          onChangeText={setText}
          action={{ ...action, disabled: isClosed }}
          leading={
            <IconButton
              icon={Plus}
              label={t('composer.attach')}
              round
              disabled={isClosed}
              onPress={openSheet}
            />
          }
        >
          {quoteQuery.isSuccess && (
            <ComposerHeading
              icon={Reply}
              title={formatSender(quoteQuery.data, context)}
              text={formatPreview(quoteQuery.data, context)}
              onCancel={onClearQuote}
            />
          )}
          <AttachmentPreviews
            files={files}
            onRemove={removed =>
              setFiles(current =>
                current.filter(file => file.id !== removed.id),
              )
            }
          />
        </ComposerField>
      )}
      {confirmation}
      <DiscardConfirmation guard={guard} />
    </>
  );
}
