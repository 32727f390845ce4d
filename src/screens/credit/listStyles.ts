import { createStyles } from '../../theme';

export const useListStyles = createStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  hint: { padding: spacing.xs, paddingBottom: 12 },
}));
