import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  listContent: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
