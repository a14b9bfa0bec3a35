import { CORNER, GAP, themedStyles, TOUCH } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  callout: { minHeight: TOUCH, paddingHorizontal: GAP.md, borderRadius: CORNER.field },
  good: { backgroundColor: colors.accentWash },
  caution: { backgroundColor: colors.liveWash },
  plain: { backgroundColor: colors.well },
  words: { columnGap: GAP.sm, paddingVertical: GAP.sm },
  text: { flexShrink: 1 },
  buttons: { marginRight: -GAP.sm },
}));
