import { StyleSheet } from 'react-native';
import { GAP } from '../../theme';

export const styles = StyleSheet.create({
  readout: { justifyContent: 'space-between', paddingHorizontal: GAP.xl, paddingVertical: GAP.xs },
  alerts: { paddingHorizontal: GAP.lg, paddingBottom: GAP.xs },
  hint: { justifyContent: 'center' },
  resume: { minHeight: 88 },
});
