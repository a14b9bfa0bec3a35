import { StyleSheet } from 'react-native';
import { CENTERED, GAP } from '../../theme';

export const styles = StyleSheet.create({
  area: { ...CENTERED, flexGrow: 1, padding: GAP.lg },
  column: { width: '100%', maxWidth: 300 },
});
