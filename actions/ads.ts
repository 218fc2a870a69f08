import { type Ad, mayShowInterstitial } from '@/domain/ads';
import type { PurchaseOutcome, RestoreOutcome } from '@/services/billing/contract';
import { SECOND_MS, toJstDate } from '@/utils/jst';

import { changeAppState } from './commit';
import type { Runtime } from './runtime';

/** An ad that takes longer to load would no longer come straight after End. */
const STRAIGHT_AFTER_MS = 3 * SECOND_MS;

/**
 * The full-screen ad for a session that has just ended, if the rules allow one. `isInPlace` says whether the driver is
 * still where End left them; an ad that is not shown does not use up the day's one.
 */
export async function claimInterstitial(runtime: Runtime, isInPlace = (): boolean => true): Promise<Ad | null> {
  const endedAt = Date.now();
  const allowed = (): boolean => {
    const { active, appState } = runtime.state.get();
    return !active && mayShowInterstitial(appState, Date.now()) && Date.now() - endedAt <= STRAIGHT_AFTER_MS;
  };
  const { ads } = runtime.device;
  const ad =
    allowed() && (await ads.loadInterstitial()) && allowed() && isInPlace() ? await ads.showInterstitial() : null;
  if (ad) await changeAppState(runtime, () => ({ lastInterstitialDate: toJstDate(endedAt) }));
  return ad;
}

const setAdsRemoved = (runtime: Runtime, adsRemoved: boolean): Promise<void> =>
  changeAppState(runtime, () => ({ adsRemoved }));

export async function buyAdRemoval(runtime: Runtime): Promise<PurchaseOutcome> {
  const outcome = await runtime.device.billing.purchase();
  if (outcome === 'purchased') await setAdsRemoved(runtime, true);
  return outcome;
}

export async function restoreAdRemoval(runtime: Runtime): Promise<RestoreOutcome> {
  const outcome = await runtime.device.billing.restore();
  if (outcome === 'purchased') await setAdsRemoved(runtime, true);
  return outcome;
}

/** Follows the store on a payment that completed later, or a refund. A store that cannot be reached changes nothing. */
export async function checkAdRemoval(runtime: Runtime): Promise<void> {
  const before = runtime.state.get().appState.adsRemoved;
  const owned = await runtime.device.billing.getAdsRemoved();
  // An answer that agrees with what was known when it was asked must not undo a purchase made since.
  if (owned !== null && owned !== before) await setAdsRemoved(runtime, owned);
}
