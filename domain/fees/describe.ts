/** A plan's parts in the words of a sign. */
import { formatMinutes, formatTimeOfDay, formatTimeRange, formatYen } from '@/utils/format';
import { DAY_MINUTES } from '@/utils/jst';

import { dayNamesOf } from './days';
import type { Amount, NoAmount } from './estimate';
import { lastsAllDay, type PeriodHours } from './periods';
import {
  type Cap,
  type CapSpan,
  DAY_NAMES,
  type DayName,
  type DayType,
  type FeeRules,
  type NamedDayType,
  type Opening,
  type RatePeriod,
  type Tier,
} from './rules';
import type { Discount } from './stay';

export const DAY_TYPE_LABELS: Record<NamedDayType, string> = {
  all: '全日',
  weekday: '平日',
  weekendHoliday: '土日祝',
  monToSat: '月〜土',
  sundayHoliday: '日祝',
};

export const DAY_LABELS: Record<DayName, string> = {
  mon: '月',
  tue: '火',
  wed: '水',
  thu: '木',
  fri: '金',
  sat: '土',
  sun: '日',
  holiday: '祝',
};

const WEEK = DAY_NAMES.slice(0, 7);

/** `平日`, `火曜`, `金・土`, `日〜木・祝`. */
export function describeDays(dayType: DayType): string {
  if (typeof dayType === 'string') return DAY_TYPE_LABELS[dayType];
  const names = dayNamesOf(dayType);
  if (names.length === 1) return names[0] === 'holiday' ? '祝日' : `${DAY_LABELS[names[0]!]}曜`;
  // The week is read from just after a day that is left out, so that 日〜木 stays in one piece.
  const turn = names.includes('mon') ? WEEK.findLastIndex((name) => !names.includes(name)) + 1 : 0;
  const week = [...WEEK.slice(turn), ...WEEK.slice(0, turn)].map((name) =>
    names.includes(name) ? DAY_LABELS[name] : ' ',
  );
  const spans = week
    .join('')
    .split(' ')
    .flatMap((span) => (span.length > 2 ? `${span[0]}〜${span.at(-1)}` : [...span]));
  return [...spans, ...(names.includes('holiday') ? [DAY_LABELS.holiday] : [])].join('・');
}

const words = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

const daysUnlessAll = (dayType: DayType): string | false => dayType !== 'all' && describeDays(dayType);

/** `3時間を超えた分`. */
export const describeLaterRate = (fromMinutes: number): string => `${formatMinutes(fromMinutes)}を超えた分`;

/** `平日 8:00〜20:00`, `終日`, `3時間を超えた分`. */
export function describeHours(hours: PeriodHours): string {
  const later = hours.fromMinutes > 0 && describeLaterRate(hours.fromMinutes);
  const span = lastsAllDay(hours) ? !later && '終日' : formatTimeRange(hours.startMin, hours.endMin);
  return words(daysUnlessAll(hours.dayType), span, later);
}

/** `30分 ¥200`, `1回 ¥600`, `1日 ¥700`, `一律 ¥900`. */
export function describeRate(period: Pick<RatePeriod, 'unitMinutes' | 'unitYen' | 'startMin' | 'endMin'>): string {
  const { unitMinutes, unitYen } = period;
  if (unitYen === 0) return '無料';
  if (unitMinutes === 'stay') return `1回 ${formatYen(unitYen)}`;
  if (unitMinutes === 'window') return `${lastsAllDay(period) ? '1日' : '一律'} ${formatYen(unitYen)}`;
  return `${unitMinutes < 180 ? `${unitMinutes}分` : formatMinutes(unitMinutes)} ${formatYen(unitYen)}`;
}

/** When a flat fee for the day is added again: `0:00で加算`. Empty for any other price. */
export const describeDailyTurn = (
  period: Pick<RatePeriod, 'unitMinutes' | 'unitYen' | 'startMin' | 'endMin'>,
): string =>
  period.unitMinutes === 'window' && period.unitYen !== 0 && lastsAllDay(period)
    ? `${formatTimeOfDay(period.startMin)}で加算`
    : '';

const inBrackets = (note: string): string => note && `（${note}）`;

/** `終日 30分 ¥200`. */
export const describePeriod = (period: RatePeriod): string =>
  `${describeHours(period)} ${describeRate(period)}${inBrackets(describeDailyTurn(period))}`;

/** `3時間まで ¥500`. */
export const describeTier = ({ untilMinutes, yen }: Tier): string =>
  `${formatMinutes(untilMinutes)}まで ${yen === 0 ? '無料' : formatYen(yen)}`;

export const describeFreeTime = ({ freeKind, freeMinutes }: Pick<Opening, 'freeKind' | 'freeMinutes'>): string =>
  freeKind === 'grace' ? `${formatMinutes(freeMinutes)}以内の出庫は無料` : `最初の${formatMinutes(freeMinutes)}無料`;

/** `入庫後24時間`, `当日24時まで`, `20:00〜8:00`. */
export function describeCapSpan(span: CapSpan): string {
  if (span.kind === 'rolling') return `入庫後${span.hours}時間`;
  return span.kind === 'window' ? formatTimeRange(span.windowStartMin, span.windowEndMin) : '当日24時まで';
}

/** The `fromMinutes` of a cap for 「N日目以降」. A date opens any time up to a day after entry, and a rolling block exactly then. */
export const laterCapFrom = (kind: CapSpan['kind'], nthDay: number): number =>
  kind === 'calendarDay' ? (nthDay - 2) * DAY_MINUTES + 1 : (nthDay - 1) * DAY_MINUTES;

/** `4日目以降`, `12時間後から`. */
export function describeLaterCap({ kind, fromMinutes }: Pick<Cap, 'kind' | 'fromMinutes'>): string {
  const nthDay = Math.ceil(fromMinutes / DAY_MINUTES) + 1;
  return laterCapFrom(kind, nthDay) === fromMinutes ? `${nthDay}日目以降` : `${formatMinutes(fromMinutes)}後から`;
}

export const REPEAT_NOTES = { true: '', false: '1回限り', unknown: '繰り返しは未確認' } as const;

/** `平日 入庫後24時間 最大¥1,200`. */
export const describeCap = (cap: Cap): string =>
  words(
    daysUnlessAll(cap.dayType),
    cap.fromMinutes > 0 && describeLaterCap(cap),
    describeCapSpan(cap),
    `最大${formatYen(cap.amountYen)}${inBrackets(REPEAT_NOTES[`${cap.repeats}`])}`,
  );

export const describeLimit = (limitMinutes: number): string => `制限時間 ${formatMinutes(limitMinutes)}`;

const describeOpening = (opening: Opening): string[] =>
  [...(opening.freeMinutes > 0 ? [describeFreeTime(opening)] : []), ...opening.tiers.map(describeTier)].map((line) =>
    words(daysUnlessAll(opening.dayType), line),
  );

/** Every field has its wording here, so that a new one cannot be left out unnoticed. */
const RULE_LINES: { [Field in keyof FeeRules]: (rules: FeeRules) => string[] } = {
  openings: ({ openings }) => openings.flatMap(describeOpening),
  periods: ({ periods }) => periods.map(describePeriod),
  caps: ({ caps }) => caps.map(describeCap),
  limitMinutes: ({ limitMinutes }) => (limitMinutes === null ? [] : [describeLimit(limitMinutes)]),
  rounding: ({ rounding }) => (rounding === 'down' ? ['端数は切り捨て'] : []),
  // It is shown as the reason for giving no amount.
  hasUnsupported: () => [],
};

/** The rules as a sign would list them, one line each. */
export const describeRules = (rules: FeeRules): string[] => Object.values(RULE_LINES).flatMap((lines) => lines(rules));

/** A name for a plan that the driver has not named: its first price and its first cap. */
export function suggestPlanName({ openings, periods, caps }: FeeRules): string {
  const tiers = openings.flatMap((opening) => opening.tiers).filter(({ yen }) => yen > 0);
  const prices = [...tiers.map(describeTier), ...periods.filter(({ unitYen }) => unitYen > 0).map(describeRate)];
  const others = new Set(caps.map(({ amountYen }) => amountYen)).size > 1 ? 'ほか' : '';
  const most = caps.map(({ amountYen }) => `最大${formatYen(amountYen)}${others}`);
  return [...prices.slice(0, 1), ...most.slice(0, 1)].join('・') || '駐車料金';
}

/** One figure: `¥1,200`, or `¥1,200〜` for that much or more while a cap is unsettled. */
export const describeAmount = ({ yen, onceYen }: Amount): string => `${formatYen(yen)}${onceYen === null ? '' : '〜'}`;

/** `1時間30分・¥200`, or empty. */
export const describeDiscount = ({ minutes, yen }: Discount): string =>
  [minutes > 0 && formatMinutes(minutes), yen > 0 && formatYen(yen)].filter(Boolean).join('・');

export function describeNoAmount(noAmount: NoAmount): string {
  switch (noAmount.reason) {
    case 'noPlan':
      return '料金プランが未設定です';
    case 'unsupported':
      return '計算できない条件があります';
    case 'gap':
      return `${describeHours(noAmount.gap)}の料金が未設定です`;
    case 'beyondHolidays':
      return '祝日データのない日付のため計算できません';
    case 'clockBehind':
      return '端末の時計が、開始時刻より前になっています';
    case 'tooLong':
      return '駐車時間が長すぎて計算できません';
  }
}
