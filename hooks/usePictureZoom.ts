import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Size } from './useSize';

const FITTED = { x: 0, y: 0, scale: 1 };
const MOST_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;

/**
 * Drag, pinch and double tap for a picture centred in a frame, on the UI thread. The gesture goes on the frame. The
 * picture is fitted again whenever `subject` changes.
 */
export function usePictureZoom(
  frame: Size,
  picture: Size,
  subject: string,
): { gesture: ComposedGesture; style: AnimatedStyle<ViewStyle> } {
  const zoom = useSharedValue(FITTED);
  const focus = useSharedValue({ x: 0, y: 0 });
  useEffect(() => zoom.set(FITTED), [zoom, subject, frame.width, frame.height]);

  const place = (x: number, y: number, scale: number): void => {
    'worklet';
    const across = Math.max(0, picture.width * scale - frame.width) / 2;
    const down = Math.max(0, picture.height * scale - frame.height) / 2;
    zoom.set({ x: clamp(x, -across, across), y: clamp(y, -down, down), scale });
  };
  const scaleAbout = (point: { x: number; y: number }, wanted: number): void => {
    'worklet';
    const last = zoom.get();
    const scale = clamp(wanted, 1, MOST_SCALE);
    const grown = scale / last.scale - 1;
    place(
      last.x + (last.x + frame.width / 2 - point.x) * grown,
      last.y + (last.y + frame.height / 2 - point.y) * grown,
      scale,
    );
  };

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = zoom.get();
      place(x + changeX, y + changeY, scale);
    });
  const pinch = Gesture.Pinch()
    // A browser gives the event's own focal point in the window's coordinates, and the touches in the view's.
    .onTouchesMove(({ allTouches: [one, other] }) => {
      'worklet';
      if (one && other) focus.set({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      'worklet';
      scaleAbout(focus.get(), zoom.get().scale * scaleChange);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((point) => {
      'worklet';
      scaleAbout(point, zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE);
    });

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: Gesture.Race(Gesture.Simultaneous(drag, pinch), doubleTap), style };
}
