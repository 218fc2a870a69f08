import type { FeeRules } from './rules';

/** A voucher or a shop's discount. It belongs to one stay, and never to the saved plan. */
export interface Discount {
  /** The tariff begins this much later. Cap blocks and grace time still count from entry. */
  minutes: number;
  /** Comes off the total after caps, down to nothing. */
  yen: number;
}

export const NO_DISCOUNT: Discount = { minutes: 0, yen: 0 };

export const DISCOUNT_LIMITS = {
  minutes: { min: 0, max: 31 * 1440 },
  yen: { min: 0, max: 1_000_000 },
} as const;

/** Everything that a fee depends on but the time of leaving. */
export interface Stay {
  rules: FeeRules;
  startedAt: number;
  discount: Discount;
}

export const newStay = (rules: FeeRules, startedAt: number, discount: Discount = NO_DISCOUNT): Stay => ({
  rules,
  startedAt,
  discount,
});
