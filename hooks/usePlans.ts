/** Saved plans: reading them, and writing them with a failed write offered again. */
import { useCallback, useRef, useState } from 'react';

import { PLANS } from '@/actions/lists';
import { deletePlan, savePlan, type SaveTarget } from '@/actions/plans';
import { loadPlan } from '@/actions/queries';
import { setSessionPlan } from '@/actions/stay';
import { useDialogs } from '@/context/dialogs';
import { useRuntime, useSnapshot } from '@/context/runtime';
import type { FeePlan, PlanContent } from '@/domain/fees/rules';

import { useAttempt } from './useAttempt';
import { useLoaded } from './useLoaded';
import { type PagedItems, usePagedList } from './usePagedList';
import { useRoutes } from './useRoutes';

export const usePlansVersion = (): number => useSnapshot(PLANS.versionOf);

export const usePlanList = (): PagedItems<FeePlan> => usePagedList(PLANS);

export const useActivePlanId = (): string | null => useSnapshot(({ active }) => active?.session.feePlanId ?? null);

/**
 * A plan as it was when the screen opened: undefined while it loads, null with no id or no such plan.
 * One on the list's first page is there at once.
 */
export function useStoredPlan(id: string | undefined): FeePlan | null | undefined {
  const runtime = useRuntime();
  const [known] = useState(() => (id ? PLANS.firstPage(runtime)?.find((plan) => plan.id === id) : null));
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
