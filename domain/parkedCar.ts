import type { Stay } from './fees/stay';

/** What the lock screen and the widgets are told about the active session. */
export interface ParkedCar {
  sessionId: string;
  startedAt: number;
  pin: { lat: number; lng: number } | null;
  /** Floor and bay, such as `3F C-12`; empty when neither is set. */
  spot: string;
  stay: Stay | null;
}
