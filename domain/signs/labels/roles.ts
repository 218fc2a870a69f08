/** Which prices are caps without saying so. This comes before the scopes, which reach caps and rates differently. */
import { COST, type Reading } from '../weighing/reading';
import {
  inherit,
  isCalledCap,
  isFree,
  isPlainlyRate,
  type Item,
  type Label,
  labelOf,
  lengthOf,
  quoteItem,
  yenOf,
} from './items';

/** Under a 最大料金 heading, anything longer than this is a cap's span. */
const LONGEST_HEADED_UNIT = 60;

/** The labels of one kind that came to a price from a row above it. */
const fromHeading = ({ labels, anchor }: Item, kind: 'role' | 'repeats'): Label[] =>
  labels.filter(
    ({ token, source }) =>
      token.kind === kind && token.row !== anchor.row && (source === 'heading' || source === 'inherited'),
  );

function couldBeCap(item: Item, isHeaded: boolean): boolean {
  const span = labelOf(item, 'span')?.span;
  if (labelOf(item, 'role') || isFree(item) || item.anchor.kind === 'noCap' || span === 'visit' || span === 'overnight')
    return false;
  return !isPlainlyRate(item) || (isHeaded && lengthOf(item) > LONGEST_HEADED_UNIT);
}

/** A price that could be a cap is one if the price before it is. With hours or 以降, and no heading, it may be a flat fee. */
function followsCap(item: Item, last: Item, reading: Reading): boolean {
  const isHeaded = fromHeading(last, 'role').length > 0;
  if (labelOf(last, 'role')?.role !== 'cap' || !couldBeCap(item, isHeaded)) return false;
  const goesOn =
    labelOf(item, 'stage', 'over') !== undefined &&
    yenOf(item) !== yenOf(last) &&
    !(item.anchor.bracket && item.row === last.row);
  if (isHeaded || !(goesOn || labelOf(item, 'hours', 'daypart'))) return true;
  const text = (): string => `「${quoteItem(item)}」は、どちらの料金ですか？`;
  const prompt = { id: `role-${item.anchor.order}`, about: [item.anchor], text };
  const options = [
    { id: 'cap', label: '最大料金', value: true },
    { id: 'flat', label: '一律の料金', value: false, cost: COST.unlikely },
  ];
  return goesOn ? reading.ask(prompt, options) : reading.weigh(prompt, options);
}

export function spreadRoles(items: readonly Item[], reading: Reading): void {
  items.forEach((item, at) => {
    const last = items[at - 1];
    if (!last) return;
    const roles = last.labels.filter(({ token }) => token.kind === 'role');
    if (last.row.column !== item.row.column && roles.some(({ source }) => source === 'boxed')) return;
    const startsSection = item.labels.some(({ token, source }) => token.kind === 'role' && source === 'heading');
    if (followsCap(item, last, reading)) inherit(item, roles);
    if (isCalledCap(item) && !startsSection && !labelOf(item, 'repeats')) inherit(item, fromHeading(last, 'repeats'));
  });
}
