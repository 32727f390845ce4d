import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  filters: { gap: theme.spacing.md, marginBottom: theme.spacing.md },
}));
