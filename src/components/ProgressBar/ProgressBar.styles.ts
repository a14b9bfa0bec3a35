import { CORNER, GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: CORNER.round, backgroundColor: colors.rule },
  done: { height: GAP.xs, backgroundColor: colors.accent },
}));
