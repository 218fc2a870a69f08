import { fromJstMinute, DAY_MINUTES, HOUR_MS, jstDay } from '@/utils/jst';

import { DAY_KINDS, type DayKind, dayKindOf, holdsOnKind, SATURDAY, SUNDAY_OR_HOLIDAY, WEEKDAY } from './days';
import { feeAt } from './estimate';
import type { DayType, FeeRules } from './rules';

export const SAMPLE_STAYS = [
  { label: '1時間', detail: '10時から', startHour: 10, hours: 1 },
  { label: '3時間', detail: '10時から', startHour: 10, hours: 3 },
  { label: 'ひと晩', detail: '20時〜翌8時', startHour: 20, hours: 12 },
  { label: '24時間', detail: '10時から', startHour: 10, hours: 24 },
] as const;

export interface DayGroup {
  label: string;
  /** A kind of day that stands for the group. */
  kind: DayKind;
}

/** The fewest groups of days that the given rows treat differently. */
export function dayGroups(rows: readonly { dayType: DayType }[]): DayGroup[] {
  const differ = (a: DayKind, b: DayKind) =>
    rows.some((row) => holdsOnKind(row.dayType, a) !== holdsOnKind(row.dayType, b));
  const saturdayApart = differ(WEEKDAY, SATURDAY);
  const sundayApart = differ(SATURDAY, SUNDAY_OR_HOLIDAY);
  const labels = saturdayApart
    ? ['平日', ...(sundayApart ? ['土曜', '日祝'] : [null, '土日祝'])]
    : sundayApart
      ? ['月〜土', null, '日祝']
      : ['全日'];
  return DAY_KINDS.flatMap((kind, index) => {
    const label = labels[index];
    // A Saturday runs on into a Sunday, so its overnight samples stay inside 土日祝.
    return label ? [{ label, kind: label === '土日祝' ? SATURDAY : kind }] : [];
  });
}

/** The next day of a kind; for weekdays, one that another weekday follows. */
function nextDayOf(kind: DayKind, now: number): number {
  let day = jstDay(now);
  while (dayKindOf(day) !== kind || (kind === WEEKDAY && dayKindOf(day + 1) !== WEEKDAY)) day++;
  return day;
}

/** The fee of each of `SAMPLE_STAYS` on each group of days, or null when the rules give no amount. */
export function sampleFees(rules: FeeRules, now: number): { label: string; yen: number[] }[] | null {
  const groups = dayGroups([...rules.periods, ...rules.caps]).map(({ label, kind }) => {
    const midnight = fromJstMinute(nextDayOf(kind, now) * DAY_MINUTES);
    const yen = SAMPLE_STAYS.flatMap(({ startHour, hours }) => {
      const fee = feeAt(rules, midnight + startHour * HOUR_MS, midnight + (startHour + hours) * HOUR_MS);
      return 'yen' in fee ? [fee.yen] : [];
    });
    return { label, yen };
  });
  return groups.every(({ yen }) => yen.length === SAMPLE_STAYS.length) ? groups : null;
}
