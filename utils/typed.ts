/** Reads figures as people type them. Each reader gives a value, or the cause in the driver's words. */
import { formatCount, formatDuration } from './format';
import { isOnEarth, type LatLng } from './geo';
import { DAY_MINUTES, fromJstFields, jstFields, MINUTE_MS, REIWA_BASE_YEAR } from './jst';

export type Parsed<Value> = { value: Value } | { error: string };

export interface Bounds {
  min: number;
  max: number;
}

const REQUIRED = { error: '入力してください' };

const fold = (text: string): string => text.normalize('NFKC').trim().toLowerCase();

/** Without spaces, except one between two digits, which may stand for a lost digit or colon. */
const squeeze = (text: string): string =>
  fold(text)
    .replace(/(\d)\s+(?=\d)/g, '$1\0')
    .replace(/\s/g, '')
    .replaceAll('\0', ' ');

export const countCharacters = (text: string): number => [...text].length;

function within(value: number, { min, max }: Bounds, unit: string): Parsed<number> {
  if (value >= min && value <= max) return { value };
  return { error: `${formatCount(min)}〜${formatCount(max)}${unit}で入力してください` };
}

function parseWhole(digits: string, bounds: Bounds, unit: string): Parsed<number> {
  if (/^(\d+|\d{1,3}([,、]\d{3})+)$/.test(digits)) return within(Number(digits.replace(/[,、]/g, '')), bounds, unit);
  if (/^[\d,、]+$/.test(digits)) return { error: 'カンマの位置を確認してください' };
  if (/^[\d,]*\.\d+$/.test(digits)) return { error: '小数点は使えません。整数で入力してください' };
  if (/^[\d ]+$/.test(digits)) return { error: '数字の間に空白があります' };
  if (/^[-−ー]\d+$/.test(digits)) return within(-1, bounds, unit);
  return { error: '数字で入力してください' };
}

/** `１，２００円`, `¥1,200-`, `無料`. */
export function parseYen(text: string, bounds: Bounds): Parsed<number> {
  const typed = squeeze(text);
  if (typed === '') return REQUIRED;
  if (typed === '無料') return within(0, bounds, '円');
  return parseWhole(typed.replace(/^[¥\\]|(円|えん|yen)?[-ー]?(\(?税込み?\)?)?$/g, ''), bounds, '円');
}

/** `30`, `３０分`, `1時間半`, `1.5時間`. */
export function parseMinutes(text: string, bounds: Bounds): Parsed<number> {
  const typed = squeeze(text).replace(/(ごと|毎)に?$/, '');
  if (typed === '') return REQUIRED;
  const withHours = /^(\d+(?:\.\d+)?)(?:時間|h)(?:(半)|(\d+)分?)?$/.exec(typed);
  if (!withHours) return parseWhole(typed.replace(/(分間?|min)$/, ''), bounds, '分');
  const minutes = Number(withHours[1]) * 60 + (withHours[2] ? 30 : Number(withHours[3] ?? 0));
  return parseWhole(String(Number(minutes.toFixed(6))), bounds, '分');
}

/** `日目` counts days of a stay from 1, so `4日目` begins after 72 hours. */
export type LengthUnit = '分' | '時間' | '日' | '日目';

/** A length of time on a number pad: the figure, and the unit chosen beside it. */
export interface TypedLength {
  text: string;
  unit: LengthUnit;
}

/** Signs say 60分 and 90分, but 2時間. */
const LONGEST_IN_MINUTES = 90;
const ANY_SIZE = { min: 0, max: Number.MAX_SAFE_INTEGER };

/** A length in minutes or hours, as a sign would put it. With no length, a blank in the first of `units`. */
export function typeLength(minutes: number | undefined, units: readonly [LengthUnit, ...LengthUnit[]]): TypedLength {
  if (minutes === undefined) return { text: '', unit: units[0] };
  const inHours = minutes % 60 === 0 && (units[0] !== '分' || minutes > LONGEST_IN_MINUTES);
  return inHours ? { text: String(minutes / 60), unit: '時間' } : { text: String(minutes), unit: '分' };
}

/** A unit that is typed, as in `3時間まで` or `4日目以降`, comes before the one chosen. */
function withUnit({ text, unit }: TypedLength): string {
  const typed = squeeze(text).replace(/(まで|以内|以降|超)$/, '');
  return /^[\d.,]+$/.test(typed) ? typed + unit : typed;
}

export const countsDays = (length: TypedLength): boolean => withUnit(length).endsWith('日目');

function readLength(typed: string): Parsed<number> {
  const days = /^(\d+)日(?:間|(目))?$/.exec(typed);
  if (days) return { value: (Number(days[1]) - (days[2] ? 1 : 0)) * DAY_MINUTES };
  return /^[-−ー]\d/.test(typed) ? { value: -1 } : parseMinutes(typed.replace(/(\.\d+)日目?$/, '$1'), ANY_SIZE);
}

/** In minutes. */
export function parseLength(typed: TypedLength, { min, max }: Bounds): Parsed<number> {
  const length = readLength(withUnit(typed));
  if ('error' in length) return length;
  if (typed.unit === '分' && max <= DAY_MINUTES) return within(length.value, { min, max }, '分');
  if (length.value < min) return { error: `${countsDays(typed) ? 2 : min}以上で入力してください` };
  return length.value > max ? { error: `${formatDuration(max * MINUTE_MS)}以内で入力してください` } : length;
}

export function parseHours(text: string, bounds: Bounds): Parsed<number> {
  const typed = squeeze(text);
  return typed === '' ? REQUIRED : parseWhole(typed.replace(/(時間|h)$/, ''), bounds, '時間');
}

/** With no 午前 or 午後, hours run on into the next morning. */
const lastHour = (halved: boolean, afternoon: boolean): number => (halved ? (afternoon ? 23 : 11) : 35);

/** `8:30`, `830`, `8時半`, `午後8時`, `翌8:00`, `25:00`, as minutes after midnight; past 1440 for the next morning's hours. */
export function parseTimeOfDay(text: string): Parsed<number> {
  const typed = squeeze(text)
    .replace(/^翌[日朝]?/, '')
    .replace('正午', '12:00');
  if (typed === '') return REQUIRED;
  const match = /^(午前|午後|am|pm)?(\d{1,2})(?:時(?:(半)|(\d{1,2})分?)?|[:.]?(\d{2}))?(am|pm)?$/.exec(typed);
  const wrong = { error: '8:30 のように入力してください' };
  if (!match) return wrong;
  const half = match[1] ?? match[6];
  const hour = Number(match[2]);
  const minute = match[3] ? 30 : Number(match[4] ?? match[5] ?? 0);
  if (half && hour === 12) return { error: '昼か夜かが紛らわしいので、24時間制で入力してください' };
  const afternoon = ['午後', 'pm'].includes(half ?? '');
  if (minute > 59 || hour > lastHour(half !== undefined, afternoon)) return wrong;
  return { value: (afternoon && hour < 12 ? hour + 12 : hour) * 60 + minute };
}

/** A date (`2027/1/6`, `1月6日`, `令和9年1月6日`, `20270106`) and a time. With no year, the one nearest to `now`. */
export function parseMoment(dateText: string, timeText: string, now: number): Parsed<number> {
  const date = squeeze(dateText).replace(/\(.+\)$/, '');
  if (date === '') return { error: '日付を入力してください' };
  const match =
    /^()(\d{4})(\d\d)(\d\d)$/.exec(date) ??
    /^(?:(令和|r)?(\d{4}|\d\d?)[年/.\-ー ])?(\d\d?)[月/.\-ー ](\d\d?)日?$/.exec(date);
  if (!match) return { error: '日付は 2027/1/6 のように、年・月・日の順で入力してください' };
  const time = parseTimeOfDay(timeText);
  if ('error' in time) return { error: time === REQUIRED ? '時刻を入力してください' : `時刻は ${time.error}` };
  if (time.value >= DAY_MINUTES || timeText.includes('翌')) return { error: '時刻は 0:00〜23:59 で入力してください' };

  const [, era, year, month, day] = match;
  const thisYear = jstFields(now).year;
  const typedYear = Number(year) + (era ? REIWA_BASE_YEAR : year?.length === 4 ? 0 : 2000);
  const clock = { hour: Math.floor(time.value / 60), minute: time.value % 60 };
  const [value] = (year ? [typedYear] : [thisYear - 1, thisYear, thisYear + 1])
    .flatMap((each) => fromJstFields({ year: each, month: Number(month), day: Number(day), ...clock }) ?? [])
    .sort((a, b) => Math.abs(a - now) - Math.abs(b - now));
  return value === undefined ? { error: 'その日付は存在しません' } : { value };
}

/** `35.6812, 139.7671`. */
export function parseCoordinates(text: string): Parsed<LatLng> {
  const match = /^\(?(-?\d+\.\d+)\s*[,、\s]\s*(-?\d+\.\d+)\)?$/.exec(fold(text));
  const value = match && { lat: Number(match[1]), lng: Number(match[2]) };
  return value && isOnEarth(value)
    ? { value }
    : { error: '35.6812, 139.7671 のように緯度、経度の順で入力してください' };
}
