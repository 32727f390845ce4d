import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colours.background.ground,
  },
}));
