import { CORNER, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: CORNER.round, backgroundColor: colors.inkFaint },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: CORNER.round, backgroundColor: colors.card },
}));
