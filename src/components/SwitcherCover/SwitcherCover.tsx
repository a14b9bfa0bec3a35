import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../hooks';
import { isExposed } from '../../lock';
import { Leaf } from '../Leaf';
import { useStyles } from './SwitcherCover.styles';

/** Hides the app from the app switcher while a locked note's text may be on screen. */
export function SwitcherCover(): ReactElement | null {
  const { lock, presence } = useApp();
  const styles = useStyles();
  const isAway = useStore(presence) !== 'active';
  const hasSecrets = useStore(lock, isExposed);
  if (!isAway || !hasSecrets) return null;
  return (
    <View testID="switcher-cover" style={styles.cover}>
      <Leaf />
    </View>
  );
}
