import { CORNER, GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  card: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  padded: { gap: GAP.sm, paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
}));
