/** The terms of a tariff as the rows of a plan. */
import { dayRowsOf, dayTypeOfMask, everyDayMask, maskOf, setsHolidaysApart } from '@/domain/fees/days';
import { BLANK_RULES, type DayType, type FeeRules, PLAN_LIMITS } from '@/domain/fees/rules';
import { flatIfParkingMeter } from '@/domain/plans/parkingMeter';
import { linesOf } from '@/domain/text/passage';

import type { RowSource, SignDraft } from '../draft';
import { tokensOf, wordsOf } from '../labels/items';
import type { Price, Term } from '../terms/terms';
import type { Reading } from '../weighing/reading';
import { all, type Hours } from '../words/tokens';
import { readCaps } from './caps';
import { fillGaps } from './gaps';
import { type Rate, readLadder } from './ladder';
import { type PeriodRow, readPeriods } from './periods';
import { checkFigures } from './plausibility';
import { daySets, type Drafted, joinDays } from './rivals';

export interface Assembled {
  rules: FeeRules;
  sources: Pick<SignDraft['sources'], 'openings' | 'periods' | 'caps'>;
}

interface Sign {
  terms: readonly Term[];
  holidaysApart: boolean;
  backdated: boolean;
  openingHours: readonly Hours[];
  limitMinutes: number | null;
  isMeter: boolean;
}

const firstOrder = ({ prices }: Drafted<unknown>): number => prices[0]?.item.anchor.order ?? Infinity;
const inSignOrder = <Row>(rows: readonly Drafted<Row>[]): Drafted<Row>[] =>
  joinDays(rows).sort((a, b) => (firstOrder(a) === firstOrder(b) ? 0 : firstOrder(a) - firstOrder(b)));

/** Names each row by its price, whatever sort of row that makes. A price that makes several numbers them. */
function sourceNamer(): (row: Drafted<unknown>) => RowSource {
  const counts = new Map<string, number>();
  return ({ prices }) => {
    const name = `price-${prices[0]?.item.anchor.order ?? 'answer'}`;
    counts.set(name, (counts.get(name) ?? 0) + 1);
    return { id: `${name}-${counts.get(name)}`, lines: linesOf(prices.flatMap(({ item }) => wordsOf(item))) };
  };
}

/** Whether a plan can hold the term at all. */
function isWithinLimits(term: Term): boolean {
  const longest = Math.max(0, ...all(tokensOf(term.item), 'length', 'until', 'over').map(({ minutes }) => minutes));
  if (term.type === 'free') return term.minutes <= PLAN_LIMITS.freeMinutes.max;
  if (
    term.type === 'rate' &&
    typeof term.unit === 'number' &&
    (term.unit < 1 || term.unit > PLAN_LIMITS.unitMinutes.max)
  )
    return false;
  return term.yen <= PLAN_LIMITS.unitYen.max && longest <= PLAN_LIMITS.tierMinutes.max;
}

/** A rate that holds at no time was misread, or is for somebody else. */
function checkAllUsed(rates: readonly Rate[], periods: readonly Drafted<PeriodRow>[], reading: Reading): void {
  if (reading.hasMet('rivals') || rates.some(({ rank }) => rank > 0)) return;
  const keyOf = ({ yen, length, hours }: Price): string =>
    [yen, length?.minutes, hours?.startMin, hours?.endMin].join();
  const used = new Set(periods.flatMap(({ prices }) => prices.map(keyOf)));
  for (const rate of rates) {
    const { item } = rate;
    if (!used.has(keyOf(rate))) reading.unclear(item.anchor.order, wordsOf(item));
  }
}

export function assemble(sign: Sign, reading: Reading): Assembled {
  const { holidaysApart, backdated, openingHours, limitMinutes } = sign;
  const everyDay = everyDayMask(holidaysApart);
  for (const { item, days } of sign.terms.filter((term) => !isWithinLimits(term) || term.days === 0)) {
    reading.unclear(item.anchor.order + days, wordsOf(item));
  }
  const terms = sign.terms.filter((term) => isWithinLimits(term) && term.days !== 0);
  checkFigures(terms, reading);

  const ladders = daySets(
    terms.filter(({ isCap }) => !isCap),
    everyDay,
  ).map((days) => ({
    days,
    ...readLadder(
      terms.filter((term) => term.days & days),
      backdated,
      reading,
    ),
  }));
  const everyRate = ladders.flatMap(({ rates }) => rates);
  // A street meter allows one unit, whether or not it says so.
  const meterLimit = ({ unitMinutes }: PeriodRow): number | null =>
    sign.isMeter && terms.length === 1 && typeof unitMinutes === 'number' ? unitMinutes : null;
  const read = inSignOrder(ladders.flatMap(({ rates, days }) => readPeriods(rates, everyRate, days, reading))).map(
    (period) => ({ ...period, row: flatIfParkingMeter(period.row, limitMinutes ?? meterLimit(period.row)) }),
  );
  const openings = inSignOrder(
    ladders.flatMap(({ opening, days, prices }) => (prices.length > 0 ? [{ row: opening, days, prices }] : [])),
  );
  checkAllUsed(everyRate, read, reading);
  const lastTier = openings.at(-1)?.row.tiers.at(-1);
  let periods = [...read, ...fillGaps({ periods: read, lastTier, openingHours, holidaysApart, limitMinutes }, reading)];
  const caps = inSignOrder(readCaps(terms, everyDay, reading));

  const withDays = <Row>(rows: readonly Drafted<Row>[]): (Row & { dayType: DayType })[] =>
    rows.map(({ row, days }) => ({ ...row, dayType: dayTypeOfMask(days, holidaysApart) }));
  const toRules = (): FeeRules => ({
    ...BLANK_RULES,
    openings: withDays(openings),
    periods: withDays(periods),
    caps: withDays(caps),
    limitMinutes,
  });
  const dayRows = dayRowsOf(toRules());
  // A plan sets holidays apart only by naming them in some row.
  if (holidaysApart && !setsHolidaysApart(dayRows) && dayRows.some(({ dayType }) => dayType !== 'all')) {
    periods = periods
      .flatMap((period) =>
        (['weekday', 'weekendHoliday'] as const).map((named) => ({ ...period, days: period.days & maskOf(named) })),
      )
      .filter(({ days }) => days);
  }
  const isTooLong =
    periods.length > PLAN_LIMITS.periods.max ||
    caps.length > PLAN_LIMITS.caps.max ||
    openings.some(({ row }) => row.tiers.length > PLAN_LIMITS.tiers.max);
  if (isTooLong) reading.refuse(terms.map(({ item }) => item.anchor));
  const sourceOf = sourceNamer();
  return {
    rules: toRules(),
    sources: {
      openings: openings.map(sourceOf),
      periods: periods.map(sourceOf),
      caps: caps.map(sourceOf),
    },
  };
}
