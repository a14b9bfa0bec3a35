import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow, type OptionRowProps } from '../OptionRow';
import { useStyles } from './SwitchRow.styles';

/** The whole row is the switch. */
export function SwitchRow({ isOn, ...props }: OptionRowProps & { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return <OptionRow {...props} role="switch" aria-checked={isOn} trailing={toggle} />;
}
