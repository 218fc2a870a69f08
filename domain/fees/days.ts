import holidays from '@/constants/holidays.json';
import { DAY_MS, weekdayOf } from '@/utils/jst';

import type { DayType } from './rules';

/** The three kinds of day that a tariff can tell apart, as bits. */
export const WEEKDAY = 1;
export const SATURDAY = 2;
export const SUNDAY_OR_HOLIDAY = 4;
export const DAY_KINDS = [WEEKDAY, SATURDAY, SUNDAY_OR_HOLIDAY] as const;
export type DayKind = (typeof DAY_KINDS)[number];

/** The kinds of day that each day type holds on. */
export const DAY_MASKS: Record<DayType, number> = {
  all: WEEKDAY | SATURDAY | SUNDAY_OR_HOLIDAY,
  weekday: WEEKDAY,
  weekendHoliday: SATURDAY | SUNDAY_OR_HOLIDAY,
  monToSat: WEEKDAY | SATURDAY,
  sundayHoliday: SUNDAY_OR_HOLIDAY,
};

const dayOf = (date: string): number => Date.parse(date) / DAY_MS;
const HOLIDAYS = new Set(holidays.map(({ date }) => dayOf(date)));
const FIRST_LISTED_DAY = dayOf(`${holidays.at(0)?.date.slice(0, 4)}-01-01`);
const LAST_LISTED_DAY = dayOf(`${holidays.at(-1)?.date.slice(0, 4)}-12-31`);

/** The kind of a JST day number. Outside the holiday list, this is its kind if it is no holiday. */
export function dayKindOf(day: number): DayKind {
  const weekday = weekdayOf(day);
  if (weekday === 0 || HOLIDAYS.has(day)) return SUNDAY_OR_HOLIDAY;
  return weekday === 6 ? SATURDAY : WEEKDAY;
}

export const holdsOnKind = (dayType: DayType, kind: DayKind): boolean => (DAY_MASKS[dayType] & kind) !== 0;

export const holdsOnDay = (dayType: DayType, day: number): boolean =>
  dayType === 'all' || holdsOnKind(dayType, dayKindOf(day));

export const isListedDay = (day: number): boolean => day >= FIRST_LISTED_DAY && day <= LAST_LISTED_DAY;

/** Whether the answer of `holdsOnDay` would turn on a holiday that the bundled list cannot tell us about. */
export const isUndecidable = (dayType: DayType, day: number): boolean =>
  !isListedDay(day) && holdsOnDay(dayType, day) !== holdsOnKind(dayType, SUNDAY_OR_HOLIDAY);
