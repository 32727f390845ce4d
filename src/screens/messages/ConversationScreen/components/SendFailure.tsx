import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppError } from '../../../../../common/errors';
import type { ErrorCode } from '../../../../../common/errors';
import { Text, Touchable } from '../../../../components';
import { useRetryMessage } from '../../../../modules/messages/hooks';
import { createStyles } from '../../../../theme';
import { getErrorMessage } from '../../../../utils';

interface SendFailureProps {
  messageId: string;
  failureCode: ErrorCode;
}

export function SendFailure({
  messageId,
  failureCode,
}: SendFailureProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const retryMessage = useRetryMessage(messageId);
  return (
    <View style={styles.row}>
      <Text variant="meta" tone="danger" align="right" style={styles.reason}>
        {getErrorMessage(new AppError(failureCode))}
      </Text>
      <Touchable
        accessibilityLabel={t('bubble.retry')}
        onPress={() => retryMessage.mutate()}
        style={styles.button}
      >
        <Text variant="labelStrong" tone="danger">
          {t('bubble.retry')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: theme.spacing.sm,
    paddingStart: theme.spacing.xxl,
  },
  reason: { flexShrink: 1 },
  button: {
    minHeight: theme.sizes.target,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colours.danger.tint,
  },
}));
