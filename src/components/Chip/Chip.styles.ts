import { CENTERED, CORNER, GAP, ROW, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: 220, flexShrink: 1 },
  pill: {
    ...ROW,
    ...CENTERED,
    gap: 6,
    minHeight: 34,
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  label: { flexShrink: 1 },
}));
