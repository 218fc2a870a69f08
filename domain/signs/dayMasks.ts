import type { NamedDayType } from '@/domain/fees/rules';

export const WEEKDAY = 1;
export const SATURDAY = 2;
export const SUNDAY_OR_HOLIDAY = 4;
export const DAY_MASKS: Record<NamedDayType, number> = {
  all: 7,
  weekday: 1,
  weekendHoliday: 6,
  monToSat: 3,
  sundayHoliday: 4,
};
