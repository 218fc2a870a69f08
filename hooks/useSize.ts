import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, null until it is laid out, and the `onLayout` that measures it. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      // A browser reports no size for a screen that another has covered.
      if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
    },
  ];
}
