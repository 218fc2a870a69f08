import * as v from 'valibot';

import { DAY_MINUTES } from '@/utils/jst';

import { findOverlaps } from './periods';
import { DAY_TYPES, type FeeRules, PLAN_LIMITS } from './rules';

const whole = ({ min, max }: { min: number; max: number }): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const startMin = whole({ min: 0, max: DAY_MINUTES - 1 });
const endMin = whole({ min: 0, max: DAY_MINUTES });
const dayType = v.nullish(v.picklist(DAY_TYPES), 'all');
const unitMinutes = whole(PLAN_LIMITS.unitMinutes);
const unitYen = whole(PLAN_LIMITS.unitYen);
const capTerms = { amountYen: whole(PLAN_LIMITS.capYen), dayType, repeats: v.nullish(v.boolean(), true) };

const cap = v.pipe(
  v.variant('kind', [
    v.object({ kind: v.literal('rolling'), hours: v.nullish(whole(PLAN_LIMITS.capHours), 24), ...capTerms }),
    v.object({ kind: v.literal('rolling24h'), ...capTerms }),
    v.object({ kind: v.literal('calendarDay'), ...capTerms }),
    v.object({ kind: v.literal('window'), windowStartMin: startMin, windowEndMin: endMin, ...capTerms }),
  ]),
  v.transform((parsed) => (parsed.kind === 'rolling24h' ? { ...parsed, kind: 'rolling' as const, hours: 24 } : parsed)),
);

/** Rules that the engine can walk. Absent fields take their defaults, and unknown ones are dropped. */
export const feeRulesSchema: v.GenericSchema<unknown, FeeRules> = v.object({
  freeMinutes: v.optional(whole(PLAN_LIMITS.freeMinutes), 0),
  freeKind: v.nullish(v.picklist(['deduct', 'grace']), 'deduct'),
  firstBlock: v.optional(v.nullable(v.object({ minutes: unitMinutes, yen: unitYen })), null),
  rounding: v.nullish(v.picklist(['up', 'down']), 'up'),
  hasUnsupported: v.nullish(v.boolean(), false),
  periods: v.pipe(
    v.array(v.object({ dayType, startMin, endMin, unitMinutes, unitYen })),
    v.maxLength(PLAN_LIMITS.periods.max),
    v.check(
      (periods) => periods.length > PLAN_LIMITS.periods.max || findOverlaps(periods).length === 0,
      'Two periods overlap',
    ),
  ),
  caps: v.nullish(v.pipe(v.array(cap), v.maxLength(PLAN_LIMITS.caps.max)), []),
});
