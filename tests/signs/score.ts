import * as v from 'valibot';

import { feeAt, feeOutlook } from '@/domain/fees/estimate';
import { settleCaps } from '@/domain/fees/repeats';
import { feeRulesSchema } from '@/domain/fees/schema';
import { newStay } from '@/domain/fees/stay';
import { DAY_MS, MINUTE_MS } from '@/utils/jst';

/** Weekdays, a weekend, a Monday holiday and the eve of a midweek one: every change of day kind occurs. */
const FIRST_DAYS = ['2027-01-05', '2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11', '2027-02-10'];
const STAY = { forMs: 5 * DAY_MS, maxSteps: 2000 };

/** Times of day on and just before every edge of either plan, and a few between. */
function startMinutes(plans) {
  const edges = plans.flatMap(({ periods, caps }) => [
    ...periods.flatMap(({ startMin, endMin }) => [startMin, endMin]),
    ...caps.flatMap((cap) => (cap.kind === 'window' ? [cap.windowStartMin, cap.windowEndMin] : [])),
  ]);
  return [...new Set([0, 727, ...edges].flatMap((minute) => [minute % 1440, (minute + 1439) % 1440]))];
}

/** As the `fee` command takes it: a cap that does not say whether it repeats does. */
const toRules = (plan) => settleCaps(v.parse(feeRulesSchema, plan), true);

/** Whether two plans cost the same at every moment of five-day stays from each of those starts. */
function sameFees(plans) {
  if (JSON.stringify(plans[0]) === JSON.stringify(plans[1])) return true;
  return FIRST_DAYS.every((date) =>
    startMinutes(plans).every((minute) => {
      const start = Date.parse(`${date}T00:00:00+09:00`) + minute * MINUTE_MS;
      const [a, b] = plans.map((plan) => JSON.stringify(feeOutlook(newStay(plan, start), start, STAY)));
      return a === b;
    }),
  );
}

function meets({ plan, stays, limitMinutes }, rules) {
  if (plan) return sameFees([toRules(plan), rules]);
  return (
    (limitMinutes === undefined || limitMinutes === rules.limitMinutes) &&
    stays.every(({ startedAt, now, yen }) => feeAt(newStay(rules, Date.parse(startedAt)), Date.parse(now)).yen === yen)
  );
}

/** 'right', 'asked' (needlessly) or 'wrong' (silently), for a case's `{plan}`, `{stays}` or `{stop}`. */
export function scoreDraft(expect, { plan, questions }) {
  const stops = !plan || questions.length > 0 || plan.hasUnsupported;
  if (expect.stop) return stops ? 'right' : 'wrong';
  if (stops) return expect.mayAsk ? 'right' : 'asked';
  return v.is(feeRulesSchema, plan) && meets(expect, toRules(plan)) ? 'right' : 'wrong';
}
