import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  rows: { flexGrow: 1, gap: theme.spacing.sm },
  footer: {
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingTop: theme.spacing.xl,
  },
}));
