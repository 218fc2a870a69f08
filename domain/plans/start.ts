import type { QuickForm } from '@/constants/quickForm';
import { whyNoAmount } from '@/domain/fees/estimate';
import type { PlanContent } from '@/domain/fees/rules';

import { BLANK_FORM, freshKey, type PlanForm, planToForm, withRow } from './form';
import { quickToForm } from './quick';
import { readPlanForm } from './readForm';
import { rateRow } from './rows';

/** The row that is open at first; with `focus`, the driver starts in its first empty field. */
export interface StartingRow {
  key: string;
  focus?: boolean;
}

/** How the editor opens: on a saved plan, at its gap, or at the first unfinished row of the quick form or a blank one. */
export function startEditing(
  plan: PlanContent | null,
  { quick, atGap }: { quick?: QuickForm; atGap?: boolean },
): { form: PlanForm; start?: StartingRow } {
  if (quick || !plan) {
    const form = quick ? quickToForm(quick) : BLANK_FORM;
    const key = readPlanForm(form).problems[0]?.rowKey;
    return { form, start: key === undefined ? undefined : { key } };
  }
  const form = planToForm(plan);
  const flaw = atGap ? whyNoAmount(plan) : null;
  if (flaw?.reason !== 'gap') return { form };
  const key = freshKey(form);
  return { form: withRow(form, rateRow(flaw.gap), key), start: { key, focus: true } };
}
