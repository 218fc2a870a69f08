/** The hours in which each price holds, where the sign only says 昼間 or 夜間. */
import { lastsAllDay } from '@/domain/fees/periods';
import { formatTimeRange } from '@/utils/format';
import { DAY_MINUTES } from '@/utils/jst';

import { isCalledCap, type Item, labelOf, quoteItem, tokensOf, wordsOf, yenOf } from '../labels/items';
import { COST, type Option, type Reading } from '../weighing/reading';
import { all, type Daypart, holdsMinute, type Hours, type Token } from '../words/tokens';

export const NOON = DAY_MINUTES / 2;

const OPPOSITES: Partial<Record<Daypart, Daypart>> = { day: 'night', night: 'day', open: 'closed', closed: 'open' };

export const hoursKey = ({ startMin, endMin }: Hours): string => `${startMin}-${endMin}`;
const restOfDay = ({ startMin, endMin }: Hours): Hours => ({
  startMin: endMin % DAY_MINUTES,
  endMin: startMin || DAY_MINUTES,
});
const fits = (part: Daypart, hours: Hours): boolean =>
  !['day', 'night', 'lateNight'].includes(part) || holdsMinute(hours, NOON) === (part === 'day');

/** The hours that a price is printed with, unless they only say that it holds all day. */
export const printedHours = (item: Item): Hours | undefined =>
  all(tokensOf(item), 'hours')
    .filter((hours) => !lastsAllDay(hours))
    .at(-1);

const hoursOptions = (bands: readonly Hours[]): Option<Hours>[] =>
  [...new Map(bands.map((hours) => [hoursKey(hours), hours]))].map(([id, { startMin, endMin }]) => ({
    id,
    label: formatTimeRange(startMin, endMin),
    value: { startMin, endMin },
  }));

export class Dayparts {
  /** The hours of the timed rates. */
  readonly bands: Hours[];
  private readonly defined: { part: Daypart; hours: Hours; item?: Item }[] = [];
  /** Whether there is a cap for 昼 and one for 夜, beside two bands of rates that tile the day. */
  private readonly splitsLikeRates: boolean;
  private readonly timedRates: Item[];
  private readonly reading: Reading;

  constructor(items: readonly Item[], definitions: readonly Token[][], opening: readonly Hours[], reading: Reading) {
    this.reading = reading;
    this.timedRates = items.filter((item) => !isCalledCap(item) && printedHours(item));
    this.bands = this.timedRates.flatMap((item) => printedHours(item) ?? []);
    const capParts = items.filter(isCalledCap).map((item) => labelOf(item, 'daypart')?.part);
    const edges = new Set([...this.bands, ...this.bands.map(restOfDay)].map(hoursKey));
    this.splitsLikeRates =
      capParts.includes('day') &&
      capParts.includes('night') &&
      edges.size === 2 &&
      new Set(this.bands.map(hoursKey)).size === 2;
    for (const item of items) {
      const [part, hours] = [labelOf(item, 'daypart')?.part, printedHours(item)];
      if (part && hours) this.defined.push({ part, hours, item });
    }
    for (const tokens of definitions) {
      const parts = all(tokens, 'daypart');
      this.defined.push(
        ...all(tokens, 'hours').flatMap((hours, at) => (parts[at] ? [{ part: parts[at].part, hours }] : [])),
      );
    }
    this.defined.push(...opening.map((hours) => ({ part: 'open' as const, hours })));
  }

  /** Undefined for a price that holds whenever no other does, and null where the sign does not say. */
  hoursOf(item: Item): Hours | undefined | null {
    const [part, printed] = [labelOf(item, 'daypart')?.part, printedHours(item)];
    const figures = all(tokensOf(item), 'hours')
      .filter(({ spelt }) => !spelt)
      .at(-1);
    if (part && figures && !(fits(part, figures) && (printed || part !== 'day'))) {
      const text = (quoted: string): string => `${quoted}の時間帯は、看板と合っていますか？`;
      this.reading.confirm({ id: `hours-${item.anchor.order}`, about: wordsOf(item), text }, COST.impossible);
    }
    return printed || !part || part === 'rest' ? printed : (this.hoursAround(part, item) ?? this.askHours(part, item));
  }

  /** A cap in brackets after a rate has that rate's hours, if they fit its name. */
  private hoursAround(part: Daypart, item: Item): Hours | undefined {
    if (!isCalledCap(item) || !item.anchor.bracket) return undefined;
    const before = this.timedRates.filter((rate) => rate.row === item.row && rate.anchor.order < item.anchor.order);
    return before
      .slice(-1)
      .map(printedHours)
      .find((hours) => hours && fits(part, hours));
  }

  private askHours(part: Daypart, item: Item): Hours | null {
    const isCap = isCalledCap(item);
    const prompt = {
      id: `daypart-${part}-${isCap}`,
      about: wordsOf(item),
      text: (): string => `「${quoteItem(item)}」は、何時から何時までですか？`,
    };
    const fitting = (bands: readonly Hours[]): Hours[] => bands.filter((hours) => fits(part, hours));
    const defined = this.meaningsOf(part, item);
    // A rate for 夜間 beside one for 8:00~20:00 takes the hours that are left.
    const known =
      defined.length === 0 && OPPOSITES[part] && (!isCap || this.splitsLikeRates)
        ? fitting(this.bands.map(restOfDay))
        : defined;
    if (known.length > 0) return this.reading.ask(prompt, hoursOptions(known));
    const yen = yenOf(item);
    const blank = isCap
      ? { cap: { kind: 'window' as const, amountYen: yen } }
      : { period: { unitMinutes: labelOf(item, 'length')?.minutes, unitYen: yen } };
    const candidates = hoursOptions(fitting([...this.bands, ...this.bands.map(restOfDay)]));
    return this.reading.doubt({ ...prompt, id: `${prompt.id}-${item.anchor.order}`, blank }, candidates, 0) ?? null;
  }

  /** What the sign says the part is. A rate goes by the rates' hours, and a cap by the caps', before the other's. */
  private meaningsOf(part: Daypart, item: Item): Hours[] {
    const same = this.defined.filter((one) => one.part === part);
    const alike = same.filter((one) => one.item && isCalledCap(one.item) === isCalledCap(item));
    if (same.length > 0) return (alike.length > 0 ? alike : same).map(({ hours }) => hours);
    return this.defined.filter((one) => one.part === OPPOSITES[part]).map(({ hours }) => restOfDay(hours));
  }
}
