import { StyleSheet } from 'react-native';
import { GAP } from '../../theme';

export const styles = StyleSheet.create({
  commands: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP.sm,
    paddingHorizontal: GAP.lg,
    paddingTop: GAP.md,
  },
  first: { width: '100%' },
  other: { flexGrow: 1 },
});
