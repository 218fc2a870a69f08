/** The driver's corrections to a sign's draft, kept apart from it so that an answer can draft the plan anew. */
import { dequal } from 'dequal/lite';

import { BLANK_FORM, isUntouchedStarter, type PlanForm, withRow } from '@/domain/plans/form';
import type { PlanRow, TierText } from '@/domain/plans/rows';

/** `was` is how the draft had it. Only what differs between the two is the driver's. */
interface Change<Value> {
  was: Value;
  now: Value;
}

type Terms = Omit<PlanForm, 'rows'>;

export interface Corrections {
  terms: Change<Terms> | null;
  /** By key. A row that the driver added was nothing. */
  rows: Readonly<Record<string, Change<PlanRow> | { was: undefined; now: PlanRow }>>;
}

export const NO_CORRECTIONS: Corrections = { terms: null, rows: {} };

const allButRows = ({ rows: _, ...terms }: PlanForm): Terms => terms;
const rowIn = (form: PlanForm, key: string): PlanRow | undefined => form.rows.find((row) => row.key === key);

/** `drafted`, with those of its fields that the driver changed. */
function merge<Value extends object>(drafted: Value, { was, now }: Change<Value>): Value {
  const changed = Object.entries(now).filter(([field, value]) => !dequal(value, was[field as keyof Value]));
  return { ...drafted, ...Object.fromEntries(changed.filter(([field]) => field in drafted)) };
}

/** Tiers have no keys, so those that an answer added or took away are told by what they say. */
function mergeTiers(drafted: TierText[], { was, now }: Change<TierText[]>): TierText[] {
  const has = (tiers: TierText[], tier: TierText): boolean => tiers.some((other) => dequal(other, tier));
  const merged = now.filter((tier) => has(drafted, tier) || !has(was, tier));
  drafted.forEach((tier, index) => has(was, tier) || has(merged, tier) || merged.splice(index, 0, tier));
  return merged;
}

/** An answer can turn a rate into a cap, and a corrected price goes with it. */
function withEitherPrice(row: PlanRow): PlanRow {
  if (row.part === 'rate') return Object.assign({ amountYen: row.unitYen }, row);
  return row.part === 'cap' ? Object.assign({ unitYen: row.amountYen }, row) : row;
}

function mergeRow(drafted: PlanRow, { was, now }: Change<PlanRow>): PlanRow {
  const merged = merge(drafted, { was: withEitherPrice(was), now: withEitherPrice(now) });
  if (drafted.part !== 'opening' || was.part !== 'opening' || now.part !== 'opening') return merged;
  return { ...merged, tiers: mergeTiers(drafted.tiers, { was: was.tiers, now: now.tiers }) } as PlanRow;
}

function mergeTerms(drafted: Terms, change: Change<Terms>): Terms {
  // Setting one condition aside says nothing of another that comes up later.
  const hasNewCondition = drafted.hasUnsupported && drafted.unsupportedNote !== change.was.unsupportedNote;
  return { ...merge(drafted, change), ...(hasNewCondition && { hasUnsupported: true }) };
}

/** What the driver sees. A correction to a row that an answer has taken off the plan waits for the row's return. */
export function corrected(drafted: PlanForm, { terms, rows }: Corrections): PlanForm {
  const read = drafted.rows.map((row) => {
    const change = rows[row.key];
    return change?.was ? mergeRow(row, change) : (change?.now ?? row);
  });
  let form: PlanForm = { ...(terms ? mergeTerms(allButRows(drafted), terms) : drafted), rows: read };
  const added = Object.values(rows).flatMap(({ was, now }) => (was || rowIn(drafted, now.key) ? [] : [now]));
  for (const row of added) form = withRow(form, row, row.key);
  // `withRow` only finds each its place: it would bring a removed one back.
  const placed = form.rows.map((row) => added.find(({ key }) => key === row.key) ?? row);
  return { ...form, rows: placed.length > 0 ? placed : BLANK_FORM.rows };
}

/** Takes in `next`, which is the corrected form after an edit. */
export function withEdit(corrections: Corrections, drafted: PlanForm, next: PlanForm): Corrections {
  const shown = corrected(drafted, corrections);
  const rows = { ...corrections.rows };
  for (const now of next.rows) {
    if (dequal(now, rowIn(shown, now.key))) continue;
    if (isUntouchedStarter(now)) delete rows[now.key];
    else rows[now.key] = { was: rowIn(drafted, now.key), now } as Corrections['rows'][string];
  }
  const same = dequal(allButRows(next), allButRows(shown));
  return { rows, terms: same ? corrections.terms : { was: allButRows(drafted), now: allButRows(next) } };
}

export function withoutRow(corrections: Corrections, key: string): Corrections {
  const { [key]: _, ...rows } = corrections.rows;
  return { ...corrections, rows };
}

export const hasCorrections = ({ terms, rows }: Corrections): boolean => terms !== null || Object.keys(rows).length > 0;
