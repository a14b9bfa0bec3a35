import { StyleSheet } from 'react-native';
import { GAP } from '../../theme';

export const styles = StyleSheet.create({
  controls: { flexDirection: 'row', paddingHorizontal: GAP.lg, paddingVertical: GAP.sm },
  control: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
});
