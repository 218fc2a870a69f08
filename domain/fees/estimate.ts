import { DAY_MS, MINUTE_MS } from '@/utils/jst';

import { type Meter, totalAfter } from './meter';
import { gapAt, type PeriodHours } from './periods';
import type { FeeRules } from './rules';
import type { Stay } from './stay';
import { tariffOf } from './tariff';
import { meterAt } from './walk';

/** No increase further away than this is reported. */
export const LOOKAHEAD_MS = 8 * DAY_MS;
/** A longer stay can only come from a wrong clock. */
const LONGEST_STAY_MS = 100 * 366 * DAY_MS;

/** Why there is no amount. `gapMin` is the earliest time of day with no period, and `gap` the whole of that gap. */
export type NoAmount =
  | { reason: 'noPlan' | 'unsupported' | 'beyondHolidays' | 'tooLong' | 'clockBehind' }
  | { reason: 'gap'; gapMin: number; gap: PeriodHours };

export interface Amount {
  /** With any unsettled cap taken as repeating, which is the lower reading. */
  yen: number;
  /** With those caps taken as one-time; null while that gives the same. */
  onceYen: number | null;
}

/** Either figure rises at `at`: just after it when a unit begins or grace time ends, and exactly then when a unit ends. */
export interface FeeStep extends Amount {
  at: number;
}

export interface FeeOutlook extends Amount {
  steps: FeeStep[];
  /** `steps` tells the whole story up to this moment, and nothing from it on. */
  knownUntil: number;
}

export interface Lookahead {
  forMs: number;
  maxSteps: number;
}

export type Estimate = (Amount & { next: FeeStep | null }) | NoAmount;

/** What in the rules themselves keeps them from giving an amount for any stay. */
export function whyNoAmount(rules: FeeRules): NoAmount | null {
  if (rules.hasUnsupported) return { reason: 'unsupported' };
  const { gapMin, holidaysApart } = tariffOf(rules);
  return gapMin === null ? null : { reason: 'gap', gapMin, gap: gapAt(rules.periods, gapMin, holidaysApart) };
}

/** Adds the rises of the meter's run, from its unit `first`. Gives the moment of the first that there is no room for. */
function addSteps(
  stay: Stay,
  meter: Meter,
  first: number,
  horizon: number,
  most: number,
  steps: FeeStep[],
): number | null {
  const { run } = meter;
  for (let unit = first; unit < run.units && unit * run.unitYen < run.yen; unit++) {
    const at = stay.startedAt + meter.dueOffset(unit) * MINUTE_MS;
    if (at > horizon) break;
    const yen = totalAfter(run, unit + 1) - stay.discount.yen;
    if (yen <= 0) continue;
    const last = steps.length > 0 ? steps[steps.length - 1] : undefined;
    if (last?.at === at) last.yen = yen;
    else if (steps.length < most) steps.push({ at, yen, onceYen: null });
    else return at;
  }
  return null;
}

/** The outlook under one reading of the caps. */
function walkAhead(stay: Stay, elapsed: number, ahead: Lookahead): FeeOutlook | NoAmount {
  const { startedAt } = stay;
  const meter = meterAt(stay, elapsed);
  let owed = meter.unitsOwed(elapsed);
  if (meter.undecided || (owed > 0 && meter.run.undecidable)) return { reason: 'beyondHolidays' };
  const yen = Math.max(0, totalAfter(meter.run, owed) - stay.discount.yen);

  const steps: FeeStep[] = [];
  const horizon = startedAt + elapsed + ahead.forMs;
  for (; ahead.forMs > 0; meter.next(), owed = 0) {
    const begins = startedAt + Math.max(meter.run.offset, meter.graceMinutes) * MINUTE_MS;
    if (begins > horizon) break;
    if (meter.run.undecidable) {
      const knownUntil = Math.max(begins, startedAt + elapsed);
      return { yen, onceYen: null, steps: steps.filter(({ at }) => at < knownUntil), knownUntil };
    }
    const knownUntil = addSteps(stay, meter, owed, horizon, ahead.maxSteps, steps);
    if (knownUntil !== null) return { yen, onceYen: null, steps, knownUntil };
  }
  return { yen, onceYen: null, steps, knownUntil: horizon };
}

const bothWays = (yen: number, onceYen: number): Amount => ({ yen, onceYen: onceYen === yen ? null : onceYen });

/** The two readings of unsettled caps as one outlook, with a step wherever either has one. */
function combine(repeating: FeeOutlook, once: FeeOutlook, horizon: number, maxSteps: number): FeeOutlook {
  const knownUntil = Math.min(repeating.knownUntil, once.knownUntil);
  const [low, high] = [repeating, once].map(({ steps }) => new Map(steps.map(({ at, yen }) => [at, yen])));
  const moments = [...new Set([...low!.keys(), ...high!.keys()])]
    .filter((at) => at < knownUntil || knownUntil === horizon)
    .sort((a, b) => a - b);
  let yen = repeating.yen;
  let onceYen = once.yen;
  const steps = moments.slice(0, maxSteps).map((at) => {
    yen = low!.get(at) ?? yen;
    onceYen = high!.get(at) ?? onceYen;
    return { at, ...bothWays(yen, onceYen) };
  });
  return { ...bothWays(repeating.yen, once.yen), steps, knownUntil: moments[maxSteps] ?? knownUntil };
}

/** The amount owed at `now` and the increases that follow it. */
export function feeOutlook(stay: Stay | null, now: number, ahead: Lookahead): FeeOutlook | NoAmount {
  if (!stay) return { reason: 'noPlan' };
  const flaw = whyNoAmount(stay.rules);
  if (flaw) return flaw;
  const elapsed = Math.max(0, now - stay.startedAt);
  if (elapsed > LONGEST_STAY_MS) return { reason: 'tooLong' };

  const repeating = walkAhead(stay, elapsed, ahead);
  const { onceRules } = tariffOf(stay.rules);
  if (!onceRules || 'reason' in repeating) return repeating;
  const once = walkAhead({ ...stay, rules: onceRules }, elapsed, ahead);
  return 'reason' in once ? once : combine(repeating, once, stay.startedAt + elapsed + ahead.forMs, ahead.maxSteps);
}

const NEXT_STEP: Lookahead = { forMs: LOOKAHEAD_MS, maxSteps: 1 };
const NO_STEPS: Lookahead = { forMs: 0, maxSteps: 0 };

/** The amount owed at `now` and the next increase. */
export function estimateFee(stay: Stay | null, now: number): Estimate {
  const outlook = feeOutlook(stay, now, NEXT_STEP);
  return 'reason' in outlook ? outlook : { yen: outlook.yen, onceYen: outlook.onceYen, next: outlook.steps[0] ?? null };
}

/** The amount alone. */
export function feeAt(stay: Stay | null, now: number): Amount | NoAmount {
  const outlook = feeOutlook(stay, now, NO_STEPS);
  return 'reason' in outlook ? outlook : { yen: outlook.yen, onceYen: outlook.onceYen };
}
