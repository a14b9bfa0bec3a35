import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useBottomInset } from '../../hooks';
import { GAP } from '../../theme';
import { useStyles } from './BottomBar.styles';

/** A card-colored strip at the foot of a screen that clears the home bar. */
export function BottomBar({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), GAP.md);
  return <View {...props} style={[styles.bar, { paddingBottom }, style]} />;
}
