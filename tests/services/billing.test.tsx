import { billing } from '@/services/billing';
import { billing as browserBilling } from '@/services/billing/index.web';
import { createLocalBilling } from '@/services/billing/local';

/** The App Store as expo-iap's native module presents it. The library's own JavaScript runs for real. */
const mockStore = {
  listeners: new Set(),
  initConnection: jest.fn(),
  getAvailableItems: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  syncIOS: jest.fn(),
  addListener(event, listener) {
    const entry = { event, listener };
    mockStore.listeners.add(entry);
    return { remove: () => mockStore.listeners.delete(entry) };
  },
};
jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  get default() {
    return mockStore;
  },
  getNativeModule: () => mockStore,
  NATIVE_ERROR_CODES: {},
}));

let serial = 0;
const item = (more = {}) => ({
  id: `${++serial}`,
  transactionId: `${serial}`,
  productId: 'remove_ads',
  purchaseState: 'purchased',
  store: 'apple',
  transactionDate: 0,
  quantity: 1,
  isAutoRenewing: false,
  ...more,
});
const failure = (code) => Object.assign(new Error(code), { code });
const holds = (...items) => mockStore.getAvailableItems.mockResolvedValue(items);
const sheetSends = (name, ...payloads) =>
  mockStore.requestPurchase.mockImplementation(async () => {
    const send = (payload) => mockStore.listeners.forEach(({ event, listener }) => event === name && listener(payload));
    setTimeout(() => payloads.forEach(send));
  });

beforeEach(() => {
  jest.resetAllMocks();
  mockStore.initConnection.mockResolvedValue(true);
  mockStore.syncIOS.mockResolvedValue(true);
  mockStore.fetchProducts.mockResolvedValue([
    { id: 'remove_ads', displayPrice: '¥480', platform: 'ios', type: 'in-app' },
  ]);
  holds();
});
afterEach(() => expect(mockStore.listeners.size).toBe(0));

describe.each([
  ['nothing', [], false, 'none', 0],
  ['the purchase', [item()], true, 'purchased', 1],
  ['an acknowledged purchase', [item({ isAcknowledgedAndroid: true })], true, 'purchased', 0],
  ['a payment still to be made', [item({ purchaseState: 'pending' })], false, 'pending', 0],
  ['a refunded purchase', [item({ revocationDateIOS: 1 })], false, 'none', 0],
  ['another product', [item({ productId: 'other' })], false, 'none', 0],
])('when the store holds %s', (_name, items, adsRemoved, restored, acknowledgements) => {
  beforeEach(() => holds(...items));

  test(`ads removed is ${adsRemoved}, with no sign-in asked for`, async () => {
    expect(await billing.getAdsRemoved()).toBe(adsRemoved);
    expect(mockStore.finishTransaction).toHaveBeenCalledTimes(acknowledgements);
    expect(mockStore.syncIOS).not.toHaveBeenCalled();
  });

  test(`restoring gives ${restored}`, async () => {
    expect(await billing.restore()).toBe(restored);
    expect(mockStore.syncIOS).toHaveBeenCalled();
  });
});

test.each(['initConnection', 'getAvailableItems'])('a failure of %s is never taken for "not bought"', async (call) => {
  mockStore[call].mockRejectedValue(failure('network-error'));
  expect([await billing.getAdsRemoved(), await billing.restore(), await billing.purchase()]).toEqual([
    null,
    'unreachable',
    'unreachable',
  ]);
});

test("the price is the store's own, and a product that it lacks is not offered for payment", async () => {
  expect(await billing.price()).toBe('¥480');
  mockStore.fetchProducts.mockResolvedValue([]);
  expect([await billing.price(), await billing.purchase()]).toEqual([null, 'unreachable']);
  expect(mockStore.requestPurchase).not.toHaveBeenCalled();
});

test.each(['initConnection', 'getAvailableItems', 'fetchProducts'])(
  'a store that hangs in %s is given up on, and opens no sheet when it wakes',
  async (call) => {
    jest.useFakeTimers();
    const answer = await mockStore[call]();
    mockStore[call].mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 30_000, answer)));
    const told = jest.fn();
    void billing.purchase().then(told);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(told).toHaveBeenCalledWith('unreachable');
    await jest.advanceTimersByTimeAsync(120_000);
    jest.useRealTimers();
    expect(mockStore.requestPurchase).not.toHaveBeenCalled();
  },
);

test('a failed acknowledgement does not take the purchase away', async () => {
  holds(item());
  mockStore.finishTransaction.mockRejectedValue(failure('network-error'));
  expect(await billing.getAdsRemoved()).toBe(true);
});

describe('buying', () => {
  test('waits for its own product, and finishes it without consuming it', async () => {
    const bought = item();
    sheetSends('purchase-updated', item({ productId: 'other' }), bought);
    expect(await billing.purchase()).toBe('purchased');
    expect(mockStore.finishTransaction.mock.calls).toEqual([[bought, false]]);
  });

  test('leaves a payment still to be made unfinished', async () => {
    sheetSends('purchase-updated', item({ purchaseState: 'pending' }));
    expect(await billing.purchase()).toBe('pending');
    expect(mockStore.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['sku-not-found', 'unreachable'],
  ])('takes %s, as an event or a rejection, for %s', async (code, outcome) => {
    sheetSends('purchase-error', failure(code));
    expect(await billing.purchase()).toBe(outcome);
    mockStore.requestPurchase.mockRejectedValue(failure(code));
    expect(await billing.purchase()).toBe(outcome);
  });

  test.each(['purchased', 'pending'])('shows no sheet for what is already %s', async (purchaseState) => {
    holds(item({ purchaseState }));
    expect(await billing.purchase()).toBe(purchaseState);
    expect(mockStore.requestPurchase).not.toHaveBeenCalled();
  });

  test('asks the store again when the sheet says that it is already owned', async () => {
    mockStore.getAvailableItems.mockResolvedValueOnce([]).mockResolvedValueOnce([item()]);
    sheetSends('purchase-error', failure('already-owned'));
    expect(await billing.purchase()).toBe('purchased');
  });
});

test.each([
  ['purchased', true, 'purchased'],
  ['pending', false, 'pending'],
  ['cancelled', false, 'none'],
  ['unreachable', null, 'unreachable'],
])('a local purchase that ends %s leaves ads removed %s after reinstalling', async (outcome, adsRemoved, restored) => {
  const store = { owned: false, outcome };
  expect(await createLocalBilling(store).purchase()).toBe(outcome);
  const reinstalled = createLocalBilling(store);
  expect([await reinstalled.getAdsRemoved(), await reinstalled.restore()]).toEqual([adsRemoved, restored]);
});

test("the browser's purchase outlives a reload", async () => {
  const kept = new Map();
  globalThis.localStorage = { getItem: (key) => kept.get(key) ?? null, setItem: (key, value) => kept.set(key, value) };
  expect(await browserBilling.getAdsRemoved()).toBe(false);
  await browserBilling.purchase();
  jest.resetModules();
  expect(await jest.requireActual('@/services/billing/index.web').billing.getAdsRemoved()).toBe(true);
});
