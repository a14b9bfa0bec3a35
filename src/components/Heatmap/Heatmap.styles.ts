import { StyleSheet } from 'react-native';
import { GAP } from '../../theme';

export const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between', paddingTop: GAP.xs },
  swatch: { width: 11, height: 11, borderRadius: 3 },
});
