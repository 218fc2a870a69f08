/** A plan as the driver types it. */
import { dequal } from 'dequal/lite';

import { BLANK_PLAN, type PlanContent } from '@/domain/fees/rules';

import { capRow, limitRow, type Mirror, type NewRow, openingRow, type PlanRow, rateRow } from './rows';

type RowLists = 'openings' | 'periods' | 'caps';

export interface PlanForm extends Mirror<PlanContent, RowLists | 'limitMinutes' | 'autoNamed'> {
  /** Blank for a name that is made from the figures. */
  name: string;
  /** In the order of `PARTS`. */
  rows: PlanRow[];
  rounding: PlanContent['rounding'];
  hasUnsupported: boolean;
  unsupportedNote: string;
}

/** The order in which a sign lists them. */
const PARTS: readonly NewRow['part'][] = ['opening', 'rate', 'cap', 'limit'];
export const LIMIT_KEY = 'limit';
export const STARTER_KEY = 'starter';

export const keyed = (row: NewRow, key: string): PlanRow => ({ ...row, key, removed: false });

/** `keys` run parallel to the plan's lists. Without them, rows are keyed `rate.0`, `cap.1` and so on. */
export function planToForm(plan: PlanContent, keys?: Record<RowLists, readonly string[]>): PlanForm {
  const keyRows = (list: RowLists, rows: NewRow[]): PlanRow[] =>
    rows.map((row, index) => keyed(row, keys?.[list][index] ?? `${row.part}.${index}`));
  return {
    name: plan.autoNamed ? '' : plan.name,
    rows: [
      ...keyRows('openings', plan.openings.map(openingRow)),
      ...keyRows('periods', plan.periods.map(rateRow)),
      ...keyRows('caps', plan.caps.map(capRow)),
      ...(plan.limitMinutes === null ? [] : [keyed(limitRow(plan.limitMinutes), LIMIT_KEY)]),
    ],
    rounding: plan.rounding,
    hasUnsupported: plan.hasUnsupported,
    unsupportedNote: plan.unsupportedNote,
  };
}

const STARTER = keyed(rateRow(), STARTER_KEY);

export const BLANK_FORM: PlanForm = { ...planToForm(BLANK_PLAN), rows: [STARTER] };

/** The empty rate that a new form begins with. Nobody asked for it, so it may go unfilled. */
export const isUntouchedStarter = (row: PlanRow): boolean => dequal(row, STARTER);

/** A key that no row of the form has. */
export function freshKey({ rows }: PlanForm): string {
  let count = rows.length;
  while (rows.some(({ key }) => key === `added.${count}`)) count++;
  return `added.${count}`;
}

/** Puts a row after the others of its part, or in place of the one that has its key. */
export function withRow(form: PlanForm, row: NewRow, key = freshKey(form)): PlanForm {
  const added = keyed(row, key);
  const kept = form.rows.filter((other) => other.key === key || !isUntouchedStarter(other));
  const rows = kept.some((other) => other.key === key)
    ? kept.map((other) => (other.key === key ? added : other))
    : [...kept, added];
  return { ...form, rows: PARTS.flatMap((part) => rows.filter((each) => each.part === part)) };
}

export const withRowChanged = (form: PlanForm, key: string, change: Partial<PlanRow>): PlanForm => ({
  ...form,
  rows: form.rows.map((row) => (row.key === key ? ({ ...row, ...change } as PlanRow) : row)),
});
