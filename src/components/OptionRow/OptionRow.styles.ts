import { StyleSheet } from 'react-native';
import { CENTERED, GAP, ROW } from '../../theme';

export const styles = StyleSheet.create({
  row: { ...ROW, gap: GAP.md, minHeight: 54, paddingHorizontal: GAP.lg, paddingVertical: GAP.sm },
  dot: { ...CENTERED, width: 34 },
  value: { maxWidth: '40%', textAlign: 'right' },
});
