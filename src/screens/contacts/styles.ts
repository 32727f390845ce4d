import { createStyles } from '../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  rows: { gap: spacing.sm },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  listContent: { padding: spacing.md },
}));
