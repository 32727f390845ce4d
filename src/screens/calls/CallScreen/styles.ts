import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colours, radii, spacing }) => ({
  fill: { flex: 1 },
  centred: { alignItems: 'center', gap: spacing.xs },
  topBar: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  topBarSide: { width: 48 },
  persona: { flex: 1, alignItems: 'center' },
  personaPill: {
    maxWidth: '100%',
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colours.accent.fill,
  },
  personaName: { maxWidth: '100%' },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  halo: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: radii.pill,
    backgroundColor: colours.call.halo,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  footer: { minHeight: 104, justifyContent: 'center', gap: spacing.sm },
  capsule: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    padding: 12,
    borderRadius: radii.pill,
    backgroundColor: colours.call.capsule,
  },
  answerRow: { flexDirection: 'row', justifyContent: 'space-around' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
