import { StyleSheet } from 'react-native';
import { PILL_CLEARANCE } from '../../components';

export const styles = StyleSheet.create({ rows: { flexGrow: 1, paddingBottom: PILL_CLEARANCE } });
