import { CORNER, GAP, TEXT_STYLES, themedStyles, TOUCH } from '../../theme';

// No line height: iOS sets a one-line input's text too low with one.
const { fontFamily, fontSize } = TEXT_STYLES.body;

export const useStyles = themedStyles((colors) => ({
  well: {
    paddingLeft: GAP.md,
    borderRadius: CORNER.field,
    borderWidth: 1,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  refused: { borderColor: colors.danger },
  input: { flex: 1, minHeight: TOUCH, paddingRight: GAP.md, fontFamily, fontSize },
  afterIcon: { paddingLeft: GAP.sm },
  page: { ...TEXT_STYLES.written, height: 260, paddingVertical: GAP.md, textAlignVertical: 'top' },
}));
