import {
  DAY_MINUTES,
  DAY_MS,
  HOUR_MS,
  jstDay,
  jstFields,
  jstMinute,
  MINUTE_MS,
  modulo,
  SECOND_MS,
  weekdayOf,
} from './jst';

const pad = (value: number): string => String(value).padStart(2, '0');

export const formatCount = (value: number): string => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatYen = (yen: number): string => `¥${formatCount(yen)}`;

/** Minutes after midnight as `8:00`; 1440 is `24:00`. */
export const formatTimeOfDay = (minutes: number): string => `${Math.floor(minutes / 60)}:${pad(minutes % 60)}`;

export const formatTimeRange = (startMin: number, endMin: number): string =>
  `${formatTimeOfDay(startMin)}〜${formatTimeOfDay(endMin)}`;

/** `14:30`. Seconds are dropped, so a rise is never announced later than it happens. */
export const formatClock = (ms: number): string => formatTimeOfDay(modulo(jstMinute(ms), DAY_MINUTES));

/** `1月6日（水）`. */
function formatDay(ms: number): string {
  const { month, day } = jstFields(ms);
  return `${month}月${day}日（${'日月火水木金土'[weekdayOf(jstDay(ms))]}）`;
}

/** `2027年1月6日（水）`. */
export const formatDate = (ms: number): string => `${jstFields(ms).year}年${formatDay(ms)}`;

/** `1/6`, or `2026/12/31` in a year other than that of `now`. */
export function formatMonthDay(ms: number, now = ms): string {
  const { year, month, day } = jstFields(ms);
  return `${year === jstFields(now).year ? '' : `${year}/`}${month}/${day}`;
}

/** `1/6 14:30`, with the year as in `formatMonthDay`. */
export const formatDayClock = (ms: number, now = ms): string => `${formatMonthDay(ms, now)} ${formatClock(ms)}`;

/** A moment as seen from `now`: `14:30`, `明日 8:00` or `1/9 8:00`. */
export function formatMoment(ms: number, now: number): string {
  const days = jstDay(ms) - jstDay(now);
  if (days === 0) return formatClock(ms);
  if (Math.abs(days) === 1) return `${days > 0 ? '明日' : '昨日'} ${formatClock(ms)}`;
  return formatDayClock(ms, now);
}

/** `45分`, `2時間`, `1時間30分`. */
export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return `${hours > 0 ? `${hours}時間` : ''}${minutes % 60 > 0 || hours === 0 ? `${minutes % 60}分` : ''}`;
}

/** A length of time in whole minutes: `1時間30分`, `2日3時間`. */
export function formatDuration(ms: number): string {
  const minutes = Math.floor(Math.max(0, ms) / MINUTE_MS);
  const days = Math.floor(minutes / DAY_MINUTES);
  const rest = minutes % DAY_MINUTES;
  if (days === 0) return formatMinutes(rest);
  return rest === 0 ? `${days}日間` : `${days}日${formatMinutes(rest)}`;
}

/** `1:05:09`, and from a day on `4日22時間`. */
export function formatStopwatch(ms: number): string {
  if (ms >= DAY_MS) return `${Math.floor(ms / DAY_MS)}日${Math.floor((ms % DAY_MS) / HOUR_MS)}時間`;
  const seconds = Math.floor(Math.max(0, ms) / SECOND_MS);
  return `${Math.floor(seconds / 3600)}:${pad(Math.floor(seconds / 60) % 60)}:${pad(seconds % 60)}`;
}

/** `35.6812, 139.7671`. */
export const formatCoordinates = ({ lat, lng }: { lat: number; lng: number }): string =>
  `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

export const formatDistance = (metres: number): string =>
  Math.round(metres) < 1000 ? `${Math.round(metres)}m` : `${(metres / 1000).toFixed(1)}km`;
