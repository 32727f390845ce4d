import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  listContent: {
    paddingHorizontal: theme.spacing.md,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.md,
  },
}));
