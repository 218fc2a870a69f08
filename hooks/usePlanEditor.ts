import { useState } from 'react';

import type { StackRoutes } from '@/constants/routes';
import type { FeePlan } from '@/domain/fees/rules';
import type { PlanForm } from '@/domain/plans/form';
import { startEditing } from '@/domain/plans/start';

import { useLeaveGuard } from './useLeaveGuard';
import { type PlanFormState, usePlanForm } from './usePlanForm';
import { useDeletePlan, usePlanningExit, useSavePlan } from './usePlans';

export interface PlanEditorState {
  editor: PlanFormState;
  save: () => Promise<void>;
  /** Null for a plan that is not saved yet. */
  remove: (() => Promise<void>) | null;
}

export function usePlanEditor(stored: FeePlan | null, params: StackRoutes['PlanEditor']): PlanEditorState {
  const savePlan = useSavePlan();
  const deletePlan = useDeletePlan();
  const exit = usePlanningExit();
  const [initial] = useState(() => startEditing(stored, params));
  const [form, setForm] = useState<PlanForm>(initial.form);
  const editor = usePlanForm({ form, onChange: setForm, start: initial.start });
  useLeaveGuard(form !== initial.form, exit.hasLeft);

  return {
    editor,
    async save() {
      const plan = editor.confirm();
      if (plan && !exit.hasLeft() && (await savePlan(plan, { planId: stored?.id, sessionId: params.sessionId })))
        exit.leave();
    },
    remove:
      stored &&
      (async () => {
        if (await deletePlan(stored.id)) exit.leave();
      }),
  };
}
