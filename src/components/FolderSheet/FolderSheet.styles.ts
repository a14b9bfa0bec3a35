import { CENTERED, CORNER, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  swatch: { ...CENTERED, borderRadius: CORNER.round },
  chosen: { borderWidth: 2, borderColor: colors.ink },
}));
