import { themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
}));
