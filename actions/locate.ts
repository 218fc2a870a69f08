/** Setting the active session's pin: from the receiver, by hand, or back to what it was. */
import { dequal } from 'dequal';

import { bestFix, GOOD_ACCURACY_M, missingPlace, placeAt, positionOf } from '@/domain/fixes';
import { pinOf, type Place, placeOf, type Session } from '@/domain/sessions';
import { updateSession } from '@/storage/sessions';
import type { LatLng } from '@/utils/geo';

import { commit } from './commit';
import { refreshGlances } from './glances';
import type { Runtime } from './runtime';
import { search, type SearchEnd } from './search';

export type SearchOutcome = 'found' | Exclude<SearchEnd, 'settled'>;

export function labelled(runtime: Runtime, place: Place): Place {
  const pin = pinOf(place);
  return { ...place, addressLabel: pin && runtime.device.addressLabeler.label(pin) };
}

/** Where the fixes in hand put a car that is parked at `tappedAt`, for the write that starts its session. */
export function placeInHand(runtime: Runtime, tappedAt: number): Place | null {
  const fix = bestFix(runtime.fixesInHand, tappedAt);
  return fix && labelled(runtime, placeAt(fix));
}

export const savePlace = (runtime: Runtime, sessionId: string, place: Place): Promise<void> =>
  commit(runtime, (sql) => updateSession(sql, sessionId, labelled(runtime, place), { onlyIfActive: true }));

export const cancelSearch = (runtime: Runtime): void => runtime.state.get().search?.cancel();

/** Saves a place that the driver asked for, and keeps the way back to the one that `session` had. */
async function replacePlace(runtime: Runtime, session: Session, place: Place): Promise<void> {
  await savePlace(runtime, session.id, place);
  if (runtime.state.get().active?.session.id !== session.id) return;
  const placeToRestore = session.locationStatus === 'pending' ? missingPlace('interrupted') : placeOf(session);
  runtime.state.update({ placeToRestore });
}

/** Gives `save` each better place. A pin gives way only to a good fix, or one no rougher. Rejects if the best is not saved. */
async function findCar(
  runtime: Runtime,
  session: Session,
  tappedAt: number,
  save: (place: Place) => Promise<void>,
): Promise<SearchOutcome> {
  cancelSearch(runtime);
  const hadPin = pinOf(session) !== null;
  const saves: Promise<void>[] = [];
  const end = await search(runtime, {
    tappedAt,
    roughestM: hadPin ? Math.max(GOOD_ACCURACY_M, session.accuracyM ?? 0) : Infinity,
    onBetter(fix, approximate) {
      const saving = save({ ...placeAt(fix), locationProblem: approximate ? 'approximate' : null });
      // Only the last save decides the outcome.
      saving.catch(() => undefined);
      saves.push(saving);
    },
  });
  refreshGlances(runtime);
  if (end === 'cancelled') return end;
  if (end === 'settled' || saves.length > 0) {
    await saves.at(-1);
    return 'found';
  }
  // With no fix, the reason is queued at once, ahead of any pin that the driver sets next.
  if (!hadPin && end !== 'tooRough') await savePlace(runtime, session.id, missingPlace(end));
  return end;
}

/** Saves where the phone was at `tappedAt` as the car of the session that the tap started. */
export async function locate(runtime: Runtime, sessionId: string, tappedAt: number): Promise<SearchOutcome> {
  const session = runtime.state.get().active?.session;
  if (session?.id !== sessionId) return 'cancelled';
  return findCar(runtime, session, tappedAt, (place) => savePlace(runtime, sessionId, place));
}

/** Saves where the phone is now as the car. It can be undone, since the driver may have walked off. */
export async function locateAgain(runtime: Runtime, sessionId: string): Promise<SearchOutcome> {
  const session = runtime.state.get().active?.session;
  if (session?.id !== sessionId) return 'cancelled';
  return findCar(runtime, session, Date.now(), (place) => replacePlace(runtime, session, place));
}

/** Sets the pin where the driver says, which no fix still on its way can override. A place taken from a fix keeps its accuracy. */
export async function movePin(runtime: Runtime, pin: LatLng, accuracyM: number | null = null): Promise<void> {
  const session = runtime.state.get().active?.session;
  if (!session) return;
  cancelSearch(runtime);
  const place = placeAt({ ...pin, accuracyM });
  if (!dequal(positionOf(place), positionOf(session))) await replacePlace(runtime, session, place);
}

export async function undoPinChange(runtime: Runtime): Promise<void> {
  const { active, placeToRestore } = runtime.state.get();
  if (!active || !placeToRestore) return;
  cancelSearch(runtime);
  await savePlace(runtime, active.session.id, placeToRestore);
  runtime.state.update({ placeToRestore: null });
}
