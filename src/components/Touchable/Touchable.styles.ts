import { StyleSheet } from 'react-native';
import { TOUCH } from '../../theme';

export const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
