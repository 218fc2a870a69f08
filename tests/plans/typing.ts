import { BLANK_FORM, withRow } from '@/domain/plans/form';
import { ADDERS } from '@/domain/plans/offers';
import { readPlanForm } from '@/domain/plans/readForm';

/** A figure on the number pad, and the unit chosen beside it. */
export const length = (words) => {
  const [, text, unit] = /^(\d*)(.+)$/.exec(words);
  return { text, unit };
};

/** The form after each `[button, typed]`: the table's button is tapped, and the fields of its row are filled in. */
export const entered = (...steps) =>
  steps.reduce((form, [adder, typed]) => {
    const { row, key } = ADDERS[adder](form, readPlanForm(form).terms);
    return withRow(form, { ...row, ...typed }, key);
  }, BLANK_FORM);

export const rate = (unit, unitYen, more = {}) => ['rate', { unitMinutes: length(unit), unitYen, ...more }];
export const hours = (startMin, endMin) => ({ startMin, endMin });
export const cap = (amountYen, more = {}) => ['cap', { amountYen, repeats: true, ...more }];
export const free = (words, more = {}) => ['freeTime', { freeMinutes: length(words), ...more }];
export const tiers = (rows, more = {}) => [
  'tiers',
  { tiers: Object.entries(rows).map(([until, yen]) => ({ untilMinutes: length(until), yen })), ...more },
];

export const messages = (form) =>
  Object.fromEntries(readPlanForm(form).problems.map((each) => [each.field, each.message]));
