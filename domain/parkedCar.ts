import type { Stay } from './fees/stay';
import { type LeaveBy, leaveByTimes } from './leaveBy';
import { pinOf, type SessionRecord, spotOf, stayOf } from './sessions';

/** What the reminders, the lock screen and the widgets are told about the active session. */
export interface ParkedCar {
  sessionId: string;
  startedAt: number;
  pin: { lat: number; lng: number } | null;
  /** Floor and bay, such as `3F C-12`; empty when neither is set. */
  spot: string;
  stay: Stay | null;
  leaveByTimes: LeaveBy[];
}

export function parkedCar(record: SessionRecord): ParkedCar {
  const { session } = record;
  const stay = stayOf(record);
  return {
    sessionId: session.id,
    startedAt: session.startedAt,
    pin: pinOf(session),
    spot: spotOf(session),
    stay,
    leaveByTimes: leaveByTimes(session.leaveBy, stay),
  };
}
