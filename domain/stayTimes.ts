/** A stay's start and end as the driver sees and corrects them: in whole minutes. */
import { formatClock, formatDayClock, formatDuration, formatMoment } from '@/utils/format';
import { DAY_MS, fromJstMinute, HOUR_MS, jstDay, jstMinute } from '@/utils/jst';

export interface Times {
  startedAt: number;
  endedAt: number | null;
}

export interface Span extends Times {
  endedAt: number;
}

const EARLIEST = Date.UTC(2000, 0);
/** A time that lies further off than this is likelier misread or mistyped. */
const PLAUSIBLE_MS = 7 * DAY_MS;
/** A time that is corrected without its date is taken to move by no more than this. */
const SLIP_MS = 3 * HOUR_MS;

export const CLOCK_BEHIND = '端末の時計が、開始時刻より前になっています。端末の日時を確認してください';

/** Whether the phone's clock stands before the start, so that the stay has no length and no amount. */
export const isClockBehind = ({ startedAt }: Pick<Times, 'startedAt'>, now: number): boolean => now < startedAt;

/** The moment as a clock shows it, without its seconds. */
export const wholeMinute = (ms: number): number => fromJstMinute(jstMinute(ms));

/** The length that the times shown give. */
export const describeLength = ({ startedAt, endedAt }: Span): string =>
  formatDuration(wholeMinute(endedAt) - wholeMinute(startedAt));

/** `9:10〜10:25`, or `昨日 22:10〜今日 8:30`. */
export function describeTimes({ startedAt, endedAt }: Span, now: number): string {
  const today = Math.max(now, endedAt);
  const laterDay = jstDay(endedAt) === jstDay(today) ? `今日 ${formatClock(endedAt)}` : formatMoment(endedAt, today);
  const end = jstDay(endedAt) === jstDay(startedAt) ? formatClock(endedAt) : laterDay;
  return `${formatMoment(startedAt, today)}〜${end}`;
}

/** `9:10〜10:25（1時間15分）`. */
export const describeSpan = (span: Span, now: number): string =>
  `${describeTimes(span, now)}（${describeLength(span)}）`;

/** Both times lose their seconds, so that the stay is exactly what the driver sees. */
export function withChange(times: Times, change: Partial<Span>): Times {
  const { startedAt, endedAt } = { ...times, ...change };
  return { startedAt: wholeMinute(startedAt), endedAt: endedAt === null ? null : wholeMinute(endedAt) };
}

/** Why a session's times cannot be changed as given. */
export function timesError(times: Times, change: Partial<Span>, now: number): string | undefined {
  const { startedAt, endedAt } = withChange(times, change);
  if (Object.values(change).some((at) => wholeMinute(at) > now)) {
    return isClockBehind(times, now) ? CLOCK_BEHIND : '未来の時刻は指定できません';
  }
  if (startedAt < EARLIEST) return '2000年より前の日付は指定できません';
  if (endedAt === null || startedAt <= endedAt) return undefined;
  return change.endedAt !== undefined
    ? `終了時刻は開始時刻（${formatDayClock(startedAt, now)}）より後にしてください`
    : `開始時刻は終了時刻（${formatDayClock(endedAt, now)}）より前にしてください`;
}

/** Whether the time has been changed to one over a week from the stay's end, which for an active stay is now. */
export const isFarOff = (times: Times, field: keyof Times, at: number, now: number): boolean =>
  at !== times[field] && Math.abs((times.endedAt ?? now) - at) > PLAUSIBLE_MS;

/**
 * The clock time of `at`, on the day that the driver means by giving no date. That is the day of the time it replaces,
 * `old`, unless only the day before or after puts an end inside the stay, or either time near the old one.
 */
export function onLikelyDay(at: number, old: number, times: Times, field: keyof Times, now: number): number {
  const earliest = field === 'endedAt' ? wholeMinute(times.startedAt) : old - SLIP_MS;
  const latest = Math.min(old + SLIP_MS, now);
  const sameDay = at + (jstDay(old) - jstDay(at)) * DAY_MS;
  return [sameDay, sameDay - DAY_MS, sameDay + DAY_MS].find((time) => time >= earliest && time <= latest) ?? sameDay;
}
