/** Hours tile the day. Where they do not, the driver says what the rest costs. */
import { dayTypeOfMask, maskOf } from '@/domain/fees/days';
import { describeHours, describeRate } from '@/domain/fees/describe';
import { findGaps, lastsAllDay } from '@/domain/fees/periods';
import type { Tier } from '@/domain/fees/rules';
import { formatMinutes } from '@/utils/format';
import { DAY_MINUTES } from '@/utils/jst';

import { wordsOf } from '../labels/items';
import { COST, type Option, type Reading } from '../weighing/reading';
import type { Hours } from '../words/tokens';
import type { PeriodRow } from './periods';
import type { Drafted } from './rivals';

interface Sign {
  periods: readonly Drafted<PeriodRow>[];
  lastTier: Tier | undefined;
  openingHours: readonly Hours[];
  holidaysApart: boolean;
  limitMinutes: number | null;
}

type Unit = Pick<PeriodRow, 'unitMinutes' | 'unitYen'>;

const MOST_RATES_OFFERED = 2;

function optionsFor({ periods, lastTier }: Sign, gap: Hours): Option<Unit>[] {
  const rates = periods
    .filter(({ row }) => row.unitYen > 0 && row.unitMinutes !== 'stay')
    .map(({ row }) => [describeRate(row), row] as const);
  const same = [...new Map(rates)].slice(0, MOST_RATES_OFFERED).map(([label, { unitMinutes, unitYen }]) => ({
    id: label,
    label: `同じく ${label}`,
    value: { unitMinutes, unitYen },
  }));
  const free = {
    id: 'free',
    label: lastTier && lastsAllDay(gap) ? 'それ以上はかからない' : '無料',
    value: { unitMinutes: 1, unitYen: 0 },
  };
  return periods.length > 0 || lastTier ? [...same, free] : [];
}

/** The periods that close the gaps, as far as they are settled. */
export function fillGaps(sign: Sign, reading: Reading): Drafted<PeriodRow>[] {
  const { periods, lastTier, openingHours, holidaysApart } = sign;
  const rows = periods.map(({ row, days }) => ({ ...row, dayType: dayTypeOfMask(days, holidaysApart) }));
  const awaitsRate = [...reading.doubts.values()].some(({ blank }) => blank && 'period' in blank);
  return findGaps(rows, holidaysApart).flatMap((gap) => {
    const days = maskOf(gap.dayType);
    const { startMin, endMin } = gap;
    const sameDays = periods.filter((period) => period.days & days);
    // Opening hours do not limit a rate: a car that is shut in goes on paying.
    const isClosed = openingHours.some(
      (open) => open.startMin === endMin % DAY_MINUTES && open.endMin % DAY_MINUTES === startMin,
    );
    const [only] = sameDays;
    if (isClosed && only && sameDays.length === 1 && typeof only.row.unitMinutes === 'number')
      return [{ ...only, days, row: { ...only.row, startMin, endMin } }];
    // Where the tiers run to the limit, paying more buys no time.
    if (periods.length === 0 && lastTier && lastTier.untilMinutes === sign.limitMinutes) {
      return [{ row: { startMin, endMin, fromMinutes: 0, unitMinutes: 1, unitYen: 0 }, days, prices: [] }];
    }
    const when =
      lastTier && lastsAllDay(gap) ? `${formatMinutes(lastTier.untilMinutes)}を超えたあと` : describeHours(gap);
    const prompt = {
      id: `gap-${days}-${startMin}-${endMin}`,
      about: periods.flatMap(({ prices }) => prices.flatMap(({ item }) => wordsOf(item))),
      text: (): string => `${when}の料金を読み取れませんでした。いくらですか？`,
      blank: { period: gap },
    };
    // A rate that the driver has yet to complete may be the one that is missing.
    if (awaitsRate) reading.charge(prompt.id, COST.impossible);
    const unit = awaitsRate ? undefined : reading.doubt(prompt, optionsFor(sign, gap));
    return unit ? [{ row: { startMin, endMin, fromMinutes: 0, ...unit }, days, prices: [] }] : [];
  });
}
