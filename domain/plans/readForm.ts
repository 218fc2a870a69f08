import { suggestPlanName } from '@/domain/fees/describe';
import { type FeeRules, PLAN_LIMITS, type PlanContent } from '@/domain/fees/rules';
import { formatCount } from '@/utils/format';
import { countCharacters } from '@/utils/typed';

import { findConflicts } from './conflicts';
import { isUntouchedStarter, type PlanForm } from './form';
import { inContext } from './inContext';
import { readRow, type Take } from './readRows';
import { type KeyedTerm, termsOfPart } from './terms';

export interface FormProblem {
  /** `name`, `unsupportedNote`, `rows` for the table as a whole, or a `fieldId`. */
  field: string;
  rowKey?: string;
  message: string;
}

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

const hasNoDays = (term: KeyedTerm): boolean => term.part !== 'limit' && term.value.dayType.length === 0;

function checkDays(typed: KeyedTerm, meant: KeyedTerm): FormProblem[] {
  if (!hasNoDays(meant)) return [];
  const message = hasNoDays(typed)
    ? '曜日を1つ以上選んでください'
    : 'どの曜日にも別の行があります。この行を削除するか、区切りを変えてください';
  return [problemAt(meant.key, 'dayType', message)];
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
  const typed = rows.map((row) => {
    const take: Take = (field, parsed) => {
      if ('value' in parsed) return parsed.value;
      found.push(problemAt(row.key, field, parsed.error));
      return NaN;
    };
    return { ...readRow(take, row), key: row.key };
  });
  const terms = inContext(typed);
  found.push(...terms.flatMap((term, index) => checkDays(typed[index]!, term)));
  found.push(...findConflicts(terms).map(({ key, message }) => problemAt(key, 'overlap', message)));

  const rules: Required<FeeRules> = {
    openings: termsOfPart(terms, 'opening').map(({ value }) => value),
    periods: termsOfPart(terms, 'rate').map(({ value }) => value),
    caps: termsOfPart(terms, 'cap').map(({ value }) => value),
    limitMinutes: termsOfPart(terms, 'limit')[0]?.value ?? null,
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
