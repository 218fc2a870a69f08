import { useMemo, useState } from 'react';

import type { Fix } from '@/domain/fixes';
import { pinOf, type Place } from '@/domain/sessions';
import { ALL_JAPAN, viewAround, viewOfBoth, type Viewport } from '@/domain/viewport';
import type { LatLng } from '@/utils/geo';

export interface MapView {
  pin: LatLng | null;
  accuracyM: number | null;
  own: Fix | null;
  viewport: Viewport;
  /** Whether the view is still the one that the app chose. */
  untouched: boolean;
  /** Whether the driver has chosen the centre. Until then it is only where the pin or the driver happens to be. */
  aimed: boolean;
  /** Whether the native map is still being moved, so that `viewport` lags what is on screen. */
  gliding: boolean;
  change: (to: (viewport: Viewport) => Viewport) => void;
  startGliding: () => void;
  /** Shows the pin together with the driver, or whichever of them is known. */
  frame: () => void;
}

type Moved = Pick<MapView, 'pin' | 'viewport' | 'aimed' | 'gliding'>;

/** What a map shows. It follows the pin until the driver moves it, and again when the pin changes. */
export function useMapView(place: Place, own: Fix | null): MapView {
  const { lat, lng, accuracyM } = place;
  const pin = useMemo(() => pinOf({ lat, lng }), [lat, lng]);
  const anchor = pin ?? own;
  const radius = pin ? accuracyM : (own?.accuracyM ?? null);
  const natural = useMemo(() => (anchor ? viewAround(anchor, radius) : ALL_JAPAN), [anchor, radius]);
  const [moved, setMoved] = useState<Moved | null>(null);
  const fresh: Moved = { pin, viewport: natural, aimed: false, gliding: false };
  const current = (last: Moved | null): Moved => (last?.pin === pin ? last : fresh);
  return {
    ...current(moved),
    accuracyM,
    own,
    untouched: moved?.pin !== pin,
    change: (to) =>
      setMoved((last) => {
        const before = current(last);
        const viewport = to(before.viewport);
        return { pin, viewport, aimed: before.aimed || viewport.centre !== before.viewport.centre, gliding: false };
      }),
    startGliding: () => setMoved((last) => ({ ...current(last), gliding: true })),
    frame: () => setMoved(pin && own ? { ...fresh, viewport: viewOfBoth(pin, own) } : null),
  };
}
