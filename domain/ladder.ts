/** The coming fees as a ladder: by when to leave for each amount. */
import { dequal } from 'dequal';

import { DAY_MS, jstDay, MINUTE_MS } from '@/utils/jst';

import { capResets, comingCap, reachedCap } from './fees/capState';
import { type Amount, feeAt, type FeeOutlook } from './fees/estimate';
import type { Stay } from './fees/stay';

/** A typed time further off than this is more likely a slip than a plan. */
const FURTHEST_MS = 366 * DAY_MS;

export interface Rung extends Amount {
  /** The last moment at which leaving costs this amount. */
  until: number;
  /** What ends it. Nothing is known to end an `open` rung, which is always the last. */
  end: 'rise' | 'limit' | 'open';
  /** Whether it is the amount at which the next cap stops the total. */
  capped: boolean;
}

/** How long before a step to have left. Rounding down, a unit is owed at the very moment of its step. */
const marginOf = ({ rules }: Stay): number => (rules.rounding === 'down' ? 1 : 0);

/** The cap that is reached, or is the next to be: when its rung begins, and when its block ends. */
function nextCap(stay: Stay, now: number): { from: number; to: number } | null {
  const reached = reachedCap(stay, now);
  if (reached) return { from: -Infinity, to: reached.at };
  const coming = comingCap(stay, now);
  return coming && { from: coming.at, to: reachedCap(stay, coming.at + 1)?.at ?? Infinity };
}

/** One rung for the amount now and one for each step of `outlook`, up to the time limit. None once that has passed. */
export function feeLadder(stay: Stay, outlook: FeeOutlook, limit: number, now: number): Rung[] {
  if (now > limit) return [];
  const margin = marginOf(stay);
  const cap = nextCap(stay, now);
  const levels = [{ ...outlook, at: -Infinity }, ...outlook.steps.filter(({ at }) => at - margin < limit)];
  return levels.map(({ at, yen, onceYen }, index) => {
    const rise = outlook.steps[index];
    const capped = at === cap?.from;
    // Operators differ on a unit that runs past a cap's end, so its rung stops where the sign says.
    const last = Math.min((rise?.at ?? outlook.knownUntil) - margin, capped ? cap.to : Infinity);
    const until = Math.min(last, limit);
    return { yen, onceYen, until, end: until === limit ? 'limit' : rise ? 'rise' : 'open', capped };
  });
}

/** The first `count` rungs, then the cap's if it lies further up, with null for those left out between. */
export function shownRungs(rungs: readonly Rung[], count: number): (Rung | null)[] {
  const cap = rungs.findIndex(({ capped }) => capped);
  if (cap < count) return rungs.slice(0, count);
  return [...rungs.slice(0, count), ...(cap > count ? [null] : []), rungs[cap]!];
}

/**
 * The leave-by time once a stay's start, plan or discount has changed. One at the end of a rung stood for that rung's
 * amount, so it moves back to the last moment that costs no more, and goes if there is none. It never moves later.
 */
export function leaveByAfterChange(leaveBy: number, before: Stay | null, after: Stay | null): number | null {
  if (!before || !after || dequal(before, after)) return leaveBy;
  const budget = feeAt(before, leaveBy);
  if ('reason' in budget) return leaveBy;
  const endedRung = !dequal(budget, feeAt(before, leaveBy + 1)) || capResets(before, leaveBy - 1, leaveBy).length > 0;
  const costsMore = (at: number): boolean => {
    const fee = feeAt(after, at);
    return 'yen' in fee && fee.yen > budget.yen;
  };
  if (!endedRung || !costsMore(leaveBy)) return leaveBy;

  // The total never falls, and rises only at whole minutes from the start.
  const leavingAfter = (minutes: number): number => after.startedAt + minutes * MINUTE_MS - marginOf(after);
  let [within, beyond] = [0, Math.ceil((leaveBy - after.startedAt) / MINUTE_MS) + 1];
  while (beyond - within > 1) {
    const middle = Math.floor((within + beyond) / 2);
    if (costsMore(leavingAfter(middle))) beyond = middle;
    else within = middle;
  }
  return within > 0 ? leavingAfter(within) : null;
}

/** The leaving time meant by a picked one: a time of today that has passed is tomorrow's. Null when there is none. */
export function leavingTime(picked: number | null, now: number): number | null {
  if (picked === null || picked > now + FURTHEST_MS) return null;
  if (picked > now - MINUTE_MS) return Math.max(picked, now);
  return jstDay(picked) === jstDay(now) ? picked + DAY_MS : null;
}
