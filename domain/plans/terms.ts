/** What the rows of a form say, as far as they can be read. A figure that cannot be read is NaN. */
import { type DayRow, dayTypeOfMask, everyDayMask, maskOf, setsHolidaysApart } from '@/domain/fees/days';
import type { Cap, DayType, Opening, RatePeriod } from '@/domain/fees/rules';

/** What one row of a tariff says. */
export type Term =
  | { part: 'opening'; value: Opening }
  | { part: 'rate'; value: RatePeriod }
  | { part: 'cap'; value: Cap }
  | { part: 'limit'; value: number };

export type KeyedTerm = Term & { key: string };

export const termsOfPart = <Each extends Term, Part extends Term['part']>(
  terms: readonly Each[],
  part: Part,
): Extract<Each, { part: Part }>[] => terms.filter((term): term is Extract<Each, { part: Part }> => term.part === part);

export const hasReadableHours = ({ startMin, endMin, fromMinutes }: RatePeriod): boolean =>
  !Number.isNaN(startMin + endMin + fromMinutes);

export const isWholeCap = (cap: Cap): boolean => !Object.values(cap).some(Number.isNaN);

export const holidaysAreApart = (terms: readonly Term[]): boolean =>
  setsHolidaysApart(terms.flatMap((term) => (term.part === 'limit' ? [] : [term.value])));

/** The days on which none of `rows` holds; null if there are none. */
export function daysLeftBy(rows: readonly DayRow[], terms: readonly Term[]): DayType | null {
  const apart = holidaysAreApart(terms);
  const left = rows.reduce((mask, { dayType }) => mask & ~maskOf(dayType), everyDayMask(apart));
  return left === 0 ? null : dayTypeOfMask(left, apart);
}
