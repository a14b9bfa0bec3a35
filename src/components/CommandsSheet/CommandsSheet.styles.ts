import { CORNER, GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  key: {
    minWidth: 32,
    overflow: 'hidden',
    paddingHorizontal: GAP.sm,
    lineHeight: 26,
    borderRadius: CORNER.tag,
    backgroundColor: colors.accentWash,
  },
}));
