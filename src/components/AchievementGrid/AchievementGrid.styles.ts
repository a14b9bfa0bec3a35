import { StyleSheet } from 'react-native';
import { GAP } from '../../theme';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP.lg, marginHorizontal: -GAP.md },
  badge: { width: '25%', alignItems: 'center', gap: GAP.xs, paddingHorizontal: GAP.hair },
  progress: { width: 40 },
});
