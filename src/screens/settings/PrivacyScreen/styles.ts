import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  topics: { gap: theme.spacing.sm },
  topic: { padding: theme.spacing.md, gap: theme.spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
}));
