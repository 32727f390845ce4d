import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  listContent: { padding: spacing.md, paddingTop: spacing.sm },
  card: {
    gap: spacing.sm,
    paddingVertical: 12,
    paddingLeft: 15,
    paddingRight: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  action: { width: 48, alignItems: 'center' },
  endPadding: { paddingRight: 12 },
}));
