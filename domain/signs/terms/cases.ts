/** Vehicle, visitor, lot, season and special day: one question, whose answer leaves the prices that hold. */
import { isCalledCap, isFree, isMeasured, type Item, labelOf, tokensOf } from '../labels/items';
import type { Statement } from '../sentences/topics';
import type { Option, Reading, Sourced } from '../weighing/reading';
import { all, type Facet, type Token, writtenAs } from '../words/tokens';

/** One answer for one facet. */
interface Case {
  facet: Facet;
  /** Null for none of those that the sign names. */
  token: Token<'case'> | null;
  /** The words that name it without a price that a plan can hold. */
  unpriced?: Sourced;
}

type NamedCase = Case & { token: Token<'case'> };

const MOST_CHOICES = 12;

const keyOf = ({ usual, facet, text }: Token<'case'>): string => (usual && !/[・、]/.test(text) ? facet : text);

/** The innermost case of each facet. */
const casesOf = (item: Item): Token<'case'>[] => [
  ...new Map(all(tokensOf(item), 'case').map((token) => [token.facet, token])).values(),
];

/** The cases of a facet that the sign names, the usual one first. */
function namedCases(facet: Facet, labels: readonly Token<'case'>[], exceptions: readonly Statement[]): NamedCase[] {
  const named = new Map(labels.map((token): [string, NamedCase] => [keyOf(token), { facet, token }]));
  for (const exception of exceptions) {
    const tokens = all(exception.tokens, 'case');
    const token = tokens.find(({ usual }) => !usual) ?? tokens[0];
    if (token?.facet === facet) named.set(keyOf(token), { facet, token, unpriced: exception });
  }
  return [...named.values()].sort((a, b) => Number(b.token.usual) - Number(a.token.usual));
}

function choicesIn(facet: Facet, items: readonly Item[], exceptions: readonly Statement[]): Case[] {
  const labels = items.flatMap((item) => casesOf(item).filter((token) => token.facet === facet));
  const cases = namedCases(facet, labels, exceptions);
  const [first, second] = cases;
  if (!first) return [];
  const { token, unpriced } = first;
  // A lone 普通車, or a lone lot that heads the sign, sets nothing apart.
  const isTitle = facet === 'place' && token.order < (items[0]?.anchor.order ?? 0);
  if (!second && !unpriced && (isTitle || (token.usual && facet !== 'occasion'))) return [];
  if (labels.length < items.length && !token.usual) return [{ facet, token: null }, ...cases];
  return second ? cases : [first, { facet, token: null, unpriced: token }];
}

function toOption(cases: Case[]): Option<Case[]> {
  const names = cases.flatMap(({ token }) => token?.written ?? []);
  return {
    id: cases.map(({ token }) => (token ? keyOf(token) : '-')).join('+'),
    label:
      (names.join('・') || 'どれでもない') + (cases.some(({ unpriced }) => unpriced) ? '（金額は表示しない）' : ''),
    value: cases,
  };
}

/** The facets go into one question, unless that would offer too many choices. */
function askCases(facets: readonly Case[][], reading: Reading): Case[] {
  const together = facets.reduce((count, { length }) => count * length, 1) <= MOST_CHOICES;
  return (together ? [facets] : facets.map((facet) => [facet])).flatMap((asked, at) => {
    const combinations = asked.reduce<Case[][]>(
      (done, cases) => done.flatMap((some) => cases.map((one) => [...some, one])),
      [[]],
    );
    const about = asked.flat().flatMap(({ token }) => token ?? []);
    return reading.ask({ id: `case-${at}`, about, text: () => 'どれにあてはまりますか？' }, combinations.map(toOption));
  });
}

const isScoped = (item: Item): boolean =>
  labelOf(item, 'days', 'daypart') !== undefined || labelOf(item, 'hours')?.spelt === false;
/** A rate for the whole stay, and not one step of it. */
const isWholeRate = (item: Item): boolean =>
  !isCalledCap(item) && !isScoped(item) && !labelOf(item, 'until') && !(isFree(item) && isMeasured(item));
const isWholeCap = (item: Item): boolean => isCalledCap(item) && !isScoped(item);

/** 「土日祝・特定日」 is a price for either, and so two prices. */
export function splitDaysFromOccasions(items: readonly Item[]): Item[] {
  return items.flatMap((item) => {
    const [days, occasion] = [labelOf(item, 'days'), casesOf(item).find(({ facet }) => facet === 'occasion')];
    if (!days || !occasion || days.sense === 'except') return [item];
    const between = writtenAs([days, occasion]).replace(days.written, '').replace(occasion.written, '');
    if (!/^ ?(?:[・、,と]|および|及び) ?$/.test(between)) return [item];
    return [occasion, days].map((left) => ({ ...item, labels: item.labels.filter(({ token }) => token !== left) }));
  });
}

/** The prices that hold for the driver, each with how many of its cases were chosen. */
export function chooseCases(
  items: readonly Item[],
  exceptions: readonly Statement[],
  reading: Reading,
): Map<Item, number> {
  const named = new Set(
    [...items.flatMap(casesOf), ...exceptions.flatMap(({ tokens }) => all(tokens, 'case'))].map(({ facet }) => facet),
  );
  const facets = [...named].map((facet) => choicesIn(facet, items, exceptions)).filter(({ length }) => length > 0);
  const chosen = facets.length > 0 ? askCases(facets, reading) : [];
  for (const { token, unpriced } of chosen) {
    if (token) reading.chosen.add(token.written);
    if (unpriced) reading.refuse([unpriced]);
  }

  const rankOf = (item: Item): number =>
    casesOf(item).reduce((rank, token) => {
      const choice = chosen.find(({ facet }) => facet === token.facet);
      if (!choice) return rank;
      // Prices for the usual case stand beside those that name none, and do not replace them.
      return choice.token && keyOf(choice.token) === keyOf(token) ? rank + (token.usual ? 0 : 1) : -Infinity;
    }, 0);
  const held = items.filter((item) => rankOf(item) >= 0);
  const special = held.filter((item) => rankOf(item) > 0);
  const isReplaced = (item: Item): boolean =>
    rankOf(item) === 0 &&
    (isCalledCap(item)
      ? special.some(isWholeCap) && !labelOf(item, 'hours', 'daypart')
      : special.some(isWholeRate) && !(isFree(item) && isMeasured(item)));
  return new Map(held.filter((item) => !isReplaced(item)).map((item) => [item, rankOf(item)]));
}
