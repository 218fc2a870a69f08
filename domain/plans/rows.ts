/** The rows of a tariff as the driver types them: text that may be unfinished or wrong. */
import { laterCapFrom } from '@/domain/fees/describe';
import type { Cap, DayType, Opening, RatePeriod, Tier } from '@/domain/fees/rules';
import { formatTimeOfDay } from '@/utils/format';
import { DAY_MINUTES } from '@/utils/jst';
import { type TypedLength, typeLength } from '@/utils/typed';

/** Has every field of every variant of `Value`, so that a field added there fails to compile until it is typed in too. */
export type Mirror<Value, Except = never> = Record<
  Exclude<Value extends unknown ? keyof Value : never, Except>,
  unknown
>;

/** The units that a field offers, its usual one first. */
export const LENGTH_UNITS = {
  short: ['分', '時間'],
  long: ['時間', '分', '日'],
  laterCap: ['日目', '時間', '分'],
  /** Minutes first, since a limit taken too short only warns early. */
  limit: ['分', '時間', '日'],
} as const;

export interface TierText extends Mirror<Tier> {
  untilMinutes: TypedLength;
  yen: string;
}

export interface OpeningText extends Mirror<Opening> {
  part: 'opening';
  dayType: DayType;
  freeMinutes: TypedLength;
  freeKind: Opening['freeKind'];
  tiers: TierText[];
}

/** 「30分 200円」, 「1回 600円」, 「1日 700円」 and 「夜間 900円」. */
export type RateKind = 'metered' | 'stay' | 'daily' | 'window';

export interface RateText extends Mirror<RatePeriod> {
  part: 'rate';
  charge: RateKind;
  dayType: DayType;
  /** Both blank for all day, unless the row `needsHours`. */
  startMin: string;
  endMin: string;
  /** True for a rate such as 「昼間 30分 200円」, whose sign does not give its hours. */
  needsHours: boolean;
  /** Null for a rate that holds from entry. */
  fromMinutes: TypedLength | null;
  unitMinutes: TypedLength;
  unitYen: string;
  /** The unit while the price is ¥0: a minute, so that charging resumes on time, unless a stored plan has another. */
  freeUnitMinutes: number;
}

export interface CapText extends Mirror<Cap> {
  part: 'cap';
  /** Null until chosen, for a cap whose sign does not say. */
  kind: Cap['kind'] | null;
  dayType: DayType;
  hours: string;
  windowStartMin: string;
  windowEndMin: string;
  fromMinutes: TypedLength | null;
  amountYen: string;
  repeats: Cap['repeats'];
}

export interface LimitText {
  part: 'limit';
  limitMinutes: TypedLength;
}

export type NewRow = OpeningText | RateText | CapText | LimitText;

export type PlanRow = NewRow & {
  /** Stays with the row while others are added and removed. */
  key: string;
  /** A removed row keeps its place until the plan is saved, so that it can be brought back. */
  removed: boolean;
};

const figure = (value: number | undefined): string => (value === undefined ? '' : String(value));
const time = (minutes: number | undefined): string => (minutes === undefined ? '' : formatTimeOfDay(minutes));

const tierText = (tier: Partial<Tier> = {}): TierText => ({
  untilMinutes: typeLength(tier.untilMinutes, LENGTH_UNITS.long),
  yen: figure(tier.yen),
});

export function openingRow(opening: Partial<Opening> = {}): OpeningText {
  const { dayType = 'all', freeMinutes, freeKind = 'deduct', tiers = [] } = opening;
  const shownFree = freeMinutes === 0 && tiers.length > 0 ? undefined : freeMinutes;
  return {
    part: 'opening',
    dayType,
    freeMinutes: typeLength(shownFree, LENGTH_UNITS.short),
    freeKind,
    tiers: tiers.map(tierText),
  };
}

export const withTierAdded = (row: OpeningText): OpeningText => ({ ...row, tiers: [...row.tiers, tierText()] });

function chargeOf(unit: RatePeriod['unitMinutes'] | undefined, allDay: boolean): RateKind {
  if (unit === 'window') return allDay ? 'daily' : 'window';
  return unit === 'stay' ? 'stay' : 'metered';
}

export function rateRow(period: Partial<RatePeriod> = {}): RateText {
  const { dayType = 'all', startMin, endMin, fromMinutes, unitMinutes, unitYen } = period;
  const allDay = startMin === 0 && endMin === DAY_MINUTES;
  const length = typeof unitMinutes === 'number' ? unitMinutes : undefined;
  const free = unitYen === 0;
  return {
    part: 'rate',
    charge: chargeOf(unitMinutes, allDay),
    dayType,
    startMin: allDay ? '' : time(startMin),
    endMin: allDay ? '' : time(endMin),
    needsHours: false,
    fromMinutes: fromMinutes ? typeLength(fromMinutes, LENGTH_UNITS.long) : null,
    unitMinutes: typeLength(free ? undefined : length, LENGTH_UNITS.short),
    unitYen: figure(unitYen),
    freeUnitMinutes: (free ? length : undefined) ?? 1,
  };
}

/** How a cap of ¥0 is typed. A bare 0 is refused, since people type it for "no cap". */
export const FREE_CAP = '無料';

function laterCapText({ kind = 'rolling', fromMinutes }: Partial<Cap>): TypedLength | null {
  if (!fromMinutes) return null;
  const nthDay = Math.ceil(fromMinutes / DAY_MINUTES) + 1;
  const byDay = laterCapFrom(kind, nthDay) === fromMinutes;
  return byDay ? { text: String(nthDay), unit: '日目' } : typeLength(fromMinutes, LENGTH_UNITS.long);
}

export const capRow = (cap: Partial<Cap> = {}): CapText => ({
  part: 'cap',
  kind: cap.kind ?? null,
  dayType: cap.dayType ?? 'all',
  hours: cap.kind === 'rolling' ? figure(cap.hours) : '24',
  windowStartMin: cap.kind === 'window' ? time(cap.windowStartMin) : '',
  windowEndMin: cap.kind === 'window' ? time(cap.windowEndMin) : '',
  fromMinutes: laterCapText(cap),
  amountYen: cap.amountYen === 0 ? FREE_CAP : figure(cap.amountYen),
  repeats: cap.repeats ?? 'unknown',
});

export const limitRow = (minutes?: number): LimitText => ({
  part: 'limit',
  limitMinutes: typeLength(minutes, LENGTH_UNITS.limit),
});
