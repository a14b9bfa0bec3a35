import { StyleSheet } from 'react-native';
import { GAP } from '../../theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP.md, paddingHorizontal: GAP.lg },
});
