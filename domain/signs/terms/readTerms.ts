/** From prices with labels to the terms of one tariff. */
import { dayTypeOfMask } from '@/domain/fees/days';
import { formatMinutes } from '@/utils/format';
import { DAY_MINUTES } from '@/utils/jst';

import { isCalledCap, type Item, labelOf, lengthOf, quoteItem, tokensOf, wordsOf, yenOf } from '../labels/items';
import { decide } from '../rules';
import type { Reading } from '../weighing/reading';
import { all, find, type Hours, type Token } from '../words/tokens';
import type { Calendar } from './calendar';
import { Dayparts } from './dayparts';
import { PURPOSES } from './purposes';
import { isPlainRate, type Price, type Setting, type Term, UNSETTLED } from './terms';

const SPANS_BY_PRECISION = ['date', 'day', 'overnight', 'visit'] as const;

function toPrice(item: Item, rank: number, days: number, hours: Hours | undefined): Price {
  const spans = all(tokensOf(item), 'span').map(({ span }) => span);
  const [length, until] = [labelOf(item, 'length'), labelOf(item, 'until')];
  const isCap = isCalledCap(item);
  return {
    ...{ item, rank, days, hours, isCap, until },
    yen: yenOf(item),
    added: labelOf(item, 'added') !== undefined,
    length,
    over: labelOf(item, 'over'),
    span: SPANS_BY_PRECISION.find((span) => spans.includes(span)),
    stage: labelOf(item, 'stage')?.stage,
  };
}

/** In 「30分200円、12時間最大900円、以降60分100円」, 以降 may follow the cap or the first half hour. */
function placeAfterCap(price: Price, earlier: readonly Price[], reading: Reading): void {
  const [rate, cap] = earlier.slice(-2);
  const span = cap?.isCap && !cap.item.anchor.bracket && labelOf(cap.item, 'length', 'until');
  if (price.stage !== 'after' || price.over || price.isCap || !span || !rate || !isPlainRate(rate)) return;
  const isSameRate = price.yen === rate.yen && lengthOf(price.item) === lengthOf(rate.item);
  const text = (): string => `「${quoteItem(price.item)}」は、いつからの料金ですか？`;
  const options = [
    { id: 'cap', label: `${formatMinutes(span.minutes)}のあと`, value: true },
    { id: 'rate', label: `${formatMinutes(lengthOf(rate.item))}のあと`, value: false },
  ];
  const isSettled = isSameRate || lengthOf(price.item) >= span.minutes;
  if (isSettled || reading.ask({ id: `after-${price.item.anchor.order}`, about: wordsOf(price.item), text }, options)) {
    price.over = { ...span, kind: 'over', excess: true };
  }
}

/** What 1日 is, from a note, or from a price that gives both wordings. */
function meaningOfDay(
  wordings: readonly (readonly Token[])[],
  isNote: (tokens: readonly Token[]) => boolean,
): Setting['day'] {
  const meanings = wordings.flatMap((tokens): Setting['day'][] => {
    const spans = all(tokens, 'span').map(({ span }) => span);
    if (spans.includes('date') && (isNote(tokens) || spans.includes('day') || find(tokens, 'added'))) return ['date'];
    if (!spans.includes('day')) return [];
    if (find(tokens, 'length', 'until')?.minutes === DAY_MINUTES) return ['24h'];
    return all(tokens, 'hours').some(
      ({ startMin, endMin, spelt }) => !spelt && startMin === 0 && endMin === DAY_MINUTES,
    )
      ? ['date']
      : [];
  });
  return new Set(meanings).size === 1 ? meanings[0] : undefined;
}

interface Sign {
  items: readonly Item[];
  ranks: ReadonlyMap<Item, number>;
  calendar: Calendar;
  definitions: readonly Token[][];
  openingHours: readonly Hours[];
}

export function readTerms({ items, ranks, calendar, definitions, openingHours }: Sign, reading: Reading): Term[] {
  const dayparts = new Dayparts(items, definitions, openingHours, reading);
  const prices = items.flatMap((item) => {
    const hours = item.anchor.kind === 'noCap' ? undefined : dayparts.hoursOf(item);
    return hours === null ? [] : [toPrice(item, ranks.get(item) ?? 0, calendar.daysOf(item), hours)];
  });
  prices.forEach((price, at) => placeAfterCap(price, prices.slice(0, at), reading));
  const day = meaningOfDay([...definitions, ...items.map(tokensOf)], (tokens) =>
    definitions.some((note) => note === tokens),
  );
  return prices.map((price) => {
    const peers = prices.filter((other) => other === price || other.days & price.days);
    const purpose = decide(PURPOSES, {
      price,
      peers,
      prices,
      dayType: dayTypeOfMask(price.days, calendar.holidaysApart),
      day,
      bands: dayparts.bands,
      reading,
    });
    return { ...price, ...(purpose ?? UNSETTLED) };
  });
}
