import { StyleSheet } from 'react-native';
import { TEXT_STYLES } from '../../theme';

export const styles = StyleSheet.create({
  ...TEXT_STYLES,
  centered: { textAlign: 'center' },
  filling: { flex: 1 },
});
