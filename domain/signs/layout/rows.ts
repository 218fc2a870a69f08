import { leftOf, rightOf } from '@/domain/text/layout';
import type { Place } from '@/domain/text/tilt';

import type { Statement } from '../sentences/topics';
import { all, hasAnchor, is, PAUSE, saysCap, type Token, withMeaning } from '../words/tokens';

export interface Row {
  tokens: Token[];
  /** What the boxes alone give the row: its column's header and the cells to its left, outermost first. */
  labels: Token[];
  /** Names the table column that holds the row. Rows of the sign itself have ''. */
  column: string;
  /** A merged cell to the right of its neighbours, which no label of theirs reaches. */
  apart: boolean;
  /** The labels of the cells in its row of a table that hold nothing. */
  holes: Token[];
}

/** A price that the sign leaves to be understood after a length. */
const priceAfter = (length: Token, yen: number): Token => ({
  ...length,
  kind: 'price',
  yen,
  form: 'plain',
  order: length.order + 1,
  pause: PAUSE.slash,
});

/** 「無料時間 120分 60分」 has one 無料 for several lengths, and each is given its own. */
function spreadFree(tokens: Token[]): Token[] {
  const [free, ...rest] = tokens;
  if (!is(free, 'price') || free.yen > 0 || hasAnchor(rest) || all(rest, 'length', 'until').length < 2) return tokens;
  return rest.flatMap((token): Token[] => (is(token, 'length', 'until') ? [token, priceAfter(token, 0)] : [token]));
}

/** In 「最初の60分無料（土日祝は30分）」 the bracket gives another length for the same price. */
const repeatPrice = (tokens: Token[]): Token[] =>
  tokens.flatMap((token, at): Token[] => {
    const [measure, price, days] = [tokens[at - 3], tokens[at - 2], tokens[at - 1]];
    const fillsBracket = token.bracket && days?.bracket === token.bracket && tokens[at + 1]?.bracket !== token.bracket;
    if (
      !fillsBracket ||
      !is(days, 'days') ||
      !is(price, 'price') ||
      !is(measure, 'length', 'until') ||
      !is(token, 'length', 'until')
    )
      return [token];
    return saysCap(tokens)
      ? [token]
      : [withMeaning(token, { ...measure, minutes: token.minutes }), priceAfter(token, price.yen)];
  });

/** The tariff's phrases, row by row. */
export function toRows(statements: readonly Statement[]): Row[] {
  const rows: Row[] = [];
  for (const token of statements.flatMap(({ topic, tokens }) => (topic === 'tariff' ? tokens : []))) {
    if (token.kind === 'openingHours') continue;
    const last = rows.at(-1);
    if (last?.tokens[0]?.row === token.row) last.tokens.push(token);
    else rows.push({ tokens: [token], labels: [], column: '', apart: false, holes: [] });
  }
  return rows.map((row) => ({ ...row, tokens: repeatPrice(spreadFree(row.tokens)) }));
}

/** Boxes that merely touch may overlap, or fall short, by this much. */
export const TOUCH = 0.01;

export const placesOf = (tokens: readonly Token[]): Place[] => tokens.flatMap(({ piece }) => piece.place ?? []);
export const leftEdge = (tokens: readonly Token[]): number => Math.min(...placesOf(tokens).map(leftOf));
export const rightEdge = (tokens: readonly Token[]): number => Math.max(...placesOf(tokens).map(rightOf));
