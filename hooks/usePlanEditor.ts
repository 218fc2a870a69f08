import { useCallback, useState } from 'react';

import { loadRecord } from '@/actions/queries';
import type { StackRoutes } from '@/constants/routes';
import { useRuntime, useSnapshot } from '@/context/runtime';
import type { PlanContent } from '@/domain/fees/rules';
import type { PlanForm } from '@/domain/plans/form';
import { startEditing } from '@/domain/plans/start';

import { useLeaveGuard } from './useLeaveGuard';
import { useLoaded } from './useLoaded';
import { type PlanFormState, usePlanForm } from './usePlanForm';
import { useDeletePlan, usePlanningExit, useSavePlan, useStoredPlan } from './usePlans';

export interface PlanEditorState {
  editor: PlanFormState;
  save: () => Promise<void>;
  /** Null unless it is a saved plan that is open. */
  remove: (() => Promise<void>) | null;
}

/** What the editor opens on. */
export interface EditedPlan {
  /** Null for a new plan. */
  content: PlanContent | null;
  /** Set when that is a saved plan, and not an ended stay's copy. */
  savedId?: string;
}

/** An ended stay is edited from the copy that priced it, whatever has become of the saved plan. Undefined while it loads. */
export function useEditedPlan({ planId, sessionId }: StackRoutes['PlanEditor']): EditedPlan | undefined {
  const runtime = useRuntime();
  const stored = useStoredPlan(planId);
  const [isPast] = useState(useSnapshot(({ active }) => sessionId !== undefined && sessionId !== active?.session.id));
  const load = useCallback(() => loadRecord(runtime, sessionId ?? ''), [runtime, sessionId]);
  const past = useLoaded(isPast ? load : null);
  if (isPast) return past === undefined ? undefined : { content: past?.plan ?? null };
  return stored === undefined ? undefined : { content: stored, savedId: stored?.id };
}

export function usePlanEditor({ content, savedId }: EditedPlan, params: StackRoutes['PlanEditor']): PlanEditorState {
  const savePlan = useSavePlan();
  const deletePlan = useDeletePlan();
  const exit = usePlanningExit();
  const [initial] = useState(() => startEditing(content, params));
  const [form, setForm] = useState<PlanForm>(initial.form);
  const editor = usePlanForm({ form, onChange: setForm, start: initial.start });
  useLeaveGuard(form !== initial.form, exit.hasLeft);

  return {
    editor,
    async save() {
      const plan = editor.confirm();
      if (plan && !exit.hasLeft() && (await savePlan(plan, { planId: params.planId, sessionId: params.sessionId })))
        exit.leave();
    },
    remove: savedId
      ? async () => {
          if (await deletePlan(savedId)) exit.leave();
        }
      : null,
  };
}
