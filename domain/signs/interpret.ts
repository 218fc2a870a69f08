/** One reading of a sign, from its prices and labels to its rules. */
import { PLAN_LIMITS } from '@/domain/fees/rules';
import type { Discount } from '@/domain/fees/stay';

import { attachLabels } from './labels/attach';
import type { LabelChunk, PriceChunk } from './labels/chunks';
import { spreadMeasures } from './labels/ellipsis';
import { isPlainlyRate, labelOf } from './labels/items';
import { spreadScopes } from './labels/reaches';
import { spreadRoles } from './labels/roles';
import type { Statement } from './sentences/statements';
import type { Topic } from './sentences/topics';
import { assemble, type Assembled } from './tariff/assemble';
import { readCalendar } from './terms/calendar';
import { chooseCases } from './terms/cases';
import { chooseDiscount } from './terms/discounts';
import { askLeftovers } from './terms/leftovers';
import { applyNotes } from './terms/notes';
import { readTerms } from './terms/readTerms';
import type { Reading } from './weighing/reading';
import { all, saysCap, writtenAs } from './words/tokens';

/** What every reading of a sign starts from. */
export interface Sign {
  statements: readonly Statement[];
  prices: readonly PriceChunk[];
  labels: readonly LabelChunk[];
}

export interface Interpretation extends Assembled {
  discount: Discount;
}

export const about = ({ statements }: Pick<Sign, 'statements'>, topic: Topic): Statement[] =>
  statements.filter((one) => one.topic === topic);

function readLimit(sign: Sign): number | null {
  const limits = about(sign, 'limit').flatMap(({ tokens }) =>
    all(tokens, 'length', 'until', 'over').map(({ minutes }) => minutes),
  );
  const held = limits.filter(
    (minutes) => minutes >= PLAN_LIMITS.limitMinutes.min && minutes <= PLAN_LIMITS.limitMinutes.max,
  );
  return held.length > 0 ? Math.min(...held) : null;
}

/** A table has no holes. One in a row of rates is a gap in the day, and is asked about as such. */
function askHoles({ prices }: Sign, reading: Reading): void {
  for (const { row, anchor } of prices) {
    if (row.holes.length === 0 || !saysCap([...row.labels, ...row.holes])) continue;
    const text = (): string => `表の「${writtenAs(row.holes)}」の欄を読み取れませんでした。`;
    reading.doubt(
      { id: `hole-${anchor.order}`, about: [...row.holes, anchor], text, blank: { cap: {} } },
      [{ id: 'none', label: '最大料金はない', value: true }],
      0,
    );
  }
}

export function interpret(sign: Sign, reading: Reading): Interpretation {
  const { items: labelled, stranded } = attachLabels(sign.prices, sign.labels, reading);
  spreadRoles(labelled, reading);
  spreadMeasures(labelled);
  spreadScopes(labelled, reading);

  const { items, benefit } = chooseDiscount(labelled, about(sign, 'offer'), reading);
  // A word on repeating that lands on a rate is about the caps.
  const astray = items.flatMap((item) => (isPlainlyRate(item) ? (labelOf(item, 'repeats') ?? []) : []));
  const notes = [
    ...about(sign, 'note').map(({ tokens }) => tokens),
    ...stranded,
    ...[...astray, ...items.flatMap((item) => labelOf(item, 'backdated') ?? [])].map((token) => [token]),
  ];
  const { backdated, definitions } = applyNotes(notes, items, reading);
  const ranks = chooseCases(items, about(sign, 'exception'), reading);
  const held = askLeftovers([...ranks.keys()], reading);
  const calendar = readCalendar(held, reading);
  const openingHours = sign.statements.flatMap(({ tokens }) => all(tokens, 'openingHours'));
  const terms = readTerms({ items: held, ranks, calendar, definitions, openingHours }, reading);
  const assembled = assemble(
    { terms, holidaysApart: calendar.holidaysApart, backdated, openingHours, limitMinutes: readLimit(sign) },
    reading,
  );

  if (terms.every(({ hours, isCap }) => isCap || !hours))
    reading.remark('営業時間の外も、同じ料金がかかるものとして計算します。', openingHours);
  askHoles(sign, reading);
  for (const statement of about(sign, 'unclear')) reading.unclear(statement.order, [statement], 0);
  for (const statement of about(sign, 'unsupported')) reading.refuse([statement]);
  const alreadyFree = Math.max(
    0,
    ...assembled.rules.openings.map(({ freeKind, freeMinutes }) => (freeKind === 'deduct' ? freeMinutes : 0)),
  );
  const minutes = Math.max(0, benefit.minutes - (benefit.inAll ? alreadyFree : 0));
  return { ...assembled, discount: { minutes, yen: benefit.yen } };
}
