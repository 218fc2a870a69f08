/** Gives each label to the price before it or the price after it. */
import { lastsAllDay } from '@/domain/fees/periods';

import { isProviso, placesOf } from '../layout/rows';
import { decide, type Rule, when } from '../rules';
import { COST, type Reading } from '../weighing/reading';
import { find, is, meaningOf, saysCap, slotOf, type Token } from '../words/tokens';
import { EVERY_DAY } from '../words/week';
import type { LabelChunk, PriceChunk } from './chunks';
import { inSlot, isCalledCap, isFree, isMeasured, isPlainlyRate, type Item, labelOf, quoteItem } from './items';

type Side = 'before' | 'after';

/** Labels of one shape, which a sign puts on the same side of their prices throughout. */
interface Style {
  chunks: LabelChunk[];
  items: readonly Item[];
}

/** Any price may have any number of these. */
const isUnslotted = (token: Token): boolean => is(token, 'unknown', 'added', 'every');
const isEverywhere = (token: Token): boolean =>
  (is(token, 'days') && token.days === EVERY_DAY) ||
  (is(token, 'hours') && lastsAllDay(token)) ||
  (is(token, 'case') && token.facet === 'place');

function clashes(token: Token, item: Item, isTied = false): boolean {
  const held = isUnslotted(token) ? undefined : inSlot(item, token)?.token;
  if (held) return meaningOf(held) !== meaningOf(token) && !(is(token, 'span') && token.span === 'date');
  return (
    is(token, 'hours') &&
    !lastsAllDay(token) &&
    isCalledCap(item) &&
    Boolean(isTied ? labelOf(item, 'length', 'until') : isMeasured(item))
  );
}

function fitsBefore(chunk: LabelChunk, item: Item): boolean {
  const { tokens, alone, tie } = chunk;
  if (
    tokens.some(
      (token) =>
        clashes(token, item, tie === 'before') || (tie !== 'before' && !isUnslotted(token) && inSlot(item, token)),
    )
  )
    return false;
  if ((saysCap(tokens) || (find(tokens, 'span')?.span === 'date' && !tokens[0]?.bracket)) && isPlainlyRate(item))
    return false;
  if (tie === 'before') return true;
  if (find(tokens, 'stage', 'over') || (find(tokens, 'length', 'until') && labelOf(item, 'length', 'until')))
    return false;
  // A proviso at the foot of the sign may be about every cap, so it is read as a note.
  const isFootnote = alone && chunk.after < 0 && !tokens[0]?.bracket;
  return !isProviso(tokens) || (!isFootnote && (!isPlainlyRate(item) || isFree(item)));
}

function fitsAfter({ tokens, tie }: LabelChunk, item: Item): boolean {
  if (tie === 'after') return true;
  const isShadowed = (token: Token): boolean => token.kind === 'role' || isEverywhere(token);
  if (tokens.some((token) => !isShadowed(token) && clashes(token, item))) return false;
  // The name of one cap does not head another.
  const namesCap = saysCap(tokens) && find(tokens, 'length', 'until', 'span');
  if (namesCap && isCalledCap(item) && labelOf(item, 'daypart', 'hours', 'length', 'until', 'span')) return false;
  const isAboutCaps = saysCap(tokens) || find(tokens, 'repeats');
  return !(
    isAboutCaps &&
    isPlainlyRate(item) &&
    (isProviso(tokens) || (labelOf(item, 'length')?.minutes ?? Infinity) < 60)
  );
}

const kindOf = (item: Item | undefined): string => (item ? `${isCalledCap(item)} ${isMeasured(item)}` : '');

/** Whether the prices on one side of the labels are all of a kind, as the cells of a table are. */
const areAlike = ({ chunks, items }: Style, side: Side): boolean =>
  chunks.length > 1 &&
  chunks.every((chunk) => items[chunk[side]] && kindOf(items[chunk[side]]) === kindOf(items[chunks[0]?.[side] ?? -1]));

/** The blank between a label and the price on one side, where the boxes show it. */
function gapTo({ items }: Style, chunk: LabelChunk, side: Side): number {
  const [own, other] = [placesOf(chunk.tokens)[0], items[chunk[side]]?.anchor.piece.place];
  return own && other && chunk.alone ? Math.abs(own.y - other.y) - (own.height + other.height) / 2 : NaN;
}

function isNearer(style: Style, side: Side): boolean {
  const inner = style.chunks.filter(({ before, after }) => before >= 0 && after >= 0);
  const height = placesOf(inner[0]?.tokens ?? [])[0]?.height ?? 0;
  const other = side === 'before' ? 'after' : 'before';
  return (
    inner.length > 0 && inner.every((chunk) => gapTo(style, chunk, other) - gapTo(style, chunk, side) > height * 0.4)
  );
}

const first = ({ chunks }: Style): Token | undefined => chunks[0]?.tokens[0];

/** How far the wording leans to the price before (above 0) or after (below 0). */
export const LEANINGS: Rule<Style, number>[] = [
  {
    name: 'a heading in square brackets leads its prices',
    example: '30分 200円;【土日祝】;30分 300円',
    apply: (style) => when(first(style)?.bracket?.shape === 'square' && style.chunks.every(({ alone }) => alone), -5),
  },
  {
    name: 'an aside in round brackets follows its price',
    example: '30分 200円(平日) 30分 300円(土日祝)',
    apply: (style) => when(first(style)?.bracket?.shape === 'round', 4),
  },
  {
    name: 'a word on repeating, or on adding, follows its price',
    example: '30分 200円;24時間最大 900円 1回限り 夜間最大 20:00~8:00 300円',
    apply: ({ chunks }) =>
      when(
        chunks[0]?.tokens.every((token) => is(token, 'repeats', 'added', 'only', 'none', 'except')),
        4,
      ),
  },
  {
    name: 'a proviso may stand on either side',
    example: '30分 200円;24時間最大 900円;平日限定;12時間最大 600円',
    apply: ({ chunks }) => when(isProviso(chunks[0]?.tokens ?? []) && !saysCap(chunks[0]?.tokens ?? []), 0),
  },
  {
    name: 'any other label leads its price',
    example: '30分 200円;土日祝;30分 300円',
    apply: ({ chunks }) => (chunks[0]?.alone ? -3 : -4),
  },
];

const EVIDENCE = 3;

function chooseSide(key: string, style: Style, reading: Reading): Side {
  const torn = style.chunks.find(({ before, after }) => before >= 0 && after >= 0);
  const [before, after] = [style.items[torn?.before ?? -1], style.items[torn?.after ?? -1]];
  if (!torn || !before || !after) return 'after';
  const evidence = (side: Side): number => EVIDENCE * (Number(areAlike(style, side)) + Number(isNearer(style, side)));
  const leaning = (decide(LEANINGS, style) ?? 0) + evidence('before') - evidence('after');
  const words = torn.tokens.map(({ written }) => written).join(' ');
  return reading.weigh<Side>(
    { id: `side-${key}`, about: torn.tokens, text: () => `「${words}」は、どちらの料金のことですか？` },
    [
      { id: 'after', label: quoteItem(after), value: 'after', cost: Math.max(0, leaning) },
      { id: 'before', label: quoteItem(before), value: 'before', cost: Math.max(0, -leaning) },
    ],
  );
}

const styleKey = ({ tokens, alone }: LabelChunk): string =>
  [alone, tokens[0]?.bracket?.shape, ...new Set(tokens.map(slotOf))].join('.');

/** A sign does not put some of its days or hours over their prices and others of the same style under them. */
function checkOneSide(style: readonly LabelChunk[], taken: ReadonlyMap<LabelChunk, Side>, reading: Reading): void {
  const chunks = style.filter(
    ({ alone, tokens }) => alone && find(tokens, 'days', 'hours', 'daypart') && !isProviso(tokens),
  );
  if (!chunks.some((chunk) => taken.get(chunk) === 'before') || !chunks.some((chunk) => taken.get(chunk) === 'after'))
    return;
  const about = chunks.flatMap(({ tokens }) => tokens);
  const text = (): string => '曜日や時間帯が、どの料金のものかはっきりしません。表は看板と合っていますか？';
  reading.confirm({ id: `sides-${about[0]?.order}`, about, text }, COST.impossible);
}

/** The labels that fit no price are given back. */
export function attachLabels(
  prices: readonly PriceChunk[],
  chunks: readonly LabelChunk[],
  reading: Reading,
): { items: Item[]; stranded: Token[][] } {
  const items = prices.map((price): Item => ({
    ...price,
    labels: price.row.labels.map((token) => ({ token, source: 'boxed', column: price.row.column })),
  }));
  const give = (chunk: LabelChunk, side: Side): boolean => {
    const item = items[chunk[side]];
    if (!item || !(side === 'before' ? fitsBefore : fitsAfter)(chunk, item)) return false;
    const source = side === 'before' ? 'trailing' : chunk.alone ? 'heading' : 'leading';
    item.labels.push(...chunk.tokens.map((token) => ({ token, source, column: chunk.row.column }) as const));
    return true;
  };

  const loose = chunks.filter((chunk) => !(chunk.tie && give(chunk, chunk.tie)));
  const styles = new Map<string, LabelChunk[]>();
  for (const chunk of loose) styles.set(styleKey(chunk), [...(styles.get(styleKey(chunk)) ?? []), chunk]);
  const sides = new Map(
    [...styles].map(([key, members]) => [key, chooseSide(key, { chunks: members, items }, reading)]),
  );

  const stranded: Token[][] = [];
  const taken = new Map<LabelChunk, Side>();
  /** Once a label has gone to the price after it, those that follow it cannot go back. */
  let passed = -1;
  for (const chunk of loose) {
    const wanted = sides.get(styleKey(chunk));
    const order: Side[] = wanted === 'before' ? ['before', 'after'] : ['after', 'before'];
    const side = order.find((one) => !(one === 'before' && chunk.before < passed) && give(chunk, one));
    if (side === 'after') passed = chunk.after;
    if (side) taken.set(chunk, side);
    else stranded.push(chunk.tokens);
  }
  for (const members of styles.values()) checkOneSide(members, taken, reading);
  for (const { labels } of items)
    labels.sort((a, b) => Number(b.source === 'boxed') - Number(a.source === 'boxed') || a.token.order - b.token.order);
  return { items, stranded };
}
