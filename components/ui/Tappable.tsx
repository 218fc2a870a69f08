import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useSingleTap } from '@/hooks/useSingleTap';

interface Props extends PressableProps {
  /** Makes a double tap on this control one press. Without it, quick repeats all count. */
  once?: boolean;
}

/**
 * Whatever can be tapped: a button unless told otherwise, dimmed while pressed or disabled. It ignores the second tap
 * of a double tap that began on another control, so give it a new `key` when its meaning changes in place.
 */
export function Tappable({ once = false, onPress, className = '', ...pressable }: Props): ReactElement {
  const acts = useSingleTap(!once);
  return (
    <Pressable
      role="button"
      onPress={(event) => acts(event) && onPress?.(event)}
      className={`active:opacity-60 ${pressable.disabled ? 'opacity-40' : ''} ${className}`}
      {...pressable}
    />
  );
}
