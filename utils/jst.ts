/** Japan Standard Time by arithmetic. The device's zone and `Intl` (which differs between phones) are never used. */

export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;
export const DAY_MINUTES = 1440;
const JST_OFFSET_MS = 9 * HOUR_MS;

/** 令和1年 is the year after this. */
export const REIWA_BASE_YEAR = 2018;

export interface JstFields {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  hour: number;
  minute: number;
}

/** Whole minutes since 1970-01-01 00:00 JST. */
export const jstMinute = (ms: number): number => Math.floor((ms + JST_OFFSET_MS) / MINUTE_MS);

export const fromJstMinute = (minute: number): number => minute * MINUTE_MS - JST_OFFSET_MS;

/** Whole days since 1970-01-01 JST. */
export const jstDay = (ms: number): number => Math.floor((ms + JST_OFFSET_MS) / DAY_MS);

export const modulo = (value: number, divisor: number): number => ((value % divisor) + divisor) % divisor;

/** 0 is Sunday. */
export const weekdayOf = (day: number): number => modulo(day + 4, 7);

export function jstFields(ms: number): JstFields {
  const date = new Date(ms + JST_OFFSET_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** Null when the fields name no real moment, such as 30 February or 25:00. */
export function fromJstFields({ year, month, day, hour, minute }: JstFields): number | null {
  const ms = Date.UTC(year, month - 1, day, hour, minute) - JST_OFFSET_MS;
  const back = jstFields(ms);
  const real = back.year === year && back.month === month && back.day === day;
  return real && back.hour === hour && back.minute === minute ? ms : null;
}

/** `2027-01-06T14:20:00+09:00`, with milliseconds only when there are any. */
export const toJstIso = (ms: number): string =>
  new Date(ms + JST_OFFSET_MS).toISOString().replace(/(\.000)?Z$/, '+09:00');

/** `2027-01-06`. */
export const toJstDate = (ms: number): string => toJstIso(ms).slice(0, 10);
