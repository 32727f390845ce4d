import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  footer: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.md },
}));
