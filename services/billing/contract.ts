export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'unreachable';
export type RestoreOutcome = 'purchased' | 'pending' | 'none' | 'unreachable';

/** The one-time purchase that removes ads. No method rejects. */
export interface Billing {
  /** Null when the store cannot be reached. Also acknowledges a purchase that was paid while the app was closed. */
  getAdsRemoved(): Promise<boolean | null>;
  /** As the store writes it, such as `¥480`. Null when the store gives none. */
  price: () => Promise<string | null>;
  purchase(): Promise<PurchaseOutcome>;
  /** May ask the driver to sign in to the store, so it is only for the Restore button. */
  restore(): Promise<RestoreOutcome>;
}
