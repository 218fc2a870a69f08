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

/**
 * One reminder `leadMin` before each coming cap reset and leave-by time, even where that moment has passed.
 * Those of one minute are joined. The text names the clock time, so it stays true if it comes late.
 */
export function remindersFor({ sessionId, stay, leaveByTimes }: ParkedCar, now: number, leadMin: number): Reminder[] {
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
      id: `${sessionId}-${minute}`,
      at: at - leadMin * MINUTE_MS,
      title: leaveBy ? LEAVE_BY_TITLES[leaveBy.kind](clock) : `最大料金は${clock}までです`,
      body:
        caps.length > 0
          ? `${caps.map(({ cap }) => `「${describeCap(cap)}」`).join('')}は${clock}で終わり、その後は料金が加算されることがあります。`
          : 'そろそろ車に戻りましょう。',
    };
  });
  return reminders.sort((a, b) => a.at - b.at);
}

/** Which of `wanted` to schedule now, and the log after that. One whose moment has passed goes at once, unless it has rung. */
export function scheduleOnce(
  wanted: readonly Reminder[],
  log: ReminderLog,
  now: number,
): { reminders: Reminder[]; log: ReminderLog } {
  const rung = Object.fromEntries(Object.entries(log).filter(([, at]) => at <= now && at > now - REMEMBERED_MS));
  const reminders = wanted
    .filter(({ id, at }) => at > now || !(id in rung))
    .map((reminder) => ({ ...reminder, at: Math.max(reminder.at, now + SOONEST_MS) }));
  return { reminders, log: { ...Object.fromEntries(reminders.map(({ id, at }) => [id, at])), ...rung } };
}
