/** The quick form as a plan form, and back. */
import { BLANK_QUICK_FORM, type QuickForm } from '@/constants/quickForm';
import { sameRules } from '@/domain/fees/compare';
import type { PlanContent } from '@/domain/fees/rules';
import { parseMinutes } from '@/utils/typed';

import { BLANK_FORM, keyed, type PlanForm, STARTER_KEY } from './form';
import { fieldId, readPlanForm } from './readForm';
import { isBlank } from './readRows';
import { capRow, openingRow, rateRow } from './rows';

/** The field of the plan form that each typed part of the quick form becomes. */
export const QUICK_FIELDS: Record<string, string> = {
  minutes: fieldId(STARTER_KEY, 'unitMinutes'),
  yen: fieldId(STARTER_KEY, 'unitYen'),
  capYen: fieldId('cap', 'amountYen'),
  freeMinutes: fieldId('opening', 'freeMinutes'),
};

/** People type 0 for "none". */
export const hasFreeTime = ({ freeMinutes }: QuickForm): boolean =>
  !isBlank(freeMinutes) && 'error' in parseMinutes(freeMinutes, { min: 0, max: 0 });

export function quickToForm(quick: QuickForm): PlanForm {
  const { minutes, yen, capYen, capKind, capRepeats, freeMinutes, freeKind, name } = quick;
  const span = capKind === 'rolling' ? { kind: capKind, hours: 24 } : { kind: capKind };
  const opening = keyed({ ...openingRow({ freeKind }), freeMinutes: { text: freeMinutes, unit: '分' } }, 'opening');
  const rate = keyed({ ...rateRow(), unitMinutes: { text: minutes, unit: '分' }, unitYen: yen }, STARTER_KEY);
  const cap = keyed({ ...capRow({ ...span, repeats: capRepeats }), amountYen: capYen }, 'cap');
  return {
    ...BLANK_FORM,
    name,
    rows: [...(hasFreeTime(quick) ? [opening] : []), rate, ...(isBlank(capYen) ? [] : [cap])],
  };
}

/** Null for a plan that says more than the quick form can. */
export function planToQuick(plan: PlanContent): QuickForm | null {
  const [[opening], [period], [cap]] = [plan.openings, plan.periods, plan.caps];
  if (!period || plan.unsupportedNote !== '') return null;
  const quick: QuickForm = {
    ...BLANK_QUICK_FORM,
    minutes: period.unitYen === 0 ? '' : String(period.unitMinutes),
    yen: String(period.unitYen),
    ...(opening && { freeMinutes: String(opening.freeMinutes), freeKind: opening.freeKind }),
    ...(cap && cap.kind !== 'window' && { capYen: String(cap.amountYen), capKind: cap.kind, capRepeats: cap.repeats }),
    name: plan.autoNamed ? '' : plan.name,
  };
  const { rules } = readPlanForm(quickToForm(quick));
  return rules && sameRules(rules, plan) ? quick : null;
}
