import * as fc from 'fast-check';
import { parse } from 'valibot';

import { endedBreakdown, feeBreakdown } from '@/domain/fees/breakdown';
import { capResets, comingCap, reachedCap } from '@/domain/fees/capState';
import { estimateFee, feeAt, feeOutlook } from '@/domain/fees/estimate';
import { settleCaps } from '@/domain/fees/repeats';
import { feeRulesSchema, withShorthand } from '@/domain/fees/schema';
import { newStay } from '@/domain/fees/stay';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { anyDiscount, anyElapsed, anyRules, anyStart, anyUnsettledRules } from '../support/plans';
import { naiveWalk } from './naiveWalk';

const SEED = 20270106;
const forAnyStay = (check, numRuns = 500, rules = anyRules) =>
  fc.assert(
    fc.property(rules, anyStart, anyDiscount, anyElapsed, (drawn, start, discount, elapsed) => {
      check(newStay(drawn, start, discount), start + elapsed);
    }),
    { seed: SEED, numRuns },
  );
const sum = (lines) => lines.reduce((total, line) => total + line.yen, 0);

test('the amount and the next increase are those of a naive walk', () =>
  forAnyStay((stay, now) => {
    const { units, totalAt } = naiveWalk(stay, now + 8 * DAY_MS);
    const rise = units.find((unit) => unit.yen > 0 && unit.left > 0 && unit.owedFrom > now)?.owedFrom;
    const at = rise - ((rise - stay.startedAt) % MINUTE_MS);
    const next = at <= now + 8 * DAY_MS ? { at, yen: totalAt(at + 1), onceYen: null } : null;
    expect(estimateFee(stay, now)).toEqual({ yen: totalAt(now), onceYen: null, next });
  }, 800));

test('a long stay costs the same whatever was asked about it before', () =>
  forAnyStay((stay, now) => {
    const { totalAt } = naiveWalk(stay, now + 50 * DAY_MS);
    for (const days of [30, 50, 15, 0, 43]) {
      expect(feeAt(stay, now + days * DAY_MS).yen).toBe(totalAt(now + days * DAY_MS));
      expect(sum(feeBreakdown(stay, now + days * DAY_MS))).toBe(totalAt(now + days * DAY_MS));
    }
    const moved = { ...stay, startedAt: stay.startedAt - 7 * HOUR_MS };
    expect(feeAt(moved, now + 20 * DAY_MS)).toEqual(feeAt({ ...moved, rules: { ...stay.rules } }, now + 20 * DAY_MS));
  }, 40));

test('neither figure ever falls, and they change only at the steps', () =>
  forAnyStay(
    (stay, now) => {
      const { steps, knownUntil, ...first } = feeOutlook(stay, now, { forMs: 48 * HOUR_MS, maxSteps: 12 });
      const both = ({ yen, onceYen }) => yen + (onceYen ?? yen);
      let amount = first;
      for (const { at, ...step } of steps) {
        if (at > now) expect(feeAt(stay, at - 1)).toEqual(amount);
        expect(feeAt(stay, at + 1)).toEqual(step);
        expect(step.yen).toBeGreaterThanOrEqual(amount.yen);
        expect(both(step)).toBeGreaterThan(both(amount));
        amount = step;
      }
      if (knownUntil - 1 > (steps.at(-1)?.at ?? now)) expect(feeAt(stay, knownUntil - 1)).toEqual(amount);
    },
    500,
    anyUnsettledRules,
  ));

test('an unsettled cap gives the fee of each way of settling it, the lower first', () =>
  forAnyStay(
    (stay, now) => {
      const [repeating, once] = [true, false].map((repeats) =>
        naiveWalk({ ...stay, rules: settleCaps(stay.rules, repeats) }, now).totalAt(now),
      );
      expect(feeAt(stay, now)).toEqual({ yen: repeating, onceYen: once === repeating ? null : once });
      expect(repeating).toBeLessThanOrEqual(once);
    },
    500,
    anyUnsettledRules,
  ));

test('the breakdown adds up to the amount, and no block is charged more than its cap', () =>
  forAnyStay((stay, now) => {
    const lines = feeBreakdown(stay, now);
    const { yen } = feeAt(stay, now);
    expect(sum(lines)).toBe(yen);
    expect(endedBreakdown(stay, now, yen)).toEqual(lines);
    expect(sum(endedBreakdown(stay, now, yen + 110))).toBe(yen + 110);

    const byUnit = lines.filter(({ kind }) => kind === 'units');
    for (const { from, to, cap } of naiveWalk(stay, now).blocks) {
      expect(sum(byUnit.filter((line) => line.from >= from && line.from < to))).toBeLessThanOrEqual(cap.amountYen);
    }
    for (const line of byUnit) expect(line.yen === line.units * line.period.unitYen).toBe(line.cappedBy === null);
  }));

test('the resets, the reached cap and the coming one are those of a naive walk', () =>
  forAnyStay((stay, now) => {
    const until = now + 2 * DAY_MS;
    const { blocks, units, totalAt } = naiveWalk(stay, until);
    const ends = blocks.map(({ to }) => to).filter((to) => to > now && to <= until);
    expect(capResets(stay, now, until).map(({ at }) => at)).toEqual(ends.sort((a, b) => a - b));

    const chargedIn = ({ from, to }) => units.filter((unit) => unit.yen > 0 && unit.from >= from && unit.from < to);
    const used = (block) => sum(chargedIn(block).filter(({ owedFrom }) => owedFrom <= now));
    const full = blocks.filter((block) => block.from <= now && now < block.to && used(block) >= block.cap.amountYen);
    expect(reachedCap(stay, now)?.at ?? -Infinity).toBe(Math.max(...full.map(({ to }) => to)));

    const fills = blocks.flatMap((block) => (block.room === 0 ? (chargedIn(block).at(-1)?.owedFrom ?? []) : []));
    const first = Math.min(...fills.filter((moment) => moment > now));
    const at = first - ((first - stay.startedAt) % MINUTE_MS);
    if (at < until) expect(comingCap(stay, now)).toMatchObject({ at, amount: { yen: totalAt(at + 1) } });
    else expect(comingCap(stay, now)?.at ?? Infinity).toBeGreaterThanOrEqual(until);
  }, 300));

test('any rules come back whole from JSON, in full or in shorthand', () =>
  fc.assert(
    fc.property(anyUnsettledRules, (rules) => {
      for (const printed of [rules, withShorthand(rules)]) {
        expect(parse(feeRulesSchema, JSON.parse(JSON.stringify(printed)))).toEqual(rules);
      }
    }),
    { seed: SEED, numRuns: 300 },
  ));
