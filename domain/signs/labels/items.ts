/** A price, with the labels that have been found for it. */
import type { Row } from '../layout/rows';
import { all, type Anchor, is, type Kind, type Pause, saysCap, slotOf, type Token, writtenAs } from '../words/tokens';

export interface Label {
  token: Token;
  /**
   * `boxed` comes from a table, `heading` from a row above, `leading` and `trailing` from either side of the price,
   * `inherited` from an earlier price, and `noted` from the small print.
   */
  source: 'boxed' | 'heading' | 'leading' | 'trailing' | 'inherited' | 'noted';
  /** The table column in which it stands. */
  column: string;
}

export interface Item {
  anchor: Anchor;
  row: Row;
  /** The longest pause since the price before. */
  pause: Pause;
  /** Outermost first. */
  labels: Label[];
  /** The labels that it took from a neighbour on no better ground than that it had none. */
  borrowed?: Token[];
}

/** The longest unit that nobody would take for a cap's span. */
export const LONGEST_UNIT = 120;

export const tokensOf = ({ labels }: Item): Token[] => labels.map(({ token }) => token);

/** The innermost label of a kind. */
export function labelOf<K extends Kind>({ labels }: Item, ...kinds: K[]): Token<K> | undefined {
  for (let at = labels.length - 1; at >= 0; at--) {
    const { token } = labels[at] as Label;
    if (is(token, ...kinds)) return token;
  }
  return undefined;
}

/** The length that its price is for; infinite if it names none. */
export const lengthOf = (item: Item): number => labelOf(item, 'length', 'until')?.minutes ?? Infinity;

/** Whether its price is for a date, or for 1日. */
export const isDaily = (item: Item): boolean =>
  all(tokensOf(item), 'span').some(({ span }) => span === 'date' || span === 'day');

export function inherit(item: Item, labels: readonly Label[]): void {
  item.labels.unshift(...labels.map((label) => ({ ...label, source: 'inherited' as const })));
}

export const inSlot = ({ labels }: Item, token: Token): Label | undefined =>
  labels.find((label) => slotOf(label.token) === slotOf(token));

export const isCalledCap = (item: Item): boolean =>
  item.anchor.kind === 'noCap' || labelOf(item, 'role')?.role === 'cap';

export const yenOf = ({ anchor }: Item): number => (anchor.kind === 'price' ? anchor.yen : 0);

export const isFree = ({ anchor }: Item): boolean => anchor.kind === 'price' && anchor.yen === 0;

/** Whether its own words make it a rate or free time, which no 最大料金 nearby can turn into a cap. */
export function isPlainlyRate(item: Item): boolean {
  if (saysCap(tokensOf(item))) return false;
  return isFree(item) || lengthOf(item) <= LONGEST_UNIT || labelOf(item, 'role')?.role === 'rate';
}

/** Whether it says what stretch of the stay its price is for. */
export const isMeasured = (item: Item): boolean => labelOf(item, 'length', 'until', 'span') !== undefined;

/** The price and its labels, in reading order. */
export const wordsOf = (item: Item): Token[] => [item.anchor, ...tokensOf(item)].sort((a, b) => a.order - b.order);

/** The price with the words that stand beside it, as the driver sees them. */
export const quoteItem = (item: Item): string =>
  writtenAs(
    wordsOf({ ...item, labels: item.labels.filter(({ source }) => source === 'leading' || source === 'trailing') }),
  );
