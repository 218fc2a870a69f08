import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { css, cubicBezier, useReducedMotion } from 'react-native-reanimated';

/** A curve that overshoots a little, as a spring does. */
const SPRING = cubicBezier(0.3, 1.5, 0.6, 1);

const MOTIONS = css.create({
  spring: {
    animationName: { from: { transform: [{ scale: 0.85 }] }, to: { transform: [{ scale: 1 }] } },
    animationDuration: 260,
    animationTimingFunction: SPRING,
  },
  slideDown: {
    animationName: { from: { transform: [{ translateY: -120 }] }, to: { transform: [{ translateY: 0 }] } },
    animationDuration: 340,
    animationTimingFunction: SPRING,
  },
});

interface Props {
  motion: keyof typeof MOTIONS;
  style: ViewStyle;
  children: ReactNode;
}

/** Moves its content in when mounted, unless the system is set to reduce motion. */
export function Entrance({ motion, style, children }: Props): ReactElement {
  return <Animated.View style={[style, !useReducedMotion() && MOTIONS[motion]]}>{children}</Animated.View>;
}
