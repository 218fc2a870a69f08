/** What each price is for: free time, a tier, a rate, a flat fee or a cap. */
import { DAY_MINUTES } from '@/utils/jst';

import { isDaily, labelOf, LONGEST_UNIT } from '../labels/items';
import { table, when } from '../rules';
import { asCap } from './capSpans';
import { endsRate, follows, ladder, minutesOf, opensLadder, runningRate, TIER_GROWTH } from './neighbours';
import { askPurpose, flatForDay, flatOrCap, promptFor, tierOrCap } from './purposeForks';
import { isPlainRate, type Price, type Purpose, rate, type Setting, tier } from './terms';

export const PURPOSES = table<Setting, Purpose>([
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
      const { until, item, length } = setting.price;
      return (until ?? isDaily(item)) && !length && endsRate(setting) ? asCap(setting) : undefined;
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
      const next = ladder(setting).later.find(follows);
      if (!price.until || !labelOf(price.item, 'stage')?.text.startsWith('その') || !next) return undefined;
      if (next.over?.minutes === minutesOf(price)) return tier(minutesOf(price));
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
    name: 'a day or a night that is 24 hours long is a unit',
    example: '1泊(24時間まで) 1,600円',
    apply: ({ price, peers }) =>
      when(
        peers.length === 1 &&
          price.until?.minutes === DAY_MINUTES &&
          (price.span === 'day' || price.span === 'overnight'),
        rate(DAY_MINUTES),
      ),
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
      const isLong = minutesOf(price) > LONGEST_UNIT || (!price.length && isDaily(price.item));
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
      // After other prices, 一律 alone does not say how long the sum lasts.
      const isOpenEnded =
        over &&
        !labelOf(setting.price.item, 'span')?.text.includes('回') &&
        ladder(setting).earlier.some(({ yen }) => yen > 0);
      return when(span === 'visit' && !hours && !isOpenEnded && (over ?? !runningRate(setting)), rate('stay'));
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
    name: 'each day after a first price is as long as that one',
    example: '当日24時まで 500円;以降1日ごと 500円',
    apply: (setting) => {
      const { price } = setting;
      const last = ladder(setting).earlier.at(-1);
      if (!last || !follows(price) || price.span !== 'day') return undefined;
      if (last.span === 'date' && last.yen === price.yen) return rate('window');
      return when(last.until && minutesOf(last) % DAY_MINUTES === 0, rate(DAY_MINUTES));
    },
  },
  {
    name: 'one sum for a day',
    example: '1日 700円(0時で加算)',
    apply: (setting) => {
      const isAlone = ladder(setting).earlier.every((other) => other.yen === 0 || other.span);
      return isDaily(setting.price.item) && isAlone ? flatForDay(setting) : undefined;
    },
  },
  { name: 'a price with nothing to go by', example: '30分 200円;500円', apply: askPurpose },
]);
