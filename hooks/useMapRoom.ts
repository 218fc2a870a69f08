/** A map's size is worked out from the screen's, so that its first frame can be drawn unmeasured. */
import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Room } from '@/domain/viewport';

/** The app's column is never wider than this. */
const WIDEST_MAP = 560;
/** The most that the full map's title and footer take at the usual text size. */
const USUAL_BARS = 240;
/** The full map's top and foot together, where its scale and the distance stand. */
const STRIPS = 110;
const LEAST_HEIGHT = 80;

export const useMapWidth = (): number => Math.min(WIDEST_MAP, useWindowDimensions().width);

/** The full map's room, and the `onLayout` that corrects it when large text or the keyboard leaves less. */
export function useFullMapRoom(): [Room, (event: LayoutChangeEvent) => void] {
  const { top, bottom } = useSafeAreaInsets();
  const usual = useWindowDimensions().height - top - bottom - USUAL_BARS;
  const [squeezed, setSqueezed] = useState<number | null>(null);
  return [
    { width: useMapWidth(), height: Math.max(LEAST_HEIGHT, (squeezed ?? usual) - STRIPS) },
    ({ nativeEvent: { layout } }) => {
      // A browser reports no size for a screen that another has covered.
      if (layout.height > 0) setSqueezed(layout.height < usual ? layout.height : null);
    },
  ];
}
