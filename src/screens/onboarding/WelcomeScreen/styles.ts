import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.sm,
    gap: theme.spacing.sm,
  },
  wordmark: { alignItems: 'center', paddingTop: theme.spacing.lg },
  statement: { gap: theme.spacing.sm, marginBottom: theme.spacing.md },
  notice: { flexGrow: 1, justifyContent: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: theme.spacing.lg,
  },
  link: { minHeight: theme.sizes.target, justifyContent: 'center' },
  linkLabel: { textDecorationLine: 'underline' },
}));
