import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  cards: { gap: theme.spacing.sm + theme.spacing.xs },
}));
