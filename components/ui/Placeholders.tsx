import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { CARD } from './Card';

/** Shimmering cards, in the place of what is loading. */
export function Placeholders(): ReactElement {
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
