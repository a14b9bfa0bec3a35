import { CENTERED, CORNER, GAP, ROW, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  button: {
    ...ROW,
    ...CENTERED,
    gap: GAP.sm,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
    borderRadius: CORNER.field,
  },
  label: { flexShrink: 1 },
  solid: { backgroundColor: colors.accent },
  wash: { backgroundColor: colors.accentWash },
  plain: { backgroundColor: colors.well },
  danger: { backgroundColor: colors.well },
  link: { paddingHorizontal: GAP.sm, paddingVertical: 0 },
}));
