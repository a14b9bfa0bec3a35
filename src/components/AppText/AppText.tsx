import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme, type ColorName, type TextKind } from '../../theme';
import { styles } from './AppText.styles';

export interface AppTextProps extends TextProps {
  kind?: TextKind;
  color?: ColorName;
  isCentered?: boolean;
  /** Takes the rest of its row, and wraps or shortens to fit. */
  fills?: boolean;
}

export function AppText({
  kind = 'body',
  color = 'ink',
  isCentered,
  fills,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles[kind],
        { color: colors[color] },
        isCentered && styles.centered,
        fills && styles.filling,
        style,
      ]}
    />
  );
}
