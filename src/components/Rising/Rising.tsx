import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { GAP } from '../../theme';

const RISE: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateY: GAP.sm }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 140,
  animationTimingFunction: 'ease-out',
};

/** A view that settles into place as it appears. */
export function Rising({ style, ...props }: ViewProps): ReactElement {
  const isStill = useReducedMotion();
  return <Animated.View {...props} style={[style, !isStill && RISE]} />;
}
