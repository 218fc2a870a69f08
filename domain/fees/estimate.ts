import { DAY_MS, MINUTE_MS } from '@/utils/jst';

import { costOfUnits, Meter, unitsOwed } from './meter';
import { firstGap } from './periods';
import type { FeeRules } from './rules';

/** No increase further away than this is reported. */
export const LOOKAHEAD_MS = 8 * DAY_MS;
/** A longer stay can only come from a wrong clock. */
const LONGEST_STAY_MS = 100 * 366 * DAY_MS;

/** Why there is no amount. */
export type NoAmount =
  { reason: 'noPlan' | 'unsupported' | 'beyondHolidays' | 'tooLong' } | { reason: 'gap'; gapMin: number };

/** The total rises to `yen` at `at`: just after it when rounding up or leaving grace time, else exactly then. */
export interface FeeStep {
  at: number;
  yen: number;
}

export interface FeeOutlook {
  yen: number;
  steps: FeeStep[];
  /** `steps` tells the whole story up to this moment, and nothing from it on. */
  knownUntil: number;
}

export interface Lookahead {
  forMs: number;
  maxSteps: number;
}

export type Estimate = { yen: number; next: FeeStep | null } | NoAmount;

/** What in the rules themselves keeps them from giving an amount for any stay. */
export function whyNoAmount(rules: FeeRules): NoAmount | null {
  if (rules.hasUnsupported) return { reason: 'unsupported' };
  const gapMin = firstGap(rules.periods);
  return gapMin === null ? null : { reason: 'gap', gapMin };
}

/** The amount owed at `now` and the increases that follow it. */
export function feeOutlook(
  rules: FeeRules | null,
  startedAt: number,
  now: number,
  ahead: Lookahead,
): FeeOutlook | NoAmount {
  if (!rules) return { reason: 'noPlan' };
  const flaw = whyNoAmount(rules);
  if (flaw) return flaw;
  const elapsed = Math.max(0, now - startedAt);
  if (elapsed > LONGEST_STAY_MS) return { reason: 'tooLong' };

  const meter = new Meter(rules, startedAt);
  let before = 0;
  let run = meter.next();
  let owed = unitsOwed(rules, run, elapsed);
  for (;;) {
    if (owed > 0 && run.undecidable) return { reason: 'beyondHolidays' };
    if (owed < run.units) break;
    before += run.yen;
    run = meter.next();
    owed = unitsOwed(rules, run, elapsed);
  }
  const yen = before + costOfUnits(run, owed);

  const steps: FeeStep[] = [];
  const horizon = startedAt + elapsed + ahead.forMs;
  const graceMinutes = rules.freeKind === 'grace' ? rules.freeMinutes : 0;
  const dueAt = (minutes: number): number => startedAt + Math.max(minutes, graceMinutes) * MINUTE_MS;
  while (dueAt(run.offset) <= horizon) {
    if (run.undecidable) {
      const knownUntil = Math.max(dueAt(run.offset), startedAt + elapsed);
      return { yen, steps: steps.filter(({ at }) => at < knownUntil), knownUntil };
    }
    for (let unit = owed; unit < run.units && unit * run.unitYen < run.yen; unit++) {
      const at = dueAt(run.offset + (rules.rounding === 'up' ? unit : unit + 1) * run.unitMinutes);
      if (at > horizon) break;
      const total = before + costOfUnits(run, unit + 1);
      const last = steps[steps.length - 1];
      if (last?.at === at) last.yen = total;
      else if (steps.length < ahead.maxSteps) steps.push({ at, yen: total });
      else return { yen, steps, knownUntil: at };
    }
    before += run.yen;
    run = meter.next();
    owed = 0;
  }
  return { yen, steps, knownUntil: horizon };
}

/** The amount owed at `now` and the next increase. */
export function estimateFee(rules: FeeRules | null, startedAt: number, now: number): Estimate {
  const outlook = feeOutlook(rules, startedAt, now, { forMs: LOOKAHEAD_MS, maxSteps: 1 });
  return 'reason' in outlook ? outlook : { yen: outlook.yen, next: outlook.steps[0] ?? null };
}

/** The amount alone. */
export function feeAt(rules: FeeRules | null, startedAt: number, now: number): { yen: number } | NoAmount {
  const outlook = feeOutlook(rules, startedAt, now, { forMs: 0, maxSteps: 0 });
  return 'reason' in outlook ? outlook : { yen: outlook.yen };
}
