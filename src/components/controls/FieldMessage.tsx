import type { ReactElement } from 'react';
import { createStyles } from '../../theme';
import { Text } from '../primitives/Text';

export interface FieldMessageProps {
  /** Replaces `hint` while set. */
  error?: string;
  hint?: string;
}

export function FieldMessage({
  error,
  hint,
}: FieldMessageProps): ReactElement | null {
  const styles = useStyles();
  if (!error && !hint) {
    return null;
  }
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="label"
      tone={error ? 'danger' : 'muted'}
      style={styles.message}
    >
      {error || hint}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  message: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
}));
