import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  bar: { padding: 6, paddingRight: 10 },
  track: { flex: 1 },
});
