/** One reading of a sign, from its prices and labels to its rules. */
import { PLAN_LIMITS } from '@/domain/fees/rules';
import type { Discount } from '@/domain/fees/stay';

import { attachLabels } from './labels/attach';
import type { LabelChunk, PriceChunk } from './labels/chunks';
import { spreadMeasures } from './labels/ellipsis';
import { isPlainlyRate, type Item, tokensOf } from './labels/items';
import { spreadScopes } from './labels/reaches';
import { spreadRoles } from './labels/roles';
import type { Statement, Topic } from './sentences/topics';
import { assemble, type Assembled } from './tariff/assemble';
import { checkExample } from './tariff/examples';
import { readCalendar } from './terms/calendar';
import { chooseCases, splitDaysFromOccasions } from './terms/cases';
import { chooseDiscount, toDiscount } from './terms/discounts';
import { askLeftovers, blankFor } from './terms/leftovers';
import { applyNotes } from './terms/notes';
import { readTerms } from './terms/readTerms';
import type { Reading } from './weighing/reading';
import { all, saysCap, type Token, writtenAs } from './words/tokens';

/** What every reading of a sign starts from. */
export interface Sign {
  statements: readonly Statement[];
  prices: readonly PriceChunk[];
  labels: readonly LabelChunk[];
}

export interface Interpretation extends Assembled {
  discount: Discount;
}

/** Each takes a walk through the fee engine. */
const MOST_EXAMPLES = 3;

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

/** The small print, the labels that fit no price, and the words beside a rate that can only be about other prices. */
function notesOf(sign: Sign, stranded: readonly Token[][], items: readonly Item[]): Token[][] {
  const astray = items.flatMap((item) =>
    isPlainlyRate(item) ? all(tokensOf(item), 'repeats', 'backdated') : all(tokensOf(item), 'backdated'),
  );
  return [...about(sign, 'note').map(({ tokens }) => tokens), ...stranded, ...astray.map((token) => [token])];
}

export function interpret(sign: Sign, reading: Reading): Interpretation {
  const { items: labelled, stranded } = attachLabels(sign.prices, sign.labels, reading);
  spreadRoles(labelled, reading);
  spreadMeasures(labelled);
  spreadScopes(labelled, reading);

  const { items, benefit } = chooseDiscount(labelled, about(sign, 'offer'), reading);
  const { backdated, definitions } = applyNotes(notesOf(sign, stranded, items), items, reading);
  const ranks = chooseCases(splitDaysFromOccasions(items), about(sign, 'exception'), reading);
  const held = askLeftovers([...ranks.keys()], reading);
  const calendar = readCalendar(held, reading);
  const openingHours = sign.statements.flatMap(({ tokens }) => all(tokens, 'openingHours'));
  const terms = readTerms({ items: held, ranks, calendar, definitions, openingHours }, reading);

  const { holidaysApart } = calendar;
  const isMeter = sign.statements.some(({ text }) => /パーキング・?(?:メータ|チケット)/.test(text));
  const assembled = assemble(
    { terms, holidaysApart, backdated, openingHours, limitMinutes: readLimit(sign), isMeter },
    reading,
  );
  if (terms.every(({ hours, isCap }) => isCap || !hours)) {
    reading.remark('営業時間の外も、同じ料金がかかるものとして計算します。', openingHours);
  }
  askHoles(sign, reading);
  for (const example of about(sign, 'example').slice(0, MOST_EXAMPLES)) checkExample(example, assembled.rules, reading);
  for (const statement of about(sign, 'unclear'))
    reading.unclear(statement.order, [statement], 0, blankFor(statement.tokens));
  for (const statement of about(sign, 'unsupported')) reading.refuse([statement]);
  return { ...assembled, discount: toDiscount(benefit, assembled.rules.openings) };
}
