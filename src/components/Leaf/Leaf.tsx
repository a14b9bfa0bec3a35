import type { ReactElement } from 'react';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const SIZE = 144;

const SWAY: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ rotate: '-3deg' }] },
    to: { transform: [{ rotate: '3deg' }] },
  },
  animationDuration: 2800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** The leaf whose veins are a waveform, as in assets/leaf.svg. */
export function Leaf(): ReactElement {
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  return (
    <Animated.View aria-hidden style={!isStill && SWAY}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 120 120">
        <G
          transform="rotate(-40 60 60)"
          stroke={colors.accent}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d="M-1 60H10C28 22 84 22 120 60C84 98 28 98 10 60"
            fill={colors.accentWash}
            strokeWidth={2.4}
          />
          <Path
            d="M27 52v16M40 45v30M53 50v20M66 40v40M79 47v26M91 53v14M103 58v4"
            strokeWidth={4}
          />
        </G>
      </Svg>
    </Animated.View>
  );
}
