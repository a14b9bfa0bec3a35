import { StyleSheet } from 'react-native';
import { GAP, ROW, TOUCH } from '../../theme';

export const styles = StyleSheet.create({
  header: { ...ROW, paddingTop: GAP.md, paddingBottom: GAP.sm },
  tab: { paddingLeft: GAP.lg, paddingRight: GAP.sm },
  page: { paddingHorizontal: GAP.sm },
  capture: { paddingHorizontal: GAP.lg },
  titleArea: { flex: 1, minWidth: 80, minHeight: TOUCH, justifyContent: 'center' },
  title: { paddingLeft: GAP.xs },
  notice: { position: 'absolute', left: 0, right: GAP.sm, bottom: 0 },
});
