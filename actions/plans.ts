import { sameRules } from '@/domain/fees/compare';
import { type PlanContent, planContentOf } from '@/domain/fees/rules';
import { getPlan, plansNamed, putPlan, removePlan } from '@/storage/plans';
import { setActivePlan } from '@/storage/sessions';

import { commit } from './commit';
import type { Runtime } from './runtime';

/** Puts a saved plan on the active session; null takes its plan off. */
export const attachPlan = (runtime: Runtime, planId: string | null): Promise<void> =>
  commit(runtime, (sql) => setActivePlan(sql, planId));

/** Saves a confirmed plan and gives its id. A new plan that repeats a saved one, name and all, is not stored twice. */
export const savePlan = (
  runtime: Runtime,
  content: PlanContent,
  options: { id?: string; attach?: boolean } = {},
): Promise<string> =>
  commit(
    runtime,
    async (sql) => {
      const existing = options.id
        ? await getPlan(sql, options.id)
        : (await plansNamed(sql, content.name)).find((plan) => sameRules(plan, content));
      const id = existing?.id ?? runtime.device.newId();
      const now = Date.now();
      const createdAt = existing?.createdAt ?? now;
      await putPlan(sql, { ...planContentOf(content), id, createdAt, updatedAt: now, isDraft: false });
      if (options.attach) await setActivePlan(sql, id);
      return id;
    },
    'plansVersion',
  );

/** Sessions lose their link to the plan; ended ones keep their frozen rules and estimate. */
export const deletePlan = (runtime: Runtime, id: string): Promise<void> =>
  commit(runtime, (sql) => removePlan(sql, id), 'plansVersion');
