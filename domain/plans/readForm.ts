import { describeHours } from '@/domain/fees/describe';
import { findOverlaps, type PeriodHours } from '@/domain/fees/periods';
import { type Cap, type CapSpan, type FeeRules, PLAN_LIMITS, type PlanContent } from '@/domain/fees/rules';
import { formatCount } from '@/utils/format';
import { DAY_MINUTES } from '@/utils/jst';
import { countCharacters, type Parsed, parseHours, parseMinutes, parseTimeOfDay, parseYen } from '@/utils/typed';

import type { CapRow, PeriodRow, PlanForm } from './form';

/** By field: `name`, or `period.3.yen` for the row whose key is 3. */
export type FormErrors = Record<string, string | undefined>;

export interface FormReading {
  errors: FormErrors;
  /** The periods whose hours can be read, whatever their prices; `unitYen` is null while unreadable. */
  hours: (PeriodHours & { key: number; unitYen: number | null })[];
  /** Null while a field that bears on the fee is wrong. */
  rules: FeeRules | null;
  /** Null while any field is wrong. */
  plan: PlanContent | null;
}

/** Notes a field's error and gives NaN, so that reading goes on to the other fields. */
type Take = (field: string, parsed: Parsed<number>) => number;

const isBlank = (text: string): boolean => text.trim() === '';

function readSpan(take: Take, field: string, row: { start: string; end: string }): [number, number] {
  const start = take(`${field}.start`, parseTimeOfDay(row.start)) % DAY_MINUTES;
  const end = take(`${field}.end`, parseTimeOfDay(row.end)) % DAY_MINUTES;
  return [start, end === 0 ? DAY_MINUTES : end];
}

function readPeriod(take: Take, row: PeriodRow): FeeRules['periods'][number] {
  const field = `period.${row.key}`;
  const [startMin, endMin] = readSpan(take, field, row);
  const unitYen = take(`${field}.yen`, parseYen(row.yen, PLAN_LIMITS.unitYen));
  const free = unitYen === 0;
  const minutes =
    free && isBlank(row.minutes) ? 1 : take(`${field}.minutes`, parseMinutes(row.minutes, PLAN_LIMITS.unitMinutes));
  // Free time passes a minute at a time, so that charging resumes the moment it ends.
  return { dayType: row.dayType, startMin, endMin, unitMinutes: free ? 1 : minutes, unitYen };
}

function readCapSpan(take: Take, field: string, row: CapRow): CapSpan {
  if (row.kind === 'rolling') {
    return { kind: 'rolling', hours: take(`${field}.hours`, parseHours(row.hours, PLAN_LIMITS.capHours)) };
  }
  if (row.kind === 'window') {
    const [windowStartMin, windowEndMin] = readSpan(take, field, row);
    return { kind: 'window', windowStartMin, windowEndMin };
  }
  if (row.kind === null) take(`${field}.kind`, { error: '種類を選んでください' });
  return { kind: 'calendarDay' };
}

function readCap(take: Take, row: CapRow): Cap {
  const field = `cap.${row.key}`;
  const amountYen = take(`${field}.yen`, parseYen(row.yen, PLAN_LIMITS.capYen));
  // People type 0 for "no cap", which would make every stay free.
  if (amountYen === 0) take(`${field}.yen`, { error: '最大料金は1円以上です。ない場合は設定しないでください' });
  return { ...readCapSpan(take, field, row), amountYen, dayType: row.dayType, repeats: row.repeats };
}

export function readPlanForm(form: PlanForm): FormReading {
  const errors: FormErrors = {};
  const take: Take = (field, parsed) => {
    if ('value' in parsed) return parsed.value;
    errors[field] = parsed.error;
    return NaN;
  };

  // A plan that cannot be computed anyway need not have its rates filled in.
  const rows = form.periods.filter((row) => !(form.hasUnsupported && isBlank(row.minutes) && isBlank(row.yen)));
  const periods = rows.map((row) => ({ key: row.key, period: readPeriod(take, row) }));
  const hours = periods
    .filter(({ period }) => !Number.isNaN(period.startMin + period.endMin))
    .map(({ key, period }) => ({ ...period, key, unitYen: Number.isNaN(period.unitYen) ? null : period.unitYen }));
  for (const [earlier, later] of findOverlaps(hours)) {
    errors[`period.${hours[later]?.key}.hours`] = `「${describeHours(hours[earlier]!)}」と時間帯が重なっています`;
  }
  if (rows.length === 0 && !form.hasUnsupported) errors.periods = '時間料金を1つ以上入力してください';
  if (rows.length > PLAN_LIMITS.periods.max) errors.periods = `時間料金は${PLAN_LIMITS.periods.max}件までです`;
  if (form.caps.length > PLAN_LIMITS.caps.max) errors.caps = `最大料金は${PLAN_LIMITS.caps.max}件までです`;

  const rules: FeeRules = {
    freeMinutes: isBlank(form.freeMinutes)
      ? 0
      : take('freeMinutes', parseMinutes(form.freeMinutes, PLAN_LIMITS.freeMinutes)),
    freeKind: form.freeKind,
    firstBlock: isBlank(form.firstBlockMinutes + form.firstBlockYen)
      ? null
      : {
          minutes: take('firstBlockMinutes', parseMinutes(form.firstBlockMinutes, PLAN_LIMITS.unitMinutes)),
          yen: take('firstBlockYen', parseYen(form.firstBlockYen, PLAN_LIMITS.unitYen)),
        },
    rounding: form.rounding,
    hasUnsupported: form.hasUnsupported,
    periods: periods.map(({ period }) => period),
    caps: form.caps.map((row) => readCap(take, row)),
  };
  const rulesAreSound = Object.keys(errors).length === 0;

  const words = { name: form.name.trim(), unsupportedNote: form.unsupportedNote.trim() };
  if (words.name === '') errors.name = 'プラン名を入力してください';
  for (const field of ['name', 'unsupportedNote'] as const) {
    const { max } = PLAN_LIMITS[field];
    if (countCharacters(words[field]) > max) errors[field] = `${formatCount(max)}文字以内で入力してください`;
  }
  const plan = Object.keys(errors).length === 0 ? { ...rules, ...words } : null;
  return { errors, hours, rules: rulesAreSound ? rules : null, plan };
}
