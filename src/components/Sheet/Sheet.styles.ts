import { CORNER, GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  shrinking: { flexShrink: 1 },
  sheet: {
    borderTopWidth: 0,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: CORNER.round,
    backgroundColor: colors.rule,
  },
  header: { paddingLeft: GAP.lg, paddingRight: GAP.sm },
}));
