/** The rate in force at each hour of one kind of day. */
import { lastsAllDay } from '@/domain/fees/periods';
import type { RatePeriod } from '@/domain/fees/rules';
import { DAY_MINUTES } from '@/utils/jst';

import { labelOf, quoteItem, wordsOf } from '../labels/items';
import { COST, type Reading } from '../weighing/reading';
import { holdsMinute, type Hours } from '../words/tokens';
import type { Rate } from './ladder';
import { beats, type Drafted, settle, unbeaten } from './rivals';

export type PeriodRow = Omit<RatePeriod, 'dayType'>;

const says = ({ unit, yen }: Rate): string => `${unit}/${yen}`;

function edgesOf(rates: readonly Rate[]): number[] {
  const edges = rates.flatMap(({ hours }) => (hours ? [hours.startMin, hours.endMin % DAY_MINUTES] : []));
  return [...new Set(edges.length > 0 ? edges : [0])].sort((a, b) => a - b);
}

/** Whether a rate for some days, with no hours, beats one for certain hours of every day. */
function holdsAllDay(
  untimed: Rate,
  timed: Rate,
  rates: readonly Rate[],
  sign: readonly Rate[],
  reading: Reading,
): boolean {
  const isSpelt = labelOf(untimed.item, 'hours') !== undefined;
  const rivals = rates.filter((rate) => beats(untimed, rate));
  const tileTheDay = edgesOf(rivals).every((minute) => rivals.some(({ hours }) => hours && holdsMinute(hours, minute)));
  if (untimed.yen === 0 || tileTheDay || untimed.unit === 'stay') return true;
  const isOneOfSeveral = !sign.some((rate) => !rate.hours && beats(untimed, rate));
  if (isSpelt) reading.charge(`override-${timed.item.anchor.order}`, isOneOfSeveral ? 2 * COST.unlikely : 0);
  if (isSpelt || isOneOfSeveral) return isSpelt;
  const text = (): string => `「${quoteItem(untimed.item)}」の日も、「${quoteItem(timed.item)}」になりますか？`;
  return reading.ask(
    { id: `override-${timed.item.anchor.order}`, about: [...wordsOf(untimed.item), ...wordsOf(timed.item)], text },
    [
      { id: 'yes', label: 'なる', value: false },
      { id: 'no', label: 'ならない', value: true },
    ],
  );
}

function rateAt(minute: number, rates: readonly Rate[], sign: readonly Rate[], reading: Reading): Rate | undefined {
  const holding = rates.filter(({ hours }) => !hours || holdsMinute(hours, minute));
  const timed = settle(unbeaten(holding.filter(({ hours }) => hours)), says, reading);
  const untimed = settle(unbeaten(holding.filter(({ hours }) => !hours)), says, reading);
  if (!timed || !untimed) return timed ?? untimed;
  if (beats(untimed, timed)) return holdsAllDay(untimed, timed, rates, sign, reading) ? untimed : timed;
  const allDay = labelOf(untimed.item, 'hours');
  // 「0:00~24:00」 in figures leaves no hours for another rate on the same days.
  return allDay && !allDay.spelt && !beats(timed, untimed) ? settle([timed, untimed], says, reading) : timed;
}

function paint(rates: readonly Rate[], sign: readonly Rate[], reading: Reading): [Hours, Rate][] {
  const edges = edgesOf(rates);
  const held = edges.map((minute) => rateAt(minute, rates, sign, reading));
  const starts = edges.map((_, at) => at).filter((at) => held[at] !== held.at(at - 1));
  if (starts.length === 0) {
    const startMin = held[0]?.unit === 'window' ? (labelOf(held[0].item, 'hours')?.startMin ?? 0) : 0;
    return held[0] ? [[{ startMin, endMin: startMin || DAY_MINUTES }, held[0]]] : [];
  }
  return starts.flatMap((at, index): [Hours, Rate][] => {
    const [rate, end] = [held[at], edges[starts[(index + 1) % starts.length] ?? 0]];
    return rate ? [[{ startMin: edges[at] ?? 0, endMin: end || DAY_MINUTES }, rate]] : [];
  });
}

/** `sign` holds the rates of every kind of day. */
export function readPeriods(
  rates: readonly Rate[],
  sign: readonly Rate[],
  days: number,
  reading: Reading,
): Drafted<PeriodRow>[] {
  const levels = [...new Set(rates.map(({ fromMinutes }) => fromMinutes))];
  const painted = levels.flatMap((level) =>
    paint(
      rates.filter(({ fromMinutes }) => fromMinutes === level),
      sign,
      reading,
    ),
  );
  return painted.flatMap(([hours, rate]) => {
    if (rate.unit === 'stay' && !lastsAllDay(hours)) {
      reading.refuse(wordsOf(rate.item), COST.impossible);
      return [];
    }
    return [
      {
        row: { ...hours, fromMinutes: rate.fromMinutes, unitMinutes: rate.unit, unitYen: rate.yen },
        days,
        prices: [rate],
      },
    ];
  });
}
