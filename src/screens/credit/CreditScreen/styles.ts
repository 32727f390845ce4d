import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colours, radii, sizes, spacing }) => ({
  sections: { gap: 12 },
  section: { gap: spacing.sm },
  skeleton: {
    height: 152,
    borderRadius: radii.sheet,
    backgroundColor: colours.background.surface,
  },
  hero: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colours.accent.fill,
  },
  panel: { gap: spacing.md, borderRadius: radii.panel },
  linkPanel: { paddingVertical: spacing.xs, borderRadius: radii.panel },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  link: { minHeight: sizes.control },
  fill: { flex: 1 },
  packs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pack: {
    flexGrow: 1,
    minWidth: 88,
    minHeight: 110,
    alignItems: 'center',
    padding: 12,
  },
  packSkeleton: {
    borderRadius: radii.card,
    backgroundColor: colours.background.surface,
  },
  price: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 32,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colours.accent.tint,
  },
}));
