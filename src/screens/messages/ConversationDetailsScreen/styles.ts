import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  rows: { gap: spacing.sm },
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  section: { gap: spacing.sm, paddingTop: spacing.md },
}));
