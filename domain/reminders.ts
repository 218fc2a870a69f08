import { formatClock } from '@/utils/format';
import { DAY_MS, jstMinute, MINUTE_MS, SECOND_MS } from '@/utils/jst';

import type { AppState } from './appState';
import { capResets } from './fees/capState';
import { describeCap } from './fees/describe';
import type { ParkedCar } from './parkedCar';

/** iOS keeps 64 waiting notifications, and drops the soonest ones past that. */
const MOST_REMINDERS = 30;
const HORIZON_MS = 31 * DAY_MS;
/** Phones refuse a time that has just passed, so "at once" is this far ahead. */
const SOONEST_MS = 3 * SECOND_MS;
/** Longer than any lead, so that a reminder is remembered until what it tells of has passed. */
const REMEMBERED_MS = DAY_MS;

const LEAVE_BY_TITLES = {
  chosen: (clock: string) => `${clock}までに出庫する予定です`,
  limit: (clock: string) => `制限時間は${clock}までです`,
};

type ReminderLog = AppState['reminderLog'];

interface Reminder {
  id: string;
  at: number;
  title: string;
  body: string;
}

interface Wanted extends Reminder {
  /** When it rings if `at` has passed. */
  lateAt: number;
}

export const reminderId = (sessionId: string, about: number): string => `${sessionId}-${jstMinute(about)}`;

/**
 * One reminder `leadMin` before each coming cap reset and leave-by time, even where that moment has passed.
 * Those of one minute are joined. The text names the clock time, so it stays true if it comes late.
 */
export function remindersFor({ sessionId, stay, leaveByTimes }: ParkedCar, now: number, leadMin: number): Wanted[] {
  const leaving = leaveByTimes.filter(({ at }) => at > now);
  const resets = stay ? capResets(stay, now, now + HORIZON_MS) : [];
  // Leave-by times come first, so that many resets never crowd one out.
  const minutes = new Set([...leaving, ...resets].map(({ at }) => jstMinute(at)));
  const reminders = [...minutes].slice(0, MOST_REMINDERS).map((minute) => {
    const leaveBy = leaving.find(({ at }) => jstMinute(at) === minute);
    const caps = resets.filter(({ at }) => jstMinute(at) === minute);
    const { at } = leaveBy ?? caps[0]!;
    const clock = formatClock(at);
    return {
      id: reminderId(sessionId, at),
      at: at - leadMin * MINUTE_MS,
      // A time that the driver has only just chosen would ring in the hand, so it rings halfway there.
      lateAt: leaveBy?.kind === 'chosen' ? Math.round((now + at) / 2) : now,
      title: leaveBy ? LEAVE_BY_TITLES[leaveBy.kind](clock) : `最大料金は${clock}までです`,
      body:
        caps.length > 0
          ? `${caps.map(({ cap }) => `「${describeCap(cap)}」`).join('')}は${clock}で終わり、その後は料金が加算されることがあります。`
          : 'そろそろ車に戻りましょう。',
    };
  });
  return reminders.sort((a, b) => a.at - b.at);
}

/**
 * Which of `wanted` to schedule now, and the log after that. One whose moment has passed goes late, unless it has rung.
 * `waiting` holds the ids that the system has yet to deliver, whatever their time.
 */
export function scheduleOnce(
  wanted: readonly Wanted[],
  log: ReminderLog,
  waiting: readonly string[],
  now: number,
): { reminders: Reminder[]; log: ReminderLog } {
  const rung = Object.fromEntries(
    Object.entries(log).filter(([id, at]) => at <= now && at > now - REMEMBERED_MS && !waiting.includes(id)),
  );
  const reminders = wanted
    .filter(({ id, at }) => at > now || !(id in rung))
    .map(({ lateAt, ...reminder }) => {
      const at = reminder.at > now ? reminder.at : Math.min(lateAt, log[reminder.id] ?? Infinity);
      return { ...reminder, at: Math.max(at, now + SOONEST_MS) };
    });
  return { reminders, log: { ...rung, ...Object.fromEntries(reminders.map(({ id, at }) => [id, at])) } };
}
