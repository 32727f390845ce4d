import { createStyles } from '../../../theme';

export const useStyles = createStyles(
  ({ colours, sizes, spacing, typography }) => ({
    display: { flexGrow: 1, justifyContent: 'center' },
    input: {
      minHeight: sizes.control,
      padding: 0,
      color: colours.text.primary,
      fontFamily: typography.heading1.fontFamily,
      fontSize: typography.heading1.fontSize,
      fontVariant: ['tabular-nums'],
      textAlign: 'center',
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    // As high as a suggestion, so that the keys never move.
    caption: {
      minHeight: sizes.target,
      alignItems: 'center',
      justifyContent: 'center',
    },
    actions: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: spacing.lg,
      marginTop: spacing.md,
    },
  }),
);
