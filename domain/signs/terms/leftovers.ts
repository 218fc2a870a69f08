/** Nothing beside a price is dropped unread. */
import { lastsAllDay } from '@/domain/fees/periods';

import { type Item, quoteItem, tokensOf } from '../labels/items';
import { COST, type Prompt, type Reading } from '../weighing/reading';
import { find, is, meaningOf, saysCap, slotOf, type Token, writtenAs } from '../words/tokens';

/** Whether an outer label leaves room for an inner one of its slot, as 全日 does for 平日. */
function admits(outer: Token, inner: Token): boolean {
  if (is(outer, 'days') && is(inner, 'days'))
    return inner.sense === 'except' || outer.sense === 'except' || (inner.days & ~outer.days) === 0;
  if (is(outer, 'hours'))
    return lastsAllDay(outer) || meaningOf(outer) === meaningOf(inner) || (is(inner, 'hours') && inner.spelt);
  return is(outer, 'role', 'span', 'case', 'stage') || meaningOf(outer) === meaningOf(inner);
}

function unreadIn(item: Item): Token[] {
  const tokens = tokensOf(item);
  return tokens.filter(
    (token, at) =>
      is(token, 'unknown', 'also', 'except', 'only', 'none') ||
      tokens.some((inner, later) => later > at && slotOf(inner) === slotOf(token) && !admits(token, inner)),
  );
}

/** Labels whose price was not read, as in 「24時間最大 ,500円」, leave a row for the driver to complete. */
export function blankFor(tokens: readonly Token[]): Prompt['blank'] {
  const minutes = find(tokens, 'length')?.minutes;
  const hours = find(tokens, 'hours');
  if (tokens.some(({ prose }) => prose) || !(minutes ?? hours ?? find(tokens, 'span'))) return undefined;
  if (!saysCap(tokens))
    return minutes
      ? { period: { unitMinutes: minutes, ...(hours && { startMin: hours.startMin, endMin: hours.endMin }) } }
      : undefined;
  if (hours) return { cap: { kind: 'window', windowStartMin: hours.startMin, windowEndMin: hours.endMin } };
  return { cap: minutes && minutes % 60 === 0 ? { kind: 'rolling', hours: minutes / 60 } : {} };
}

function confirmBorrowed(item: Item, reading: Reading): void {
  const { borrowed, anchor } = item;
  if (!borrowed) return;
  const text = (): string => `「${quoteItem(item)}」を「${writtenAs(borrowed)}」の料金と読みました。合っていますか？`;
  reading.confirm({ id: `borrow-${anchor.order}`, about: [anchor, ...borrowed], text }, COST.unlikely);
}

/** Asks about the words that no price accounts for, and gives back the prices that the driver has not ruled out. */
export function askLeftovers(items: readonly Item[], reading: Reading): Item[] {
  return items.filter((item) => {
    confirmBorrowed(item, reading);
    const unread = unreadIn(item);
    const [first] = unread;
    if (!first) return true;
    const words = unread.length === 1 && first.written.length > 1 ? `「${first.written}」` : '一部';
    const answer = reading.doubt(
      {
        id: `unread-${first.order}`,
        about: [item.anchor, ...unread],
        text: (quoted) => `${quoted}の${words}の意味を読み取れませんでした。この料金は今回の駐車にあてはまりますか？`,
      },
      [
        { id: 'holds', label: 'あてはまる', value: 'holds' },
        { id: 'not', label: 'あてはまらない', value: 'not' },
      ],
      unread.every(({ kind }) => kind === 'unknown') ? 0 : COST.impossible,
    );
    return answer !== 'not';
  });
}
