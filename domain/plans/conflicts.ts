/** Rows that cannot both hold. The later one is told, and told what to do. */
import { spanKey } from '@/domain/fees/capBlocks';
import { competeForDays } from '@/domain/fees/days';
import { describeCapSpan, describeDays } from '@/domain/fees/describe';
import { findOpeningOverlaps } from '@/domain/fees/openings';
import { findClashes, findOverlaps, lastsAllDay } from '@/domain/fees/periods';
import type { Cap, RatePeriod } from '@/domain/fees/rules';
import { formatYen } from '@/utils/format';

import { hoursInTable } from './table';
import { hasReadableHours, isWholeCap, type KeyedTerm, termsOfPart } from './terms';

interface Conflict {
  key: string;
  message: string;
}

const tell = <Row>(
  rows: readonly { key: string; value: Row }[],
  find: (rows: Row[]) => [number, number][],
  word: (earlier: Row, later: Row) => string,
): Conflict[] =>
  find(rows.map(({ value }) => value)).map(([earlier, later]) => ({
    key: rows[later]!.key,
    message: word(rows[earlier]!.value, rows[later]!.value),
  }));

const lacksHoursBeside = (rate: RatePeriod, other: RatePeriod): boolean =>
  lastsAllDay(rate) && typeof rate.unitMinutes === 'number' && !lastsAllDay(other);

function adviseOnRates(earlier: RatePeriod, later: RatePeriod): string {
  if (lacksHoursBeside(earlier, later)) return 'その行を開いて、開始・終了を入力してください';
  if (lacksHoursBeside(later, earlier)) return 'この行の開始・終了を入力してください';
  return '時間帯か曜日を変えるか、片方を削除してください';
}

/** A cheaper cap that holds only once leaves the later blocks to one that repeats. */
const handsOver = (first: Cap, rest: Cap): boolean =>
  first.repeats === false && rest.repeats === true && first.amountYen < rest.amountYen;

const capsClash = (a: Cap, b: Cap): boolean =>
  spanKey(a) === spanKey(b) &&
  a.fromMinutes === b.fromMinutes &&
  competeForDays(a, b) &&
  !handsOver(a, b) &&
  !handsOver(b, a);

export const findConflicts = (terms: readonly KeyedTerm[]): Conflict[] => [
  ...tell(
    termsOfPart(terms, 'opening'),
    findOpeningOverlaps,
    ({ dayType }) =>
      `上の「${describeDays(dayType)}」の行と曜日が重なっています。同じ曜日の分は、その行に入力してください`,
  ),
  ...tell(
    termsOfPart(terms, 'rate').filter(({ value }) => hasReadableHours(value)),
    findOverlaps,
    (earlier, later) => `「${hoursInTable(earlier, terms)}」と時間帯が重なっています。${adviseOnRates(earlier, later)}`,
  ),
  ...tell(
    termsOfPart(terms, 'cap').filter(({ value }) => isWholeCap(value)),
    (caps) => findClashes(caps, capsClash),
    (earlier) =>
      `上の「${describeCapSpan(earlier)} 最大${formatYen(earlier.amountYen)}」と重なっています。曜日か区切りを変えるか、片方を削除してください`,
  ),
];
