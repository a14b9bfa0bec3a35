import { StyleSheet } from 'react-native';
import { CORNER, GAP, ROW, TEXT_INSETS, TEXT_STYLES, TOUCH } from '../../theme';

export const styles = StyleSheet.create({
  title: { flexShrink: 0, paddingHorizontal: GAP.xl },
  body: { ...TEXT_STYLES.written, ...TEXT_INSETS, flex: 1, textAlignVertical: 'top' },
  hidden: { display: 'none' },
  collapsed: { maxHeight: 0, overflow: 'hidden' },
  status: { ...ROW, gap: GAP.xs, paddingHorizontal: GAP.xl, paddingVertical: GAP.sm },
  toolbar: { ...ROW, paddingHorizontal: GAP.sm },
  transcribing: { ...ROW, justifyContent: 'space-between', paddingHorizontal: GAP.xl },
  append: { marginLeft: 'auto', borderRadius: CORNER.round },
  matches: { flex: 1, minHeight: 2 * TOUCH },
  replace: { flexGrow: 1, paddingHorizontal: GAP.sm },
});
