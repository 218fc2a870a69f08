/** Nothing beside a price is dropped unread. */
import { lastsAllDay } from '@/domain/fees/periods';

import { type Item, quoteItem, tokensOf, wordsOf } from '../labels/items';
import { COST, type Reading } from '../weighing/reading';
import { is, meaningOf, slotOf, type Token, writtenAs } from '../words/tokens';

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
    const words = writtenAs(unread);
    const answer = reading.doubt(
      {
        id: `unread-${first.order}`,
        about: wordsOf(item),
        text: () =>
          `「${quoteItem(item)}」のそばの「${words}」を読み取れませんでした。この料金は今回の駐車にあてはまりますか？`,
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
