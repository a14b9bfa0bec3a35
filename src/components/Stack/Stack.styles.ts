import { StyleSheet } from 'react-native';
import { ROW } from '../../theme';

export const styles = StyleSheet.create({
  row: ROW,
  wrapping: { flexWrap: 'wrap' },
  filling: { flex: 1 },
});
