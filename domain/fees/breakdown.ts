import { DAY_MINUTES, fromJstMinute, jstDay, jstMinute, MINUTE_MS } from '@/utils/jst';

import { appliedBlocks, blockFrom } from './capBlocks';
import { dayKindOf, holdsOnDay } from './days';
import { costOfUnits, Meter, type Run, unitsOwed } from './meter';
import { nextEdge, periodAt } from './periods';
import type { Cap, FeeRules, RatePeriod } from './rules';

// Everything here expects rules that `feeOutlook` gives an amount for.

/** A boundary that a unit ran across, where operators differ on what to charge. */
export type Crossing = 'rate' | 'dayType' | 'capBlock';

export interface FeeLine {
  from: number;
  to: number;
  units: number;
  unitMinutes: number;
  unitYen: number;
  isFirstBlock: boolean;
  /** After caps. The lines add up to the amount. */
  yen: number;
  /** The cap that made the line cheaper than its units. */
  cappedBy: Cap | null;
  /** What the line's last unit ran across. */
  crossings: Crossing[];
}

/** The runs that are owed, the last one cut to its owed units. */
function owedRuns(rules: FeeRules, startedAt: number, now: number): Run[] {
  const meter = new Meter(rules, startedAt);
  const runs: Run[] = [];
  for (;;) {
    const run = meter.next();
    const units = unitsOwed(rules, run, now - startedAt);
    if (units > 0) runs.push({ ...run, units, yen: costOfUnits(run, units) });
    if (units < run.units) return runs;
  }
}

const sameRate = (a: RatePeriod | undefined, b: RatePeriod | undefined): boolean =>
  a?.unitMinutes === b?.unitMinutes && a?.unitYen === b?.unitYen;

/** The boundaries strictly inside the JST minutes `from` to `to`. */
function crossingsWithin({ periods, caps }: FeeRules, start: number, from: number, to: number): Crossing[] {
  const found = new Set<Crossing>();
  const kindAt = (minute: number) => dayKindOf(Math.floor(minute / DAY_MINUTES));
  const edgeAfter = (minute: number) => minute - (minute % DAY_MINUTES) + nextEdge(periods, minute % DAY_MINUTES);
  const opening = periodAt(periods, kindAt(from), from % DAY_MINUTES);
  for (let edge = edgeAfter(from); edge < to; edge = edgeAfter(edge)) {
    if (sameRate(opening, periodAt(periods, kindAt(edge), edge % DAY_MINUTES))) continue;
    found.add(sameRate(opening, periodAt(periods, kindAt(from), edge % DAY_MINUTES)) ? 'dayType' : 'rate');
  }
  const blocks = caps.flatMap((cap) => appliedBlocks(cap, start, from, to - 1));
  if (blocks.some((block) => block.from > from || block.to < to)) found.add('capBlock');
  return [...found];
}

/** The owed units, grouped for as long as the rate and the cap blocks stay the same. */
export function feeBreakdown(rules: FeeRules, startedAt: number, now: number): FeeLine[] {
  const start = jstMinute(startedAt);
  const lines: FeeLine[] = [];
  let previous: { period: RatePeriod | null; blocks: string } | undefined;
  for (const { offset, units, unitMinutes, unitYen, yen, period, tightestCap } of owedRuns(rules, startedAt, now)) {
    const end = offset + units * unitMinutes;
    const blocks = rules.caps.map((cap) => appliedBlocks(cap, start, start + offset, start + offset)[0]?.from).join();
    const line: FeeLine = {
      from: startedAt + offset * MINUTE_MS,
      to: startedAt + end * MINUTE_MS,
      units,
      unitMinutes,
      unitYen,
      isFirstBlock: period === null,
      yen,
      cappedBy: yen < units * unitYen ? tightestCap : null,
      crossings: crossingsWithin(rules, start, start + end - unitMinutes, Math.min(start + end, jstMinute(now) + 1)),
    };
    const last = lines.at(-1);
    if (last && previous?.period === period && previous.blocks === blocks && last.crossings.length === 0) {
      const merged = { from: last.from, units: last.units + units, yen: last.yen + yen };
      Object.assign(last, line, merged, { cappedBy: line.cappedBy ?? last.cappedBy });
    } else {
      lines.push(line);
    }
    previous = { period, blocks };
  }
  return lines;
}

/** When a cap's block ends. A rolling block keeps the seconds of the start. */
const blockEnd = (cap: Cap, startedAt: number, to: number): number =>
  cap.kind === 'rolling' ? startedAt + (to - jstMinute(startedAt)) * MINUTE_MS : fromJstMinute(to);

export interface CapEnd {
  cap: Cap;
  at: number;
}

/** The cap that is used up now, and when its block ends; of several, the one that lasts longest. */
export function reachedCap(rules: FeeRules, startedAt: number, now: number): CapEnd | null {
  const start = jstMinute(startedAt);
  const runs = rules.caps.length > 0 ? owedRuns(rules, startedAt, now) : [];
  let reached: CapEnd | null = null;
  for (const cap of rules.caps) {
    const minute = cap.kind === 'rolling' ? start + Math.floor((now - startedAt) / MINUTE_MS) : jstMinute(now);
    const block = blockFrom(cap, start, Math.max(start, minute));
    if (!block.applies || block.from > minute) continue;
    const used = runs.reduce((sum, run) => (start + run.offset >= block.from ? sum + run.yen : sum), 0);
    const at = blockEnd(cap, startedAt, block.to);
    if (used >= cap.amountYen && (!reached || at > reached.at)) reached = { cap, at };
  }
  return reached;
}

/** Every end of a block that a cap limits, after `now` and up to `until`, soonest first. */
export function capResets(rules: FeeRules, startedAt: number, now: number, until: number): CapEnd[] {
  const start = jstMinute(startedAt);
  return rules.caps
    .flatMap((cap) =>
      appliedBlocks(cap, start, Math.max(start, jstMinute(now) - 1), jstMinute(until)).map((block) => ({
        cap,
        at: blockEnd(cap, startedAt, block.to),
      })),
    )
    .filter(({ at }) => at > now && at <= until)
    .sort((a, b) => a.at - b.at);
}

/** Whether a block that has opened by `now` runs, by `through`, into a day on which its cap does not hold. */
export function capOutlastsItsDay(rules: FeeRules, startedAt: number, now: number, through: number): boolean {
  const start = jstMinute(startedAt);
  return rules.caps.some(
    (cap) =>
      cap.dayType !== 'all' &&
      appliedBlocks(cap, start, start, jstMinute(now)).some((block) => {
        const lastDay = jstDay(Math.min(blockEnd(cap, startedAt, block.to) - 1, through));
        for (let day = Math.floor(block.from / DAY_MINUTES) + 1; day <= lastDay; day++) {
          if (!holdsOnDay(cap.dayType, day)) return true;
        }
        return false;
      }),
  );
}
