import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../../../components';
import { useAcceptConversation } from '../../../../modules/messages/hooks';
import type { Conversation } from '../../../../modules/messages/types';
import { createStyles } from '../../../../theme';

interface AcceptBarProps {
  conversation: Conversation;
}

export function AcceptBar({
  conversation,
}: AcceptBarProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const acceptConversation = useAcceptConversation(conversation.id);
  if (conversation.isAccepted || conversation.closedReason) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Text variant="label" tone="muted" style={styles.message}>
        {t('request.message')}
      </Text>
      <Button
        label={t('request.accept')}
        loading={acceptConversation.isPending}
        onPress={() => acceptConversation.mutate()}
      />
    </View>
  );
}

const useStyles = createStyles(theme => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colours.border.subtle,
    borderRadius: theme.radii.panel,
  },
  message: { flex: 1 },
}));
