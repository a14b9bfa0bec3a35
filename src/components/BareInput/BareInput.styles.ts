import { themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  // The caret shows where the focus is.
  input: { minWidth: 0, padding: 0, color: colors.ink, outlineStyle: 'solid', outlineWidth: 0 },
}));
