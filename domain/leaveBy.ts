import { formatDuration, formatMoment } from '@/utils/format';
import { MINUTE_MS } from '@/utils/jst';

import type { FeeOutlook } from './fees/estimate';
import type { Stay } from './fees/stay';
import { wholeMinute } from './stayTimes';

/** A rise or a leave-by time this near is shown in orange. */
const SOON_MS = 10 * MINUTE_MS;

/** A time by which to have left: the driver's own, or the end of the car park's time limit. */
export interface LeaveBy {
  kind: 'chosen' | 'limit';
  at: number;
}

/** A stay's leave-by times, soonest first. A choice at or past the limit gives way to the limit. */
export function leaveByTimes(chosen: number | null, stay: Stay | null): LeaveBy[] {
  const limit = stay?.rules.limitMinutes ? stay.startedAt + stay.rules.limitMinutes * MINUTE_MS : null;
  const times: LeaveBy[] = [];
  if (chosen !== null && chosen < (limit ?? Infinity)) times.push({ kind: 'chosen', at: chosen });
  if (limit !== null) times.push({ kind: 'limit', at: limit });
  return times;
}

export const limitOf = (times: readonly LeaveBy[]): number =>
  times.find(({ kind }) => kind === 'limit')?.at ?? Infinity;

/** What `outlook` says up to a time limit. Nothing is promised past it, since no fee buys that time. */
export function upToLimit(outlook: FeeOutlook, limit: number): FeeOutlook {
  const knownUntil = Math.min(outlook.knownUntil, limit);
  return { ...outlook, steps: outlook.steps.filter(({ at }) => at < knownUntil), knownUntil };
}

export const isOverdue = ({ at }: LeaveBy, now: number): boolean => now > at;

/** The one to show at `now`: the last that has passed, or else the first. */
export const leaveByAt = (times: readonly LeaveBy[], now: number): LeaveBy | null =>
  times.filter((time) => isOverdue(time, now)).at(-1) ?? times[0] ?? null;

/** `10:25までに出庫`, `制限時間 11:00まで`; `when` is the time in words. */
export const describeLeaveBy = ({ kind }: LeaveBy, when: string): string =>
  kind === 'limit' ? `制限時間 ${when}まで` : `${when}までに出庫`;

/** `制限時間 11:00を超過`. */
export const describeOverdue = ({ kind }: LeaveBy, when: string): string =>
  `${kind === 'limit' ? '制限時間' : '出庫時刻'} ${when}を超過`;

/** A line about what comes next. Its aside may move to a line of its own, but never breaks. */
export interface Prospect {
  text: string;
  aside: string;
  mood: 'calm' | 'capped' | 'soon' | 'overdue';
}

/** `text`, with the time left until `at`, as the two clock times give it. */
export function countdown(text: string, at: number, now: number): Prospect {
  const wait = wholeMinute(at) - wholeMinute(now);
  return {
    text,
    aside: `（${wait > 0 ? `あと${formatDuration(wait)}` : 'まもなく'}）`,
    mood: wait <= SOON_MS ? 'soon' : 'calm',
  };
}

export function leaveByProspect(leaveBy: LeaveBy, now: number): Prospect {
  const when = formatMoment(leaveBy.at, now);
  if (!isOverdue(leaveBy, now)) return countdown(describeLeaveBy(leaveBy, when), leaveBy.at, now);
  const late = wholeMinute(now) - wholeMinute(leaveBy.at);
  return {
    text: describeOverdue(leaveBy, when),
    aside: late === 0 ? '' : `（${formatDuration(late)}）`,
    mood: 'overdue',
  };
}
