import { useMemo, useState } from 'react';

import type { PlanContent } from '@/domain/fees/rules';
import { freshKey, type PlanForm, withRow, withRowChanged } from '@/domain/plans/form';
import { fieldId, type FormReading, readPlanForm } from '@/domain/plans/readForm';
import type { NewRow, PlanRow } from '@/domain/plans/rows';
import type { StartingRow } from '@/domain/plans/start';

/** What a field needs in order to show its error at the right time. */
export interface FieldStatus {
  error: string | undefined;
  /** True once it has stopped a save; until then an error waits for the driver to leave the field. */
  revealed: boolean;
  /** Above 0, and new each time, when the driver is sent to this field. */
  focusRequest: number;
}

export interface PlanFormState {
  form: PlanForm;
  reading: FormReading;
  openKey: string | null;
  /** Above 0, and new each time, when the open row is to be scrolled into view. */
  revealRequest: number;
  open: (key: string | null) => void;
  /** Adds a row, opens it and goes to its first empty field. */
  add: (row: NewRow, key?: string) => void;
  changeRow: (key: string, change: Partial<PlanRow>) => void;
  /** The row keeps its place, and `changeRow` can bring it back. */
  remove: (key: string) => void;
  change: (change: Partial<PlanForm>) => void;
  touch: (part: string) => void;
  status: (field: string) => FieldStatus;
  /** Gives the plan, or else takes the driver to the first thing that is wrong. */
  confirm: () => PlanContent | null;
}

interface Options {
  form: PlanForm;
  /** Not needed by a form that has fields of its own and only wants checking. */
  onChange?: (form: PlanForm) => void;
  /** Told which part the driver is on: a row's key, `name` or `unsupported`. */
  onTouch?: (part: string) => void;
  start?: StartingRow;
}

/** Where the driver was last sent. */
interface Attention {
  openKey: string | null;
  field?: string;
  target?: 'row' | 'field';
  count: number;
}

/** Where typing begins in a row: at its first wrong field, unless a tier is still blank. */
function firstField(form: PlanForm, key: string): string | undefined {
  const row = form.rows.find((each) => each.key === key);
  const blank = row?.part === 'opening' ? row.tiers.findIndex(({ untilMinutes }) => untilMinutes.text === '') : -1;
  if (blank >= 0) return fieldId(key, `tiers.${blank}.untilMinutes`);
  return readPlanForm(form).problems.find(({ rowKey }) => rowKey === key)?.field;
}

/** Checks a plan form and leads the driver through it, for the quick form, the editor and Review alike. */
export function usePlanForm({ form, onChange, onTouch, start }: Options): PlanFormState {
  const reading = useMemo(() => readPlanForm(form), [form]);
  const [refused, setRefused] = useState<string[]>([]);
  const [attention, setAttention] = useState<Attention>(() =>
    start?.focus
      ? { openKey: start.key, field: firstField(form, start.key), target: 'row', count: 1 }
      : { openKey: start?.key ?? null, count: 0 },
  );
  const attend = (openKey: string | null, target: Attention['target'], field?: string): void => {
    setAttention(({ count }) => ({ openKey, field, target, count: count + 1 }));
    if (openKey !== null) onTouch?.(openKey);
  };

  return {
    form,
    reading,
    openKey: attention.openKey,
    revealRequest: attention.target === 'row' ? attention.count : 0,
    open: (key) => attend(key, 'row'),
    add(row, key = freshKey(form)) {
      const next = withRow(form, row, key);
      onChange?.(next);
      // A row that is open already, and grows, may be taller than the page.
      attend(key, key === attention.openKey ? 'field' : 'row', firstField(next, key));
    },
    changeRow: (key, change) => onChange?.(withRowChanged(form, key, change)),
    remove(key) {
      onChange?.(withRowChanged(form, key, { removed: true }));
      attend(null, undefined);
    },
    change: (change) => onChange?.({ ...form, ...change }),
    touch: (part) => onTouch?.(part),
    status: (field) => ({
      error: reading.problems.find((problem) => problem.field === field)?.message,
      revealed: refused.includes(field),
      focusRequest: attention.field === field ? attention.count : 0,
    }),
    confirm() {
      const [first] = reading.problems;
      setRefused(reading.problems.map(({ field }) => field));
      if (first) attend(first.rowKey ?? attention.openKey, 'field', first.field);
      return reading.plan;
    },
  };
}
