/** Which of several prices for the same thing holds. */
import { quoteItem, wordsOf } from '../labels/items';
import type { Price } from '../terms/terms';
import { COST, type Reading } from '../weighing/reading';

const isNarrower = (a: Price, b: Price): boolean => a.days !== b.days && (a.days & ~b.days) === 0;

/** A chosen case beats the rest, and fewer days beat more. */
export const beats = (a: Price, b: Price): boolean => a.rank > b.rank || (a.rank === b.rank && isNarrower(a, b));

export const unbeaten = <P extends Price>(prices: readonly P[]): P[] =>
  prices.filter((price) => !prices.some((other) => beats(other, price)));

/** The one that holds, of prices that none beats. If they say different things, the driver picks. */
export function settle<P extends Price>(
  rivals: readonly P[],
  says: (price: P) => string,
  reading: Reading,
): P | undefined {
  const distinct = rivals.filter((price, at) => rivals.findIndex((other) => says(other) === says(price)) === at);
  if (distinct.length < 2) return distinct[0];
  const orders = distinct.map(({ item }) => item.anchor.order);
  const prompt = {
    id: `rivals-${orders.join('-')}`,
    about: distinct.flatMap(({ item }) => wordsOf(item)),
    text: (): string => '同じ時間にかかる料金がいくつかあります。どれにあてはまりますか？',
  };
  return (
    reading.doubt(
      prompt,
      distinct.map((price, at) => ({ id: `${orders[at]}`, label: quoteItem(price.item), value: price })),
      COST.unlikely + COST.odd,
    ) ?? distinct[0]
  );
}

/** The fewest sets of days that the prices treat differently. */
export const daySets = (prices: readonly Price[], everyDay: number): number[] =>
  prices.reduce(
    (sets, { days }) => sets.flatMap((set) => [set & days, set & ~days]).filter((set) => set !== 0),
    [everyDay],
  );

/** A row of the plan for some days, with the prices that it came from. */
export interface Drafted<Row> {
  row: Row;
  days: number;
  prices: readonly Price[];
}

/** Rows that are the same but for their days become one. */
export function joinDays<Row>(rows: readonly Drafted<Row>[]): Drafted<Row>[] {
  const joined = new Map<string, Drafted<Row>>();
  for (const drafted of rows) {
    const key = JSON.stringify([drafted.row, drafted.prices.map(({ item }) => item.anchor.order)]);
    joined.set(key, { ...drafted, days: drafted.days | (joined.get(key)?.days ?? 0) });
  }
  return [...joined.values()];
}
