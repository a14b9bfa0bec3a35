import { StyleSheet } from 'react-native';
import { GAP } from '../../theme';

export const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: GAP.lg, paddingVertical: GAP.xs },
});
