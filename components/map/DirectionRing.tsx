import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { SHADOWS } from '@/constants/palette';
import { turnArrow } from '@/domain/direction';
import { usePalette } from '@/hooks/usePalette';

interface Pointing {
  bearing: number;
  heading: number;
}

function Arrow({ bearing, heading }: Pointing): ReactElement {
  const palette = usePalette();
  const target = useRef(0);
  const angle = useSharedValue(0);
  useEffect(() => {
    target.current = turnArrow(target.current, bearing, heading);
    angle.set(withTiming(target.current, { duration: 700 }));
  }, [angle, bearing, heading]);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return (
    <Animated.View role="img" aria-label="車の方向を指す矢印" style={[StyleSheet.absoluteFill, turned]}>
      <Svg viewBox="0 0 100 100" width="100%" height="100%">
        <Path
          d="M50 2 61 21 50 17 39 21Z"
          fill={palette.action}
          stroke={palette.action}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

/** One large ring around one figure, with an arrow running round it when there is a way to point. */
export function DirectionRing({
  pointing,
  children,
}: {
  pointing: Pointing | null;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      style={SHADOWS.raised}
      className="h-68 w-68 items-center justify-center rounded-full border-[8px] border-gold bg-card"
    >
      {pointing && <Arrow {...pointing} />}
      {children}
    </View>
  );
}
