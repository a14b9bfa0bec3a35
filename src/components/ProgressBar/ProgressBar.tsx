import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from '../../utils';
import { useStyles } from './ProgressBar.styles';

export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.done, { width: `${clamp(fraction, 0, 1) * 100}%` }]} />
    </View>
  );
}
