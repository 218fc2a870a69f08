import { DAY_MINUTES } from '@/utils/jst';

import type { Meaning } from './tokens';

const AHEAD = '(?:翌日?の?|当日)?(?:午前|午後|早朝|深夜|夕方|朝|昼|夜|[ap]\\.?m\\.? ?)?';
const BEHIND = '(?: ?[ap]\\.?m\\.?(?![a-z]| ?\\d\\d?:\\d\\d[~-]))';
const PRICE_NEXT = '(?:/|(?:まで)?(?:ごと|毎)に?|につき|あたり)?(?:¥|[\\d,]+円)';
/** In 「22時30分200円」 the minutes are the unit of the price, not part of the time. */
const MINUTES = `(?:半|\\d\\d?分(?!${PRICE_NEXT})| \\d\\d?分(?=[~)-]|から|最大| ?\\d+(?:分|時間)))`;
const CLOCK = `(?:${AHEAD}\\d\\d?(?:[:.]\\d\\d${BEHIND}?|時(?!間)${MINUTES}?|${BEHIND})|正午)`;
const DASH = '(?:[~-]+|から|より| ?to ?)';

/** `8:00~20:00`, `午前8時から翌1時半まで`, `8-18時`. */
export const HOURS_PATTERN = `(?:${CLOCK}|${AHEAD}\\d\\d?(?=[~-]翌?\\d\\d?時))${DASH}${CLOCK}(?:まで|以内)?(?:の間)?`;

function readClock(text: string): number | null {
  if (text.startsWith('正午')) return DAY_MINUTES / 2;
  const [written = 0, minutes = text.includes('半') ? 30 : 0] = (text.match(/\d+/g) ?? []).map(Number);
  let hour = written;
  if (/午後|p\.?m|夕方/.test(text)) hour += written < 12 ? 12 : 0;
  else if (/午前|a\.?m/.test(text)) hour = written === 12 ? 0 : written;
  else if (text.includes('夜')) hour += written >= 5 && written <= 12 ? 12 : 0;
  else if (text.includes('昼')) hour += written <= 5 ? 12 : 0;
  return hour > 33 || minutes > 59 ? null : (hour * 60 + minutes) % DAY_MINUTES;
}

export function readHours(text: string): Meaning | null {
  const [from = '', to = ''] = text.split(new RegExp(DASH));
  const start = readClock(from);
  const end = readClock(to);
  if (start === null || end === null) return null;
  // 「8:00~19:59」 runs up to 20:00, and 「8:01~」 from 8:00.
  const value = start % 10 === 1 ? start - 1 : start;
  return { kind: 'hours', value, to: (end % 10 === 9 ? end + 1 : end) || DAY_MINUTES };
}

/** `30分`, `1時間30分`, `1.5時間`, `24h`, `2日間`. */
export const LENGTH_PATTERN =
  '(?:[1-5]時間(?:半|[1-5]\\d分(?!ごと|毎))|\\d+(?:\\.5)?(?:時間| ?h(?:ours?|rs?)?(?![a-z]))|[一二三]時間|半時間|' +
  '\\d+(?:分間?| ?min(?:ute)?s?\\.?(?![a-z]))|[2-7]日間|1週間)';

export function readLength(text: string): number {
  const [first = '一二三'.indexOf(text.charAt(0)) + 1, second = 0] = (text.match(/\d+(\.5)?/g) ?? []).map(Number);
  if (text.includes('週間')) return 7 * DAY_MINUTES;
  if (text.includes('日間')) return first * DAY_MINUTES;
  return /時間|h/.test(text) ? first * 60 + (text.includes('半') ? 30 : second) : first;
}

const WEEK = '月火水木金土日';
const ENGLISH_WEEK = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** Monday is bit 0. */
export const DAY_BITS = { weekdays: 31, saturday: 32, sunday: 64, holiday: 128, every: 255 } as const;

const DAY = `(?:[${WEEK}](?:曜日?)?|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:days?)?\\.?(?![a-z]))`;

/** One day or a run of days: `土曜日`, `月~金`, `Mon-Fri`. */
export const WEEK_PATTERN = `${DAY}(?:${DASH}${DAY}(?:まで)?)?`;

export function readWeek(text: string): number {
  const [from = 0, to = from] = text
    .split(new RegExp(DASH))
    .map((name) => Math.max(WEEK.indexOf(name.charAt(0)), ENGLISH_WEEK.indexOf(name.slice(0, 3))));
  let bits = 1 << to;
  for (let day = from; day !== to; day = (day + 1) % 7) bits |= 1 << day;
  return bits;
}
