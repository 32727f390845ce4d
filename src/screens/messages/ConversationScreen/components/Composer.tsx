import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '../../../../../common/limits';
import { IconButton, Text } from '../../../../components';
import { useSendText } from '../../../../modules/messages/hooks';
import type { Conversation } from '../../../../modules/messages/types';
import { DiscardConfirmation } from '../../../../navigation/DiscardConfirmation';
import { useDiscardGuard } from '../../../../navigation/useDiscardGuard';
import { createStyles, useTheme } from '../../../../theme';

interface ComposerProps {
  conversation: Conversation;
}

const MIN_HEIGHT = 56;
const MAX_HEIGHT = 120;
const SEND_BUTTON_SIZE = 52;

export function Composer({ conversation }: ComposerProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const theme = useTheme();
  const styles = useStyles();
  const sendText = useSendText(conversation.id);
  const [draft, setDraft] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const textLength = draft.trim().length;
  const excessLength = textLength - MAX_MESSAGE_LENGTH;
  const isClosed = conversation.closedReason !== null;
  const guard = useDiscardGuard(textLength > 0);

  // A closed conversation keeps a draft on screen, so that it can be copied.
  if (isClosed && textLength === 0) {
    return null;
  }

  function sendDraft(): void {
    setDraft('');
    sendText
      .mutateAsync(draft)
      .catch(() => setDraft(typedSince => draft + typedSince));
  }

  return (
    <>
      {excessLength > 0 && (
        <Text variant="label" tone="danger" role="alert">
          {t('composer.tooLong', { count: excessLength })}
        </Text>
      )}
      <View style={styles.row}>
        <View
          style={[styles.pill, isExpanded && styles.expandedPill]}
          onLayout={({ nativeEvent }) =>
            setIsExpanded(Math.round(nativeEvent.layout.height) > MIN_HEIGHT)
          }
        >
          <TextInput
            accessibilityLabel={t('composer.label')}
            placeholder={t('composer.label')}
            placeholderTextColor={theme.colours.text.muted}
            selectionColor={theme.colours.text.accent}
            multiline
            value={draft}
            onChangeText={setDraft}
            style={styles.input}
          />
        </View>
        <View style={styles.sendButton}>
          <IconButton
            icon={SendHorizontal}
            label={t('composer.send')}
            variant="inverse"
            size={SEND_BUTTON_SIZE}
            round
            disabled={isClosed || textLength === 0 || excessLength > 0}
            onPress={sendDraft}
          />
        </View>
        <DiscardConfirmation guard={guard} />
      </View>
    </>
  );
}

const useStyles = createStyles(theme => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  pill: {
    flex: 1,
    borderRadius: MIN_HEIGHT / 2,
    backgroundColor: theme.colours.background.muted,
  },
  expandedPill: { borderRadius: theme.radii.panel },
  input: {
    ...theme.typography.body,
    minHeight: MIN_HEIGHT,
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: 20,
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.md,
    color: theme.colours.text.primary,
  },
  sendButton: {
    height: MIN_HEIGHT,
    justifyContent: 'center',
    marginStart: theme.spacing.sm,
  },
}));
