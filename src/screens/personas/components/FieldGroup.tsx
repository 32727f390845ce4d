import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../../theme';

/** Stacks fields or cards at the standard distance. */
export function FieldGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyles(theme => ({
  group: { gap: theme.spacing.md },
}));
