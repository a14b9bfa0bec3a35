import { StyleSheet } from 'react-native';
import { GAP, TEXT_INSETS } from '../../theme';

export const styles = StyleSheet.create({
  content: TEXT_INSETS,
  item: { flexDirection: 'row' },
  todo: { paddingTop: GAP.sm },
  box: { paddingRight: GAP.sm, paddingTop: GAP.hair },
  done: { textDecorationLine: 'line-through' },
});
