import type { PlanContent } from '@/domain/fees/rules';
import type { Discount } from '@/domain/fees/stay';

import { addPhoto } from './photos';
import { loadOwnPlan, savePlan } from './plans';
import { loadRecord } from './queries';
import type { Runtime } from './runtime';
import { setDiscount } from './stay';

export interface ConfirmedSign {
  plan: PlanContent;
  /** Null when the sign gives none today, which leaves the stay's own as it is. */
  discount: Discount | null;
  /** Null for a plan that was typed with no picture. */
  photoUri: string | null;
}

/** The sign's time or yen takes the place of the stay's, so that a second scan adds nothing. The other part stays. */
async function giveDiscount(runtime: Runtime, sessionId: string, { minutes, yen }: Discount): Promise<void> {
  const own = (await loadRecord(runtime, sessionId))?.session.discount;
  if (own) await setDiscount(runtime, sessionId, { minutes: minutes || own.minutes, yen: yen || own.yen });
}

/** Gives a stay the sign's plan, discount and photo. It can be run again after a failure. */
export async function applySign(
  runtime: Runtime,
  sessionId: string,
  { plan, discount, photoUri }: ConfirmedSign,
): Promise<{ photoLost: boolean }> {
  await savePlan(runtime, plan, { sessionId, planId: (await loadOwnPlan(runtime, sessionId))?.id });
  if (discount) await giveDiscount(runtime, sessionId, discount);
  try {
    if (photoUri) await addPhoto(runtime, sessionId, photoUri, 'sign');
    return { photoLost: false };
  } catch (error) {
    // The photo is only evidence, so no room for it does not cost the driver the fee.
    console.warn(error);
    return { photoLost: true };
  }
}
