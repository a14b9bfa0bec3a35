import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { GAP } from '../../theme';
import { styles } from './Stack.styles';

interface StackProps extends ViewProps {
  /** Side by side and centered on one line, rather than one above another. */
  isRow?: boolean;
  wraps?: boolean;
  fills?: boolean;
  gap?: keyof typeof GAP;
}

/** Lays out its children with a gap from the spacing scale. */
export function Stack({ isRow, wraps, fills, gap, style, ...props }: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        isRow && styles.row,
        wraps && styles.wrapping,
        fills && styles.filling,
        gap && { gap: GAP[gap] },
        style,
      ]}
    />
  );
}
