import { CORNER, GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  card: {
    alignSelf: 'center',
    flexShrink: 1,
    width: '88%',
    maxWidth: 380,
    marginVertical: 'auto',
    borderRadius: CORNER.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 8px 32px ${colors.shadow}`,
  },
  content: { gap: GAP.md, padding: GAP.xl },
}));
