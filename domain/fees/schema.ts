import * as v from 'valibot';

import { DAY_MINUTES } from '@/utils/jst';

import {
  findOpeningOverlaps,
  firstDisorderedTier,
  fromShorthand,
  type OpeningShorthand,
  toShorthand,
} from './openings';
import { findOverlaps, lastsAllDay } from './periods';
import { DAY_NAMES, type FeeRules, NAMED_DAY_TYPES, PLAN_LIMITS, type PlanContent } from './rules';
import { type Discount, DISCOUNT_LIMITS } from './stay';

const whole = ({ min, max }: { min: number; max: number }): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** A list within its limit, and then with no two rows that clash. */
const rowsOf = <Row>(
  row: v.GenericSchema<unknown, Row>,
  { max }: { max: number },
  clashes: (rows: Row[]) => unknown[],
  message: string,
): v.GenericSchema<unknown, Row[]> =>
  v.pipe(
    v.array(row),
    v.maxLength(max),
    v.check((rows) => rows.length > max || clashes(rows).length === 0, message),
  );

const startMin = whole({ min: 0, max: DAY_MINUTES - 1 });
const endMin = whole({ min: 0, max: DAY_MINUTES });
const dayList = v.pipe(v.array(v.picklist(DAY_NAMES)), v.minLength(1), v.maxLength(DAY_NAMES.length));
const dayType = v.nullish(v.union([v.picklist(NAMED_DAY_TYPES), dayList]), 'all');
const fromMinutes = v.optional(whole(PLAN_LIMITS.fromMinutes), 0);
const tierMinutes = whole(PLAN_LIMITS.tierMinutes);
const wholeFee = whole(PLAN_LIMITS.capYen);
const freeTime = {
  freeMinutes: v.optional(whole(PLAN_LIMITS.freeMinutes), 0),
  freeKind: v.nullish(v.picklist(['deduct', 'grace']), 'deduct'),
};

const tiers = v.pipe(
  v.array(v.object({ untilMinutes: tierMinutes, yen: wholeFee })),
  v.maxLength(PLAN_LIMITS.tiers.max),
);
const opening = v.pipe(
  v.object({ dayType, ...freeTime, tiers: v.optional(tiers, []) }),
  v.check((parsed) => firstDisorderedTier(parsed) < 0, 'Each tier must be longer than the last, and no cheaper'),
);

const period = v.pipe(
  v.object({
    dayType,
    startMin,
    endMin,
    fromMinutes,
    unitMinutes: v.union([whole(PLAN_LIMITS.unitMinutes), v.picklist(['window', 'stay'])]),
    unitYen: whole(PLAN_LIMITS.unitYen),
  }),
  v.check(
    (parsed) => parsed.unitMinutes !== 'stay' || lastsAllDay(parsed),
    'A flat fee for the stay must last all day',
  ),
);

const capTerms = {
  amountYen: wholeFee,
  dayType,
  fromMinutes,
  repeats: v.nullish(v.union([v.boolean(), v.literal('unknown')]), true),
};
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
export const feeRulesSchema: v.GenericSchema<unknown, FeeRules> = v.pipe(
  v.object({
    ...freeTime,
    firstBlock: v.optional(v.nullable(v.object({ minutes: tierMinutes, yen: wholeFee })), null),
    openings: v.nullish(rowsOf(opening, PLAN_LIMITS.openings, findOpeningOverlaps, 'Two openings share a day'), []),
    periods: rowsOf(period, PLAN_LIMITS.periods, findOverlaps, 'Two periods overlap'),
    caps: v.nullish(v.pipe(v.array(cap), v.maxLength(PLAN_LIMITS.caps.max)), []),
    limitMinutes: v.nullish(whole(PLAN_LIMITS.limitMinutes), null),
    rounding: v.nullish(v.picklist(['up', 'down']), 'up'),
    hasUnsupported: v.nullish(v.boolean(), false),
  }),
  v.check(
    ({ openings, freeMinutes, firstBlock }) => openings.length === 0 || (freeMinutes === 0 && firstBlock === null),
    'Expected either openings, or freeMinutes and firstBlock',
  ),
  v.transform(({ freeMinutes, freeKind, firstBlock, openings, ...rest }) => ({
    ...rest,
    openings: [...openings, ...fromShorthand({ freeMinutes, freeKind, firstBlock })],
  })),
);

export const planContentSchema: v.GenericSchema<unknown, PlanContent> = v.intersect([
  feeRulesSchema,
  v.object({ name: v.string(), autoNamed: v.optional(v.boolean(), false), unsupportedNote: v.string() }),
]);

export const discountSchema: v.GenericSchema<unknown, Discount> = v.object({
  minutes: v.nullish(whole(DISCOUNT_LIMITS.minutes), 0),
  yen: v.nullish(whole(DISCOUNT_LIMITS.yen), 0),
});

/** A plan as the commands print it: in the spec's own fields wherever they can say it. */
export function withShorthand<Plan extends FeeRules>(plan: Plan): Plan | (Omit<Plan, 'openings'> & OpeningShorthand) {
  const { openings, ...rest } = plan;
  const shorthand = toShorthand(openings);
  return shorthand ? { ...shorthand, ...rest } : plan;
}
