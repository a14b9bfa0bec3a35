import { COVERING, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  host: { flex: 1, overflow: 'hidden', backgroundColor: colors.paper },
  layer: { ...COVERING, justifyContent: 'flex-end' },
  scrim: { ...COVERING, backgroundColor: colors.scrim },
}));
