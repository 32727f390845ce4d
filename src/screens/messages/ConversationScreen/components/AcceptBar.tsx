import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../../../components';
import {
  useAcceptConversation,
  useFirstMessage,
} from '../../../../modules/messages/hooks';
import type { Conversation } from '../../../../modules/messages/types';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../../theme';
import { BlockConfirmation } from '../../../contacts/components/BlockConfirmation';

interface AcceptBarProps {
  conversation: Conversation;
}

/** Asks about whoever started the conversation. */
export function AcceptBar({
  conversation,
}: AcceptBarProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { id, isAccepted, isGroup, closedReason, transport } = conversation;
  const acceptConversation = useAcceptConversation(id);
  const firstMessage = useFirstMessage(id).data;
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  if (
    isAccepted ||
    closedReason ||
    !firstMessage ||
    (firstMessage.isOutgoing && !isGroup)
  ) {
    return null;
  }
  const isPlain = transport === 'plain';
  const encryptedMessageKey = isGroup
    ? 'request.groupMessage'
    : 'request.message';
  return (
    <View style={styles.bar}>
      <Text
        variant="label"
        tone="muted"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t(isPlain ? 'request.plainMessage' : encryptedMessageKey)}
      </Text>
      <View style={styles.buttons}>
        {!firstMessage.isOutgoing && (
          <Button
            variant="secondary"
            label={t('request.block')}
            style={styles.button}
            onPress={() => setIsConfirmingBlock(true)}
          />
        )}
        <Button
          label={t('request.accept')}
          loading={acceptConversation.isPending}
          style={styles.button}
          onPress={() => acceptConversation.mutate()}
        />
      </View>
      <BlockConfirmation
        visible={isConfirmingBlock}
        party={firstMessage.sender}
        lineId={isPlain ? null : firstMessage.authorId}
        onClose={() => setIsConfirmingBlock(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  bar: {
    gap: 12,
    padding: 12,
    borderWidth: 1,
    borderColor: colours.border.subtle,
    borderRadius: radii.panel,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
}));
