import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppError } from '../../../../../common/errors';
import { Chip, Notice } from '../../../../components';
import {
  useIsBlocked,
  useUnblockParty,
} from '../../../../modules/contacts/hooks';
import type {
  Conversation,
  Message,
  MessageCursor,
} from '../../../../modules/messages/types';
import { getErrorMessage } from '../../../../utils';
import { LinkSheet } from '../../../mail/MailReaderScreen/components/LinkSheet';
import { ChargeBanner, useIsTextingUnavailable } from '../../../texts';
import { useStyles } from '../styles';
import { AcceptBar } from './AcceptBar';
import { ClosedNotice } from './ClosedNotice';
import { Composer } from './Composer';
import { MessageEditor } from './MessageEditor';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import type { MessageSelection } from './MessageMenu';
import type { MessageRowHandlers } from './MessageRow';

interface ConversationBodyProps {
  conversation: Conversation;
  target?: MessageCursor;
  onTargetChange(target?: MessageCursor): void;
}

export function ConversationBody({
  conversation,
  target,
  onTargetChange,
}: ConversationBodyProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { personaId, isGroup, members } = conversation;
  const party = members[0]?.party ?? '';
  const isBlocked = useIsBlocked(personaId, party) && !isGroup;
  const isTextingUnavailable = useIsTextingUnavailable(conversation);
  const unblockParty = useUnblockParty(personaId);
  const [selection, setSelection] = useState<MessageSelection | null>(null);
  const [quotedMessageId, setQuotedMessageId] = useState<string>();
  const [editedMessage, setEditedMessage] = useState<Message | null>(null);
  const selectMessage = useCallback<MessageRowHandlers['onSelect']>(
    (message, anchor) => setSelection({ message, anchor, isMenuOpen: true }),
    [],
  );
  const [link, setLink] = useState({ url: '', visible: false });
  const showLink = useCallback(
    (url: string) => setLink({ url, visible: true }),
    [],
  );

  return (
    <>
      {!isTextingUnavailable && <ChargeBanner conversation={conversation} />}
      <View style={styles.timeline}>
        <MessageList
          key={target?.position}
          conversation={conversation}
          target={target}
          onSelect={selectMessage}
          onLinkPress={showLink}
          onShowMessage={onTargetChange}
        />
        {target && (
          <View style={styles.latestButton}>
            <Chip
              icon={ArrowDown}
              label={t('conversation.showLatest')}
              onPress={() => onTargetChange(undefined)}
            />
          </View>
        )}
      </View>
      <View style={styles.footer}>
        {isBlocked ? (
          <Notice
            pinned
            tone="danger"
            message={t('blocked.message')}
            action={{
              label: t('blocked.unblock'),
              onPress: () => unblockParty.mutate(party),
            }}
          />
        ) : (
          <>
            <ClosedNotice conversation={conversation} />
            {isTextingUnavailable && (
              <Notice
                pinned
                tone="warning"
                message={getErrorMessage(new AppError('TEXTING_UNAVAILABLE'))}
              />
            )}
            <AcceptBar conversation={conversation} />
          </>
        )}
        {editedMessage && (
          <MessageEditor
            key={editedMessage.id}
            conversation={conversation}
            message={editedMessage}
            onClose={() => setEditedMessage(null)}
          />
        )}
        <Composer
          conversation={conversation}
          isHidden={isBlocked || isTextingUnavailable || editedMessage !== null}
          quotedMessageId={quotedMessageId}
          onClearQuote={() => setQuotedMessageId(undefined)}
          onSent={() => target && onTargetChange(undefined)}
        />
      </View>
      <LinkSheet
        {...link}
        onClose={() => setLink({ ...link, visible: false })}
      />
      {selection && (
        <MessageMenu
          conversation={conversation}
          selection={selection}
          onClose={() => setSelection({ ...selection, isMenuOpen: false })}
          onReply={() => setQuotedMessageId(selection.message.id)}
          onEdit={() => setEditedMessage(selection.message)}
        />
      )}
    </>
  );
}
