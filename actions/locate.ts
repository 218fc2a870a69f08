/** Setting the active session's pin: from the receiver, by hand, or back to what it was. */
import { dequal } from 'dequal';

import { GOOD_ACCURACY_M, missingPlace, placeAt, positionOf } from '@/domain/fixes';
import { pinOf, type Place, placeOf, type Session } from '@/domain/sessions';
import { updateSession } from '@/storage/sessions';
import type { LatLng } from '@/utils/geo';

import { commit } from './commit';
import { refreshGlances } from './glances';
import type { Runtime, Search } from './runtime';
import { search, type SearchEnd } from './search';

export type SearchOutcome = 'found' | Exclude<SearchEnd, 'settled'>;

export function labelled(runtime: Runtime, place: Place): Place {
  const pin = pinOf(place);
  return { ...place, addressLabel: pin && runtime.device.addressLabeler.label(pin) };
}

export const savePlace = (runtime: Runtime, sessionId: string, place: Place): Promise<void> =>
  commit(runtime, (sql) => updateSession(sql, sessionId, labelled(runtime, place), { onlyIfActive: true }));

export const cancelSearch = (runtime: Runtime): void => runtime.state.get().search?.cancel();

/** Stops showing a search. That waits for its result to be saved, or the screen would meanwhile say that it failed. */
export function dismissSearch(runtime: Runtime, stage: Search | null): void {
  if (runtime.state.get().search === stage) runtime.state.update({ search: null });
  refreshGlances(runtime);
}

/** Saves a place that the driver asked for, and keeps the way back to the one that `session` had. */
async function replacePlace(runtime: Runtime, session: Session, place: Place): Promise<void> {
  await savePlace(runtime, session.id, place);
  if (runtime.state.get().active?.session.id !== session.id) return;
  const placeToRestore = session.locationStatus === 'pending' ? missingPlace('interrupted') : placeOf(session);
  runtime.state.update({ placeToRestore });
}

/**
 * Saves where the phone is now as the car, which can be undone, since the driver may have walked off. A pin gives way
 * only to a good fix, or one no rougher. Rejects if the best is not saved.
 */
export async function locateAgain(runtime: Runtime, sessionId: string): Promise<SearchOutcome> {
  const session = runtime.state.get().active?.session;
  if (session?.id !== sessionId) return 'cancelled';
  cancelSearch(runtime);
  const hadPin = pinOf(session) !== null;
  let stage: Search | null = null;
  let saving: Promise<void> | undefined;
  const end = await search(runtime, {
    tappedAt: Date.now(),
    fixes: runtime.fixesInHand,
    roughestM: hadPin ? Math.max(GOOD_ACCURACY_M, session.accuracyM ?? 0) : Infinity,
    access: runtime.device.location.requestAccess(),
    onBetter(place) {
      saving = replacePlace(runtime, session, place);
      // Only the last save decides the outcome.
      saving.catch(() => undefined);
    },
    onStage(next) {
      stage = next;
      runtime.state.update({ search: stage });
    },
  });
  try {
    if (end === 'cancelled') return end;
    if (end === 'settled' || saving) {
      await saving;
      return 'found';
    }
    // With no fix, the reason is queued at once, ahead of any pin that the driver sets next.
    if (!hadPin && end !== 'tooRough') await savePlace(runtime, session.id, missingPlace(end));
    return end;
  } finally {
    dismissSearch(runtime, stage);
  }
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
