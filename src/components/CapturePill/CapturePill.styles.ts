import { CORNER, GAP, ROW, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  pill: {
    ...ROW,
    position: 'absolute',
    bottom: GAP.lg,
    alignSelf: 'center',
    gap: GAP.md,
    paddingHorizontal: GAP.lg,
    paddingVertical: 6,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
