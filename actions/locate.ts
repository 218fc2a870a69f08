import {
  type Fix,
  FIX_WAIT_MS,
  GOOD_ACCURACY_M,
  improves,
  isGoodFix,
  missingPlace,
  placeByHand,
  placeFromFix,
  STILL_AT_CAR_MS,
} from '@/domain/fixes';
import { type LocationProblem, pinOf, type Place, placeOf } from '@/domain/sessions';
import type { LocationAccess } from '@/services/location/contract';
import { updateSession } from '@/storage/sessions';
import type { LatLng } from '@/utils/geo';

import { commit } from './commit';
import type { Runtime } from './runtime';
import { refreshSurfaces } from './surfaces';

export type SearchOutcome = 'found' | 'cancelled' | LocationProblem;

export function labelled(runtime: Runtime, place: Place): Place {
  const pin = pinOf(place);
  return { ...place, addressLabel: pin && runtime.device.addressLabeler.label(pin) };
}

export const savePlace = (runtime: Runtime, sessionId: string, place: Place): Promise<void> =>
  commit(runtime, (sql) => updateSession(sql, sessionId, labelled(runtime, place), { onlyIfActive: true }));

export const cancelSearch = (runtime: Runtime): void => runtime.state.get().search?.cancel();

/**
 * Looks for the phone's position on behalf of a tap at `tappedAt`, and reports each better fix within `roughestM`.
 * Deadlines are checked against the clock as well as timed, because timers stop while a phone is locked.
 */
function search(
  runtime: Runtime,
  tappedAt: number,
  roughestM: number,
  onBetter: (place: Place) => void,
): Promise<SearchOutcome> {
  const { location, lifecycle } = runtime.device;
  return new Promise((resolve) => {
    let stops: (() => void)[] | null = [];
    const finish = (outcome: SearchOutcome): void => {
      if (!stops) return;
      stops.forEach((stop) => stop());
      stops = null;
      runtime.state.update({ search: null });
      resolve(outcome);
    };
    const cancel = (): void => finish('cancelled');
    const keep = (stop: () => void): unknown => (stops ? stops.push(stop) : stop());
    const giveUpIn = (ms: number, problem: LocationProblem): (() => void) => {
      const timer = setTimeout(() => finish(problem), ms);
      keep(() => clearTimeout(timer));
      return () => clearTimeout(timer);
    };
    const promptDeadline = tappedAt + STILL_AT_CAR_MS;
    if (Date.now() > promptDeadline) return finish('interrupted');
    const stopPromptTimer = giveUpIn(promptDeadline - Date.now(), 'interrupted');

    // Leaving the foreground counts only from here on: Android's permission prompt itself sends the app to the background.
    const watch = (access: LocationAccess): void => {
      if (!stops) return;
      if (access === 'servicesOff') return finish(access);
      if (access === 'denied' || access === 'undetermined') return finish('denied');
      const since = Date.now();
      if (since > promptDeadline) return finish('interrupted');
      stopPromptTimer();
      const approximate = access === 'approximate';
      giveUpIn(FIX_WAIT_MS, approximate ? 'approximate' : 'noFix');
      runtime.state.update({ search: { since, cancel } });
      keep(lifecycle.subscribe(() => lifecycle.isInForeground() || finish('interrupted')));
      let best: Fix | null = null;
      keep(
        location.watch((fix) => {
          if (!stops) return;
          if (Date.now() > since + FIX_WAIT_MS) return finish('interrupted');
          if (fix.accuracyM > roughestM || !improves(fix, best, since)) return;
          best = fix;
          onBetter({ ...placeFromFix(fix), locationProblem: approximate ? 'approximate' : null });
          if (isGoodFix(fix)) finish('found');
        }),
      );
    };

    runtime.state.update({ search: { since: null, cancel } });
    location
      .requestAccess()
      .then(watch)
      .catch(() => finish('noFix'));
  });
}

/** Saves the phone's position as the active session's car. A pin gives way only to a good fix, or one no rougher. */
export async function locate(runtime: Runtime, sessionId: string, tappedAt: number): Promise<SearchOutcome> {
  const session = runtime.state.get().active?.session;
  if (session?.id !== sessionId) return 'cancelled';
  cancelSearch(runtime);
  const hadPin = pinOf(session) !== null;
  const roughestM = hadPin ? Math.max(GOOD_ACCURACY_M, session.accuracyM ?? 0) : Infinity;
  const saves: Promise<boolean>[] = [];
  const outcome = await search(runtime, tappedAt, roughestM, (place) => {
    if (hadPin) runtime.state.update({ placeToRestore: placeOf(session) });
    saves.push(
      savePlace(runtime, sessionId, place).then(
        () => true,
        () => false,
      ),
    );
  });
  refreshSurfaces(runtime);
  if (outcome === 'cancelled') return outcome;
  // With no fix, the reason is queued at once, ahead of any pin that the driver sets next.
  const problem = outcome === 'found' ? 'noFix' : outcome;
  if (saves.length > 0 && (await Promise.all(saves)).includes(true)) return 'found';
  if (!hadPin) await savePlace(runtime, sessionId, missingPlace(problem));
  return problem;
}

/** Sets the pin by hand, which no fix still on its way can override. */
export async function movePin(runtime: Runtime, pin: LatLng): Promise<void> {
  const session = runtime.state.get().active?.session;
  if (!session) return;
  cancelSearch(runtime);
  await savePlace(runtime, session.id, placeByHand(pin));
  const placeToRestore = session.locationStatus === 'pending' ? missingPlace('noFix') : placeOf(session);
  runtime.state.update({ placeToRestore });
}

export async function undoPinChange(runtime: Runtime): Promise<void> {
  const { active, placeToRestore } = runtime.state.get();
  if (!active || !placeToRestore) return;
  cancelSearch(runtime);
  await savePlace(runtime, active.session.id, placeToRestore);
  runtime.state.update({ placeToRestore: null });
}
