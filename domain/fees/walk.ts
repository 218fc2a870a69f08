import { DAY_MS } from '@/utils/jst';

import { Meter, type Run, totalAfter } from './meter';
import type { FeeRules } from './rules';
import type { Stay } from './stay';

const WEEK_MS = 7 * DAY_MS;

/** A time's editor prices the stay as it was beside the stay as it would be. */
const STAYS_KEPT = 2;

interface Bookmarks {
  startedAt: number;
  delay: number;
  /** The meter at each whole week. */
  weeks: Meter[];
}

/** The long stays last priced under some rules, the latest first. */
const bookmarks = new WeakMap<FeeRules, Bookmarks[]>();

function weeksOf(stay: Stay): Meter[] {
  const { rules, startedAt, discount } = stay;
  const kept = bookmarks.get(rules) ?? [];
  const own = kept.find((each) => each.startedAt === startedAt && each.delay === discount.minutes) ?? {
    startedAt,
    delay: discount.minutes,
    weeks: [new Meter(stay)],
  };
  bookmarks.set(rules, [own, ...kept.filter((each) => each !== own)].slice(0, STAYS_KEPT));
  return own.weeks;
}

/** A meter at the first run that is not wholly owed after `elapsedMs`. A screen asks often, so a long stay is walked once. */
export function meterAt(stay: Stay, elapsedMs: number): Meter {
  const week = Math.floor(elapsedMs / WEEK_MS);
  if (week < 2) return new Meter(stay).advanceTo(elapsedMs);

  const weeks = weeksOf(stay);
  while (weeks.length <= week) weeks.push(weeks[weeks.length - 1]!.copy().advanceTo(weeks.length * WEEK_MS));
  return weeks[week]!.copy().advanceTo(elapsedMs);
}

/** The runs owed after `elapsedMs`, from those still under way `backMs` earlier. The last is cut to its owed units. */
export function recentRuns(stay: Stay, elapsedMs: number, backMs: number): { runs: Run[]; total: number } {
  const meter = meterAt(stay, Math.max(0, elapsedMs - backMs));
  const runs: Run[] = [];
  for (; meter.unitsOwed(elapsedMs) === meter.run.units; meter.next()) runs.push(meter.run);
  const { run } = meter;
  const units = meter.unitsOwed(elapsedMs);
  const total = totalAfter(run, units);
  if (units > 0) runs.push({ ...run, units, endOffset: run.offset + units * run.unitMinutes, yen: total - run.before });
  return { runs, total };
}
