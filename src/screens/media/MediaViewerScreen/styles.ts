import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colours, radii, spacing }) => ({
  screen: { flex: 1, backgroundColor: colours.call.capsule },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  titles: { flex: 1, paddingStart: spacing.xs },
  subtitle: { color: colours.call.mutedText },
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.menu,
    backgroundColor: colours.call.control,
  },
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  message: { padding: spacing.xl },
}));
