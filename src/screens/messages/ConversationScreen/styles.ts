import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  timeline: { flex: 1 },
  latestButton: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 12,
  },
}));
