import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  bar: {
    paddingTop: GAP.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
}));
