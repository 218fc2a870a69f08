import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

interface Handlers {
  enabled: boolean;
  onDrag: (dx: number, dy: number) => void;
  onPinch: (factor: number) => void;
  onTap?: (x: number, y: number) => void;
}

/** Each drag and pinch is reported as the change since the last report. */
export function useDragAndPinch({ enabled, onDrag, onPinch, onTap }: Handlers): ComposedGesture {
  const drag = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => onDrag(changeX, changeY));
  const pinch = Gesture.Pinch()
    .enabled(enabled)
    .runOnJS(true)
    .onChange(({ scaleChange }) => onPinch(scaleChange));
  const tap = Gesture.Tap()
    .enabled(enabled && onTap !== undefined)
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x, y }) => onTap?.(x, y));
  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}
