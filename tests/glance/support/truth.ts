import * as fc from 'fast-check';

import { SHORT_DISCLAIMER } from '@/constants/wording';
import { feeAt } from '@/domain/fees/estimate';
import { DAY_MS, fromJstFields, jstFields, MINUTE_MS } from '@/utils/jst';

import { anyDiscount, anyElapsed, anyStart, anyUnsettledRules } from '../../support/plans';
import { car } from './cars';

const CLAIM = /(?:(\d+)\/(\d+) )?(\d+):(\d\d)(まで|から|時点) ¥([\d,]+)(〜?)/g;

/** Reads a glance as a driver would: each amount, with the minute and the relation that its words give it. */
export function readClaims(text, now) {
  let date = null;
  return [...text.matchAll(CLAIM)].map(([, month, day, hour, minute, relation, yen, orMore]) => {
    if (month) date = { month: Number(month), day: Number(day) };
    if (!date) throw new Error(`An amount has no date: ${text}`);
    const { year, month: thisMonth } = jstFields(now);
    const fields = {
      year: date.month < thisMonth ? year + 1 : year,
      ...date,
      hour: Number(hour),
      minute: Number(minute),
    };
    return { at: fromJstFields(fields), relation, yen: Number(yen.replaceAll(',', '')), orMore: orMore !== '' };
  });
}

/** Holds a text that went up at `shownFrom` against the engine, for however long it stays up. */
export function expectTrue(text, { stay }, shownFrom) {
  const owed = (at) => feeAt(stay, at).yen;
  const claims = readClaims(text, shownFrom - DAY_MS);
  expect(claims).toHaveLength(text.split('¥').length - 1);
  expect(text.includes(SHORT_DISCLAIMER)).toBe(claims.length > 0);
  for (const { at, relation, yen, orMore } of claims) {
    expect(orMore).toBe(relation !== 'まで' || feeAt(stay, shownFrom).onceYen !== null);
    if (relation === 'まで') {
      // The total never falls, so it is `yen` throughout if it is at both ends.
      expect([owed(shownFrom), owed(Math.max(shownFrom, at - 1))]).toEqual([yen, yen]);
    } else {
      // Times drop their seconds, so the total reaches `yen` within the minute that is named.
      expect(owed(at - 1)).toBeLessThanOrEqual(yen);
      expect(owed(at + MINUTE_MS)).toBeGreaterThanOrEqual(yen);
    }
  }
}

export const anyStay = fc
  .tuple(anyUnsettledRules, anyStart, anyElapsed, anyDiscount, fc.option(anyElapsed, { freq: 2 }))
  .map(([rules, startedAt, elapsed, discount, staying]) => ({
    parked: car({ rules, startedAt, discount, leaveBy: staying === null ? null : startedAt + staying }),
    now: startedAt + elapsed,
  }));
