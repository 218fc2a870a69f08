/** A car park's tariff. docs/fee-rules.md says what each field means. */

export const DAY_TYPES = ['all', 'weekday', 'weekendHoliday', 'monToSat', 'sundayHoliday'] as const;
export type DayType = (typeof DAY_TYPES)[number];

export interface RatePeriod {
  dayType: DayType;
  startMin: number;
  /** At or before `startMin`, the period wraps past midnight; equal ends mean 24 hours. */
  endMin: number;
  unitMinutes: number;
  unitYen: number;
}

export type CapSpan =
  | { kind: 'rolling'; hours: number }
  | { kind: 'calendarDay' }
  | { kind: 'window'; windowStartMin: number; windowEndMin: number };

export type Cap = CapSpan & { amountYen: number; dayType: DayType; repeats: boolean };

export interface FeeRules {
  freeMinutes: number;
  freeKind: 'deduct' | 'grace';
  firstBlock: { minutes: number; yen: number } | null;
  rounding: 'up' | 'down';
  hasUnsupported: boolean;
  periods: RatePeriod[];
  caps: Cap[];
}

/** What the driver enters or confirms. */
export interface PlanContent extends FeeRules {
  name: string;
  unsupportedNote: string;
}

export interface FeePlan extends PlanContent {
  id: string;
  createdAt: number;
  updatedAt: number;
  /** True only for a scanned plan that is not yet confirmed; storage refuses it. */
  isDraft: boolean;
}

export const BLANK_RULES: FeeRules = {
  freeMinutes: 0,
  freeKind: 'deduct',
  firstBlock: null,
  rounding: 'up',
  hasUnsupported: false,
  periods: [],
  caps: [],
};

/** Inclusive bounds, shared by the editor, the sign parser and the commands. */
export const PLAN_LIMITS = {
  name: { min: 1, max: 40 },
  unsupportedNote: { min: 0, max: 1000 },
  freeMinutes: { min: 0, max: 1440 },
  unitMinutes: { min: 1, max: 1440 },
  unitYen: { min: 0, max: 100_000 },
  capYen: { min: 0, max: 1_000_000 },
  capHours: { min: 1, max: 168 },
  periods: { min: 0, max: 100 },
  caps: { min: 0, max: 50 },
} as const;

/** A plan without its identity. */
export function planContentOf(plan: PlanContent): PlanContent {
  const { name, freeMinutes, freeKind, firstBlock, rounding, hasUnsupported, unsupportedNote, periods, caps } = plan;
  return { name, freeMinutes, freeKind, firstBlock, rounding, hasUnsupported, unsupportedNote, periods, caps };
}
