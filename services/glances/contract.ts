import type { Directory } from 'expo-file-system';

import type { ParkedCar } from '@/domain/parkedCar';

/** What shows outside the app: Live Activity, ongoing notification and home widget. Make one call at a time. */
export interface Glances {
  /** Brings every glance in line with the parked car, or with there being none. Safe to repeat. */
  show(car: ParkedCar | null, now: number): Promise<void>;
  /** Puts a PNG of the native map on the widget, for as long as `show` is given the same session and pin. */
  keepMapSnapshot(car: ParkedCar, pngBase64: string): Promise<void>;
}

/** The part of `Glances` that differs between the two phone systems. */
export interface SystemGlances {
  /** A folder that the widget can read. */
  mapFolder(): Directory;
  mapWidthPx: number;
  show(car: ParkedCar, mapUri: string | null, now: number): Promise<void>;
  clear(): Promise<void>;
}
