import { sameRules } from '@/domain/fees/compare';
import { settleCaps } from '@/domain/fees/repeats';
import { type FeePlan, type PlanContent, planContentOf } from '@/domain/fees/rules';
import { isThisCarParks, type PlanUse, whereUsed } from '@/domain/plans/carPark';
import type { Session } from '@/domain/sessions';
import type { Sql } from '@/storage/database';
import { getPlan, markMadeFor, planMadeFor, plansNamed, putPlan, removePlan, spotsUsing } from '@/storage/plans';
import { getRecord } from '@/storage/sessions';

import { commit, commitToSession } from './commit';
import type { Runtime } from './runtime';
import { givePlan } from './stay';

export interface SaveTarget {
  /** The saved plan that was edited. */
  planId?: string;
  /** The stay, active or ended, that is to have the plan. */
  sessionId?: string;
}

const sameContent = (a: PlanContent, b: PlanContent): boolean =>
  a.name === b.name && a.unsupportedNote === b.unsupportedNote && sameRules(a, b);

/** Seen from no stay, a plan is either unused or used at some place that cannot be compared. */
async function usageOf(sql: Sql, plan: FeePlan, session: Session | undefined): Promise<PlanUse> {
  const spots = await spotsUsing(sql, plan.id, session?.id ?? '');
  return whereUsed(session ?? { lat: null, lng: null, accuracyM: null }, spots);
}

/**
 * The plan that an edit may overwrite; otherwise the edit becomes a new plan. A running stay may change its own car
 * park's. An ended one speaks of the past, so it changes only a plan that is still its copy and nobody else's.
 */
async function findEditable(sql: Sql, id: string, content: PlanContent, session?: Session): Promise<FeePlan | null> {
  const plan = await getPlan(sql, id);
  if (!plan || !session || sameContent(plan, content)) return plan;
  const usage = await usageOf(sql, plan, session);
  const mayOverwrite =
    session.endedAt === null
      ? usage === 'nowhere' || isThisCarParks(plan, usage)
      : usage === 'nowhere' && sameRules(plan, session.frozenPlan ?? plan);
  return mayOverwrite ? plan : null;
}

/**
 * This car park's saved plan that says the same, or that differs only in knowing whether its caps repeat.
 * A plan saved for no stay also has a twin in an equal one that no stay has used.
 */
async function findTwin(sql: Sql, content: PlanContent, session?: Session): Promise<FeePlan | null> {
  const readings = [content, settleCaps(content, true), settleCaps(content, false)];
  for (const plan of await plansNamed(sql, content.name)) {
    if (!readings.some((reading) => sameContent(plan, reading))) continue;
    const usage = await usageOf(sql, plan, session);
    const isOwn = session ? plan.id === session.feePlanId : usage === 'nowhere' && sameContent(plan, content);
    if (isOwn || isThisCarParks(plan, usage)) return plan;
  }
  return null;
}

async function storePlan(sql: Sql, runtime: Runtime, content: PlanContent, target: SaveTarget): Promise<string> {
  const { planId, sessionId } = target;
  const session = sessionId ? (await getRecord(sql, sessionId))?.session : undefined;
  const edited = planId ? await findEditable(sql, planId, content, session) : null;
  const twin = edited ? null : await findTwin(sql, content, session);
  const existing = edited ?? twin;
  const now = Date.now();
  const { id, createdAt } = existing ?? { id: runtime.device.newId(), createdAt: now };
  await putPlan(sql, { ...planContentOf(twin ?? content), id, createdAt, updatedAt: now, isDraft: false });
  if (!session) return id;
  if (!existing) await markMadeFor(sql, id, session.id);
  await givePlan(sql, session.id, id);
  return id;
}

/** Saves a confirmed plan, puts it on the stay if there is one, and gives its id. */
export function savePlan(runtime: Runtime, content: PlanContent, target: SaveTarget = {}): Promise<string> {
  const work = (sql: Sql): Promise<string> => storePlan(sql, runtime, content, target);
  return target.sessionId
    ? commitToSession(runtime, target.sessionId, work, 'plansVersion')
    : commit(runtime, work, 'plansVersion');
}

/** The plan last made for a stay, while no other stay has used it. Typing or scanning again corrects it. */
export const loadOwnPlan = ({ db }: Runtime, sessionId: string): Promise<FeePlan | null> =>
  db.use((sql) => planMadeFor(sql, sessionId));

/** Sessions lose their link to the plan; ended ones keep their frozen rules and estimate. */
export const deletePlan = (runtime: Runtime, id: string): Promise<void> =>
  commit(runtime, (sql) => removePlan(sql, id), 'plansVersion');
