import type { Billing } from './contract';
import { createLocalBilling } from './local';

const OWNED_KEY = 'local-store.owned';

/** A browser has no store, so the store's record is kept beside the app's own and outlives a reload. */
export const billing: Billing = createLocalBilling({
  outcome: 'purchased',
  get owned() {
    return localStorage.getItem(OWNED_KEY) === 'true';
  },
  set owned(owned) {
    localStorage.setItem(OWNED_KEY, String(owned));
  },
});
