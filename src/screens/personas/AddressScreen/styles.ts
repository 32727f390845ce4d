import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  rows: { gap: theme.spacing.sm },
}));
