/** Running the receiver for a tap: ahead of it, so that a fix is in hand, and for up to 15 s after it. */
import {
  bestFix,
  endsSearch,
  type Fix,
  FIX_WAIT_MS,
  improves,
  isGoodFix,
  isOfParkedCar,
  isValidFix,
  placeAt,
  STILL_AT_CAR_MS,
} from '@/domain/fixes';
import type { LocationProblem, Place } from '@/domain/sessions';
import { isAllowed, type LocationAccess } from '@/services/location/contract';
import { SECOND_MS } from '@/utils/jst';

import { readNearbyPlanAhead } from './planOffers';
import { inBackground, type Runtime, type Search } from './runtime';

/** A driver who has not parked by now opened the app for something else. */
const READY_FOR_MS = 30 * SECOND_MS;

/** Runs the receiver for half a minute, if that needs no prompt. Returns the way to stop sooner. Stopping forgets the fixes. */
export function keepFixInHand(runtime: Runtime): () => void {
  const { location } = runtime.device;
  const fixes: Fix[] = [];
  let stopWatch: (() => void) | undefined;
  let stopped = false;
  const stop = (): void => {
    if (stopped) return;
    stopped = true;
    clearTimeout(timer);
    stopWatch?.();
    fixes.length = 0;
  };
  const take = (fix: Fix): void => {
    if (stopped) return;
    fixes.push(fix);
    if (isValidFix(fix) && isGoodFix(fix)) inBackground(readNearbyPlanAhead(runtime, fix));
  };
  const timer = setTimeout(stop, READY_FOR_MS);
  runtime.fixesInHand = fixes;
  inBackground(
    location.access().then((access) => {
      if (!stopped && isAllowed(access)) stopWatch = location.watch(take);
    }),
  );
  return stop;
}

/** `tooRough`: fixes came, but none within `roughestM`. */
export type SearchEnd = 'settled' | 'cancelled' | 'tooRough' | LocationProblem;

export interface SearchRequest {
  tappedAt: number;
  /** Those already in hand, in order of arrival. */
  fixes: readonly Fix[];
  roughestM: number;
  /** The receiver starts once this allows it. */
  access: Promise<LocationAccess>;
  /** Given the place of each fix that beats the last. */
  onBetter: (place: Place) => void;
  /** Given each stage of the search. */
  onStage: (search: Search) => void;
}

/** Deadlines are checked against the clock as well as timed, because timers stop while a phone is locked. */
export function search(
  { device: { location, lifecycle } }: Runtime,
  { tappedAt, fixes, roughestM, access: permission, onBetter, onStage }: SearchRequest,
): Promise<SearchEnd> {
  const give = (fix: Fix, approximate: boolean): void =>
    onBetter({ ...placeAt(fix), locationProblem: approximate ? 'approximate' : null });
  let held = bestFix(
    fixes.filter(({ accuracyM }) => accuracyM <= roughestM),
    tappedAt,
  );
  if (held) give(held, false);

  return new Promise((resolve) => {
    let stops: (() => void)[] | null = [];
    const finish = (end: SearchEnd): void => {
      if (!stops) return;
      stops.forEach((stop) => stop());
      stops = null;
      resolve(end);
    };
    const cancel = (): void => finish('cancelled');
    const keep = (stop: () => void): unknown => (stops ? stops.push(stop) : stop());
    const giveUpIn = (ms: number, why: () => SearchEnd): (() => void) => {
      const timer = setTimeout(() => finish(why()), ms);
      keep(() => clearTimeout(timer));
      return () => clearTimeout(timer);
    };
    const promptDeadline = tappedAt + STILL_AT_CAR_MS;
    const stopPromptTimer = giveUpIn(promptDeadline - Date.now(), () => 'notAtCar');

    // Leaving the foreground counts only from here on: Android's permission prompt itself sends the app to the background.
    const watch = (access: LocationAccess): void => {
      if (!stops) return;
      if (!isAllowed(access)) return finish(access === 'servicesOff' ? access : 'denied');
      const since = Date.now();
      if (since > promptDeadline) return finish('notAtCar');
      stopPromptTimer();
      const approximate = access === 'approximate';
      if (held && approximate) give(held, true);
      let shortfall: SearchEnd = 'noFix';
      giveUpIn(FIX_WAIT_MS, () => (approximate ? 'approximate' : shortfall));
      onStage({ since, cancel });
      keep(lifecycle.subscribe(() => lifecycle.isInForeground() || finish('interrupted')));
      keep(
        location.watch((fix) => {
          if (!stops) return;
          if (Date.now() > since + FIX_WAIT_MS) return finish('interrupted');
          if (!isOfParkedCar(fix, tappedAt, since)) return;
          shortfall = 'tooRough';
          if (fix.accuracyM <= roughestM && improves(fix, held, tappedAt, since)) {
            held = fix;
            give(fix, approximate);
          }
          if (held && endsSearch(fix, held, tappedAt)) finish('settled');
        }),
      );
    };

    onStage({ since: null, cancel });
    permission.then(watch).catch(() => finish('noFix'));
  });
}
