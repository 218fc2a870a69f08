/** What each price is for: free time, a tier, a rate, a flat fee or a cap. */
import { DAY_MINUTES } from '@/utils/jst';

import { labelOf, LONGEST_UNIT, quoteItem, wordsOf } from '../labels/items';
import { type Rule, when } from '../rules';
import { COST, type Option, type Prompt } from '../weighing/reading';
import { holdsMinute } from '../words/tokens';
import { asCap } from './capSpans';
import { hoursKey } from './dayparts';
import { costAt, isPlainRate, type Price, type Purpose, type Setting } from './terms';

const UNSETTLED: Purpose = { type: 'unsettled' };
const rate = (unit: Extract<Purpose, { type: 'rate' }>['unit']): Purpose => ({ type: 'rate', unit });
const tier = (minutes: number, relative = false): Purpose => ({ type: 'tier', minutes, relative });

/** A tier this long is never a first block. */
const LONG_TIER = 360;
/** In a table of plain lengths, the most that one may be times the one before. */
const TIER_GROWTH = 3;

const promptFor = ({ price: { item } }: Setting, question: string): Prompt => ({
  id: `purpose-${item.anchor.order}`,
  about: wordsOf(item),
  text: () => `「${quoteItem(item)}」は、${question}`,
});

const sharesHours = (a: Price, b: Price): boolean => !a.hours || !b.hours || hoursKey(a.hours) === hoursKey(b.hours);

/** The other prices of its ladder, caps aside, on either side of it. */
function ladder({ price, peers }: Setting): { earlier: Price[]; later: Price[] } {
  const at = peers.indexOf(price);
  const isRung = (other: Price): boolean =>
    !other.isCap && other.item.anchor.kind === 'price' && sharesHours(price, other);
  return { earlier: peers.slice(0, at).filter(isRung), later: peers.slice(at + 1).filter(isRung) };
}

const follows = ({ stage, over, until }: Price): boolean =>
  stage === 'after' || stage === 'next' || over !== undefined || until?.wording === 'next';
const minutesOf = ({ length, until }: Price): number => (until ?? length)?.minutes ?? 0;

/** The rate that runs from entry beside this price, which is therefore a limit on it. */
const runningRate = ({ price, peers }: Setting): Price | undefined =>
  peers.find(
    (other, at) =>
      other !== price &&
      isPlainRate(other) &&
      !opensLadder(
        other,
        peers.slice(at + 1).filter(({ isCap }) => !isCap),
      ),
  );

/** Whether a plain 「1時間 300円」 is a first block, as it is where 以降 comes after it or after more of its kind. */
function opensLadder(price: Price, later: readonly Price[]): boolean {
  const [next] = later;
  if (!next || price.length?.each || follows(price) || !sharesHours(price, next)) return false;
  if (follows(next)) return next.yen > 0 && (!next.over || next.over.minutes === minutesOf(price));
  const growth = minutesOf(next) / minutesOf(price);
  const isTable = growth > 1 && growth <= TIER_GROWTH && next.yen > price.yen;
  return isTable && (next.until !== undefined || opensLadder(next, later.slice(1)));
}

function tierOrCap(setting: Setting, minutes: number, running: Price): Purpose {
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

/** Whether a sum from some length on is just where the rate before it arrives by then, and so is its cap. */
function endsRate(setting: Setting): boolean {
  const { over, yen } = setting.price;
  const { earlier, later } = ladder(setting);
  const [running, ...others] = earlier.filter((other) => other.yen > 0);
  if (!over || !running?.length || others.length > 0 || later.some(follows)) return false;
  const free = Math.max(0, ...earlier.filter((other) => other.yen === 0).map(minutesOf));
  return costAt(running, over.minutes - free + 1) >= yen && costAt(running, over.minutes - free) <= yen + running.yen;
}

function flatForDay(setting: Setting): Purpose {
  const { price, day, reading } = setting;
  if (price.span === 'date' || day === 'date') return rate('window');
  if (day === '24h') return rate(DAY_MINUTES);
  return reading.ask({ ...promptFor(setting, 'いつ次の1日分がかかりますか？'), id: 'day' }, [
    { id: 'date', label: '0時を過ぎたとき', value: rate('window') },
    { id: '24h', label: '入庫から24時間ごと', value: rate(DAY_MINUTES) },
  ]);
}

function flatOrCap(setting: Setting): Purpose {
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

function askPurpose(setting: Setting): Purpose {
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
      startMin: price.hours?.startMin,
      endMin: price.hours?.endMin,
    },
  };
  const answer = reading.doubt({ ...promptFor(setting, '何の料金ですか？'), blank }, options) ?? UNSETTLED;
  return answer === 'cap' ? asCap(setting) : answer;
}

export const PURPOSES: Rule<Setting, Purpose>[] = [
  {
    name: 'no cap',
    example: '30分 200円;最大料金なし',
    apply: ({ price }) => when(price.item.anchor.kind === 'noCap', { type: 'noCap' }),
  },
  {
    name: 'free time',
    example: '最初の30分無料;30分 200円',
    apply: ({ price }) =>
      when(price.yen === 0 && minutesOf(price) > 0 && !follows(price) && !price.length?.each, {
        type: 'free',
        minutes: minutesOf(price),
      }),
  },
  {
    name: 'free hours or days',
    example: '30分 200円;日祝は無料',
    apply: (setting) => {
      const { price, peers } = setting;
      if (price.yen > 0) return undefined;
      const isScoped = price.hours ?? labelOf(price.item, 'days', 'case', 'daypart', 'hours');
      return (isScoped ?? peers.length === 1) && minutesOf(price) === 0 && !follows(price)
        ? rate(1)
        : askPurpose(setting);
    },
  },
  {
    name: 'a cap by name',
    example: '30分 200円;24時間最大 900円',
    apply: (setting) => (setting.price.isCap ? asCap(setting) : undefined),
  },
  {
    name: 'the rate again, after a cap',
    example: '60分 300円;12時間最大 1,500円;以降 60分 300円',
    apply: (setting) => {
      const { price, peers } = setting;
      const isSame = (other: Price): boolean =>
        isPlainRate(other) && other.yen === price.yen && minutesOf(other) === minutesOf(price);
      return when(follows(price) && peers[peers.indexOf(price) - 1]?.isCap && peers.some(isSame), { type: 'resume' });
    },
  },
  {
    name: 'a sum at which the rate stops',
    example: '30分 100円;5時間を超え24時間まで 1,000円',
    apply: (setting) => {
      const { until, span, length } = setting.price;
      return (until ?? (span === 'date' || span === 'day')) && !length && endsRate(setting)
        ? asCap(setting)
        : undefined;
    },
  },
  {
    name: 'a rate for part of the stay',
    example: '3時間まで 30分ごと 100円;以降 60分 100円',
    apply: ({ price: { length, until, over } }) => {
      if (!length || !until) return undefined;
      return length.minutes < until.minutes - (over?.minutes ?? 0) ? rate(length.minutes) : tier(until.minutes);
    },
  },
  {
    name: 'the next stretch',
    example: '最初の1時間 300円;次の30分 200円;以降 30分 100円',
    apply: (setting) => {
      const { price } = setting;
      const isFirstPaid = price.stage === 'after' && price.until?.wording === 'first';
      return when(
        minutesOf(price) > 0 && (price.stage === 'next' || price.until?.wording === 'next' || isFirstPaid),
        tier(minutesOf(price), true),
      );
    },
  },
  {
    name: 'a tier after その後, which may count from entry or from there',
    example: '30分無料;その後 1時間まで 200円;以降 30分 100円',
    apply: (setting) => {
      const { price, reading } = setting;
      if (
        !price.until ||
        !labelOf(price.item, 'stage')?.text.startsWith('その') ||
        !ladder(setting).later.some(follows)
      )
        return undefined;
      return reading.ask(promptFor(setting, 'いつから数えた時間ですか？'), [
        { id: 'entry', label: '入庫した時から', value: tier(minutesOf(price)) },
        { id: 'there', label: 'その前の時間が終わってから', value: tier(minutesOf(price), true) },
      ]);
    },
  },
  {
    name: 'a unit that is worded as a tier',
    example: '1時間まで 300円;以後 30分まで 100円',
    apply: (setting) => {
      const { price } = setting;
      const reached = price.over?.minutes ?? Math.max(0, ...ladder(setting).earlier.map(minutesOf));
      return when(
        price.until && follows(price) && minutesOf(price) <= reached && !ladder(setting).later.some(follows),
        rate(minutesOf(price)),
      );
    },
  },
  {
    name: 'a tier, unless a rate runs beside it',
    example: '3時間まで 500円;以降 60分 100円',
    apply: (setting) => {
      const { price } = setting;
      if (!price.until) return undefined;
      const running = price.over ? undefined : runningRate(setting);
      return running ? tierOrCap(setting, minutesOf(price), running) : tier(minutesOf(price));
    },
  },
  {
    name: 'a first block that is worded as a rate',
    example: '1時間 300円;以降 30分 100円',
    apply: (setting) => {
      const { price } = setting;
      const isCapped = minutesOf(price) > LONGEST_UNIT && runningRate(setting);
      return when(
        price.length && !isCapped && (price.stage === 'first' || opensLadder(price, ladder(setting).later)),
        tier(minutesOf(price)),
      );
    },
  },
  {
    name: 'a long stretch beside a short unit is a cap',
    example: '30分 200円;24時間 900円',
    apply: (setting) => {
      const { price } = setting;
      const isLong =
        minutesOf(price) > LONGEST_UNIT || (!price.length && (price.span === 'date' || price.span === 'day'));
      const running = runningRate(setting);
      if (!isLong || price.hours || follows(price) || !running || price.yen <= running.yen) return undefined;
      // 「1時間 200円」 over 「3時間 500円」 may as well be a table of tiers.
      if (price.length && minutesOf(price) <= TIER_GROWTH * minutesOf(running))
        setting.reading.confirm({
          ...promptFor(setting, '最大料金と読みました。合っていますか？'),
          id: `cap-${price.item.anchor.order}`,
        });
      return asCap(setting);
    },
  },
  { name: 'a rate', example: '30分 200円', apply: ({ price: { length } }) => length && rate(length.minutes) },
  {
    name: 'one sum for certain hours',
    example: '8:00~22:00 30分 200円;22:00~8:00 1泊 1,000円',
    apply: (setting) => (setting.price.hours && !follows(setting.price) ? flatOrCap(setting) : undefined),
  },
  {
    name: 'one sum for the stay',
    example: '1回 600円',
    apply: (setting) => {
      const { span, over, hours } = setting.price;
      return when(span === 'visit' && !hours && (over ?? !runningRate(setting)), rate('stay'));
    },
  },
  {
    name: 'one sum beyond a length, which does not say how long it lasts',
    example: '2時間まで 200円;2時間超 500円',
    apply: (setting) => {
      const { over, added, hours } = setting.price;
      if (!over || added || hours) return undefined;
      const prompt = promptFor(
        setting,
        'それ以上は増えない料金として計算します。日をまたぐと加算されることがあります。',
      );
      setting.reading.confirm({ ...prompt, id: `open-${over.order}` });
      return rate('stay');
    },
  },
  {
    name: 'one sum for a day',
    example: '1日 700円(0時で加算)',
    apply: (setting) => {
      const { span } = setting.price;
      const isAlone = ladder(setting).earlier.every((other) => other.yen === 0 || other.span);
      return (span === 'date' || span === 'day') && isAlone ? flatForDay(setting) : undefined;
    },
  },
  { name: 'a price with nothing to go by', example: '30分 200円;500円', apply: askPurpose },
];
