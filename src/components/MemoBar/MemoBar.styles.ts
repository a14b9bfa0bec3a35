import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ bar: { padding: 6 }, track: { flex: 1 } });
