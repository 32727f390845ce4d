import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.sm,
    gap: theme.spacing.sm,
  },
  wordmark: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: theme.spacing.xl,
  },
  statement: { gap: theme.spacing.sm, marginBottom: theme.spacing.md },
  link: { minHeight: theme.sizes.target, justifyContent: 'center' },
  linkLabel: { textDecorationLine: 'underline' },
}));
