import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.lg },
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  digits: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 12,
  },
  group: { minWidth: '25%', paddingHorizontal: spacing.xs },
}));
