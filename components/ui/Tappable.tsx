import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Whatever can be tapped: a button unless told otherwise, dimmed while pressed or disabled. */
export function Tappable({ className = '', ...pressable }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${pressable.disabled ? 'opacity-40' : ''} ${className}`}
      {...pressable}
    />
  );
}
