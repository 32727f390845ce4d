import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  sections: { gap: spacing.md },
  card: { padding: spacing.md, gap: spacing.md },
}));
