import { type Ad, mayShowInterstitial } from '@/domain/ads';
import type { PurchaseOutcome, RestoreOutcome } from '@/services/billing/contract';
import { within } from '@/utils/deadline';
import { MINUTE_MS, SECOND_MS, toJstDate } from '@/utils/jst';

import { changeAppState } from './appState';
import type { Runtime } from './runtime';

/** An ad that takes longer to load would no longer come straight after End. */
const STRAIGHT_AFTER_MS = 3 * SECOND_MS;
/** Long enough to sign in and pay on the store's own sheet. */
const STORE_SHEET_MS = MINUTE_MS;

/**
 * The full-screen ad for a session that has just ended, if the rules allow one. `isInPlace` says whether the driver is
 * still where End left them; an ad that is not shown does not use up the day's one.
 */
export async function claimInterstitial(runtime: Runtime, isInPlace: () => boolean): Promise<Ad | null> {
  const { ads, lifecycle } = runtime.device;
  const endedAt = Date.now();
  const allowed = (): boolean => {
    const { active, appState } = runtime.state.get();
    const straightAfter = Date.now() - endedAt <= STRAIGHT_AFTER_MS && lifecycle.isInForeground() && isInPlace();
    return !active && straightAfter && mayShowInterstitial(appState, Date.now());
  };
  const ad = allowed() && (await ads.loadInterstitial()) && allowed() ? await ads.showInterstitial() : null;
  if (ad) await changeAppState(runtime, () => ({ lastInterstitialDate: toJstDate(endedAt) }));
  return ad;
}

const setAdsRemoved = (runtime: Runtime, adsRemoved: boolean): Promise<void> =>
  changeAppState(runtime, () => ({ adsRemoved }));

export type StoreRequest = 'purchase' | 'restore';
export type StoreAnswer = PurchaseOutcome | RestoreOutcome | 'silent';

/** Buys or restores ad removal. A store that stays silent is given up on, but a purchase that it reports later counts. */
export async function askStore(runtime: Runtime, request: StoreRequest): Promise<StoreAnswer> {
  const settling = runtime.device.billing[request]().then(async (outcome) => {
    if (outcome === 'purchased') await setAdsRemoved(runtime, true);
    return outcome;
  });
  return within<StoreAnswer>(STORE_SHEET_MS, settling, 'silent');
}

/** Follows the store on a payment that completed later, or a refund. A store that cannot be reached changes nothing. */
export async function checkAdRemoval(runtime: Runtime): Promise<void> {
  const before = runtime.state.get().appState.adsRemoved;
  const owned = await runtime.device.billing.getAdsRemoved();
  // An answer that agrees with what was known when it was asked must not undo a purchase made since.
  if (owned !== null && owned !== before) await setAdsRemoved(runtime, owned);
}
