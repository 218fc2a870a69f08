import { DAY_MINUTES, fromJstMinute, HOUR_MS, jstDay } from '@/utils/jst';

import { type DayGroup, dayGroups, dayKindOf, dayRowsOf, holdsOnKind } from './days';
import { describeDays } from './describe';
import { type Amount, feeAt } from './estimate';
import type { FeeRules } from './rules';
import { newStay } from './stay';

export const SAMPLE_STAYS = [
  { label: '1時間', detail: '10時から', startHour: 10, hours: 1 },
  { label: '3時間', detail: '10時から', startHour: 10, hours: 3 },
  { label: 'ひと晩', detail: '20時〜翌8時', startHour: 20, hours: 12 },
  { label: '24時間', detail: '10時から', startHour: 10, hours: 24 },
] as const;

/** Far enough to find a holiday. */
const SEARCHED_DAYS = 120;

/** The next day of a group; if there is one, a day that another of the group follows, so that a night stays inside it. */
function nextDayOf({ dayType }: DayGroup, now: number): number {
  const belongs = (day: number): boolean => holdsOnKind(dayType, dayKindOf(day, true));
  const days = Array.from({ length: SEARCHED_DAYS }, (_, ahead) => jstDay(now) + ahead).filter(belongs);
  return days.find((day) => belongs(day + 1)) ?? days[0] ?? jstDay(now);
}

/** The fee of each of `SAMPLE_STAYS` on each group of days, or null when the rules give no amount. */
export function sampleFees(rules: FeeRules, now: number): { label: string; amounts: Amount[] }[] | null {
  const groups = dayGroups(dayRowsOf(rules)).map((group) => {
    const midnight = fromJstMinute(nextDayOf(group, now) * DAY_MINUTES);
    const amounts = SAMPLE_STAYS.flatMap(({ startHour, hours }) => {
      const fee = feeAt(newStay(rules, midnight + startHour * HOUR_MS), midnight + (startHour + hours) * HOUR_MS);
      return 'yen' in fee ? [fee] : [];
    });
    return { label: describeDays(group.dayType), amounts };
  });
  return groups.every(({ amounts }) => amounts.length === SAMPLE_STAYS.length) ? groups : null;
}
