import { StyleSheet } from 'react-native';
import { TOUCH } from '../../theme';

export const styles = StyleSheet.create({
  // A touch is located within the view that takes it, so the children take none.
  area: { minHeight: TOUCH, justifyContent: 'center', pointerEvents: 'box-only' },
});
