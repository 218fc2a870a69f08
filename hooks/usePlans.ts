/** Saved plans: reading them, and writing them with a failed write offered again. */
import { useCallback, useRef, useState } from 'react';

import { deletePlan, savePlan, type SaveTarget } from '@/actions/plans';
import { loadPlan, loadPlansPage, type PageLoader } from '@/actions/queries';
import type { Runtime } from '@/actions/runtime';
import { setSessionPlan } from '@/actions/stay';
import { useDialogs } from '@/context/dialogs';
import { useRuntime, useSnapshot } from '@/context/runtime';
import type { FeePlan, PlanContent } from '@/domain/fees/rules';

import { useAttempt } from './useAttempt';
import { useLoaded } from './useLoaded';
import { type PagedItems, usePagedList } from './usePagedList';
import { useRoutes } from './useRoutes';

export const usePlansVersion = (): number => useSnapshot(({ plansVersion }) => plansVersion);

/** The plans that lists have loaded since plans last changed. */
const listed = new WeakMap<Runtime, { version: number; plans: FeePlan[] }>();

const listedNow = (runtime: Runtime): FeePlan[] => {
  const known = listed.get(runtime);
  return known?.version === runtime.state.get().plansVersion ? known.plans : [];
};

const loadAndRemember: PageLoader<FeePlan> = async (runtime, after, limit) => {
  const version = runtime.state.get().plansVersion;
  const page = await loadPlansPage(runtime, after, limit);
  listed.set(runtime, { version, plans: after ? [...listedNow(runtime), ...page] : page });
  return page;
};

export const usePlanList = (): PagedItems<FeePlan> => usePagedList(loadAndRemember, usePlansVersion());

export const useActivePlanId = (): string | null => useSnapshot(({ active }) => active?.session.feePlanId ?? null);

/**
 * A plan as it was when the screen opened: undefined while it loads, null with no id or no such plan.
 * One that a list has shown is there at once.
 */
export function useStoredPlan(id: string | undefined): FeePlan | null | undefined {
  const runtime = useRuntime();
  const [known] = useState(() => (id ? listedNow(runtime).find((plan) => plan.id === id) : null));
  const load = useCallback(() => loadPlan(runtime, id ?? ''), [runtime, id]);
  const loaded = useLoaded(known === undefined ? load : null);
  return known === undefined ? loaded : known;
}

export function useSavePlan(): (plan: PlanContent, target: SaveTarget) => Promise<boolean> {
  const runtime = useRuntime();
  const attempt = useAttempt();
  return (plan, target) => attempt(() => savePlan(runtime, plan, target));
}

/** Null takes the stay's plan off. */
export function useAttachPlan(sessionId: string): (planId: string | null) => Promise<boolean> {
  const runtime = useRuntime();
  const attempt = useAttempt();
  return (planId) => attempt(() => setSessionPlan(runtime, sessionId, planId));
}

/** Asks first. */
export function useDeletePlan(): (id: string) => Promise<boolean> {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const attempt = useAttempt();
  return async (id) =>
    (await dialogs.confirm({
      icon: 'trash',
      title: 'このプランを削除しますか？',
      message: '駐車中の記録からは外れます。履歴に残っている金額は変わりません。',
      action: '削除する',
      danger: true,
    })) && attempt(() => deletePlan(runtime, id));
}

/** Goes back, once, to the screen from which the driver set out to choose or edit a plan. */
export function usePlanningExit(): { leave: () => void; hasLeft: () => boolean } {
  const routes = useRoutes();
  const left = useRef(false);
  return {
    hasLeft: () => left.current,
    leave() {
      if (left.current) return;
      left.current = true;
      const stack = routes.getState().routes;
      const origin = stack.findLastIndex(({ name }) => name !== 'ChoosePlan' && name !== 'PlanEditor');
      if (origin < stack.length - 1) routes.pop(stack.length - 1 - origin);
    },
  };
}
