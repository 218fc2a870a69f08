import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { SHADOWS } from '@/constants/palette';
import { turnArrow, type WayToCar } from '@/domain/direction';
import { usePalette } from '@/hooks/usePalette';
import { clamp } from '@/utils/clamp';
import { formatDistance } from '@/utils/format';

/** What the title, the notice, the spot and the footer take. */
const HEIGHT_FOR_THE_REST = 410;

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

/** One large ring around the distance, with an arrow running round it when there is a way to point and a compass. */
export function DirectionRing({ way, heading }: { way: WayToCar | null; heading: number | null }): ReactElement {
  const across = clamp(useWindowDimensions().height - HEIGHT_FOR_THE_REST, 216, 288);
  return (
    <View
      style={[SHADOWS.raised, { width: across, height: across }]}
      className="items-center justify-center rounded-full border-[8px] border-gold bg-card"
    >
      {way?.kind === 'pointed' && heading !== null && <Arrow bearing={way.bearing} heading={heading} />}
      {way?.kind === 'near' && <Icon name="car-sport" size={40} />}
      <Txt testID="distance" size="figure" heavy>
        {way ? formatDistance(way.metres) : '—'}
      </Txt>
      <Txt size="small" tone="muted">
        {way?.kind === 'within' ? '以内のどこか' : '直線距離'}
      </Txt>
    </View>
  );
}
