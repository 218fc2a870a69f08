/** A tariff in the three columns of its table: days, hours and price. */
import {
  describeCapSpan,
  describeDailyTurn,
  describeDays,
  describeHours,
  describeLaterCap,
  describeRate,
  REPEAT_NOTES,
} from '@/domain/fees/describe';
import { lastsAllDay } from '@/domain/fees/periods';
import type { Cap, FeeRules, Opening, RatePeriod } from '@/domain/fees/rules';
import { formatMinutes, formatYen } from '@/utils/format';

import { hasReadableHours, type Term, termsOfPart } from './terms';

export interface TableLine {
  days: string;
  hours: string;
  price: string;
  /** Small print under the hours. */
  note?: string;
}

/** Stands for a figure that is missing or cannot be read. */
export const UNFILLED = '未入力';

const unlessUnread = (figures: unknown[], describe: () => string): string =>
  figures.some(Number.isNaN) ? UNFILLED : describe();

const priceOf = (yen: number): string => unlessUnread([yen], () => (yen === 0 ? '無料' : formatYen(yen)));

function freeLine({ freeMinutes, freeKind }: Opening): Omit<TableLine, 'days'> {
  if (!(freeMinutes > 0)) return { hours: '無料時間', price: freeMinutes === 0 ? 'なし' : UNFILLED };
  const length = formatMinutes(freeMinutes);
  return { hours: freeKind === 'grace' ? `${length}以内の出庫` : `最初の${length}`, price: '無料' };
}

/** The days on which an opening for every day gives way, whole, to their own: `平日`, or empty. */
export const daysExcepted = ({ dayType }: Pick<Opening, 'dayType'>, terms: readonly Term[]): string =>
  termsOfPart(terms, 'opening')
    .map(({ value }) => value.dayType)
    .filter((own) => dayType === 'all' && own !== 'all' && own.length > 0)
    .map(describeDays)
    .join('・');

function openingLines(opening: Opening, terms: readonly Term[]): TableLine[] {
  const tiers = opening.tiers.map(({ untilMinutes, yen }) => ({
    hours: unlessUnread([untilMinutes], () => `${formatMinutes(untilMinutes)}まで`),
    price: priceOf(yen),
  }));
  const lines = opening.freeMinutes === 0 && tiers.length > 0 ? tiers : [freeLine(opening), ...tiers];
  const excepted = daysExcepted(opening, terms);
  const heading = { days: describeDays(opening.dayType), ...(excepted && { note: `${excepted}を除く` }) };
  return lines.map((line, index) => ({ ...line, ...(index === 0 ? heading : { days: '' }) }));
}

/** Whether a rate comes straight after tiers, where a sign says 以降. */
const followsTiers = (period: RatePeriod, terms: readonly Term[]): boolean =>
  lastsAllDay(period) &&
  period.fromMinutes === 0 &&
  terms.some(
    ({ part, value }) =>
      part === 'opening' && value.tiers.length > 0 && ['all', period.dayType].includes(value.dayType),
  );

export const hoursInTable = (period: RatePeriod, terms: readonly Term[]): string =>
  followsTiers(period, terms) ? '以降' : describeHours({ ...period, dayType: 'all' });

function rateLine(period: RatePeriod, terms: readonly Term[]): TableLine {
  const { unitMinutes, unitYen } = period;
  const line = {
    days: describeDays(period.dayType),
    price: unlessUnread([unitMinutes, unitYen], () => describeRate(period)),
  };
  if (!hasReadableHours(period)) return { ...line, hours: UNFILLED };
  return { ...line, hours: hoursInTable(period, terms), note: describeDailyTurn(period) || undefined };
}

function capLine(cap: Cap): TableLine {
  const { amountYen, fromMinutes, dayType, repeats, ...span } = cap;
  const notes = [fromMinutes > 0 && describeLaterCap(cap), REPEAT_NOTES[`${repeats}`]];
  return {
    days: describeDays(dayType),
    hours: unlessUnread(Object.values(span), () => describeCapSpan(span)),
    price: unlessUnread([amountYen], () => `最大${formatYen(amountYen)}`),
    note: notes.filter(Boolean).join('・') || undefined,
  };
}

/** One row's lines, among the `terms` of its plan. Only an opening has more than one. */
export function linesOf(term: Term, terms: readonly Term[]): TableLine[] {
  switch (term.part) {
    case 'opening':
      return openingLines(term.value, terms);
    case 'rate':
      return [rateLine(term.value, terms)];
    case 'cap':
      return [capLine(term.value)];
    case 'limit':
      return [{ days: '', hours: '制限時間', price: unlessUnread([term.value], () => formatMinutes(term.value)) }];
  }
}

export function tableLines({ openings, periods, caps, limitMinutes, rounding }: FeeRules): TableLine[] {
  const terms: Term[] = [
    ...openings.map((value) => ({ part: 'opening' as const, value })),
    ...periods.map((value) => ({ part: 'rate' as const, value })),
    ...caps.map((value) => ({ part: 'cap' as const, value })),
    ...(limitMinutes === null ? [] : [{ part: 'limit' as const, value: limitMinutes }]),
  ];
  const lines = terms.flatMap((term) => linesOf(term, terms));
  return rounding === 'down' ? [...lines, { days: '', hours: '端数', price: '切り捨て' }] : lines;
}
