import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  form: { gap: theme.spacing.lg, paddingTop: theme.spacing.md },
  preview: {
    gap: theme.spacing.xs,
    padding: theme.spacing.md,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colours.accent.tint,
  },
}));
