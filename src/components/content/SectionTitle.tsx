import type { PropsWithChildren, ReactElement } from 'react';
import { createStyles } from '../../theme';
import { Text } from '../primitives/Text';

export function SectionTitle({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Text role="heading" variant="labelStrong" style={styles.title}>
      {children}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  title: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
}));
