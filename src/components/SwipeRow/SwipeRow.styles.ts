import { CENTERED, GAP, themedStyles } from '../../theme';

export const ACTION_WIDTH = 68;

export const useStyles = themedStyles((colors) => ({
  face: { backgroundColor: colors.paper },
  actions: { flexDirection: 'row', backgroundColor: colors.well },
  action: { ...CENTERED, flex: 1, gap: GAP.xs },
}));
