import { useLayoutEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Motion, moved, type Point, zoomRange } from '@/domain/viewport';

import type { MapView } from './useMapView';
import { followsPress } from './useSingleTap';

const STILL: Motion = { x: 0, y: 0, scale: 1 };
/** A finger that slides further than this is dragging. */
const TAP_SLOP = 8;

interface MapMotion {
  gesture: ComposedGesture;
  /** How far the fingers have moved the picture from the view's `viewport`. */
  motion: SharedValue<Motion>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Drag, pinch and tap-to-centre. The picture follows on the UI thread, and the view changes once, when the fingers lift. */
export function useMapMotion({ viewport, change, startGliding }: MapView): MapMotion {
  const motion = useSharedValue(STILL);
  const middle = useSharedValue<Point>({ x: 0, y: 0 });
  const focus = useSharedValue<Point>({ x: 0, y: 0 });
  const underWay = useSharedValue(0);
  const [least, most] = zoomRange(viewport);
  useLayoutEffect(() => motion.set(STILL), [motion, viewport]);

  const settle = (by: Partial<Motion>): void => change((last) => moved(last, by));
  const begin = (): void => {
    'worklet';
    underWay.set(underWay.get() + 1);
    scheduleOnRN(startGliding);
  };
  const end = (): void => {
    'worklet';
    underWay.set(underWay.get() - 1);
    if (underWay.get() === 0) scheduleOnRN(settle, motion.get());
  };
  const drag = Gesture.Pan()
    .withTestId('map-drag')
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onStart(begin)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = motion.get();
      motion.set({ x: x + changeX, y: y + changeY, scale });
    })
    .onEnd(end);
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(begin)
    // The pinch's own focal point is relative to the page in a browser. Its touches are relative to the map everywhere.
    .onTouchesMove(({ allTouches: [a, b] }) => {
      'worklet';
      if (a && b) focus.set({ x: (a.x + b.x) / 2 - middle.get().x, y: (a.y + b.y) / 2 - middle.get().y });
    })
    .onChange(({ scaleChange }) => {
      'worklet';
      const last = motion.get();
      const scale = clamp(last.scale * scaleChange, least, most);
      const about = (fixed: number, shift: number): number => fixed + ((shift - fixed) * scale) / last.scale;
      motion.set({ x: about(focus.get().x, last.x), y: about(focus.get().y, last.y), scale });
    })
    .onEnd(end);
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(TAP_SLOP)
    .runOnJS(true)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      if (!followsPress({ x: absoluteX, y: absoluteY })) settle({ x: middle.get().x - x, y: middle.get().y - y });
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(drag, pinch), tap),
    motion,
    onLayout: ({ nativeEvent: { layout } }) => middle.set({ x: layout.width / 2, y: layout.height / 2 }),
  };
}
