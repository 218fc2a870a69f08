import { describeDays, describeHours, suggestPlanName } from '@/domain/fees/describe';
import { findOpeningOverlaps } from '@/domain/fees/openings';
import { findOverlaps, lastsAllDay } from '@/domain/fees/periods';
import { type FeeRules, PLAN_LIMITS, type PlanContent, type RatePeriod } from '@/domain/fees/rules';
import { formatCount } from '@/utils/format';
import { countCharacters } from '@/utils/typed';

import { isUntouchedStarter, type PlanForm } from './form';
import { readRow, type Take, type Term } from './readRows';

export interface FormProblem {
  /** `name`, `unsupportedNote`, `rows` for the table as a whole, or a `fieldId`. */
  field: string;
  rowKey?: string;
  message: string;
}

export type KeyedTerm = Term & { key: string };

export interface FormReading {
  /** From the top of the form down. */
  problems: FormProblem[];
  /** What each row in use says, as far as it can be read. */
  terms: KeyedTerm[];
  /** Null while a field that bears on the fee is wrong. */
  rules: FeeRules | null;
  /** Null while any field is wrong. */
  plan: PlanContent | null;
}

export const fieldId = (rowKey: string, field: string): string => `${rowKey}/${field}`;

const problemAt = (rowKey: string, field: string, message: string): FormProblem => ({
  field: fieldId(rowKey, field),
  rowKey,
  message,
});

export const termsOf = <Part extends Term['part']>(
  terms: readonly KeyedTerm[],
  part: Part,
): Extract<KeyedTerm, { part: Part }>[] =>
  terms.filter((term): term is Extract<KeyedTerm, { part: Part }> => term.part === part);

export const hasReadableHours = ({ startMin, endMin, fromMinutes }: RatePeriod): boolean =>
  !Number.isNaN(startMin + endMin + fromMinutes);

/** Street meters allow an hour at most. */
const LONGEST_METER_MINUTES = 60;

/** 「60分 300円 制限時間60分」 is a parking meter. Its one unit is a flat fee, since paying again buys no time. */
function withMeterFlat(terms: KeyedTerm[]): KeyedTerm[] {
  const limit = termsOf(terms, 'limit')[0]?.value ?? Infinity;
  if (limit > LONGEST_METER_MINUTES) return terms;
  return terms.map((term) =>
    term.part === 'rate' && term.value.unitMinutes === limit && term.value.unitYen > 0
      ? { ...term, value: { ...term.value, unitMinutes: lastsAllDay(term.value) ? 'stay' : 'window' } }
      : term,
  );
}

/** Rows that cannot both hold. The later one is told. */
function findConflicts(terms: readonly KeyedTerm[]): FormProblem[] {
  const openings = termsOf(terms, 'opening');
  const rates = termsOf(terms, 'rate').filter(({ value }) => hasReadableHours(value));
  const sharedDays = findOpeningOverlaps(openings.map(({ value }) => value)).map(([earlier, later]) => {
    const days = describeDays(openings[earlier]!.value.dayType);
    return problemAt(openings[later]!.key, 'overlap', `上の「${days}」の行と曜日が重なっています`);
  });
  const sharedHours = findOverlaps(rates.map(({ value }) => value)).map(([earlier, later]) =>
    problemAt(rates[later]!.key, 'overlap', `「${describeHours(rates[earlier]!.value)}」と時間帯が重なっています`),
  );
  return [...sharedDays, ...sharedHours];
}

const LIST_NAMES = { openings: '無料時間・最初の料金', periods: '時間料金', caps: '最大料金' } as const;

function checkCounts(rules: FeeRules): FormProblem[] {
  const messages = (['openings', 'periods', 'caps'] as const)
    .filter((list) => rules[list].length > PLAN_LIMITS[list].max)
    .map((list) => `${LIST_NAMES[list]}は${PLAN_LIMITS[list].max}件までです`);
  if (rules.periods.length === 0 && !rules.hasUnsupported) messages.push('時間料金を1つ以上入力してください');
  return messages.map((message) => ({ field: 'rows', message }));
}

function checkLength(field: 'name' | 'unsupportedNote', text: string): FormProblem[] {
  const { max } = PLAN_LIMITS[field];
  return countCharacters(text) > max ? [{ field, message: `${formatCount(max)}文字以内で入力してください` }] : [];
}

export function readPlanForm(form: PlanForm): FormReading {
  // A plan that cannot be computed anyway need not have a rate, but nothing that was typed is passed over.
  const rows = form.rows.filter((row) => !row.removed && !(form.hasUnsupported && isUntouchedStarter(row)));
  const found: FormProblem[] = [];
  const terms = withMeterFlat(
    rows.map((row) => {
      const take: Take = (field, parsed) => {
        if ('value' in parsed) return parsed.value;
        found.push(problemAt(row.key, field, parsed.error));
        return NaN;
      };
      const term = readRow(take, row);
      if ('dayType' in row && row.dayType.length === 0) take('dayType', { error: '曜日を1つ以上選んでください' });
      return { ...term, key: row.key };
    }),
  );
  found.push(...findConflicts(terms));

  const rules: Required<FeeRules> = {
    openings: termsOf(terms, 'opening').map(({ value }) => value),
    periods: termsOf(terms, 'rate').map(({ value }) => value),
    caps: termsOf(terms, 'cap').map(({ value }) => value),
    limitMinutes: termsOf(terms, 'limit')[0]?.value ?? null,
    rounding: form.rounding,
    hasUnsupported: form.hasUnsupported,
  };
  const inTable = [...rows.flatMap(({ key }) => found.filter(({ rowKey }) => rowKey === key)), ...checkCounts(rules)];
  const [name, unsupportedNote] = [form.name.trim(), form.unsupportedNote.trim()];
  const problems = [...checkLength('name', name), ...inTable, ...checkLength('unsupportedNote', unsupportedNote)];
  const plan: Required<PlanContent> | null =
    problems.length === 0
      ? { ...rules, name: name || suggestPlanName(rules), autoNamed: name === '', unsupportedNote }
      : null;
  return { problems, terms, rules: inTable.length === 0 ? rules : null, plan };
}
