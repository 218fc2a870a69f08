/** A car park's tariff. docs/fee-rules.md says what each field means. */

export const DAY_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun', 'holiday'] as const;
export type DayName = (typeof DAY_NAMES)[number];

export const NAMED_DAY_TYPES = ['all', 'weekday', 'weekendHoliday', 'monToSat', 'sundayHoliday'] as const;
export type NamedDayType = (typeof NAMED_DAY_TYPES)[number];

/**
 * The days on which a row holds. A holiday is a day of its own once any row lists `holiday` or has a named type
 * other than `all`; in any other plan it follows its day of the week.
 */
export type DayType = NamedDayType | readonly DayName[];

/** 「3時間まで 500円」: the whole fee for a stay of up to and including `untilMinutes` from entry. */
export interface Tier {
  untilMinutes: number;
  yen: number;
}

/** How a stay begins. The date of entry picks one opening, and a specific day type beats `all`. */
export interface Opening {
  dayType: DayType;
  freeMinutes: number;
  freeKind: 'deduct' | 'grace';
  /** Longer and no cheaper, one after another. Units count from the last one's end. */
  tiers: Tier[];
}

/**
 * A flat fee, in place of a unit's length. `window` is owed once each time the stay touches the period's hours, so
 * once a date for 0:00 to 24:00. `stay` is the whole fee for the stay, and needs a period that lasts all day.
 */
export type FlatSpan = 'window' | 'stay';

export interface RatePeriod {
  dayType: DayType;
  startMin: number;
  /** At or before `startMin`, the period wraps past midnight; equal ends mean 24 hours. */
  endMin: number;
  /** Above 0 for a later rate, which takes over this long after entry. */
  fromMinutes: number;
  unitMinutes: number | FlatSpan;
  unitYen: number;
}

export type CapSpan =
  | { kind: 'rolling'; hours: number }
  | { kind: 'calendarDay' }
  | { kind: 'window'; windowStartMin: number; windowEndMin: number };

export type Cap = CapSpan & {
  amountYen: number;
  dayType: DayType;
  /** Above 0 for a later cap: blocks that open this long after entry take it in place of earlier caps of its span. */
  fromMinutes: number;
  /** `unknown` is priced both ways until the driver settles it. */
  repeats: boolean | 'unknown';
};

export interface FeeRules {
  openings: Opening[];
  periods: RatePeriod[];
  caps: Cap[];
  /** The longest stay allowed. It changes no amount. */
  limitMinutes: number | null;
  rounding: 'up' | 'down';
  hasUnsupported: boolean;
}

/** What the driver enters or confirms. */
export interface PlanContent extends FeeRules {
  name: string;
  /** True while the name is made from the figures, and so follows them. */
  autoNamed: boolean;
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
  openings: [],
  periods: [],
  caps: [],
  limitMinutes: null,
  rounding: 'up',
  hasUnsupported: false,
};

export const BLANK_PLAN: PlanContent = { ...BLANK_RULES, name: '', autoNamed: true, unsupportedNote: '' };

const MONTH_MINUTES = 31 * 1440;

/** Inclusive bounds, shared by the editor, the sign parser and the commands. */
export const PLAN_LIMITS = {
  name: { min: 1, max: 40 },
  unsupportedNote: { min: 0, max: 1000 },
  freeMinutes: { min: 0, max: 1440 },
  unitMinutes: { min: 1, max: 1440 },
  unitYen: { min: 0, max: 100_000 },
  tierMinutes: { min: 1, max: MONTH_MINUTES },
  fromMinutes: { min: 0, max: MONTH_MINUTES },
  limitMinutes: { min: 1, max: MONTH_MINUTES },
  capYen: { min: 0, max: 1_000_000 },
  capHours: { min: 1, max: 168 },
  openings: { min: 0, max: 9 },
  tiers: { min: 0, max: 48 },
  periods: { min: 0, max: 100 },
  caps: { min: 0, max: 50 },
} as const;

/** A plan's rules alone. */
export function rulesOf({ openings, periods, caps, limitMinutes, rounding, hasUnsupported }: FeeRules): FeeRules {
  return { openings, periods, caps, limitMinutes, rounding, hasUnsupported };
}

/** A plan without its identity. */
export function planContentOf(plan: PlanContent): PlanContent {
  const { name, autoNamed, unsupportedNote } = plan;
  return { ...rulesOf(plan), name, autoNamed, unsupportedNote };
}
