/** A question about hours with no price is drafted from the sign, and must keep up with the driver's table. */
import { maskOf } from '@/domain/fees/days';
import { describeRate } from '@/domain/fees/describe';
import { findGaps, findOverlaps, type PeriodHours } from '@/domain/fees/periods';
import type { RatePeriod } from '@/domain/fees/rules';
import { type PlanForm, withRowChanged } from '@/domain/plans/form';
import { hasReadableHours, holidaysAreApart, type KeyedTerm, termsOfPart } from '@/domain/plans/terms';
import type { SignDraft, SignQuestion } from '@/domain/signs/draft';

import { keyOf } from './progress';

interface DraftedRate {
  key: string;
  rate: RatePeriod;
  /** False for one that an answer made. */
  isPrinted: boolean;
}

const ratesOf = ({ plan, sources }: SignDraft): DraftedRate[] =>
  sources.periods.flatMap((source, index) => {
    const rate = plan?.periods[index];
    return rate && rate.unitYen > 0 ? [{ key: keyOf(source), rate, isPrinted: source.lines.length > 0 }] : [];
  });

/** `drafted`, where each rate that was answered 「同じく」 has the price that its original has in `shown`. */
export function withCopiesInStep(draft: SignDraft, drafted: PlanForm, shown: PlanForm): PlanForm {
  const rates = ratesOf(draft);
  return rates
    .filter(({ isPrinted }) => !isPrinted)
    .reduce((form, { key, rate: copy }) => {
      const original = rates.find(
        ({ rate, isPrinted }) => isPrinted && rate.unitMinutes === copy.unitMinutes && rate.unitYen === copy.unitYen,
      );
      const row = shown.rows.find((each) => each.key === original?.key);
      if (row?.part !== 'rate') return form;
      return withRowChanged(form, key, { unitMinutes: row.unitMinutes, unitYen: row.unitYen });
    }, drafted);
}

/** The hours that a question asks the price of. */
function gapOf({ blank }: SignQuestion): PeriodHours | null {
  if (!blank || 'cap' in blank) return null;
  const { dayType = 'all', startMin, endMin, fromMinutes = 0, unitYen } = blank.period;
  const isGap = startMin !== undefined && endMin !== undefined && fromMinutes === 0 && unitYen === undefined;
  return isGap ? { dayType, startMin, endMin, fromMinutes } : null;
}

const meet = (a: PeriodHours, b: PeriodHours): boolean =>
  (maskOf(a.dayType) & maskOf(b.dayType)) !== 0 &&
  findOverlaps([a, b].map((hours) => ({ ...hours, dayType: 'all' }))).length > 0;

/** A 「同じく」 choice quotes its rate as the table now has it, and is withheld while that cannot be read. */
function choicesInStep(
  { choices }: SignQuestion,
  draft: SignDraft,
  terms: readonly KeyedTerm[],
): SignQuestion['choices'] {
  const printed = ratesOf(draft).filter(({ isPrinted }) => isPrinted);
  return choices.flatMap((choice) => {
    const quoted = printed.find(({ rate }) => choice.label.endsWith(` ${describeRate(rate)}`));
    if (!quoted) return [choice];
    const now = termsOfPart(terms, 'rate').find(({ key }) => key === quoted.key)?.value;
    if (!now || [now.unitMinutes, now.unitYen].some(Number.isNaN)) return [];
    return [{ ...choice, label: choice.label.replace(describeRate(quoted.rate), describeRate(now)) }];
  });
}

/** Leaves out a question whose hours the table has since covered. */
export function questionsInStep(
  questions: readonly SignQuestion[],
  draft: SignDraft,
  terms: readonly KeyedTerm[],
): SignQuestion[] {
  const periods = termsOfPart(terms, 'rate').map(({ value }) => value);
  const gaps = findGaps(periods.filter(hasReadableHours), holidaysAreApart(terms));
  return questions.flatMap((question) => {
    const asked = gapOf(question);
    if (!asked) return [question];
    return gaps.some((gap) => meet(gap, asked))
      ? [{ ...question, choices: choicesInStep(question, draft, terms) }]
      : [];
  });
}
