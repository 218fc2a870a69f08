/** Running the receiver for a tap: ahead of it, so that a fix is in hand, and for up to 15 s after it. */
import { bestFix, endsSearch, type Fix, FIX_WAIT_MS, improves, isOfParkedCar, STILL_AT_CAR_MS } from '@/domain/fixes';
import type { LocationProblem } from '@/domain/sessions';
import { isAllowed, type LocationAccess } from '@/services/location/contract';
import { SECOND_MS } from '@/utils/jst';

import { inBackground, type Runtime } from './runtime';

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
  const timer = setTimeout(stop, READY_FOR_MS);
  runtime.fixesInHand = fixes;
  inBackground(
    location.access().then((access) => {
      if (!stopped && isAllowed(access)) stopWatch = location.watch((fix) => stopped || fixes.push(fix));
    }),
  );
  return stop;
}

/** `tooRough`: fixes came, but none within `roughestM`. */
export type SearchEnd = 'settled' | 'cancelled' | 'tooRough' | LocationProblem;

export interface SearchRequest {
  tappedAt: number;
  roughestM: number;
  /** Given each fix that beats the last. `approximate` says that the permission allows no better. */
  onBetter: (fix: Fix, approximate: boolean) => void;
}

/** Deadlines are checked against the clock as well as timed, because timers stop while a phone is locked. */
export function search(runtime: Runtime, { tappedAt, roughestM, onBetter }: SearchRequest): Promise<SearchEnd> {
  const { location, lifecycle } = runtime.device;
  let held = bestFix(
    runtime.fixesInHand.filter(({ accuracyM }) => accuracyM <= roughestM),
    tappedAt,
  );
  if (held) onBetter(held, false);

  return new Promise((resolve) => {
    let stops: (() => void)[] | null = [];
    const finish = (end: SearchEnd): void => {
      if (!stops) return;
      stops.forEach((stop) => stop());
      stops = null;
      runtime.state.update({ search: null });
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
    if (Date.now() > promptDeadline) return finish('interrupted');
    const stopPromptTimer = giveUpIn(promptDeadline - Date.now(), () => 'interrupted');

    // Leaving the foreground counts only from here on: Android's permission prompt itself sends the app to the background.
    const watch = (access: LocationAccess): void => {
      if (!stops) return;
      if (!isAllowed(access)) return finish(access === 'servicesOff' ? access : 'denied');
      const since = Date.now();
      if (since > promptDeadline) return finish('interrupted');
      stopPromptTimer();
      const approximate = access === 'approximate';
      if (held && approximate) onBetter(held, true);
      let shortfall: SearchEnd = 'noFix';
      giveUpIn(FIX_WAIT_MS, () => (approximate ? 'approximate' : shortfall));
      runtime.state.update({ search: { since, cancel } });
      keep(lifecycle.subscribe(() => lifecycle.isInForeground() || finish('interrupted')));
      keep(
        location.watch((fix) => {
          if (!stops) return;
          if (Date.now() > since + FIX_WAIT_MS) return finish('interrupted');
          if (!isOfParkedCar(fix, tappedAt, since)) return;
          shortfall = 'tooRough';
          if (fix.accuracyM <= roughestM && improves(fix, held, tappedAt, since)) {
            held = fix;
            onBetter(fix, approximate);
          }
          if (held && endsSearch(fix, held, tappedAt)) finish('settled');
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
