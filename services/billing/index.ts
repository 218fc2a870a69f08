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

import type { Billing, PurchaseOutcome } from './contract';

/** The non-consumable product, under the same id in both stores. */
const PRODUCT_ID = 'remove_ads';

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

const queryHolding = async (): Promise<Holding> => settle(await getAvailablePurchases());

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
  if (held !== 'none') return held;
  await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' });
  return (await settle([await checkOut()])) === 'purchased' ? 'purchased' : 'pending';
}

async function outcomeOfError({ code }: { code?: ErrorCode }): Promise<PurchaseOutcome> {
  if (code === ErrorCode.AlreadyOwned) return (await billing.getAdsRemoved()) ? 'purchased' : 'pending';
  return (code && ERROR_OUTCOMES[code]) ?? 'unreachable';
}

export const billing: Billing = {
  getAdsRemoved: () =>
    initConnection()
      .then(queryHolding)
      .then((held) => held === 'purchased')
      .catch(() => null),
  purchase: () => initConnection().then(buy).catch(outcomeOfError),
  restore: () =>
    initConnection()
      .then(() => restorePurchases())
      .then(queryHolding)
      .catch(() => 'unreachable' as const),
};
