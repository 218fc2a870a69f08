import { useMemo, useState } from 'react';

import type { Whereabouts } from '@/domain/direction';
import { type Fix, type Position, positionOf } from '@/domain/fixes';
import type { Place } from '@/domain/sessions';
import { ALL_JAPAN, type Room, viewAround, viewOfBoth, type Viewport } from '@/domain/viewport';

/** What a map draws. */
export interface Scene {
  pin: Position | null;
  own: Fix | null;
  /** Whether `own` is only where the driver was when the signal went. */
  lost: boolean;
  room: Room;
  viewport: Viewport;
}

/** The car and the driver both in view, or whichever of them is known. */
export function useScene({ lat, lng, accuracyM }: Place, { signal, fix: own }: Whereabouts, size: Room): Scene {
  const { width, height } = size;
  const pin = useMemo(() => positionOf({ lat, lng, accuracyM }), [lat, lng, accuracyM]);
  const room = useMemo(() => ({ width, height }), [width, height]);
  return useMemo(() => {
    const anchor = pin ?? own;
    const viewport = pin && own ? viewOfBoth(pin, own, room) : anchor ? viewAround(anchor, room) : ALL_JAPAN;
    return { pin, own, lost: signal === 'lost', room, viewport };
  }, [pin, own, signal, room]);
}

export interface MapView extends Scene {
  /** Whether a finger is still moving the map, so that `viewport` lags what is on screen. */
  gliding: boolean;
  change: (to: (viewport: Viewport) => Viewport) => void;
  startGliding: () => void;
  /** Goes back to showing the car and the driver. */
  frame: () => void;
}

type Held = Pick<MapView, 'viewport' | 'gliding'>;

/**
 * A scene that the driver can move. Once they have, no fix and no new pin moves it.
 * For `aiming`, it starts on the pin, which the driver's steps then never move from under the crosshair.
 */
export function useMapView(scene: Scene, aiming: boolean): MapView {
  const { pin, room } = scene;
  const onPin = useMemo(() => pin && viewAround(pin, room), [pin, room]);
  const unmoved: Held = { viewport: (aiming && onPin) || scene.viewport, gliding: false };
  const [held, setHeld] = useState<Held | null>(null);
  return {
    ...scene,
    ...(held ?? unmoved),
    change: (to) => setHeld((last) => ({ viewport: to((last ?? unmoved).viewport), gliding: false })),
    startGliding: () => setHeld((last) => ({ ...(last ?? unmoved), gliding: true })),
    frame: () => setHeld(aiming && pin ? { viewport: scene.viewport, gliding: false } : null),
  };
}
