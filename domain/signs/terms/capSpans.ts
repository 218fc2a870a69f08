/** The stretch of time that a cap is for. */
import { describeCapSpan } from '@/domain/fees/describe';
import { type CapSpan, PLAN_LIMITS } from '@/domain/fees/rules';
import { DAY_MINUTES, modulo } from '@/utils/jst';

import { labelOf, quoteItem, wordsOf } from '../labels/items';
import { decide, table } from '../rules';
import { COST, type Option } from '../weighing/reading';
import type { Hours } from '../words/tokens';
import { type Price, type Purpose, type Setting, UNSETTLED } from './terms';

const DATE: CapSpan = { kind: 'calendarDay' };
const rolling = (hours: number): CapSpan => ({ kind: 'rolling', hours });
const window = ({ startMin, endMin }: Hours): CapSpan => ({
  kind: 'window',
  windowStartMin: startMin,
  windowEndMin: endMin,
});

export const spanKey = (span: CapSpan): string => describeCapSpan(span);
const lengthOf = ({ length, until }: Price): number | undefined => (length ?? until)?.minutes;
const wordingOf = (price: Price): string => `${price.span ?? 'none'}-${lengthOf(price) ?? 0}`;
export const minutesIn = ({ startMin, endMin }: Hours): number => modulo(endMin - startMin, DAY_MINUTES) || DAY_MINUTES;

/** One span settles it, several are put to the driver, and none means that a plan cannot hold the cap. */
export const CAP_SPANS = table<Setting, CapSpan[]>([
  {
    name: 'so many hours within certain hours',
    example: '30分 200円;8:00~20:00 3時間最大 600円',
    apply: ({ price }) => {
      const { hours } = price;
      return hours && lengthOf(price) ? (lengthOf(price) === minutesIn(hours) ? [window(hours)] : []) : undefined;
    },
  },
  {
    name: 'so many hours from entry',
    example: '30分 200円;12時間最大 900円',
    apply: ({ price }) => {
      const hours = (lengthOf(price) ?? 0) / 60;
      if (hours === 0) return undefined;
      if (!Number.isInteger(hours) || hours > PLAN_LIMITS.capHours.max) return [];
      return price.span === 'date' ? [rolling(hours), DATE] : [rolling(hours)];
    },
  },
  {
    name: 'certain hours',
    example: '30分 200円;最大 20:00~8:00 300円',
    apply: ({ price: { hours, span } }) =>
      hours && (span === 'date' && hours.endMin < hours.startMin ? [DATE, window(hours)] : [window(hours)]),
  },
  {
    name: 'a whole day by the clock',
    example: '30分 200円;0:00~24:00 最大 900円',
    apply: ({ price }) => {
      const hours = labelOf(price.item, 'hours');
      return hours && !hours.spelt ? [hours.startMin === 0 ? DATE : window(hours)] : undefined;
    },
  },
  {
    name: 'the date, or 1日 as the sign defines it',
    example: '30分 200円;当日最大 900円',
    apply: ({ price: { span }, day }) => {
      if (span !== 'day') return span === 'date' ? [DATE] : undefined;
      return day ? [day === 'date' ? DATE : rolling(24)] : [rolling(24), DATE];
    },
  },
  {
    name: 'no span at all',
    example: '30分 200円;最大 900円',
    apply: ({ bands }) => [rolling(24), DATE, rolling(12), ...bands.map(window)],
  },
]);

export function asCap(setting: Setting): Purpose {
  const { price, reading, prices } = setting;
  const { item, yen } = price;
  const spans = new Map((decide(CAP_SPANS, setting) ?? []).map((span) => [spanKey(span), span]));
  const options = [...spans].map(([id, value]): Option<CapSpan> => ({ id, label: id, value }));
  if (options.length === 0) {
    reading.refuse(wordsOf(item), COST.odd);
    return UNSETTLED;
  }
  // Caps that are worded alike have one span, and share the question.
  const alike = prices.filter(
    (other) =>
      other === price || (other.isCap && other.yen > 0 && !other.hours && wordingOf(other) === wordingOf(price)),
  );
  const prompt = {
    id: `span-${wordingOf(price)}`,
    about: alike.flatMap((other) => wordsOf(other.item)),
    text: (): string => `「${quoteItem(item)}」は、いつまでの最大料金ですか？`,
    blank: alike.length === 1 ? { cap: { amountYen: yen, dayType: setting.dayType } } : undefined,
  };
  const capSpan = options.length === 1 ? options[0]?.value : reading.doubt(prompt, options, 0);
  return capSpan ? { type: 'cap', capSpan } : UNSETTLED;
}
