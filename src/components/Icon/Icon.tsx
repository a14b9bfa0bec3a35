import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ICONS, useTheme, type ColorName, type IconName } from '../../theme';

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** For an icon that says something that no text beside it does. */
  label?: string;
}

export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'ink',
  isFilled,
  label,
}: IconProps): ReactElement {
  const ink = useTheme().colors[color];
  const Glyph = ICONS[name];
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Glyph size={size} color={ink} fill={isFilled ? ink : 'none'} strokeWidth={1.8} />
    </View>
  );
});
