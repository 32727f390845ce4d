import { createStyles } from '../../theme';

export const useFieldStyles = createStyles(({ colours, sizes, spacing }) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    borderColor: colours.border.subtle,
    backgroundColor: colours.background.surface,
  },
  focused: { borderColor: colours.text.accent },
  invalid: { borderColor: colours.text.danger },
}));
