/** Prices that could be for either of two things. */
import { DAY_MINUTES } from '@/utils/jst';

import { LONGEST_UNIT, quoteItem, wordsOf } from '../labels/items';
import { COST, type Option, type Prompt } from '../weighing/reading';
import { holdsMinute } from '../words/tokens';
import { asCap } from './capSpans';
import { runningRate } from './neighbours';
import { costAt, type Price, type Purpose, rate, type Setting, tier, UNSETTLED } from './terms';

/** A tier this long is never a first block. */
const LONG_TIER = 360;

export const promptFor = ({ price: { item } }: Setting, question: string): Prompt => ({
  id: `purpose-${item.anchor.order}`,
  about: wordsOf(item),
  text: () => `「${quoteItem(item)}」は、${question}`,
});

export function tierOrCap(setting: Setting, minutes: number, running: Price): Purpose {
  const { price, peers, reading } = setting;
  const isDearer = price.yen >= costAt(running, minutes);
  const leads = peers.indexOf(price) < peers.indexOf(running);
  if (minutes <= LONGEST_UNIT && (leads || price.until?.wording === 'first')) return tier(minutes);
  const capLike = !isDearer && price.until?.wording !== 'first' && (!leads || minutes >= LONG_TIER);
  const isCap = reading.weigh(promptFor(setting, 'どちらの料金ですか？'), [
    {
      id: 'cap',
      label: '最大料金',
      value: true,
      cost: isDearer || price.until?.wording === 'first' ? COST.unlikely : 0,
    },
    { id: 'tier', label: '最初にかかる一律の料金', value: false, cost: capLike ? COST.impossible : 0 },
  ]);
  return isCap ? asCap(setting) : tier(minutes);
}

export function flatForDay(setting: Setting): Purpose {
  const { price, day, reading } = setting;
  if (price.span === 'date' || day === 'date') return rate('window');
  if (day === '24h') return rate(DAY_MINUTES);
  return reading.ask({ ...promptFor(setting, 'いつ次の1日分がかかりますか？'), id: 'day' }, [
    { id: 'date', label: '0時を過ぎたとき', value: rate('window') },
    { id: '24h', label: '入庫から24時間ごと', value: rate(DAY_MINUTES) },
  ]);
}

export function flatOrCap(setting: Setting): Purpose {
  const { price, peers, reading } = setting;
  const middle = price.hours ? (price.hours.startMin + 1) % DAY_MINUTES : 0;
  const isCharged = peers.some(
    (other) => other !== price && other.length && !other.isCap && (!other.hours || holdsMinute(other.hours, middle)),
  );
  const saysFlat = price.span === 'visit' || price.span === 'overnight';
  if (!isCharged || saysFlat) return rate('window');
  const isCap = reading.ask(promptFor(setting, 'どちらの料金ですか？'), [
    { id: 'cap', label: 'この時間帯の最大料金', value: true },
    { id: 'flat', label: 'この時間帯の一律の料金', value: false },
  ]);
  return isCap ? asCap(setting) : rate('window');
}

export function askPurpose(setting: Setting): Purpose {
  const { price, reading } = setting;
  const options: Option<Purpose | 'cap'>[] = [
    runningRate(setting)
      ? { id: 'cap', label: '最大料金', value: 'cap' }
      : { id: 'stay', label: '1回の料金', value: rate('stay') },
    { id: 'not', label: '今回は関係ない', value: UNSETTLED },
  ];
  const blank = {
    period: {
      dayType: setting.dayType,
      unitYen: price.yen,
      startMin: price.hours?.startMin ?? 0,
      endMin: price.hours?.endMin ?? DAY_MINUTES,
    },
  };
  const answer = reading.doubt({ ...promptFor(setting, '何の料金ですか？'), blank }, options) ?? UNSETTLED;
  return answer === 'cap' ? asCap(setting) : answer;
}
