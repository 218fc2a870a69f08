/** Gives each label to the price before it or the price after it. */
import { lastsAllDay } from '@/domain/fees/periods';

import { COST, type Reading } from '../weighing/reading';
import { find, holdsEverywhere, is, isProviso, meaningOf, saysCap, slotOf, type Token } from '../words/tokens';
import type { LabelChunk, PriceChunk } from './chunks';
import { inSlot, isCalledCap, isFree, isMeasured, isPlainlyRate, type Item, labelOf } from './items';
import { chooseSide, type Side } from './sides';

/** A 最大料金 heading over a unit shorter than this is not that price's. */
const SHORTEST_CAP = 60;

/** Any price may have any number of these. */
const isUnslotted = (token: Token): boolean => is(token, 'unknown', 'added', 'every');

function clashes(token: Token, item: Item, isTied = false): boolean {
  const held = isUnslotted(token) ? undefined : inSlot(item, token)?.token;
  if (held) return meaningOf(held) !== meaningOf(token) && !(is(token, 'span') && token.span === 'date');
  const hasSpan = isTied ? labelOf(item, 'length', 'until') !== undefined : isMeasured(item);
  return is(token, 'hours') && !lastsAllDay(token) && isCalledCap(item) && hasSpan;
}

/** Whether a label that no punctuation ties to the price before it could still be that price's. */
function couldTrail({ tokens, alone, after }: LabelChunk, item: Item): boolean {
  if (tokens.some((token) => !isUnslotted(token) && inSlot(item, token))) return false;
  if (find(tokens, 'stage', 'over') && (!alone || isMeasured(item))) return false;
  if (find(tokens, 'length', 'until') && labelOf(item, 'length', 'until')) return false;
  // A proviso at the foot of the sign may be about every cap, so it is read as a note.
  const isFootnote = alone && after < 0 && !tokens[0]?.bracket;
  return !isProviso(tokens) || (!isFootnote && (!isPlainlyRate(item) || isFree(item)));
}

function fitsBefore(chunk: LabelChunk, item: Item): boolean {
  const { tokens, tie } = chunk;
  const isAboutCaps = saysCap(tokens) || (find(tokens, 'span')?.span === 'date' && !tokens[0]?.bracket);
  if (tokens.some((token) => clashes(token, item, tie === 'before')) || (isAboutCaps && isPlainlyRate(item)))
    return false;
  return tie === 'before' || couldTrail(chunk, item);
}

function fitsAfter({ tokens, tie }: LabelChunk, item: Item): boolean {
  if (tie === 'after') return true;
  const yields = (token: Token): boolean =>
    token.kind === 'role' || holdsEverywhere(token) || slotOf(token) === 'place';
  if (tokens.some((token) => !yields(token) && clashes(token, item))) return false;
  // The name of one cap does not head another.
  const namesCap = saysCap(tokens) && find(tokens, 'length', 'until', 'span');
  if (namesCap && isCalledCap(item) && labelOf(item, 'daypart', 'hours', 'length', 'until', 'span')) return false;
  if (!isPlainlyRate(item) || !(saysCap(tokens) || find(tokens, 'repeats'))) return true;
  return !isProviso(tokens) && (labelOf(item, 'length')?.minutes ?? Infinity) >= SHORTEST_CAP;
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
  const endsInHeading = loose.some(
    ({ alone, after, tokens }) =>
      alone &&
      after < 0 &&
      tokens[0]?.bracket?.shape === 'square' &&
      find(tokens, 'days', 'hours') &&
      !isProviso(tokens),
  );
  const sides = new Map(
    [...styles].map(([key, members]) => [key, chooseSide(key, { chunks: members, items, endsInHeading }, reading)]),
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
