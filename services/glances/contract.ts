import type { ParkedCar } from '@/domain/parkedCar';

/** The surfaces outside the app: Live Activity, ongoing notification and home widget. */
export interface Glances {
  /** Brings every surface in line with the parked car, or with there being none. Safe to repeat. */
  show(car: ParkedCar | null, now: number): Promise<void>;
  /** Keeps a PNG of the native map for the widget. `show` uses it for as long as the session and the pin stay the same. */
  keepMapSnapshot(car: ParkedCar, pngBase64: string): Promise<void>;
}
