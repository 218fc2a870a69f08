/** What a price leaves unsaid because the one before has said it: the stretch that it is for. */
import { lastsAllDay } from '@/domain/fees/periods';
import { DAY_MINUTES } from '@/utils/jst';

import { decide, table, when } from '../rules';
import { is, type Kind, PAUSE, type Token } from '../words/tokens';
import { inherit, isCalledCap, isFree, isMeasured, type Item, type Label, labelOf } from './items';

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
  const measure = labelOf(model, ...MEASURES) ?? labelOf(model, ...TIMES);
  return earlier.flatMap(({ labels }) => labels).find((label) => label.token === measure && isOwn(label));
}

/** Whether a price takes its model's measure unasked (true), only if the driver says so (false), or not at all. */
export const ELLIPSES = table<Ellipsis, boolean | 'none'>([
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
      // Hours are seldom left unsaid on a row of its own, unless it is small print.
      if (!isMeasured(model) && !isBeside(ellipsis) && !item.anchor.prose) return false;
      return (
        model === earlier.at(-1) &&
        (isOnlyCap ||
          isSibling ||
          (isBeside(ellipsis) && item.anchor.bracket !== null && item.anchor.bracket !== model.anchor.bracket))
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
]);

function borrowMeasure(item: Item, earlier: readonly Item[]): void {
  const isCap = isCalledCap(item);
  if (
    isMeasured(item) ||
    isFree(item) ||
    item.anchor.kind === 'noCap' ||
    labelOf(item, 'over', 'added') ||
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

/** In 「24時間最大700円、3日目以降は500円」 the later cap has the span of the first. */
function borrowSpan(item: Item, last: Item | undefined): void {
  const isLater = (labelOf(item, 'over')?.minutes ?? 0) >= DAY_MINUTES;
  if (
    !last ||
    !isLater ||
    item.anchor.kind === 'noCap' ||
    !isCalledCap(item) ||
    !isCalledCap(last) ||
    isMeasured(item) ||
    hasTime(item)
  )
    return;
  inherit(
    item,
    last.labels.filter(({ token }) => is(token, 'length', 'span')),
  );
}

/** In 「平日最大600円・休日最大800円（24時間）」 the bracket is for both. */
function borrowFromNext(item: Item, next: Item | undefined): void {
  if (
    !next ||
    next.row.column !== item.row.column ||
    !isCalledCap(item) ||
    !isCalledCap(next) ||
    isMeasured(item) ||
    hasTime(item)
  )
    return;
  if (!hasOwn(item, 'days') || !hasOwn(next, 'days')) return;
  inherit(
    item,
    next.labels.filter(
      ({ token, source }) =>
        source === 'trailing' &&
        token.bracket &&
        (is(token, 'length', 'until', 'span', 'repeats') || isTime(token)) &&
        (next.row === item.row || token.row !== next.anchor.row),
    ),
  );
}

export function spreadMeasures(items: readonly Item[]): void {
  items.forEach((item, at) => {
    borrowMeasure(item, items.slice(0, at));
    borrowSpan(item, items[at - 1]);
    borrowFromNext(item, items[at + 1]);
  });
}
