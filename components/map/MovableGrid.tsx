import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { gridCell, WIDEST_CELL } from '@/domain/viewport';
import { useMapMotion } from '@/hooks/useMapMotion';
import type { MapView } from '@/hooks/useMapView';

import { GridLines, GridMarks, gridOrigin, GridScale } from './Grid';

/** The lines are drawn once, a little larger than the map. A pinch past this halves or doubles their squares. */
const LEAST_LINE_SCALE = 0.8;
/** How much taller than its `room` the map may be. */
const SPARE_HEIGHT = 180;
const CENTRE = { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' } as const;

/** The grid under the driver's fingers. Fills its parent. */
export function MovableGrid({ view }: { view: MapView }): ReactElement {
  const { gesture, motion, onLayout } = useMapMotion(view);
  const origin = gridOrigin(view);
  const cell = gridCell(view.viewport).points;
  const cover = (side: number): number => side / LEAST_LINE_SCALE + WIDEST_CELL;

  const marks = useAnimatedStyle(() => {
    const { x, y, scale } = motion.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const unscaled = useAnimatedStyle(() => ({ transform: [{ scale: 1 / motion.get().scale }] }));
  // The lines repeat, so they move by at most half a square and their edge never comes into view.
  const lines = useAnimatedStyle(() => {
    const { x, y, scale } = motion.get();
    const lineScale = scale / 2 ** Math.floor(Math.log2(scale / LEAST_LINE_SCALE));
    const side = cell * lineScale;
    const wrap = (shift: number, from: number): number => {
      const whole = shift + (scale - lineScale) * from;
      return whole - Math.round(whole / side) * side;
    };
    return { transform: [{ translateX: wrap(x, origin.x) }, { translateY: wrap(y, origin.y) }, { scale: lineScale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="grid-map"
        collapsable={false}
        onLayout={onLayout}
        className="absolute inset-0 overflow-hidden bg-ground"
      >
        <Animated.View style={[CENTRE, lines]}>
          <GridLines
            scene={view}
            size={{ width: cover(view.room.width), height: cover(view.room.height + SPARE_HEIGHT) }}
          />
        </Animated.View>
        <Animated.View style={[CENTRE, marks]}>
          <GridMarks
            scene={view}
            stand={(box, marker) => <Animated.View style={[box, unscaled]}>{marker}</Animated.View>}
          />
        </Animated.View>
        {!view.gliding && <GridScale viewport={view.viewport} style={{ top: 10 }} />}
      </View>
    </GestureDetector>
  );
}
