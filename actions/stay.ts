/** Changes to what one session's fee depends on. An ended session is priced again. */
import { repriced } from '@/domain/ending';
import { sameRules } from '@/domain/fees/compare';
import { settleCaps } from '@/domain/fees/repeats';
import { planContentOf } from '@/domain/fees/rules';
import { type Discount, DISCOUNT_LIMITS } from '@/domain/fees/stay';
import type { Session } from '@/domain/sessions';
import type { Sql } from '@/storage/database';
import { getPlan, putPlan } from '@/storage/plans';
import { getEndedRecord, getRecord, updateSession } from '@/storage/sessions';

import { commitToSession } from './commit';
import type { Runtime } from './runtime';

/** Makes a change and, if the session has ended, stores the estimate that follows from it. */
export async function changeStay(sql: Sql, id: string, change: Partial<Session>): Promise<void> {
  await updateSession(sql, id, change);
  const record = await getEndedRecord(sql, id);
  if (record?.session.endedAt != null) await updateSession(sql, id, repriced(record, record.session.endedAt));
}

/** Puts a saved plan on a session, which if ended takes its own copy. Null takes the plan off. */
export async function givePlan(sql: Sql, id: string, planId: string | null): Promise<void> {
  const ended = await getEndedRecord(sql, id);
  const plan = ended && planId !== null ? await getPlan(sql, planId) : null;
  await changeStay(sql, id, { feePlanId: planId, frozenPlan: plan && planContentOf(plan) });
}

export const setSessionPlan = (runtime: Runtime, id: string, planId: string | null): Promise<void> =>
  commitToSession(runtime, id, (sql) => givePlan(sql, id, planId));

export const setDiscount = (runtime: Runtime, id: string, discount: Discount): Promise<void> =>
  commitToSession(runtime, id, (sql) => changeStay(sql, id, { discount }));

/** Adds a voucher to the discount as it is stored, so that quick repeats all count. False if that passes the limits. */
export const addDiscount = (runtime: Runtime, id: string, voucher: Discount): Promise<boolean> =>
  commitToSession(runtime, id, async (sql) => {
    const record = await getRecord(sql, id);
    if (!record) return false;
    const { minutes, yen } = record.session.discount;
    const discount = { minutes: minutes + voucher.minutes, yen: yen + voucher.yen };
    if (discount.minutes > DISCOUNT_LIMITS.minutes.max || discount.yen > DISCOUNT_LIMITS.yen.max) return false;
    await changeStay(sql, id, { discount });
    return true;
  });

export const setLeaveBy = (runtime: Runtime, id: string, leaveBy: number | null): Promise<void> =>
  commitToSession(runtime, id, (sql) => updateSession(sql, id, { leaveBy }));

/** Settles a session's unsettled caps. The answer is a fact about the car park, so its saved plan takes it too. */
export const settleRepeats = (runtime: Runtime, id: string, repeats: boolean): Promise<void> =>
  commitToSession(
    runtime,
    id,
    async (sql) => {
      const record = await getRecord(sql, id);
      if (!record?.plan) return;
      const { feePlanId, frozenPlan } = record.session;
      const saved = feePlanId === null ? null : await getPlan(sql, feePlanId);
      if (saved && sameRules(saved, record.plan)) await putPlan(sql, settleCaps(saved, repeats));
      if (frozenPlan) await changeStay(sql, id, { frozenPlan: settleCaps(frozenPlan, repeats) });
    },
    'plansVersion',
  );
