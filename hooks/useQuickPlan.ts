import { useCallback, useMemo, useState } from 'react';

import { loadOwnPlan } from '@/actions/plans';
import { BLANK_QUICK_FORM, type QuickForm } from '@/constants/quickForm';
import { useRuntime } from '@/context/runtime';
import { planToQuick, QUICK_FIELDS, quickToForm } from '@/domain/plans/quick';

import { useLoaded } from './useLoaded';
import { type FieldStatus, usePlanForm } from './usePlanForm';
import { usePlanningExit, usePlansVersion, useSavePlan } from './usePlans';
import { useRoutes } from './useRoutes';

export interface QuickPlanState {
  quick: QuickForm;
  /** Whether it opened on a plan that says if its cap repeats. The form then shows that answer, which it does not ask for. */
  settled: boolean;
  change: (change: Partial<QuickForm>) => void;
  status: (name: string) => FieldStatus;
  save: () => Promise<void>;
  /** Opens the full editor on what has been typed. */
  expand: () => void;
}

/**
 * The quick form of a stay. It opens on the figures already typed for that stay, so that a typo is corrected in the
 * same plan. A few figures are quicker typed again than asked about, so leaving is not guarded.
 */
export function useQuickPlan(sessionId: string): QuickPlanState {
  const runtime = useRuntime();
  const routes = useRoutes();
  const savePlan = useSavePlan();
  const exit = usePlanningExit();
  const load = useCallback(async () => {
    const plan = await loadOwnPlan(runtime, sessionId);
    const figures = plan && planToQuick(plan);
    return figures ? { planId: plan.id, figures } : undefined;
  }, [runtime, sessionId]);
  const own = useLoaded(load, usePlansVersion());
  const [typed, setTyped] = useState<Partial<QuickForm>>({});
  const quick = useMemo(() => ({ ...(own?.figures ?? BLANK_QUICK_FORM), ...typed }), [own, typed]);
  const editor = usePlanForm({ form: useMemo(() => quickToForm(quick), [quick]) });
  const target = { planId: own?.planId, sessionId };

  return {
    quick,
    settled: own !== undefined && own.figures.capRepeats !== 'unknown',
    change: (change) => setTyped((before) => ({ ...before, ...change })),
    status: (name) => editor.status(QUICK_FIELDS[name] ?? name),
    async save() {
      const plan = editor.confirm();
      if (plan && !exit.hasLeft() && (await savePlan(plan, target))) exit.leave();
    },
    expand: () => routes.navigate('PlanEditor', { ...target, quick }),
  };
}
