import { course, type LatLng, shortestTurn } from '@/utils/geo';

import type { Fix } from './fixes';

/** Closer than this, no phone's position is good enough to point. */
const NEAREST_POINTING_M = 5;

export interface WayToCar {
  metres: number;
  /** Degrees clockwise from true north. */
  bearing: number;
  /** Inside the pin's accuracy circle, where an arrow would point at noise. */
  near: boolean;
  /** The driver's own position is too rough to point from. */
  unsure: boolean;
}

export function wayToCar(own: Fix, pin: LatLng, pinAccuracyM: number | null): WayToCar {
  const { metres, bearing } = course(own, pin);
  const circle = Math.max(pinAccuracyM ?? 0, NEAREST_POINTING_M);
  return { metres, bearing, near: metres <= circle, unsure: metres < own.accuracyM };
}

/** The arrow's next angle. It is not wrapped, so going from 359° to 1° turns by two degrees and not back round. */
export const turnArrow = (angle: number, bearing: number, heading: number): number =>
  angle + shortestTurn(angle, bearing - heading);
