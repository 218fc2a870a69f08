import type { CapSpan, DayType, FlatSpan } from '@/domain/fees/rules';

import { type Item, LONGEST_UNIT } from '../labels/items';
import type { Reading } from '../weighing/reading';
import type { Hours, Token } from '../words/tokens';

/** A price with each of its labels in its place. */
export interface Price {
  item: Item;
  yen: number;
  days: number;
  hours: Hours | undefined;
  /** How many of its cases the driver chose. The higher beats the lower. */
  rank: number;
  isCap: boolean;
  added: boolean;
  length: Token<'length'> | undefined;
  until: Token<'until'> | undefined;
  over: Token<'over'> | undefined;
  span: Token<'span'>['span'] | undefined;
  stage: Token<'stage'>['stage'] | undefined;
}

/** What a price is for. */
export type Purpose =
  | { type: 'free'; minutes: number }
  /** Up to `minutes` from entry or, if `relative`, for that long after the tier before. */
  | { type: 'tier'; minutes: number; relative: boolean }
  | { type: 'rate'; unit: number | FlatSpan }
  | { type: 'cap'; capSpan: CapSpan }
  | { type: 'noCap' }
  /** The ordinary rate again, after a cap that therefore holds once. */
  | { type: 'resume' }
  /** Asked about, and no part of the draft until it is answered. */
  | { type: 'unsettled' };

export const UNSETTLED: Purpose = { type: 'unsettled' };
export const rate = (unit: Extract<Purpose, { type: 'rate' }>['unit']): Purpose => ({ type: 'rate', unit });
export const tier = (minutes: number, relative = false): Purpose => ({ type: 'tier', minutes, relative });

export type Term<Type extends Purpose['type'] = Purpose['type']> = Price & Purpose & { type: Type };

export const termsOf = <Type extends Purpose['type']>(terms: readonly Term[], type: Type): Term<Type>[] =>
  terms.filter((term): term is Term<Type> => term.type === type);

/** A price among the others on its sign. */
export interface Setting {
  price: Price;
  /** The prices that share a day with it, itself among them, in reading order. */
  peers: readonly Price[];
  /** All the prices that hold for the driver. */
  prices: readonly Price[];
  dayType: DayType;
  /** What the sign says 1日 is, if it says. */
  day: 'date' | '24h' | undefined;
  /** The hours of the timed rates. */
  bands: readonly Hours[];
  reading: Reading;
}

/** A rate by the half hour or so, with no word of where in the stay it holds. */
export const isPlainRate = ({ isCap, yen, length, until, over, stage }: Price): boolean =>
  !isCap && yen > 0 && length !== undefined && length.minutes <= LONGEST_UNIT && !until && !over && !stage;

/** What a stay of that length costs at a rate. */
export const costAt = ({ length, yen }: Price, minutes: number): number =>
  Math.ceil(minutes / (length?.minutes ?? minutes)) * yen;
