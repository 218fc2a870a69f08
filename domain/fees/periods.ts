import { DAY_MINUTES } from '@/utils/jst';

import { DAY_KINDS, DAY_MASKS, type DayKind } from './days';
import type { RatePeriod } from './rules';

/** The part of a period that says when it holds. */
export type PeriodHours = Pick<RatePeriod, 'dayType' | 'startMin' | 'endMin'>;

const covers = ({ startMin, endMin }: PeriodHours, minute: number): boolean =>
  startMin < endMin ? minute >= startMin && minute < endMin : minute >= startMin || minute < endMin;

/** The period in force at a minute of the day. A specific day type beats `all`. */
export function periodAt<P extends PeriodHours>(periods: readonly P[], kind: DayKind, minute: number): P | undefined {
  let general: P | undefined;
  for (const period of periods) {
    if ((DAY_MASKS[period.dayType] & kind) === 0 || !covers(period, minute)) continue;
    if (period.dayType !== 'all') return period;
    general ??= period;
  }
  return general;
}

/** The first minute after `minute` at which some period starts or ends, or else midnight. */
export function nextEdge(periods: readonly PeriodHours[], minute: number): number {
  let edge = DAY_MINUTES;
  for (const { startMin, endMin } of periods) {
    if (startMin > minute && startMin < edge) edge = startMin;
    if (endMin > minute && endMin < edge) edge = endMin;
  }
  return edge;
}

/** The earliest time of day that has no period on some kind of day. */
export function firstGap(periods: readonly PeriodHours[]): number | null {
  for (let minute = 0; minute < DAY_MINUTES; minute = nextEdge(periods, minute)) {
    for (const kind of DAY_KINDS) if (!periodAt(periods, kind, minute)) return minute;
  }
  return null;
}

const compete = (a: PeriodHours, b: PeriodHours): boolean =>
  (a.dayType === 'all') === (b.dayType === 'all') && (DAY_MASKS[a.dayType] & DAY_MASKS[b.dayType]) !== 0;

/** Index pairs of periods that claim the same moment with neither beating the other, the earlier index first. */
export function findOverlaps(periods: readonly PeriodHours[]): [number, number][] {
  return periods.flatMap((a, i) =>
    periods.flatMap((b, j): [number, number][] =>
      i < j && compete(a, b) && (covers(a, b.startMin) || covers(b, a.startMin)) ? [[i, j]] : [],
    ),
  );
}

export interface Stretch<P> {
  startMin: number;
  endMin: number;
  /** Undefined in a gap. */
  period: P | undefined;
  overlap: boolean;
}

/** One kind of day from midnight to midnight, cut where the period in force changes. */
export function dayStretches<P extends PeriodHours>(periods: readonly P[], kind: DayKind): Stretch<P>[] {
  const stretches: Stretch<P>[] = [];
  for (let startMin = 0; startMin < DAY_MINUTES; startMin = nextEdge(periods, startMin)) {
    const claims = periods.filter((period) => periodAt([period], kind, startMin));
    const period = periodAt(claims, kind, startMin);
    const overlap = findOverlaps(claims).length > 0;
    const endMin = nextEdge(periods, startMin);
    const last = stretches.at(-1);
    if (last && last.period === period && last.overlap === overlap) last.endMin = endMin;
    else stretches.push({ startMin, endMin, period, overlap });
  }
  return stretches;
}

/** The hours of the periods that would close every gap. A gap across midnight is one period. */
export function findGaps(periods: readonly PeriodHours[]): PeriodHours[] {
  const gaps = new Map<string, { startMin: number; endMin: number; mask: number }>();
  for (const kind of DAY_KINDS) {
    const open = dayStretches(periods, kind).filter(({ period }) => !period);
    const [first] = open;
    const last = open.at(-1);
    if (first && last && first !== last && first.startMin === 0 && last.endMin === DAY_MINUTES) {
      last.endMin = first.endMin;
      open.shift();
    }
    for (const { startMin, endMin } of open) {
      const key = `${startMin}-${endMin}`;
      gaps.set(key, { startMin, endMin, mask: (gaps.get(key)?.mask ?? 0) | kind });
    }
  }
  // No day type means Saturday alone, but `all` fills it, since the specific periods of the other days beat it.
  const specific = ['weekday', 'weekendHoliday', 'monToSat', 'sundayHoliday'] as const;
  return [...gaps.values()].map(({ startMin, endMin, mask }) => ({
    dayType: specific.find((dayType) => DAY_MASKS[dayType] === mask) ?? 'all',
    startMin,
    endMin,
  }));
}
