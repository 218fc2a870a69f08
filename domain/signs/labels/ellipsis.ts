/** What a price leaves unsaid because the one before has said it: that it is a cap, and for how long. */
import { lastsAllDay } from '@/domain/fees/periods';

import { decide, type Rule, when } from '../rules';
import { COST, type Reading } from '../weighing/reading';
import { is, type Kind, PAUSE, type Token } from '../words/tokens';
import { isCalledCap, isFree, isMeasured, isPlainlyRate, type Item, type Label, labelOf, quoteItem } from './items';

interface Ellipsis {
  item: Item;
  /** The nearest earlier price that it could be a variant of. */
  model: Item;
  earlier: readonly Item[];
}

const MEASURES: Kind[] = ['length', 'until', 'over', 'span', 'stage'];
const TIMES: Kind[] = ['hours', 'daypart'];

const isOwn = ({ source }: Label): boolean => source !== 'inherited';
const isTime = (token: Token): boolean => token.kind === 'daypart' || (is(token, 'hours') && !token.spelt);
const hasTime = (item: Item): boolean => item.labels.some(({ token }) => isTime(token));
const hasOwn = (item: Item, ...kinds: Kind[]): boolean =>
  item.labels.some((label) => isOwn(label) && kinds.includes(label.token.kind));
const isBeside = ({ item, model }: Ellipsis): boolean =>
  item.row === model.row && (item.pause < PAUSE.stop || item.anchor.cell > 0);

/** Where the model's measure was first written. */
function measureSource({ model, earlier }: Ellipsis): Label | undefined {
  const measure = labelOf(model, ...MEASURES);
  return earlier.flatMap(({ labels }) => labels).find((label) => label.token === measure && isOwn(label));
}

/** Whether a price takes its model's measure unasked (true), only if the driver says so (false), or not at all. */
export const ELLIPSES: Rule<Ellipsis, boolean | 'none'>[] = [
  {
    name: 'a price that is set against nothing borrows nothing',
    example: '30分 200円;300円',
    apply: ({ item, model }) => {
      const isVariant =
        hasOwn(item, 'days', 'case') ||
        (hasOwn(item, ...TIMES) && !isCalledCap(model) && (hasTime(model) || item.anchor.prose));
      return when(!isVariant, 'none');
    },
  },
  {
    name: 'the measure stands over both, or before the labels that tell them apart',
    example: '30分ごと 平日100円・土日祝200円',
    apply: (ellipsis) => {
      const source = measureSource(ellipsis);
      const contrast = ellipsis.model.labels
        .filter(({ token, source }) => source !== 'trailing' && is(token, 'days', 'case', 'hours', 'daypart'))
        .at(-1);
      return when(
        source && contrast && (source.source === 'heading' || source.token.order < contrast.token.order),
        true,
      );
    },
  },
  {
    name: 'the same cap on other days',
    example: '30分 200円;24時間最大 900円;※土日祝は1,200円',
    apply: (ellipsis) => {
      const { model, earlier, item } = ellipsis;
      if (!isCalledCap(model)) return undefined;
      const isOnlyCap = earlier.filter(isCalledCap).length === 1;
      const isSibling = hasOwn(model, 'days', 'case');
      return (
        model === earlier.at(-1) && (isOnlyCap || isSibling || (isBeside(ellipsis) && item.anchor.bracket !== null))
      );
    },
  },
  {
    name: 'the same rate on other days, in one breath',
    example: '30分 200円(土日祝は300円)',
    apply: (ellipsis) => {
      const { item, earlier } = ellipsis;
      const isOnlyRate = earlier.filter((other) => !isCalledCap(other) && other.row === item.row).length === 1;
      return when(
        isBeside(ellipsis) && isOnlyRate && !hasOwn(item, ...TIMES) && (item.anchor.bracket || item.anchor.prose),
        true,
      );
    },
  },
  {
    name: 'a price by itself for some hours is a flat fee or a cap',
    example: '8:00~20:00 30分 200円;20:00~8:00 900円',
    apply: ({ item }) => when(hasOwn(item, ...TIMES), 'none'),
  },
  { name: 'any other unit is not borrowed unasked', example: '平日 30分 200円;土日祝 300円', apply: () => false },
];

const inherit = (item: Item, labels: readonly Label[]): number =>
  item.labels.unshift(...labels.map((label) => ({ ...label, source: 'inherited' as const })));

function borrowMeasure(item: Item, earlier: readonly Item[]): void {
  const isCap = isCalledCap(item);
  if (
    isMeasured(item) ||
    isFree(item) ||
    item.anchor.kind === 'noCap' ||
    labelOf(item, 'over') ||
    (isCap && hasTime(item))
  )
    return;
  const model = earlier
    .filter((other) => other.anchor.kind === 'price' && !isFree(other) && (!isCap || isCalledCap(other)))
    .at(-1);
  if (!model) return;
  const kinds = isCalledCap(model) ? [...MEASURES, ...TIMES] : MEASURES;
  const lent = model.labels.filter(
    ({ token }) => kinds.includes(token.kind) && !(is(token, 'hours') && token.spelt && lastsAllDay(token)),
  );
  const verdict = lent.length > 0 ? decide(ELLIPSES, { item, model, earlier }) : 'none';
  if (verdict === 'none') return;
  inherit(item, lent);
  if (!verdict) item.borrowed = lent.map(({ token }) => token);
}

/** In 「平日最大600円・休日最大800円（24時間）」 the bracket is for both. */
function borrowFromNext(item: Item, next: Item | undefined): void {
  if (!next || next.row !== item.row || !isCalledCap(item) || !isCalledCap(next) || isMeasured(item) || hasTime(item))
    return;
  if (!hasOwn(item, 'days') || !hasOwn(next, 'days')) return;
  inherit(
    item,
    next.labels.filter(
      ({ token, source }) =>
        source === 'trailing' && token.bracket && (is(token, 'length', 'until', 'span', 'repeats') || isTime(token)),
    ),
  );
}

/** A price that could be a cap is one if the price before it is, as under a 最大料金 heading. */
function borrowRole(item: Item, last: Item, reading: Reading): void {
  if (labelOf(item, 'role') || labelOf(last, 'role')?.role !== 'cap' || isFree(item) || item.anchor.kind === 'noCap')
    return;
  const span = labelOf(item, 'span')?.span;
  const isHeaded = last.labels.some(
    ({ token, source }) =>
      token.kind === 'role' && (source === 'heading' || source === 'inherited') && token.row !== last.anchor.row,
  );
  const minutes = labelOf(item, 'length', 'until')?.minutes ?? Infinity;
  if (span === 'visit' || span === 'overnight' || (isPlainlyRate(item) && !(isHeaded && minutes > 60))) return;
  const isSure = isHeaded || !hasOwn(item, ...TIMES);
  const prompt = {
    id: `role-${item.anchor.order}`,
    about: [item.anchor],
    text: (): string => `「${quoteItem(item)}」は最大料金ですか？`,
  };
  const options = [
    { id: 'cap', label: '最大料金', value: true },
    { id: 'flat', label: '一律の料金', value: false, cost: COST.unlikely },
  ];
  if (!isSure && !reading.weigh(prompt, options)) return;
  inherit(
    item,
    last.labels.filter(({ token }) => token.kind === 'role'),
  );
}

/** Which prices are caps. This comes before the scopes, which reach caps and rates differently. */
export function spreadRoles(items: readonly Item[], reading: Reading): void {
  items.forEach((item, at) => {
    const last = items[at - 1];
    if (
      !last ||
      (last.row.column !== item.row.column &&
        last.labels.some(({ token, source }) => token.kind === 'role' && source === 'boxed'))
    )
      return;
    borrowRole(item, last, reading);
    const heading = last.labels.filter(
      ({ token, source }) => token.kind === 'repeats' && token.row !== last.anchor.row && source !== 'trailing',
    );
    if (
      isCalledCap(item) &&
      !labelOf(item, 'repeats') &&
      !item.labels.some(({ token, source }) => token.kind === 'role' && source === 'heading')
    )
      inherit(item, heading);
  });
}

export function spreadMeasures(items: readonly Item[]): void {
  items.forEach((item, at) => {
    borrowMeasure(item, items.slice(0, at));
    borrowFromNext(item, items[at + 1]);
  });
}
