import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import { within } from '@/utils/deadline';
import { SECOND_MS } from '@/utils/jst';

import type { Billing, PurchaseOutcome, RestoreOutcome } from './contract';

/** The non-consumable product, under the same id in both stores. */
const PRODUCT_ID = 'remove_ads';
/** For a query, which waits on no one but the store. */
const QUERY_MS = 10 * SECOND_MS;

type Holding = 'purchased' | 'pending' | 'none';

const ERROR_OUTCOMES: Partial<Record<ErrorCode, PurchaseOutcome>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
};

const isOurs = (purchase: Purchase): boolean =>
  purchase.productId === PRODUCT_ID && !('revocationDateIOS' in purchase && purchase.revocationDateIOS);

/** Google refunds a purchase that is not acknowledged within three days. */
async function acknowledge(purchase: Purchase): Promise<void> {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  // The driver has paid whether or not this gets through, and the next query tries again.
  await finishTransaction({ purchase, isConsumable: false }).catch(() => {});
}

async function settle(purchases: readonly Purchase[]): Promise<Holding> {
  const ours = purchases.filter(isOurs);
  const paid = ours.filter(({ purchaseState }) => purchaseState === 'purchased');
  await Promise.all(paid.map(acknowledge));
  if (paid.length > 0) return 'purchased';
  return ours.length > 0 ? 'pending' : 'none';
}

/** Null if the store fails or hangs. */
const query = <Answer>(ask: () => Promise<Answer>): Promise<Answer | null> =>
  within(QUERY_MS, initConnection().then(ask), null).catch(() => null);

const queryHolding = (): Promise<Holding | null> => query(() => getAvailablePurchases().then(settle));

const queryPrice = (): Promise<string | null> =>
  query(async () => (await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' }))?.[0]?.displayPrice ?? null);

/** Shows the store's sheet. Its result comes as an event, and a failure as an event or a rejection. */
function checkOut(): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    subscriptions.push(
      purchaseUpdatedListener((purchase) => isOurs(purchase) && resolve(purchase)),
      purchaseErrorListener(reject),
    );
    requestPurchase({ type: 'in-app', request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } } }).catch(
      reject,
    );
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

async function buy(): Promise<PurchaseOutcome> {
  // A store sends no event for what it has already sold.
  const held = await queryHolding();
  if (held !== 'none') return held ?? 'unreachable';
  // A store sells only a product that has been fetched.
  if ((await queryPrice()) === null) return 'unreachable';
  return (await settle([await checkOut()])) === 'purchased' ? 'purchased' : 'pending';
}

async function outcomeOfError({ code }: { code?: ErrorCode }): Promise<PurchaseOutcome> {
  if (code === ErrorCode.AlreadyOwned) return (await billing.getAdsRemoved()) ? 'purchased' : 'pending';
  return (code && ERROR_OUTCOMES[code]) ?? 'unreachable';
}

async function restore(): Promise<RestoreOutcome> {
  if ((await query(async () => 'connected')) === null) return 'unreachable';
  await restorePurchases();
  return (await queryHolding()) ?? 'unreachable';
}

export const billing: Billing = {
  getAdsRemoved: () => queryHolding().then((held) => held && held === 'purchased'),
  price: queryPrice,
  purchase: () => buy().catch(outcomeOfError),
  restore: () => restore().catch(() => 'unreachable'),
};
