/** A discount belongs to one stay, and only the driver knows whether it applies today. */
import type { Opening } from '@/domain/fees/rules';
import { type Discount, DISCOUNT_LIMITS, NO_DISCOUNT } from '@/domain/fees/stay';

import { isCalledCap, isFree, type Item, labelOf, tokensOf, wordsOf } from '../labels/items';
import type { Statement } from '../sentences/topics';
import type { Option, Reading } from '../weighing/reading';
import { all, is, writtenAs } from '../words/tokens';

/** `inAll` minutes include whatever free time everybody gets. */
export type Benefit = Discount & { inAll: boolean };

const NO_BENEFIT: Benefit = { ...NO_DISCOUNT, inAll: false };

const casesOf = (item: Item): string[] => all(tokensOf(item), 'case').map(({ text }) => text);

function benefitOf(item: Item, items: readonly Item[]): Benefit | undefined {
  const { anchor } = item;
  if (is(anchor, 'price') && anchor.form === 'off')
    return { ...NO_BENEFIT, yen: Math.min(anchor.yen, DISCOUNT_LIMITS.yen.max) };
  const minutes = labelOf(item, 'length', 'until')?.minutes;
  const conditions = all(tokensOf(item), 'case').filter(
    ({ facet, usual }) => !usual && (facet === 'purchase' || facet === 'visitor'),
  );
  // 「最大2時間無料」 is the most that somebody may get.
  if (!isFree(item) || !minutes || (conditions.length === 0 && !isCalledCap(item))) return undefined;
  // Free time is part of a visitor's own tariff where they have one.
  const hasOwnTariff = items.some(
    (other) => !isFree(other) && conditions.some(({ text }) => casesOf(other).includes(text)),
  );
  return hasOwnTariff
    ? undefined
    : { yen: 0, minutes: Math.min(minutes, DISCOUNT_LIMITS.minutes.max), inAll: !labelOf(item, 'added') };
}

export function toDiscount({ minutes, yen, inAll }: Benefit, openings: readonly Opening[]): Discount {
  const everybodys = openings.map(({ freeKind, freeMinutes }) => (inAll && freeKind === 'deduct' ? freeMinutes : 0));
  return { minutes: Math.max(0, minutes - Math.max(0, ...everybodys)), yen };
}

/** The prices that are no discount, and what the driver has said applies. */
export function chooseDiscount(
  items: readonly Item[],
  offers: readonly Statement[],
  reading: Reading,
): { items: Item[]; benefit: Benefit } {
  const options: Option<Benefit | Statement>[] = [];
  const about: { lines: number[] }[] = [...offers];
  const rest = items.filter((item) => {
    const value = benefitOf(item, items);
    if (!value) return true;
    const words = wordsOf({ ...item, labels: item.labels.filter(({ source }) => source !== 'inherited') });
    options.push({
      id: `price-${item.anchor.order}`,
      label: writtenAs(words),
      value,
    });
    about.push(...words);
    return false;
  });
  options.push(
    ...offers.map((offer) => ({
      id: `offer-${offer.order}`,
      label: `${offer.written}（金額は表示しない）`,
      value: offer,
    })),
  );
  if (options.length === 0) return { items: rest, benefit: NO_BENEFIT };
  const chosen = reading.doubt(
    { id: 'discount', about, text: () => '今日は割引を使いますか？' },
    [{ id: 'none', label: '使わない', value: NO_BENEFIT }, ...options],
    0,
  );
  if (chosen && 'topic' in chosen) reading.refuse([chosen]);
  return { items: rest, benefit: chosen && 'yen' in chosen ? chosen : NO_BENEFIT };
}
