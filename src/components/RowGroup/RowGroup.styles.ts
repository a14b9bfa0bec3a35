import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  heading: { paddingHorizontal: GAP.xs, paddingTop: GAP.xs },
  footnote: { paddingHorizontal: GAP.xs },
  ruled: { borderTopWidth: 1, borderColor: colors.rule },
}));
