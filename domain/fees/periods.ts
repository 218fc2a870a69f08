import { DAY_MINUTES } from '@/utils/jst';

import {
  competeForDays,
  dayGroups,
  type DayKind,
  dayTypeOfMask,
  everyDayMask,
  holdsOnKind,
  maskOf,
  setsHolidaysApart,
} from './days';
import type { RatePeriod } from './rules';

/** The part of a period that says when it holds. */
export type PeriodHours = Pick<RatePeriod, 'dayType' | 'startMin' | 'endMin' | 'fromMinutes'>;

const covers = ({ startMin, endMin }: PeriodHours, minute: number): boolean =>
  startMin < endMin ? minute >= startMin && minute < endMin : minute >= startMin || minute < endMin;

export const lastsAllDay = ({ startMin, endMin }: Pick<RatePeriod, 'startMin' | 'endMin'>): boolean =>
  startMin === endMin % DAY_MINUTES;

const beats = (a: PeriodHours, b: PeriodHours): boolean =>
  a.fromMinutes === b.fromMinutes ? a.dayType !== 'all' && b.dayType === 'all' : a.fromMinutes > b.fromMinutes;

/**
 * The period in force at a minute of the day, `sinceEntry` minutes into a stay.
 * A later rate beats an earlier one, and then a specific day type beats `all`.
 */
export function periodAt<P extends PeriodHours>(
  periods: readonly P[],
  kind: DayKind,
  minute: number,
  sinceEntry = 0,
): P | undefined {
  let found: P | undefined;
  for (let index = 0; index < periods.length; index++) {
    const period = periods[index]!;
    if (period.fromMinutes > sinceEntry || !covers(period, minute) || !holdsOnKind(period.dayType, kind)) continue;
    if (!found || beats(period, found)) found = period;
  }
  return found;
}

/** The first minute after `minute` at which some period starts or ends, or else midnight. */
export function nextEdge(periods: readonly PeriodHours[], minute: number): number {
  let edge = DAY_MINUTES;
  for (let index = 0; index < periods.length; index++) {
    const { startMin, endMin } = periods[index]!;
    if (startMin > minute && startMin < edge) edge = startMin;
    if (endMin > minute && endMin < edge) edge = endMin;
  }
  return edge;
}

/** The earliest time of day that has no period, from the moment of entry, on some kind of day. */
export function firstGap(periods: readonly PeriodHours[], holidaysApart = setsHolidaysApart(periods)): number | null {
  const everyDay = everyDayMask(holidaysApart);
  for (let minute = 0; minute < DAY_MINUTES; minute = nextEdge(periods, minute)) {
    let open = everyDay;
    for (let index = 0; open !== 0 && index < periods.length; index++) {
      const period = periods[index]!;
      if (period.fromMinutes === 0 && covers(period, minute)) open &= ~maskOf(period.dayType);
    }
    if (open !== 0) return minute;
  }
  return null;
}

const overlap = (a: PeriodHours, b: PeriodHours): boolean =>
  a.fromMinutes === b.fromMinutes && (covers(a, b.startMin) || covers(b, a.startMin)) && competeForDays(a, b);

/** Index pairs of rows that clash, the earlier index first. */
export function findClashes<Row>(rows: readonly Row[], clash: (a: Row, b: Row) => boolean): [number, number][] {
  const pairs: [number, number][] = [];
  rows.forEach((a, i) => rows.forEach((b, j) => i < j && clash(a, b) && pairs.push([i, j])));
  return pairs;
}

/** The periods that claim the same moment with neither beating the other. */
export const findOverlaps = (periods: readonly PeriodHours[]): [number, number][] => findClashes(periods, overlap);

type Hours = Pick<RatePeriod, 'startMin' | 'endMin'>;

/** The stretches of one kind of day that have no period from the moment of entry. */
function gapsOn(periods: readonly PeriodHours[], kind: DayKind): Hours[] {
  const gaps: Hours[] = [];
  for (let startMin = 0; startMin < DAY_MINUTES; startMin = nextEdge(periods, startMin)) {
    if (periodAt(periods, kind, startMin)) continue;
    const endMin = nextEdge(periods, startMin);
    const last = gaps.at(-1);
    if (last?.endMin === startMin) last.endMin = endMin;
    else gaps.push({ startMin, endMin });
  }
  const [first, ...rest] = gaps;
  const last = rest.at(-1);
  if (first?.startMin !== 0 || last?.endMin !== DAY_MINUTES) return gaps;
  last.endMin = first.endMin;
  return rest;
}

/** The hours of the periods that would close every gap. A gap across midnight is one period. */
export function findGaps(periods: readonly PeriodHours[], holidaysApart = setsHolidaysApart(periods)): PeriodHours[] {
  const gaps = new Map<string, { startMin: number; endMin: number; mask: number }>();
  for (const { kind, dayType } of dayGroups(periods, holidaysApart)) {
    for (const { startMin, endMin } of gapsOn(periods, kind)) {
      const key = `${startMin}-${endMin}`;
      gaps.set(key, { startMin, endMin, mask: (gaps.get(key)?.mask ?? 0) | maskOf(dayType) });
    }
  }
  return [...gaps.values()].map(({ startMin, endMin, mask }) => ({
    dayType: dayTypeOfMask(mask, holidaysApart),
    startMin,
    endMin,
    fromMinutes: 0,
  }));
}

/** The whole of the gap that holds `minute`. */
export const gapAt = (periods: readonly PeriodHours[], minute: number, holidaysApart: boolean): PeriodHours =>
  findGaps(periods, holidaysApart).find((gap) => covers(gap, minute))!;
