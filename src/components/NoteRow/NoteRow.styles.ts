import { CORNER, GAP, ROW, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  row: {
    paddingHorizontal: GAP.xl,
    paddingVertical: GAP.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  line: { ...ROW, gap: 6 },
  details: { flexWrap: 'wrap', minHeight: 20, marginTop: GAP.xs },
  label: { flexShrink: 1, maxWidth: 130 },
  tag: {
    overflow: 'hidden',
    paddingHorizontal: GAP.sm,
    paddingVertical: GAP.hair,
    borderRadius: CORNER.tag,
    backgroundColor: colors.well,
  },
  figures: { marginLeft: 'auto' },
}));
