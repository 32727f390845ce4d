import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  rows: { gap: theme.spacing.sm, marginBottom: theme.spacing.xl },
  expiry: { gap: theme.spacing.sm, paddingVertical: theme.spacing.sm },
}));
