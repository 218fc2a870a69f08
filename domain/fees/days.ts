import holidays from '@/constants/holidays.json';
import { DAY_MS, weekdayOf } from '@/utils/jst';

import { DAY_NAMES, type DayName, type DayType, type FeeRules, NAMED_DAY_TYPES, type NamedDayType } from './rules';

/** One of the eight kinds of day that a tariff can tell apart, as a bit. A mask is a set of them. */
export type DayKind = number;

export const DAY_KIND: Record<DayName, DayKind> = {
  mon: 1,
  tue: 2,
  wed: 4,
  thu: 8,
  fri: 16,
  sat: 32,
  sun: 64,
  holiday: 128,
};

const maskOfNames = (names: readonly DayName[]): number => names.reduce((mask, name) => mask | DAY_KIND[name], 0);

const NAMED_MASKS: Record<NamedDayType, number> = {
  all: maskOfNames(DAY_NAMES),
  weekday: maskOfNames(['mon', 'tue', 'wed', 'thu', 'fri']),
  weekendHoliday: maskOfNames(['sat', 'sun', 'holiday']),
  monToSat: maskOfNames(['mon', 'tue', 'wed', 'thu', 'fri', 'sat']),
  sundayHoliday: maskOfNames(['sun', 'holiday']),
};

export const maskOf = (dayType: DayType): number =>
  typeof dayType === 'string' ? NAMED_MASKS[dayType] : maskOfNames(dayType);

const namesIn = (mask: number): DayName[] => DAY_NAMES.filter((name) => (DAY_KIND[name] & mask) !== 0);

export const dayNamesOf = (dayType: DayType): DayName[] => namesIn(maskOf(dayType));

/** The kinds of day that occur under a plan. */
export const everyDayMask = (holidaysApart: boolean): number =>
  NAMED_MASKS.all - (holidaysApart ? 0 : DAY_KIND.holiday);

/** The plainest day type for a mask. A named one sets holidays apart, so it is used only where they are already. */
export function dayTypeOfMask(days: number, holidaysApart: boolean): DayType {
  const mask = days & everyDayMask(holidaysApart);
  if (mask === everyDayMask(holidaysApart)) return 'all';
  return NAMED_DAY_TYPES.find((named) => holidaysApart && NAMED_MASKS[named] === mask) ?? namesIn(mask);
}

export interface DayRow {
  dayType: DayType;
}

const namesHolidays = ({ dayType }: DayRow): boolean =>
  typeof dayType === 'string' ? dayType !== 'all' : dayType.includes('holiday');

/** Whether a holiday is a kind of day of its own under these rows, or else follows its day of the week. */
export const setsHolidaysApart = (rows: readonly DayRow[]): boolean => rows.some(namesHolidays);

export const dayRowsOf = ({ openings, periods, caps }: FeeRules): DayRow[] => [...openings, ...periods, ...caps];

/** Whether two rows claim some day with neither beating the other, as a specific day type beats `all`. */
export const competeForDays = (a: DayRow, b: DayRow): boolean =>
  (a.dayType === 'all') === (b.dayType === 'all') && (maskOf(a.dayType) & maskOf(b.dayType)) !== 0;

const dayOf = (date: string): number => Date.parse(date) / DAY_MS;
const HOLIDAYS = new Set(holidays.map(({ date }) => dayOf(date)));
const FIRST_LISTED_DAY = dayOf(`${holidays.at(0)?.date.slice(0, 4)}-01-01`);
const LAST_LISTED_DAY = dayOf(`${holidays.at(-1)?.date.slice(0, 4)}-12-31`);

/** The kind of a JST day number. Outside the holiday list, this is its kind if it is no holiday. */
export const dayKindOf = (day: number, holidaysApart: boolean): DayKind =>
  holidaysApart && HOLIDAYS.has(day) ? DAY_KIND.holiday : 1 << weekdayOf(day - 1);

export const holdsOnKind = (dayType: DayType, kind: DayKind): boolean =>
  dayType === 'all' || (maskOf(dayType) & kind) !== 0;

/** Whether some row's holding on `day` turns on a holiday that the bundled list cannot tell us about. */
export const isUndecidable = (rows: readonly DayRow[], day: number, holidaysApart: boolean): boolean =>
  holidaysApart &&
  (day < FIRST_LISTED_DAY || day > LAST_LISTED_DAY) &&
  rows.some(({ dayType }) => holdsOnKind(dayType, dayKindOf(day, false)) !== holdsOnKind(dayType, DAY_KIND.holiday));

export interface DayGroup {
  /** The days of the group. */
  dayType: DayType;
  /** The first of them, which stands for the rest. */
  kind: DayKind;
}

/** The fewest groups of days that the given rows treat differently. */
export function dayGroups(rows: readonly DayRow[], holidaysApart = setsHolidaysApart(rows)): DayGroup[] {
  let masks = [everyDayMask(holidaysApart)];
  for (const row of rows) {
    const held = maskOf(row.dayType);
    masks = masks.flatMap((mask) => [mask & held, mask & ~held]).filter((mask) => mask !== 0);
  }
  return masks
    .map((mask) => ({ dayType: dayTypeOfMask(mask, holidaysApart), kind: mask & -mask }))
    .sort((a, b) => a.kind - b.kind);
}
