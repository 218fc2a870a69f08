/** How far the driver has come with a sign's draft, and what is then on screen. */
import { lastsAllDay } from '@/domain/fees/periods';
import { BLANK_PLAN } from '@/domain/fees/rules';
import { LIMIT_KEY, type PlanForm, planToForm } from '@/domain/plans/form';
import { gapsOf } from '@/domain/plans/offers';
import { capRow, type NewRow, rateRow } from '@/domain/plans/rows';
import type { KeyedTerm } from '@/domain/plans/terms';
import type { LineRefs, RowSource, SignAnswers, SignDraft, SignQuestion } from '@/domain/signs/draft';

/** A null `choice` settles the question in the table instead. */
export interface Answer {
  question: SignQuestion;
  choice: string | null;
}

/** Past this many, taking the picture again or typing the plan is quicker than answering. */
export const MOST_QUESTIONS = 3;

export const choicesOf = (answers: readonly Answer[]): SignAnswers =>
  Object.fromEntries(answers.flatMap(({ question, choice }) => (choice === null ? [] : [[question.id, choice]])));

export function openQuestions({ plan, questions }: SignDraft, answers: readonly Answer[]): SignQuestion[] {
  // With no plan, a question that offers nothing only says why there is none.
  const answerable = questions.filter(({ choices, blank }) => plan || blank || choices.length > 0);
  return answerable.filter(({ id }) => !answers.some(({ question }) => question.id === id));
}

/** Rows are keyed by their price on the sign, so a key outlasts any answer. */
export const keyOf = ({ id }: RowSource): string => `sign.${id}`;

export const blankKey = ({ id }: SignQuestion): string => `question.${id}`;

/**
 * The row to complete for one of the `open` questions. Hours that the sign does not give are the driver's to type, and
 * are not taken for all day. The last such rate begins with the hours that the table leaves, if those are one stretch.
 */
export function blankRow(
  question: SignQuestion,
  open: readonly SignQuestion[],
  terms: readonly KeyedTerm[],
): NewRow | undefined {
  const { blank } = question;
  if (!blank) return undefined;
  if ('cap' in blank) return capRow(blank.cap);
  if (blank.period.startMin !== undefined) return rateRow(blank.period);
  const isLast = !open.some((other) => other.id !== question.id && other.blank && 'period' in other.blank);
  const [gap, ...more] = gapsOf(terms);
  const left = isLast && gap && more.length === 0 && !lastsAllDay(gap) ? gap : undefined;
  return { ...rateRow({ ...blank.period, ...left }), needsHours: true };
}

export const draftedForm = ({ plan, sources }: SignDraft): PlanForm =>
  planToForm(plan ?? BLANK_PLAN, {
    openings: sources.openings.map(keyOf),
    periods: sources.periods.map(keyOf),
    caps: sources.caps.map(keyOf),
  });

/** The lines on the photo behind each row of the table, by its key. */
export const linesByRow = ({ sources }: SignDraft, answers: readonly Answer[]): Map<string, LineRefs> =>
  new Map([
    ...[...sources.openings, ...sources.periods, ...sources.caps].map((row) => [keyOf(row), row.lines] as const),
    ...answers.map(({ question }) => [blankKey(question), question.lines] as const),
    [LIMIT_KEY, sources.limit],
  ]);
