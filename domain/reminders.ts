import { formatMoment } from '@/utils/format';
import { DAY_MS, jstMinute, MINUTE_MS } from '@/utils/jst';

import { type CapEnd, capResets } from './fees/capState';
import { describeCap } from './fees/describe';
import type { Stay } from './fees/stay';

/** iOS keeps 64 waiting notifications, and drops the soonest ones past that. */
const MOST_REMINDERS = 30;
const HORIZON_MS = 31 * DAY_MS;

interface CapReminder {
  id: string;
  at: number;
  title: string;
  body: string;
}

/** One reminder `leadMin` before each coming reset. The text names the clock time, so it stays true if it comes late. */
export function capReminders(stay: Stay, now: number, leadMin: number): CapReminder[] {
  const lead = leadMin * MINUTE_MS;
  const byMinute = new Map<number, CapEnd[]>();
  for (const reset of capResets(stay, now + lead, now + HORIZON_MS)) {
    const minute = jstMinute(reset.at);
    byMinute.set(minute, [...(byMinute.get(minute) ?? []), reset]);
  }
  return [...byMinute].slice(0, MOST_REMINDERS).map(([minute, resets]) => {
    const resetAt = resets[0]!.at;
    return {
      id: `cap-reset-${minute}`,
      at: resetAt - lead,
      title: `${formatMoment(resetAt, resetAt - lead)}に最大料金の区切りを迎えます`,
      body: `対象：${resets.map(({ cap }) => describeCap(cap)).join('、')}。過ぎると料金が加算されることがあります。`,
    };
  });
}
