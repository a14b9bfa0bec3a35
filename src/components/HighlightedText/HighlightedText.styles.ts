import { themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  mark: { color: colors.ink, backgroundColor: colors.mark },
  current: { color: colors.onAccent, backgroundColor: colors.accent },
}));
