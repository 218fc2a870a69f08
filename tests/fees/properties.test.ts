import * as fc from 'fast-check';

import { capResets, feeBreakdown, reachedCap } from '@/domain/fees/breakdown';
import { estimateFee, feeAt, feeOutlook } from '@/domain/fees/estimate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { anyElapsed, anyRules, anyStart } from '../support/plans';
import { naiveWalk } from './naiveWalk';

const forAnyStay = (check, numRuns = 500) =>
  fc.assert(
    fc.property(anyRules, anyStart, anyElapsed, (rules, start, elapsed) => void check(rules, start, start + elapsed)),
    { seed: 20270106, numRuns },
  );

test('the amount and the next increase are those of a naive walk', () =>
  forAnyStay((rules, start, now) => {
    const { units, totalAt } = naiveWalk(rules, start, now + 8 * DAY_MS);
    const rise = units.find((unit) => unit.yen > 0 && unit.owedFrom > now)?.owedFrom;
    const at = rise - ((rise - start) % MINUTE_MS);
    const next = at <= now + 8 * DAY_MS ? { at, yen: totalAt(rise) } : null;
    expect(estimateFee(rules, start, now)).toEqual({ yen: totalAt(now), next });
  }));

test('the total never falls, and changes only at its steps', () =>
  forAnyStay((rules, start, now) => {
    const { yen, steps, knownUntil } = feeOutlook(rules, start, now, { forMs: 24 * HOUR_MS, maxSteps: 12 });
    let total = yen;
    for (const step of steps) {
      if (step.at > now) expect(feeAt(rules, start, step.at - 1).yen).toBe(total);
      expect(feeAt(rules, start, step.at + 1).yen).toBe(step.yen);
      expect(step.yen).toBeGreaterThan(total);
      total = step.yen;
    }
    if (knownUntil - 1 > (steps.at(-1)?.at ?? now)) {
      expect(feeAt(rules, start, knownUntil - 1).yen).toBe(total);
    }
  }));

test('the breakdown adds up to the amount, and no block is charged more than its cap', () =>
  forAnyStay((rules, start, now) => {
    const lines = feeBreakdown(rules, start, now);
    const sum = (some) => some.reduce((total, line) => total + line.yen, 0);
    expect(sum(lines)).toBe(feeAt(rules, start, now).yen);
    for (const { from, to, cap } of naiveWalk(rules, start, now).blocks) {
      expect(sum(lines.filter((line) => line.from >= from && line.from < to))).toBeLessThanOrEqual(cap.amountYen);
    }
    for (const line of lines) expect(line.yen === line.units * line.unitYen).toBe(line.cappedBy === null);
  }));

test('the resets and the reached cap are those of a naive walk', () =>
  forAnyStay((rules, start, now) => {
    const until = now + 2 * DAY_MS;
    const { blocks, units } = naiveWalk(rules, start, until);
    const ends = blocks.map(({ to }) => to).filter((to) => to > now && to <= until);
    expect(capResets(rules, start, now, until).map(({ at }) => at)).toEqual(ends.sort((a, b) => a - b));

    const used = ({ from }) =>
      units.reduce((sum, unit) => sum + (unit.from >= from && unit.owedFrom <= now ? unit.yen : 0), 0);
    const full = blocks.filter((block) => block.from <= now && now < block.to && used(block) >= block.cap.amountYen);
    expect(reachedCap(rules, start, now)?.at ?? -Infinity).toBe(Math.max(...full.map(({ to }) => to)));
  }, 300));
