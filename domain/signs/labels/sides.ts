/** Whether a sign puts a style of label before its prices or after them. */
import { placesOf } from '../layout/rows';
import { decide, table, when } from '../rules';
import type { Reading } from '../weighing/reading';
import { is, isProviso, saysCap, type Token, writtenAs } from '../words/tokens';
import type { LabelChunk } from './chunks';
import { isCalledCap, isMeasured, type Item, quoteItem } from './items';

/** The price before a label, or the price after it. */
export type Side = 'before' | 'after';

/** Labels of one shape, which a sign puts on the same side of their prices throughout. */
interface Style {
  chunks: LabelChunk[];
  items: readonly Item[];
  /** Whether the last of the sign's prices has a label in square brackets under it. */
  endsInHeading: boolean;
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

/** In heights of the label. */
const CLEARLY_NEARER = 0.4;

function isNearer(style: Style, side: Side): boolean {
  const inner = style.chunks.filter(({ before, after }) => before >= 0 && after >= 0);
  const height = placesOf(inner[0]?.tokens ?? [])[0]?.height ?? 0;
  const other = side === 'before' ? 'after' : 'before';
  return (
    inner.length > 0 &&
    inner.every((chunk) => gapTo(style, chunk, other) - gapTo(style, chunk, side) > height * CLEARLY_NEARER)
  );
}

const first = ({ chunks }: Style): Token | undefined => chunks[0]?.tokens[0];

/** How far the wording leans to the price before (above 0) or after (below 0). */
export const LEANINGS = table<Style, number>([
  {
    name: 'square brackets under the last price are under the others too',
    example: '30分 200円;【平日】;30分 300円;【土日祝】',
    apply: (style) => when(first(style)?.bracket?.shape === 'square' && style.endsInHeading, 4),
  },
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
]);

/** What prices of one kind on a side, or a smaller gap to it, add to its case. */
const EVIDENCE = 3;

export function chooseSide(key: string, style: Style, reading: Reading): Side {
  const torn = style.chunks.find(({ before, after }) => before >= 0 && after >= 0);
  const [before, after] = [style.items[torn?.before ?? -1], style.items[torn?.after ?? -1]];
  if (!torn || !before || !after) return 'after';
  const evidence = (side: Side): number => EVIDENCE * (Number(areAlike(style, side)) + Number(isNearer(style, side)));
  const leaning = (decide(LEANINGS, style) ?? 0) + evidence('before') - evidence('after');
  const words = writtenAs(torn.tokens);
  return reading.weigh<Side>(
    { id: `side-${key}`, about: torn.tokens, text: () => `「${words}」は、どちらの料金のことですか？` },
    [
      { id: 'after', label: quoteItem(after), value: 'after', cost: Math.max(0, leaning) },
      { id: 'before', label: quoteItem(before), value: 'before', cost: Math.max(0, -leaning) },
    ],
  );
}
