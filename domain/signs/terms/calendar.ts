/** The days on which each price holds, once 休日, Saturdays and holidays have been placed. */
import { everyDayMask } from '@/domain/fees/days';

import { type Item, tokensOf } from '../labels/items';
import type { Reading } from '../weighing/reading';
import { all, type Token } from '../words/tokens';
import { EVERY_DAY, HOLIDAY, MON_TO_FRI, SATURDAY, SUNDAY, WEEK } from '../words/week';

type Days = Token<'days'>;

export interface Calendar {
  /** Whether a holiday is a kind of day of its own, or else follows its day of the week. */
  holidaysApart: boolean;
  daysOf: (item: Item) => number;
}

const MON_TO_SAT = MON_TO_FRI | SATURDAY;
const DAYS_OFF = SUNDAY | HOLIDAY;

/** Lists that no sign prints, and that a lost character makes of 平日, 月〜金 and 土日祝. */
const DAMAGED = /^(?:除く?)?(?:[月火水木金土日祝](?:のみ|限定|を?除.*)?|月[金土]|土[・、]*祝日?.*)$/;

function placeSaturday(labels: readonly Days[], masks: Map<Days, number>, reading: Reading): void {
  const weekdays = labels.filter((token) => masks.get(token) === MON_TO_FRI && token.sense === 'plain');
  const daysOff = labels.filter((token) => masks.get(token) === DAYS_OFF && token.sense === 'plain');
  if (weekdays.length === 0 || daysOff.length === 0 || [...masks.values()].some((mask) => mask & SATURDAY)) return;
  const joined = reading.ask(
    { id: 'saturday', about: [...weekdays, ...daysOff], text: () => '土曜日は、どちらの料金ですか？' },
    [
      { id: 'weekdays', label: weekdays[0]?.written ?? '', value: weekdays },
      { id: 'daysOff', label: daysOff[0]?.written ?? '', value: daysOff },
      { id: 'neither', label: 'どちらでもない', value: [] },
    ],
  );
  for (const token of joined) masks.set(token, (masks.get(token) ?? 0) | SATURDAY);
}

/** Whether holidays are set apart. Where a sign says 土日, or 平日 and Sundays, with no word of them, the driver is asked. */
function placeHolidays(labels: readonly Days[], masks: Map<Days, number>, reading: Reading): boolean {
  if (labels.some(({ days, text }) => days & HOLIDAY || /祝.*除/.test(text))) return true;
  const named = [...masks.values()].reduce((sum, mask) => sum | mask, 0);
  const saysWeekdays = labels.some(({ text }) => /平日|weekday/.test(text));
  if (named === WEEK && !saysWeekdays) return false;
  const sundays = labels.filter(({ days }) => days & SUNDAY && (saysWeekdays || days === (SATURDAY | SUNDAY)));
  if (sundays.length === 0) return saysWeekdays || named === MON_TO_FRI || named === MON_TO_SAT;
  const withSundays = reading.ask(
    { id: 'holidays', about: sundays, text: (quoted) => `祝日は、${quoted}に入りますか？` },
    [
      { id: 'yes', label: '入る', value: true },
      { id: 'no', label: '入らない', value: false },
    ],
  );
  if (withSundays) for (const token of sundays) masks.set(token, (masks.get(token) ?? 0) | HOLIDAY);
  return withSundays;
}

export function readCalendar(items: readonly Item[], reading: Reading): Calendar {
  const labels = [...new Set(items.flatMap((item) => all(tokensOf(item), 'days')))].filter(
    ({ days }) => days !== EVERY_DAY,
  );
  const listsSaturday = labels.some(({ days, loose }) => !loose && days & SATURDAY && !(days & SUNDAY));
  const masks = new Map(labels.map((token) => [token, token.loose && listsSaturday ? DAYS_OFF : token.days]));
  const named = [...masks.values()].reduce((sum, mask) => sum | mask, 0);
  const tilesTheWeek = ({ days }: Days): boolean =>
    (named === EVERY_DAY || (named === WEEK && days !== SUNDAY)) &&
    labels.every((other) => other.days === days || !(other.days & days));
  for (const token of labels.filter((label) => DAMAGED.test(label.text) && !tilesTheWeek(label))) {
    reading.confirm({
      id: `days-${token.order}`,
      about: [token],
      text: (quoted) => `${quoted}の曜日は、看板と合っていますか？`,
    });
  }
  reading.remark(
    '「休日」は、土曜日も含むものとして読みました。',
    labels.filter(({ loose }) => loose && !listsSaturday),
  );
  placeSaturday(labels, masks, reading);
  const holidaysApart = placeHolidays(labels, masks, reading);
  const narrow = (days: number, token: Days): number => {
    const mask = masks.get(token) ?? EVERY_DAY;
    return token.sense === 'except' ? days & ~mask : days & mask;
  };
  return { holidaysApart, daysOf: (item) => all(tokensOf(item), 'days').reduce(narrow, everyDayMask(holidaysApart)) };
}
