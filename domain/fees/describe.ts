import { DAY_TYPE_LABELS } from '@/constants/wording';
import { formatMinutes, formatTimeOfDay, formatTimeRange, formatYen } from '@/utils/format';
import { DAY_MINUTES } from '@/utils/jst';

import type { NoAmount } from './estimate';
import type { PeriodHours } from './periods';
import type { Cap, DayType, FeeRules, RatePeriod } from './rules';

export function describeNoAmount(noAmount: NoAmount): string {
  switch (noAmount.reason) {
    case 'noPlan':
      return '料金プランが未設定です';
    case 'unsupported':
      return '計算できない条件があります';
    case 'gap':
      return `${formatTimeOfDay(noAmount.gapMin)}からの料金が未設定です`;
    case 'beyondHolidays':
      return '祝日データのない日付のため計算できません';
    case 'tooLong':
      return '駐車時間が長すぎて計算できません';
  }
}

const dayPrefix = (dayType: DayType): string => (dayType === 'all' ? '' : `${DAY_TYPE_LABELS[dayType]} `);

/** `平日 8:00〜20:00`, `終日`. */
export const describeHours = ({ dayType, startMin, endMin }: PeriodHours): string =>
  dayPrefix(dayType) + (startMin === endMin % DAY_MINUTES ? '終日' : formatTimeRange(startMin, endMin));

/** `30分 ¥200`. */
export const describeRate = ({ unitMinutes, unitYen }: Pick<RatePeriod, 'unitMinutes' | 'unitYen'>): string =>
  unitYen === 0 ? '無料' : `${unitMinutes}分 ${formatYen(unitYen)}`;

/** `平日 入庫後24時間 最大¥1,200`. */
export function describeCap(cap: Cap): string {
  const span =
    cap.kind === 'rolling'
      ? `入庫後${cap.hours}時間`
      : cap.kind === 'window'
        ? formatTimeRange(cap.windowStartMin, cap.windowEndMin)
        : '当日24時まで';
  return `${dayPrefix(cap.dayType)}${span} 最大${formatYen(cap.amountYen)}${cap.repeats ? '' : '（1回限り）'}`;
}

export const describeFreeTime = ({ freeKind, freeMinutes }: FeeRules): string =>
  freeKind === 'grace' ? `${formatMinutes(freeMinutes)}以内の出庫は無料` : `最初の${formatMinutes(freeMinutes)}無料`;

/** The rules as a sign would list them, one line each. */
export const describeRules = (rules: FeeRules): string[] => [
  ...(rules.freeMinutes > 0 ? [describeFreeTime(rules)] : []),
  ...(rules.firstBlock ? [`最初の${formatMinutes(rules.firstBlock.minutes)} ${formatYen(rules.firstBlock.yen)}`] : []),
  ...rules.periods.map((period) => `${describeHours(period)} ${describeRate(period)}`),
  ...rules.caps.map(describeCap),
];

/** A name for a plan that the driver has not named: its first rate and its first cap. */
export const suggestPlanName = ({ periods, caps }: FeeRules): string =>
  [
    ...periods
      .filter(({ unitYen }) => unitYen > 0)
      .map(describeRate)
      .slice(0, 1),
    ...caps.slice(0, 1).map(({ amountYen }) => `最大${formatYen(amountYen)}`),
  ].join('・') || '駐車料金';
