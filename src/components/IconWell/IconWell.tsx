import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CENTERED, CORNER, useTheme, type ColorName } from '../../theme';
import { Icon, type IconProps } from '../Icon';

const TONES = {
  wash: ['accentWash', 'accent'],
  solid: ['accent', 'onAccent'],
  plain: ['well', 'ink'],
  faint: ['well', 'inkFaint'],
  danger: ['well', 'danger'],
  live: ['liveWash', 'live'],
} satisfies Record<string, [ground: ColorName, ink: ColorName]>;

export interface IconWellProps extends Pick<IconProps, 'name' | 'size' | 'isFilled'> {
  tone?: keyof typeof TONES;
}

export function IconWell({ size = 34, tone = 'wash', ...icon }: IconWellProps): ReactElement {
  const [ground, ink] = TONES[tone];
  const backgroundColor = useTheme().colors[ground];
  return (
    <View
      style={{
        ...CENTERED,
        width: size,
        height: size,
        borderRadius: CORNER.round,
        backgroundColor,
      }}
    >
      <Icon {...icon} color={ink} size={Math.round(8 + size * 0.28)} />
    </View>
  );
}
