/** A price, with the labels that have been found for it. */
import type { Row } from '../layout/rows';
import { type Anchor, find, is, type Kind, type Pause, saysCap, slotOf, type Token } from '../words/tokens';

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

export const inSlot = ({ labels }: Item, token: Token): Label | undefined =>
  labels.find((label) => slotOf(label.token) === slotOf(token));

export const isCalledCap = (item: Item): boolean =>
  item.anchor.kind === 'noCap' || labelOf(item, 'role')?.role === 'cap';

export const isFree = ({ anchor }: Item): boolean => anchor.kind === 'price' && anchor.yen === 0;

/** Whether its own words make it a rate or free time, which no 最大料金 nearby can turn into a cap. */
export function isPlainlyRate(item: Item): boolean {
  const tokens = tokensOf(item);
  if (saysCap(tokens)) return false;
  const minutes = find(tokens, 'length', 'until')?.minutes ?? Infinity;
  return isFree(item) || minutes <= LONGEST_UNIT || labelOf(item, 'role')?.role === 'rate';
}

/** Whether it says what stretch of the stay its price is for. */
export const isMeasured = (item: Item): boolean => labelOf(item, 'length', 'until', 'span') !== undefined;

/** The price and its labels, in reading order. */
export const wordsOf = (item: Item): Token[] => [item.anchor, ...tokensOf(item)].sort((a, b) => a.order - b.order);

/** The price with the words that stand beside it, as the driver sees them. */
export const quoteItem = (item: Item): string =>
  [item.anchor, ...item.labels.filter(({ source }) => source === 'leading').map(({ token }) => token)]
    .sort((a, b) => a.order - b.order)
    .map(({ written }) => written)
    .join(' ');
