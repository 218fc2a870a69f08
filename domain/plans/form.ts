/** A plan as the driver types it: text that may be unfinished or wrong. */
import {
  BLANK_RULES,
  type Cap,
  type DayType,
  type FeeRules,
  type PlanContent,
  type RatePeriod,
} from '@/domain/fees/rules';
import { formatTimeOfDay } from '@/utils/format';
import { DAY_MINUTES } from '@/utils/jst';

interface Row {
  /** Stays with the row while others are added and removed. */
  key: number;
  dayType: DayType;
  start: string;
  end: string;
  yen: string;
}

export interface PeriodRow extends Row {
  minutes: string;
}

export interface CapRow extends Row {
  /** Null until chosen, for a cap whose sign does not say. */
  kind: Cap['kind'] | null;
  hours: string;
  repeats: boolean;
}

export interface PlanForm extends Pick<FeeRules, 'freeKind' | 'rounding' | 'hasUnsupported'> {
  name: string;
  freeMinutes: string;
  firstBlockMinutes: string;
  firstBlockYen: string;
  unsupportedNote: string;
  periods: PeriodRow[];
  caps: CapRow[];
}

const figure = (value: number | undefined): string => (value === undefined ? '' : String(value));
const time = (minutes: number | undefined): string => (minutes === undefined ? '' : formatTimeOfDay(minutes));
const nextKey = (rows: readonly Row[]): number => Math.max(-1, ...rows.map(({ key }) => key)) + 1;

const periodRow = (period: Partial<RatePeriod>, key: number): PeriodRow => ({
  key,
  dayType: period.dayType ?? 'all',
  start: time(period.startMin),
  end: time(period.endMin),
  minutes: period.unitYen === 0 ? '' : figure(period.unitMinutes),
  yen: figure(period.unitYen),
});

const capRow = (cap: Partial<Cap>, key: number): CapRow => ({
  key,
  kind: cap.kind ?? null,
  dayType: cap.dayType ?? 'all',
  hours: cap.kind === 'rolling' ? figure(cap.hours) : '24',
  start: cap.kind === 'window' ? time(cap.windowStartMin) : '',
  end: cap.kind === 'window' ? time(cap.windowEndMin) : '',
  yen: figure(cap.amountYen),
  repeats: cap.repeats ?? true,
});

export const withPeriod = (form: PlanForm, period: Partial<RatePeriod>): PlanForm => ({
  ...form,
  periods: [...form.periods, periodRow(period, nextKey(form.periods))],
});

export const withCap = (form: PlanForm, cap: Partial<Cap>): PlanForm => ({
  ...form,
  caps: [...form.caps, capRow(cap, nextKey(form.caps))],
});

/** Each row's key is its index in the plan. */
export const planToForm = (plan: PlanContent): PlanForm => ({
  name: plan.name,
  freeMinutes: plan.freeMinutes > 0 ? String(plan.freeMinutes) : '',
  freeKind: plan.freeKind,
  firstBlockMinutes: figure(plan.firstBlock?.minutes),
  firstBlockYen: figure(plan.firstBlock?.yen),
  rounding: plan.rounding,
  hasUnsupported: plan.hasUnsupported,
  unsupportedNote: plan.unsupportedNote,
  periods: plan.periods.map(periodRow),
  caps: plan.caps.map(capRow),
});

export const BLANK_FORM: PlanForm = withPeriod(planToForm({ ...BLANK_RULES, name: '', unsupportedNote: '' }), {
  startMin: 0,
  endMin: DAY_MINUTES,
});

/** The form beside the car: one rate all day, and perhaps a cap. */
export interface QuickForm {
  minutes: string;
  yen: string;
  capYen: string;
  capKind: 'rolling' | 'calendarDay';
}

export function quickToForm({ minutes, yen, capYen, capKind }: QuickForm): PlanForm {
  const cap = capRow(capKind === 'rolling' ? { kind: capKind, hours: 24 } : { kind: capKind }, 0);
  return {
    ...BLANK_FORM,
    periods: BLANK_FORM.periods.map((row) => ({ ...row, minutes, yen })),
    caps: capYen.trim() === '' ? [] : [{ ...cap, yen: capYen }],
  };
}
