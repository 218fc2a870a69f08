import { DAY_MINUTES, jstMinute, MINUTE_MS, modulo } from '@/utils/jst';

import { capBlocksOf } from './capBlocks';
import { CapGauges } from './capGauges';
import { isUndecidable } from './days';
import type { Cap, Opening, RatePeriod, Tier } from './rules';
import type { Stay } from './stay';
import { NO_OPENING, type Tariff, tariffOf } from './tariff';

/** Longer than any stay that is priced. */
const FOREVER_MINUTES = 200 * 366 * DAY_MINUTES;
/** Whatever could cut a unit short does so within a year of the last threshold, holidays included. */
const CUT_SEARCH_MINUTES = 366 * DAY_MINUTES;

/** Equal units, back to back, that all start under one price and in the same cap blocks. A tier or a flat fee is one unit. */
export interface Run {
  source: Tier | RatePeriod;
  /** Minutes from the start of the stay to the first unit. */
  offset: number;
  /** The same to the end of the last unit, which may have been cut short. */
  endOffset: number;
  units: number;
  unitMinutes: number;
  unitYen: number;
  /** Whether a unit is owed once it has begun, or only as it ends. */
  dueAtStart: boolean;
  /** What the runs before this one cost. */
  before: number;
  /** What the whole run costs after caps. Its first n units cost `min(n * unitYen, yen)`. */
  yen: number;
  /** The cap with the least room when the run began, and that room. */
  tightestCap: Cap | null;
  room: number;
  /** Counts the openings and closings of cap blocks so far. */
  capChanges: number;
  /** Whether the price hangs on a date beyond the holiday list. */
  undecidable: boolean;
}

const NO_TIER: Tier = { untilMinutes: 0, yen: 0 };

/**
 * Walks a stay one run at a time; every figure that the app shows comes from this walk.
 * All units start a whole number of minutes after the stay does, so the walk needs no finer clock.
 * The rules must have no gap.
 */
export class Meter {
  readonly opening: Opening;
  /** Nothing at all is owed up to and including this many minutes. */
  readonly graceMinutes: number;
  /** The run that the meter has come to. */
  run!: Run;
  /** Whether a run that was passed, or the opening itself, hangs on a date beyond the holiday list. */
  undecided: boolean;

  private readonly tariff: Tariff;
  private readonly start: number;
  /** The discount's minutes, by which the tariff's own clock runs behind the stay's. */
  private readonly delay: number;
  private readonly caps: CapGauges;
  private tiersTaken = 0;
  private stayFeeTaken = false;

  constructor({ rules, startedAt, discount }: Stay) {
    this.tariff = tariffOf(rules);
    this.start = jstMinute(startedAt);
    this.delay = discount.minutes;
    const opening = this.tariff.openingFor(startedAt);
    this.undecided = opening === null;
    this.opening = opening ?? NO_OPENING;
    const { freeKind, freeMinutes } = this.opening;
    this.graceMinutes = freeKind === 'grace' ? freeMinutes : -1;
    this.caps = new CapGauges(capBlocksOf(this.tariff, this.start));
    this.begin(this.delay + (freeKind === 'deduct' ? freeMinutes : 0), 0);
  }

  /** A meter that goes on from here by itself. */
  copy(): Meter {
    return Object.assign(Object.create(Meter.prototype), this, { caps: this.caps.copy() });
  }

  next(): Run {
    const { run } = this;
    if (run.undecidable) this.undecided = true;
    return this.begin(run.endOffset, run.before + run.yen);
  }

  /** How many units of the current run are owed after `elapsedMs`. */
  unitsOwed(elapsedMs: number): number {
    const { offset, endOffset, units, unitMinutes, dueAtStart } = this.run;
    const elapsed = elapsedMs / MINUTE_MS;
    if (elapsed <= offset || elapsed <= this.graceMinutes) return 0;
    if (elapsed >= endOffset) return units;
    const used = (elapsedMs - offset * MINUTE_MS) / (unitMinutes * MINUTE_MS);
    return dueAtStart ? Math.ceil(used) : Math.floor(used);
  }

  /** Minutes from the start of the stay to when a unit of the current run falls due. */
  dueOffset(unit: number): number {
    const { offset, endOffset, unitMinutes, dueAtStart } = this.run;
    const due = dueAtStart ? offset + unit * unitMinutes : Math.min(offset + (unit + 1) * unitMinutes, endOffset);
    return Math.max(due, this.graceMinutes);
  }

  /** Moves on to the first run that is not wholly owed after `elapsedMs`. */
  advanceTo(elapsedMs: number): this {
    while (this.unitsOwed(elapsedMs) === this.run.units) this.next();
    return this;
  }

  private begin(offset: number, before: number): Run {
    const minute = this.start + offset;
    const { caps } = this;
    if (minute >= caps.until) caps.moveTo(minute, before);
    const run: Run = {
      source: NO_TIER,
      offset,
      endOffset: offset,
      units: 1,
      unitMinutes: 0,
      unitYen: 0,
      dueAtStart: this.tariff.rules.rounding === 'up',
      before,
      yen: 0,
      tightestCap: caps.tightest,
      room: caps.ceiling - before,
      capChanges: caps.changes,
      undecidable: caps.undecidable,
    };
    if (this.tiersTaken < this.opening.tiers.length) this.priceAsTier(run);
    else this.priceByPeriod(run, minute);
    run.yen = Math.min(run.units * run.unitYen, run.room);
    return (this.run = run);
  }

  private priceAsTier(run: Run): void {
    const { tiers } = this.opening;
    const index = this.tiersTaken++;
    const tier = tiers[index]!;
    run.source = tier;
    run.endOffset = this.delay + tier.untilMinutes;
    run.unitMinutes = run.endOffset - run.offset;
    run.unitYen = tier.yen - (index > 0 ? tiers[index - 1]!.yen : 0);
  }

  private priceByPeriod(run: Run, minute: number): void {
    const { tariff } = this;
    const { period, until } = tariff.periodFrom(minute, run.offset - this.delay);
    const { unitMinutes, unitYen } = period;
    run.source = period;
    run.unitYen = unitMinutes === 'stay' ? this.takeStayFee(period, run.before) : unitYen;
    if (typeof unitMinutes === 'number') {
      run.unitMinutes = unitMinutes;
      run.units = Math.ceil((Math.min(until, this.caps.until) - minute) / unitMinutes);
    } else {
      run.unitMinutes =
        unitMinutes === 'stay' ? FOREVER_MINUTES : modulo(period.endMin - minute, DAY_MINUTES) || DAY_MINUTES;
      run.dueAtStart = true;
    }
    run.endOffset = this.cutShort(period, until, minute + run.units * run.unitMinutes) - this.start;
    run.undecidable ||= isUndecidable(tariff.rules.periods, Math.floor(minute / DAY_MINUTES), tariff.holidaysApart);
  }

  /** A flat fee for the stay is owed once. After tiers, or as a later rate, it is the whole fee and adds only what is missing. */
  private takeStayFee({ unitYen, fromMinutes }: RatePeriod, total: number): number {
    const taken = this.stayFeeTaken;
    this.stayFeeTaken = true;
    const afterTiers = this.tiersTaken > 0 && isTier(this.run.source);
    if (afterTiers || fromMinutes > 0) return Math.max(0, unitYen - total);
    return taken ? 0 : unitYen;
  }

  /**
   * Where a unit that would last until `end` really ends. A later rate, or a flat fee's window, cuts any unit short,
   * and a flat fee for the stay ends where a price of another kind comes into force.
   */
  private cutShort(own: RatePeriod, from: number, end: number): number {
    const { tariff } = this;
    const { thresholds } = tariff;
    const lastThreshold = thresholds.length > 0 ? thresholds[thresholds.length - 1]! : 0;
    const forStay = own.unitMinutes === 'stay';
    if (!forStay && !tariff.hasFlatWindow && own.fromMinutes === lastThreshold) return end;
    if (forStay && tariff.rules.periods.length === 1) return end;
    const searchEnd = Math.min(end, from + lastThreshold + CUT_SEARCH_MINUTES);
    for (let minute = from; minute < searchEnd;) {
      const { period, until } = tariff.periodFrom(minute, minute - this.start - this.delay);
      const opensFlat = period.unitMinutes === 'window' && period.startMin === modulo(minute, DAY_MINUTES);
      if (opensFlat || period.fromMinutes > own.fromMinutes || (forStay && period.unitMinutes !== 'stay'))
        return minute;
      minute = until;
    }
    return end;
  }
}

export const isTier = (source: Run['source']): source is Tier => 'untilMinutes' in source;

/** The total once the first `units` of a run are owed. */
export const totalAfter = (run: Run, units: number): number => run.before + Math.min(units * run.unitYen, run.yen);
