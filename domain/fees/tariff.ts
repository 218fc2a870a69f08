import { DAY_MINUTES, jstDay } from '@/utils/jst';

import { type DayKind, dayKindOf, holdsOnKind, isUndecidable, setsHolidaysApart } from './days';
import { firstGap, nextEdge, periodAt } from './periods';
import { isUnsettled, settleCaps } from './repeats';
import type { FeeRules, Opening, RatePeriod } from './rules';

/** A stretch of a day under one period. */
export interface Slot {
  endMin: number;
  period: RatePeriod;
}

export const NO_OPENING: Opening = { dayType: 'all', freeMinutes: 0, freeKind: 'deduct', tiers: [] };

/** What is worth working out only once for a plan's rules, which never change in place. */
export class Tariff {
  readonly rules: FeeRules;
  readonly holidaysApart: boolean;
  readonly gapMin: number | null;
  /** The lengths of stay at which later rates begin, shortest first. */
  readonly thresholds: number[] = [];
  readonly hasFlatWindow: boolean = false;
  /** The same rules with every unsettled cap taken as one-time; null when none is unsettled. */
  readonly onceRules: FeeRules | null;
  /** By the number of thresholds passed and the kind of day, filled in as far as a stay has needed. */
  private readonly days: Slot[][][] = [];

  constructor(rules: FeeRules) {
    this.rules = rules;
    const { openings, periods, caps } = rules;
    this.holidaysApart = setsHolidaysApart(periods) || setsHolidaysApart(caps) || setsHolidaysApart(openings);
    this.gapMin = firstGap(periods, this.holidaysApart);
    this.onceRules = caps.some(isUnsettled) ? settleCaps(rules, false) : null;
    for (let index = 0; index < periods.length; index++) {
      const { fromMinutes, unitMinutes } = periods[index]!;
      if (fromMinutes > 0) this.thresholds.push(fromMinutes);
      if (unitMinutes === 'window') this.hasFlatWindow = true;
    }
    if (this.thresholds.length > 1) this.thresholds.sort((a, b) => a - b);
  }

  kindOf(day: number): DayKind {
    return dayKindOf(day, this.holidaysApart);
  }

  /** How many thresholds a stay has passed. */
  stageAt(sinceEntry: number): number {
    const { thresholds } = this;
    let stage = 0;
    while (stage < thresholds.length && thresholds[stage]! <= sinceEntry) stage++;
    return stage;
  }

  /** The slot that holds a minute of the day. The rules must have no gap. */
  slotAt(kind: DayKind, minute: number, stage: number): Slot {
    const slots = ((this.days[stage] ??= [])[31 - Math.clz32(kind)] ??= []);
    for (let index = 0; index < slots.length; index++) if (slots[index]!.endMin > minute) return slots[index]!;

    const { periods } = this.rules;
    const sinceEntry = stage > 0 ? this.thresholds[stage - 1]! : 0;
    let endMin = slots.length > 0 ? slots[slots.length - 1]!.endMin : 0;
    while (endMin <= minute) {
      const period = periodAt(periods, kind, endMin, sinceEntry)!;
      endMin = nextEdge(periods, endMin);
      slots.push({ endMin, period });
    }
    return slots[slots.length - 1]!;
  }

  /** The period in force at a JST minute, and the JST minute up to which it surely stays so. */
  periodFrom(minute: number, sinceEntry: number): { period: RatePeriod; until: number } {
    const day = Math.floor(minute / DAY_MINUTES);
    const stage = this.stageAt(sinceEntry);
    const { period, endMin } = this.slotAt(this.kindOf(day), minute - day * DAY_MINUTES, stage);
    const nextStage = stage < this.thresholds.length ? minute + this.thresholds[stage]! - sinceEntry : Infinity;
    return { period, until: Math.min(day * DAY_MINUTES + endMin, nextStage) };
  }

  /** The opening for a stay, by the date of entry; null when that hangs on a date beyond the holiday list. */
  openingFor(startedAt: number): Opening | null {
    const { openings } = this.rules;
    if (openings.length === 0) return NO_OPENING;
    const day = jstDay(startedAt);
    if (isUndecidable(openings, day, this.holidaysApart)) return null;
    const holding = openings.filter(({ dayType }) => holdsOnKind(dayType, this.kindOf(day)));
    return holding.find(({ dayType }) => dayType !== 'all') ?? holding[0] ?? NO_OPENING;
  }
}

const tariffs = new WeakMap<FeeRules, Tariff>();

export function tariffOf(rules: FeeRules): Tariff {
  let tariff = tariffs.get(rules);
  if (!tariff) tariffs.set(rules, (tariff = new Tariff(rules)));
  return tariff;
}
