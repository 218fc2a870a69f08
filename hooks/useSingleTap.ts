import { NavigationContext } from '@react-navigation/native';
import { use, useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isSecondTap, type Tap } from '@/utils/taps';

/** The last tap that acted, anywhere in the app. */
let previous: (Tap & { control: string; handledAt: number }) | undefined;

/** Undefined for a press from a keyboard or a screen reader, which has no place. */
function tapOf(event: GestureResponderEvent | undefined): Tap | undefined {
  if (!event?.nativeEvent?.pageX) return undefined;
  // The event's own time, since drawing what the first tap opened can hold the second back.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return { x: pageX, y: pageY, at: timestamp };
}

function admit(tap: Tap | undefined, control: string, mayRepeat: boolean): boolean {
  if (tap && previous && isSecondTap(previous, tap) && !(mayRepeat && previous.control === control)) return false;
  previous = tap && { ...tap, control, handledAt: performance.now() };
  return true;
}

/**
 * For a surface that takes taps by itself, such as a map: whether one that comes now is the second of a double tap on
 * a control. Without a `place` on the screen, any tap that soon counts.
 */
export const followsPress = (place?: Pick<Tap, 'x' | 'y'>): boolean =>
  previous !== undefined &&
  isSecondTap({ ...previous, at: previous.handledAt }, { ...previous, ...place, at: performance.now() });

/**
 * Tells whether a press on this control should act. The second tap of a double tap acts only on the control that took
 * the first, if that `repeats` and its screen is not sliding away.
 */
export function useSingleTap(repeats: boolean): (event: GestureResponderEvent) => boolean {
  const control = useId();
  const screen = use(NavigationContext);
  return (event) => admit(tapOf(event), control, repeats && screen?.isFocused() !== false);
}
