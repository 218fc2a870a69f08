/** A figure that no car park would print is more likely misread than real, so the driver confirms it. */
import { DAY_MINUTES } from '@/utils/jst';

import { labelOf, tokensOf, wordsOf } from '../labels/items';
import { decide, table, when } from '../rules';
import { minutesIn, spanKey } from '../terms/capSpans';
import { hoursKey, NOON } from '../terms/dayparts';
import { costAt, isPlainRate, type Term, termsOf } from '../terms/terms';
import { COST, type Reading } from '../weighing/reading';
import { all, holdsMinute, type Hours } from '../words/tokens';
import { EVERY_DAY, MON_TO_FRI } from '../words/week';

interface Figure {
  term: Term;
  /** The terms that share a day with it. */
  peers: readonly Term[];
}

const RATE_YEN = { min: 50, maxPerHour: 6000, minPerHour: 20, max: 5000 };
const SUM_YEN = { min: 100, maxPerDay: 15_000 };
/** How far a cap for certain hours may exceed what its stretch would cost without it. */
const IDLE_CAP = 2;
/** A unit this short is more likely 15分 or 25分 with a digit lost. */
const SHORTEST_UNIT = 5;
const SHORTEST_DAYTIME = 5 * 60;
const ODD_UNITS = [8, 12, 16, 18, 24];
const CAP_HOURS = [3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 15, 16, 18, 20, 24, 36, 48, 72, 96, 120, 168];

/** Prices are round, before or after 10% tax. */
const isRound = (yen: number): boolean => yen % 10 === 0 || yen % 55 === 0 || yen % 25 === 0;
const isUsualLength = (minutes: number): boolean =>
  minutes > 0 && (ODD_UNITS.includes(minutes) || minutes % (minutes > 120 ? 30 : 5) === 0);

const overlap = (a: Hours | undefined, b: Hours | undefined): boolean =>
  !a || !b || holdsMinute(a, b.startMin) || holdsMinute(b, a.startMin);

function minutesOf({ capSpan, hours }: Term<'cap'>): number {
  if (capSpan.kind === 'rolling') return capSpan.hours * 60;
  return hours ? minutesIn(hours) : DAY_MINUTES;
}

/** The paid rates by the unit that hold at some time under the term. */
const ratesUnder = ({ term, peers }: Figure): Term<'rate'>[] =>
  termsOf(peers, 'rate').filter(
    (rate) => rate !== term && rate.length && rate.yen > 0 && overlap(rate.hours, term.hours),
  );

/** Equal for terms that would be rivals on the same day. */
const rivalryKey = (term: Term): string =>
  [
    term.type,
    term.hours && hoursKey(term.hours),
    term.type === 'cap' && spanKey(term.capSpan),
    term.until?.minutes,
    term.over?.minutes,
  ].join();

const ofCap =
  (isOdd: (cap: Term<'cap'>, figure: Figure) => unknown) =>
  (figure: Figure): number | undefined =>
    when(figure.term.type === 'cap' && isOdd(figure.term, figure), COST.odd);

/** How far each counts against a reading. */
export const ODDITIES = table<Figure, number>([
  {
    name: 'a price that has lost its 円, or is not round',
    example: '30分 208円',
    apply: ({ term: { item, yen } }) =>
      when((item.anchor.kind === 'price' && item.anchor.form === 'bare') || !isRound(yen), COST.odd),
  },
  {
    name: 'an odd length or time of day',
    example: '3分 200円',
    apply: ({ term }) => {
      const tokens = tokensOf(term.item);
      const hasOddTime = all(tokens, 'hours').some(({ startMin, endMin }) => startMin % 5 !== 0 || endMin % 5 !== 0);
      return when(
        hasOddTime || all(tokens, 'length', 'until').some(({ minutes }) => !isUsualLength(minutes)),
        COST.odd,
      );
    },
  },
  {
    name: 'a rate that is too dear or too cheap',
    example: '30分 20000円',
    apply: ({ term }) => {
      const minutes = term.type === 'tier' ? term.minutes : term.type === 'rate' && term.unit;
      if (typeof minutes !== 'number' || term.yen === 0) return undefined;
      const perHour = (term.yen * 60) / minutes;
      const isDear =
        minutes <= SHORTEST_UNIT ||
        perHour > RATE_YEN.maxPerHour ||
        term.yen > (minutes > 120 ? SUM_YEN.maxPerDay : RATE_YEN.max);
      return when(isDear || (minutes <= 120 && perHour < RATE_YEN.minPerHour) || term.yen < RATE_YEN.min, COST.odd);
    },
  },
  {
    name: 'a short unit with the span of a cap',
    example: '当日 30分 200円',
    apply: ({ term }) =>
      when(term.type === 'rate' && term.length && term.length.minutes < DAY_MINUTES && term.span === 'date', COST.odd),
  },
  {
    name: 'a rate that may come on top of another',
    example: '30分 200円;土日祝は30分 100円増し',
    apply: ({ term, peers }) => {
      const isOnTop =
        isPlainRate(term) && /^(?:増|追加|プラス|さらに|更に|\+)/.test(labelOf(term.item, 'added')?.text ?? '');
      return when(
        isOnTop && peers.some((other) => other !== term && isPlainRate(other) && overlap(other.hours, term.hours)),
        COST.odd,
      );
    },
  },
  {
    name: 'a flat fee that is no more than a unit',
    example: '8:00~20:00 30分 200円;20:00~8:00 100円',
    apply: ({ term, peers }) => {
      if (term.type !== 'rate' || typeof term.unit === 'number') return undefined;
      const isLikeUnit =
        !term.span &&
        termsOf(peers, 'rate').some(({ length, yen }) => length && term.yen <= Math.max(yen, 2 * SUM_YEN.min));
      return when(isLikeUnit || term.yen < SUM_YEN.min / 2 || term.yen > SUM_YEN.maxPerDay, COST.odd);
    },
  },
  {
    name: 'a cap of an odd size or span',
    example: '30分 200円;23時間最大 900円',
    apply: ofCap(
      (cap) =>
        cap.yen < SUM_YEN.min ||
        cap.yen > SUM_YEN.maxPerDay * Math.ceil(minutesOf(cap) / DAY_MINUTES) ||
        (cap.capSpan.kind === 'rolling' && !CAP_HOURS.includes(cap.capSpan.hours)),
    ),
  },
  {
    name: 'a cap is above one unit',
    example: '20分 300円;24時間最大 200円',
    apply: ofCap((cap, figure) => {
      // A night cap may well be less than one unit of an all-day rate.
      const isNight = cap.hours && !holdsMinute(cap.hours, NOON);
      const units = ratesUnder(figure).flatMap(({ yen, hours, length }) =>
        (isNight && !hours) || length?.minutes === minutesOf(cap) ? [] : [yen],
      );
      return cap.hours ? units.length > 0 && cap.yen < Math.min(...units) : units.some((yen) => cap.yen <= yen);
    }),
  },
  {
    name: 'a cap that no stay could come near',
    example: '60分 100円;3時間最大 1,500円',
    apply: ofCap((cap, figure) => {
      const costs = [...ratesUnder(figure).map((rate) => costAt(rate, minutesOf(cap)))];
      const tiers = termsOf(figure.peers, 'tier').map(({ yen }) => yen);
      return costs.length > 0 && cap.yen > (cap.hours ? IDLE_CAP : 1) * (Math.max(...costs) + Math.max(0, ...tiers));
    }),
  },
  {
    name: 'a cap below that for a shorter stretch',
    example: '30分 100円;24時間最大 300円;12時間最大 900円',
    apply: ofCap(
      (cap, { peers }) =>
        !cap.hours &&
        !cap.over &&
        !cap.stage &&
        termsOf(peers, 'cap').some(
          (other) =>
            minutesOf(other) < minutesOf(cap) &&
            other.yen > cap.yen &&
            (other.days & ~cap.days) === 0 &&
            other.days === cap.days,
        ),
    ),
  },
  {
    name: 'a price with no days that is left with only the weekend',
    example: '平日 30分 200円;30分 300円',
    apply: ({ term, peers }) => {
      const isBare = term.type === 'rate' && !term.stage && !labelOf(term.item, 'days', 'hours', 'daypart');
      const takesWeekdays = (other: Term): boolean => {
        const days = labelOf(other.item, 'days');
        const isAside = other.item.anchor.prose || other.item.anchor.bracket || days?.sense !== 'plain';
        return (
          !isAside &&
          (other.days & MON_TO_FRI) === MON_TO_FRI &&
          other.days !== term.days &&
          (rivalryKey(other) === rivalryKey(term) || (isBare && other.type === 'rate'))
        );
      };
      const isDayless = (labelOf(term.item, 'days')?.days ?? EVERY_DAY) === EVERY_DAY;
      return when(isDayless && term.yen > 0 && peers.some(takesWeekdays), COST.unlikely);
    },
  },
  {
    name: 'a rate with no hours that is left with only the night',
    example: '30分 100円;8:00~20:00 30分 200円',
    apply: ({ term, peers }) => {
      const takesDaytime = ({ hours, days, yen, item: { anchor } }: Term): unknown =>
        hours &&
        holdsMinute(hours, NOON) &&
        minutesIn(hours) >= SHORTEST_DAYTIME &&
        days === term.days &&
        yen > 0 &&
        !anchor.prose &&
        !anchor.bracket;
      const isUnlabelled =
        term.type === 'rate' &&
        term.length &&
        !term.stage &&
        !labelOf(term.item, 'hours', 'daypart', 'role') &&
        labelOf(term.item, 'days')?.days !== EVERY_DAY;
      return when(isUnlabelled && termsOf(peers, 'rate').some(takesDaytime), COST.unlikely);
    },
  },
  {
    name: 'day and night overlap',
    example: '30分 200円;昼間最大 0:00~20:00 1,000円;夜間最大 20:00~8:00 400円',
    apply: ofCap(
      (cap, { peers }) =>
        labelOf(cap.item, 'daypart')?.part === 'day' &&
        termsOf(peers, 'cap').some(
          (other) => labelOf(other.item, 'daypart')?.part === 'night' && overlap(cap.hours, other.hours),
        ),
    ),
  },
]);

export function checkFigures(terms: readonly Term[], reading: Reading): void {
  for (const term of terms.filter(({ type }) => type !== 'unsettled')) {
    const cost = decide(ODDITIES, { term, peers: terms.filter(({ days }) => days & term.days) });
    const text = (quoted: string): string => `${quoted}は、数字も曜日や時間も看板と合っていますか？`;
    if (cost) reading.confirm({ id: `figure-${term.item.anchor.order}`, about: wordsOf(term.item), text }, cost);
  }
}
