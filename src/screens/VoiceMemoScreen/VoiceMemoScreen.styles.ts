import { StyleSheet } from 'react-native';
import { CENTERED, GAP } from '../../theme';

export const styles = StyleSheet.create({ stage: { ...CENTERED, gap: GAP.xl } });
