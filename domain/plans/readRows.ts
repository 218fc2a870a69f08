/** Reads one typed row. A figure that cannot be read comes out as NaN, so that the rest can still be shown. */
import { laterCapFrom } from '@/domain/fees/describe';
import { firstDisorderedTier } from '@/domain/fees/openings';
import { type Cap, type CapSpan, type Opening, PLAN_LIMITS, type RatePeriod, type Tier } from '@/domain/fees/rules';
import { DAY_MINUTES } from '@/utils/jst';
import {
  countsDays,
  type Parsed,
  parseHours,
  parseLength,
  parseTimeOfDay,
  parseYen,
  type TypedLength,
} from '@/utils/typed';

import { type CapText, FREE_CAP, type NewRow, type OpeningText, type RateText, type TierText } from './rows';
import type { Term } from './terms';

/** Notes the error of one of the row's fields and gives NaN. Fields are taken in the order in which they are shown. */
export type Take = (field: string, parsed: Parsed<number>) => number;

export const isBlank = (text: string): boolean => text.trim() === '';

function readTimes(take: Take, typed: Record<string, string>): [start: number, end: number] {
  const [start = NaN, end = NaN] = Object.entries(typed).map(
    ([field, text]) => take(field, parseTimeOfDay(text)) % DAY_MINUTES,
  );
  return [start, end === 0 ? DAY_MINUTES : end];
}

const readFrom = (take: Take, from: TypedLength | null): number =>
  from ? take('fromMinutes', parseLength(from, { ...PLAN_LIMITS.fromMinutes, min: 1 })) : 0;

const readTier = (take: Take, text: TierText): Required<Tier> => ({
  untilMinutes: take('untilMinutes', parseLength(text.untilMinutes, PLAN_LIMITS.tierMinutes)),
  yen: take('yen', parseYen(text.yen, PLAN_LIMITS.capYen)),
});

/** A tier left wholly blank is passed over, unless the row then says nothing. */
function tiersInUse({ freeMinutes, tiers }: OpeningText): TierText[] {
  const typed = tiers.filter(({ untilMinutes, yen }) => !isBlank(untilMinutes.text + yen));
  return typed.length === 0 && isBlank(freeMinutes.text) ? tiers.slice(0, 1) : typed;
}

function readOpening(take: Take, row: OpeningText): Required<Opening> {
  const used = tiersInUse(row);
  const tiersOnly = isBlank(row.freeMinutes.text) && used.length > 0;
  const freeMinutes = tiersOnly ? 0 : take('freeMinutes', parseLength(row.freeMinutes, PLAN_LIMITS.freeMinutes));
  const takes = used.map(
    (text): Take =>
      (field, parsed) =>
        take(`tiers.${row.tiers.indexOf(text)}.${field}`, parsed),
  );
  const tiers = used.map((text, index) => readTier(takes[index]!, text));
  const opening = { dayType: row.dayType, freeMinutes, freeKind: row.freeKind, tiers };

  const tooShort = takes[firstDisorderedTier({ ...opening, tiers: tiers.map((tier) => ({ ...tier, yen: 0 })) })];
  const tooCheap = takes[firstDisorderedTier(opening)];
  if (tooShort) tooShort('untilMinutes', { error: '入庫からの時間を、上の欄より長く入力してください' });
  else tooCheap?.('yen', { error: '入庫からの合計を、上の欄以上の金額で入力してください' });
  return opening;
}

export const hasHours = ({ charge }: RateText): boolean => charge === 'metered' || charge === 'window';

export const mayLeaveHoursBlank = ({ charge, needsHours }: RateText): boolean => charge === 'metered' && !needsHours;

function readUnit(take: Take, row: RateText, free: boolean): RatePeriod['unitMinutes'] {
  if (row.charge !== 'metered') return row.charge === 'stay' ? 'stay' : 'window';
  if (!free || !isBlank(row.unitMinutes.text)) {
    const minutes = take('unitMinutes', parseLength(row.unitMinutes, PLAN_LIMITS.unitMinutes));
    if (!free) return minutes;
  }
  return row.freeUnitMinutes;
}

function readRate(take: Take, row: RateText): Required<RatePeriod> {
  const fromMinutes = readFrom(take, row.fromMinutes);
  const allDay = !hasHours(row) || (mayLeaveHoursBlank(row) && isBlank(row.startMin + row.endMin));
  const [startMin, endMin] = allDay
    ? [0, DAY_MINUTES]
    : readTimes(take, { startMin: row.startMin, endMin: row.endMin });
  const price = parseYen(row.unitYen, PLAN_LIMITS.unitYen);
  const unitMinutes = readUnit(take, row, 'value' in price && price.value === 0);
  return { dayType: row.dayType, startMin, endMin, fromMinutes, unitMinutes, unitYen: take('unitYen', price) };
}

function readCapSpan(take: Take, row: CapText): Required<CapSpan> {
  switch (row.kind) {
    case 'rolling':
      return { kind: 'rolling', hours: take('hours', parseHours(row.hours, PLAN_LIMITS.capHours)) };
    case 'window': {
      const typed = { windowStartMin: row.windowStartMin, windowEndMin: row.windowEndMin };
      const [windowStartMin, windowEndMin] = readTimes(take, typed);
      return { kind: 'window', windowStartMin, windowEndMin };
    }
    case 'calendarDay':
      return { kind: 'calendarDay' };
    case null:
      return { kind: 'rolling', hours: take('kind', { error: '区切りを選んでください' }) };
  }
}

function readCap(take: Take, row: CapText): Required<Cap> {
  const from = readFrom(take, row.fromMinutes);
  const byDay = row.fromMinutes !== null && countsDays(row.fromMinutes);
  const fromMinutes = byDay ? laterCapFrom(row.kind ?? 'rolling', from / DAY_MINUTES + 1) : from;
  let amountYen = take('amountYen', parseYen(row.amountYen, PLAN_LIMITS.capYen));
  if (amountYen === 0 && row.amountYen.trim() !== FREE_CAP) {
    amountYen = take('amountYen', { error: '最大料金は1円以上です。ない場合は設定しないでください' });
  }
  return { ...readCapSpan(take, row), amountYen, dayType: row.dayType, fromMinutes, repeats: row.repeats };
}

export function readRow(take: Take, row: NewRow): Term {
  switch (row.part) {
    case 'opening':
      return { part: 'opening', value: readOpening(take, row) };
    case 'rate':
      return { part: 'rate', value: readRate(take, row) };
    case 'cap':
      return { part: 'cap', value: readCap(take, row) };
    case 'limit':
      return { part: 'limit', value: take('limitMinutes', parseLength(row.limitMinutes, PLAN_LIMITS.limitMinutes)) };
  }
}
