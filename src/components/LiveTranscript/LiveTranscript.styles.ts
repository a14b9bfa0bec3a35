import { StyleSheet } from 'react-native';
import { GAP } from '../../theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: GAP.xl, paddingVertical: GAP.lg },
});
