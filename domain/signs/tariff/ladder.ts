/** How the price goes with the length of the stay: free time, then tiers, then rates that take over from one another. */
import { type Opening, PLAN_LIMITS, type Tier } from '@/domain/fees/rules';
import { formatMinutes, formatTimeRange } from '@/utils/format';
import { DAY_MINUTES } from '@/utils/jst';

import { quoteItem, wordsOf } from '../labels/items';
import { hoursKey } from '../terms/dayparts';
import { costAt, type Price, type Term, termsOf } from '../terms/terms';
import { COST, type Reading } from '../weighing/reading';
import type { Hours } from '../words/tokens';
import { readFreeTime } from './freeTime';
import { beats, unbeaten } from './rivals';

export type Rate = Term<'rate'> & { fromMinutes: number };

export interface Ladder {
  opening: Omit<Opening, 'dayType'>;
  /** The prices that the opening came from. */
  prices: Price[];
  rates: Rate[];
}

/** Walks the prices of one kind of day, and of one band of hours, in reading order. */
class Climb {
  readonly tiers: Tier[] = [];
  readonly prices: Price[] = [];
  rates: Rate[] = [];
  /** Where the free time or the last tier ends, and where the last rate with an end does. */
  private reached: number;
  private rateEnd = 0;
  private readonly reading: Reading;

  constructor(terms: readonly Term[], free: number, reading: Reading) {
    this.reading = reading;
    this.reached = free;
    const tiers = termsOf(terms, 'tier');
    const lastTier = terms.indexOf(tiers.at(-1) as Term);
    // A plain rate that is printed before a first block still comes after it.
    const waits = (term: Term): boolean => term.type === 'rate' && !term.until && !tiers.some(({ over }) => over);
    const early = terms.slice(0, lastTier + 1);
    for (const term of [...early.filter((one) => !waits(one)), ...early.filter(waits), ...terms.slice(lastTier + 1)]) {
      if (term.type === 'tier') this.addTier(term);
      else if (term.type === 'rate') this.addRate(term);
    }
  }

  private get total(): number {
    return this.tiers.at(-1)?.yen ?? 0;
  }

  private object(price: Price): void {
    const text = (): string => `「${quoteItem(price.item)}」が、その前の料金とつながりません。看板と合っていますか？`;
    this.reading.confirm(
      { id: `ladder-${price.item.anchor.order}`, about: wordsOf(price.item), text },
      COST.impossible,
    );
  }

  /** A rate that a tier follows is written out as tiers itself. */
  private spellOutRates(end: number): void {
    for (const [at, rate] of this.rates.entries()) {
      const until = this.rates[at + 1]?.fromMinutes ?? end;
      if (typeof rate.unit !== 'number' || (until - this.reached) / rate.unit > PLAN_LIMITS.tiers.max)
        return this.reading.refuse(wordsOf(rate.item));
      while (this.reached < until) {
        this.reached = Math.min(until, this.reached + rate.unit);
        this.tiers.push({ untilMinutes: this.reached, yen: this.total + rate.yen });
      }
      this.prices.push(rate);
    }
    this.rates = [];
  }

  private addTier(tier: Term<'tier'>): void {
    if (this.rates.length > 0) this.spellOutRates(tier.over?.minutes ?? this.rateEnd);
    const untilMinutes = tier.relative ? this.reached + tier.minutes : tier.minutes;
    const yen = tier.relative || tier.added ? this.total + tier.yen : tier.yen;
    if (this.tiers.some((other) => other.untilMinutes === untilMinutes && other.yen === yen)) return;
    const isInOrder = untilMinutes > this.reached && yen >= this.total;
    if (!isInOrder || (tier.over && tier.over.minutes !== this.reached)) this.object(tier);
    if (!isInOrder) return;
    this.tiers.push({ untilMinutes, yen });
    this.prices.push(tier);
    this.reached = untilMinutes;
  }

  /** Whether a rate from that length on starts where the ladder has got to, and takes nothing off what is owed by then. */
  private joinsOn(rate: Term<'rate'>, from: number): boolean {
    const before = this.rates.at(-1);
    if (rate.over && from !== (before ? this.rateEnd || from : this.reached)) return false;
    if (rate.stage === 'after' && !before && this.reached === 0) return false;
    const units = before?.length ? costAt(before, from - Math.max(this.reached, before.fromMinutes)) : 0;
    return rate.unit !== 'stay' || rate.yen >= this.total + units;
  }

  private addRate(rate: Term<'rate'>): void {
    const from = rate.over?.minutes ?? (rate.stage === 'after' ? this.rateEnd : 0);
    const before = this.rates.at(-1);
    // A later fee for each date either says the first again, or turns on dates, which no length from entry can stand for.
    if (from > 0 && rate.unit === 'window' && !rate.hours) {
      if (before?.unit !== rate.unit || before.yen !== rate.yen) this.reading.refuse(wordsOf(rate.item));
      return;
    }
    if (!this.joinsOn(rate, from)) this.object(rate);
    this.rates.push({ ...rate, fromMinutes: from > this.reached && before ? from : 0 });
    this.rateEnd = rate.until && rate.length ? rate.until.minutes : 0;
  }

  /** A rate with an end needs something after it. */
  checkEnd(caps: readonly Term<'cap'>[]): void {
    const last = this.rates.at(-1);
    if (!last || this.rateEnd === 0 || caps.some(({ over }) => over?.minutes === this.rateEnd)) return;
    const text = (): string => `${formatMinutes(this.rateEnd)}を超えたあとの料金を読み取れませんでした。`;
    const prompt = {
      id: `end-${last.item.anchor.order}`,
      about: wordsOf(last.item),
      text,
      blank: { period: { startMin: 0, endMin: DAY_MINUTES, fromMinutes: this.rateEnd } },
    };
    this.reading.doubt(prompt, [{ id: 'same', label: 'そのあとも同じ料金', value: true }]);
  }
}

const isOpening = ({ type }: Term): boolean => type === 'tier' || type === 'free';

/** A price for the whole of some days replaces the ladder that holds on the rest. */
function inForce(terms: readonly Term[], reading: Reading): Term[] {
  const rates = termsOf(terms, 'rate');
  const whole = unbeaten(rates).find(({ hours, over, stage }) => !hours && !over && !stage);
  const tiers = unbeaten(termsOf(terms, 'tier'));
  const isReplaced = (term: Term): boolean => {
    if (term.type === 'tier' && !tiers.includes(term)) return true;
    if (!whole || !beats(whole, term) || term.hours || term.type === 'cap') return false;
    if (term.type === 'rate' || whole.yen === 0) return true;
    if (term.type !== 'tier' || !rates.some((rate) => beats(whole, rate))) return false;
    const text = (): string => `「${quoteItem(whole.item)}」の日も、「${quoteItem(term.item)}」はかかりますか？`;
    return reading.ask({ id: `opening-${whole.item.anchor.order}`, about: wordsOf(term.item), text }, [
      { id: 'no', label: 'かからない', value: true },
      { id: 'yes', label: 'かかる', value: false },
    ]);
  };
  return terms.filter((term) => !isReplaced(term));
}

/** A ladder that starts at 「30分を超え」 seems to leave the time before it free. */
function unsaidFreeTime(terms: readonly Term[], reading: Reading): number {
  const first = terms.find(({ type }) => type === 'tier' || type === 'rate');
  const minutes = first?.over?.minutes ?? 0;
  if (!first || minutes === 0 || minutes > PLAN_LIMITS.freeMinutes.max) return 0;
  const text = (): string => `最初の${formatMinutes(minutes)}の料金を読み取れませんでした。無料ですか？`;
  reading.doubt({ id: `start-${first.item.anchor.order}`, about: wordsOf(first.item), text }, [
    { id: 'yes', label: '無料', value: true },
  ]);
  return minutes;
}

function climbBand(terms: readonly Term[], backdated: boolean, reading: Reading): Ladder {
  const { free, freeKind } = readFreeTime(terms, backdated, reading);
  const freeMinutes = free?.minutes ?? unsaidFreeTime(terms, reading);
  // Charging from entry, after time that was already paid for, prices the whole stay anew.
  const repriced = terms.find(({ over, isCap }) => backdated && !isCap && over && over.minutes > freeMinutes);
  if (repriced) reading.refuse(wordsOf(repriced.item));
  const climb = new Climb(terms, freeMinutes, reading);
  climb.checkEnd(termsOf(terms, 'cap'));
  const { tiers, rates } = climb;
  return {
    opening: { freeMinutes, freeKind: tiers.length > 0 && freeMinutes > 0 ? 'grace' : freeKind, tiers },
    prices: [...(free ? [free] : []), ...(freeMinutes > 0 && !free && tiers.length === 0 ? rates : climb.prices)],
    rates,
  };
}

/** A plan has one opening a day. Where bands of hours differ in theirs, it is that of the band in which the car came. */
function chooseOpening(
  bands: readonly (Ladder & { hours: Hours | undefined })[],
  reading: Reading,
): Ladder | undefined {
  const charged = bands.filter(({ rates, prices }) => prices.length > 0 || rates.some(({ yen }) => yen > 0));
  if (new Set(charged.map(({ opening }) => JSON.stringify(opening))).size < 2) return charged[0];
  const options = charged.map((band) => {
    const label = band.hours ? formatTimeRange(band.hours.startMin, band.hours.endMin) : 'それ以外の時間';
    return { id: label, label, value: { band, label } };
  });
  const about = charged.flatMap(({ prices }) => prices.flatMap(({ item }) => wordsOf(item)));
  const { band, label } = reading.ask(
    { id: `entry-${options.map(({ id }) => id).join()}`, about, text: () => '入庫したのは、どの時間帯ですか？' },
    options,
  );
  reading.chosen.add(`${label}に入庫`);
  return band;
}

/** The ladder of one kind of day. */
export function readLadder(all: readonly Term[], backdated: boolean, reading: Reading): Ladder {
  const terms = inForce(all, reading);
  const keyOf = ({ hours }: Pick<Term, 'hours'>): string => (hours ? hoursKey(hours) : '');
  const isTimed = terms.some(
    (term) => term.hours && (isOpening(term) || (term.type === 'rate' && (term.until ?? term.over))),
  );
  if (!isTimed) return climbBand(terms, backdated, reading);
  const rungs = terms.filter((term) => term.type === 'rate' || (term.hours && isOpening(term)));
  const bands = [...new Map(rungs.map(({ hours }) => [keyOf({ hours }), hours]))].map(([key, hours]) => ({
    hours,
    ...climbBand(
      terms.filter((term) => keyOf(term) === key || (!term.hours && isOpening(term))),
      backdated,
      reading,
    ),
  }));
  const { opening, prices } = chooseOpening(bands, reading) ?? (bands[0] as Ladder);
  return { opening, prices, rates: bands.flatMap(({ rates }) => rates) };
}
