/** The caps that a note is about. */
import { DAY_MINUTES } from '@/utils/jst';

import {
  isCalledCap,
  isDaily,
  isFree,
  isMeasured,
  isPlainlyRate,
  type Item,
  type Label,
  labelOf,
  LONGEST_UNIT,
  quoteItem,
} from '../labels/items';
import { when } from '../rules';
import type { Reading } from '../weighing/reading';
import { find, is, type Kind, meaningOf, saysCap, type Token } from '../words/tokens';

export interface Note {
  tokens: readonly Token[];
  items: readonly Item[];
  caps: readonly Item[];
  reading: Reading;
}

/** The phrases by which a note may name a cap. */
export const SELECTORS: Kind[] = ['length', 'until', 'hours', 'daypart', 'span', 'case'];

/** Whether it is called a cap, or is one in all but name, as 「24時間 900円」 is. */
export function isCapLike(item: Item): boolean {
  if (isCalledCap(item)) return item.anchor.kind === 'price';
  const isLong =
    (labelOf(item, 'length')?.minutes ?? 0) > LONGEST_UNIT || (labelOf(item, 'until')?.minutes ?? 0) >= DAY_MINUTES / 2;
  return !isPlainlyRate(item) && !labelOf(item, 'stage') && (isLong || isDaily(item));
}

function minutesOf(token: Token): number | undefined {
  if (is(token, 'span')) return when(token.span === 'date' || token.span === 'day', DAY_MINUTES);
  return is(token, 'repeats') ? token.after : is(token, 'length', 'until', 'over') ? token.minutes : undefined;
}

/** The caps that the note names, by their span or their time. */
export function named({ tokens, caps }: Note): Item[] {
  const selectors = tokens.filter(
    (token) => (is(token, ...SELECTORS) || minutesOf(token)) && !(is(token, 'span') && token.span === 'visit'),
  );
  const matches = (selector: Token, { token }: Label): boolean =>
    (selector.kind !== 'repeats' && meaningOf(token) === meaningOf(selector)) ||
    (token.kind !== 'repeats' && (minutesOf(token) ?? NaN) === minutesOf(selector));
  if (selectors.length === 0) return [...caps];
  return caps.filter(({ labels }) => selectors.some((selector) => labels.some((label) => matches(selector, label))));
}

const itemAbove = ({ tokens, items }: Note): Item | undefined =>
  items.filter(({ anchor }) => anchor.order < (tokens[0]?.order ?? 0)).at(-1);

/** A note that does not say 最大料金 may be about the price just above it, or about every cap. */
export function targetsOf(note: Note, isDays: boolean): readonly Item[] {
  const { tokens, reading } = note;
  const [above, caps] = [itemAbove(note), named(note)];
  if (saysCap(tokens) || find(tokens, 'every', ...SELECTORS) || tokens.some(minutesOf) || !above) return caps;
  if (isDays && isFree(above) && isMeasured(above)) return [above];
  if (!caps.includes(above) || caps.length === 1) return caps;
  const isFollowed = caps.some(({ anchor }) => anchor.order > above.anchor.order);
  if (above.anchor.row === tokens[0]?.row || isFollowed) return [above];
  if (!isDays) return caps;
  return reading.ask(
    { id: `note-${tokens[0]?.order}`, about: tokens, text: (quoted) => `${quoted}は、どの料金のことですか？` },
    [
      { id: 'all', label: 'すべての最大料金', value: caps },
      { id: 'last', label: quoteItem(above), value: [above] },
    ],
  );
}
