import { StyleSheet } from 'react-native';
import { GAP } from '../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP.sm },
  figure: { flex: 1 },
});
