import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice, Text } from '../../../../components';
import type { Message } from '../../../../modules/messages/types';
import { createStyles } from '../../../../theme';
import { describeMessage } from '../../formatting';
import { useFormatContext } from '../../hooks/useFormatContext';
import { SendFailure } from './SendFailure';

export function NoticeRow({ message }: { message: Message }): ReactElement {
  const context = useFormatContext();
  const styles = useStyles();
  const { id, notice, status, failureCode } = message;
  const text = describeMessage(message, context);
  return (
    <View style={styles.row}>
      {notice?.type === 'keyChanged' ? (
        <Notice tone="warning" icon={ShieldAlert} message={text} />
      ) : (
        <Text variant="meta" tone="muted" align="center">
          {status === 'sending'
            ? `${text} · ${context.t('status.sending')}`
            : text}
        </Text>
      )}
      {failureCode && <SendFailure messageId={id} failureCode={failureCode} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
}));
