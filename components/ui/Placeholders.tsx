import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { CARD } from './Card';

/** Most loads end sooner than this, and a shimmer would only flash. */
const PATIENCE_MS = 250;

function ShimmeringCards(): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true)), [opacity]);
  const shimmer = useAnimatedStyle(() => ({ opacity: opacity.get(), gap: 12 }));
  return (
    <Animated.View aria-hidden style={shimmer}>
      {[0, 1, 2].map((index) => (
        <View key={index} className={CARD}>
          <View className="h-5 w-1/2 rounded-full bg-line" />
          <View className="h-10 rounded-[14px] bg-field" />
        </View>
      ))}
    </Animated.View>
  );
}

/** Stands in the place of what is slow to load. */
export function Placeholders(): ReactElement | null {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow ? <ShimmeringCards /> : null;
}
