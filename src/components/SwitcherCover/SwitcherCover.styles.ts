import { CENTERED, COVERING, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  cover: { ...COVERING, ...CENTERED, backgroundColor: colors.paper },
}));
