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
  change: (to: (viewport: Viewport) => Viewport) => void;
  /** Shows the pin together with the driver, or whichever of them is known. */
  frame: () => void;
}

/** What a map shows. It follows the pin until the driver moves it, and again when the pin changes. */
export function useMapView(place: Place, own: Fix | null): MapView {
  const { lat, lng, accuracyM } = place;
  const pin = useMemo(() => pinOf({ lat, lng }), [lat, lng]);
  const anchor = pin ?? own;
  const natural = useMemo(() => (anchor ? viewAround(anchor, accuracyM) : ALL_JAPAN), [anchor, accuracyM]);
  const [moved, setMoved] = useState<{ pin: LatLng | null; viewport: Viewport } | null>(null);
  const chosen = moved?.pin === pin ? moved.viewport : null;
  return {
    pin,
    accuracyM,
    own,
    viewport: chosen ?? natural,
    untouched: !chosen,
    change: (to) => setMoved((last) => ({ pin, viewport: to(last?.pin === pin ? last.viewport : natural) })),
    frame: () => setMoved(pin && own ? { pin, viewport: viewOfBoth(pin, own) } : null),
  };
}
