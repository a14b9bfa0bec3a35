import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER } from '../../theme';

export function Dot({ color, size = 9 }: { color: string; size?: number }): ReactElement {
  return (
    <View
      style={{ width: size, height: size, borderRadius: CORNER.round, backgroundColor: color }}
    />
  );
}
