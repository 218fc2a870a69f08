import * as fc from 'fast-check';

import { describeEnding, endingAsShown, endingAt, previewOf } from '@/domain/ending';
import { feeAt } from '@/domain/fees/estimate';
import { newSession, stayOf } from '@/domain/sessions';
import { describeLength, describeSpan, isFarOff, timesError, withChange } from '@/domain/stayTimes';
import { MINUTE_MS } from '@/utils/jst';

import { anyDiscount, anyElapsed, anyStart, anyUnsettledRules, jst, period, plan, rollingCap } from '../support/plans';

const recordOf = (rules, startedAt, more = {}) => ({
  session: { ...newSession('a', startedAt, 'tap'), ...more },
  plan: rules && plan(rules),
  photos: [],
});
const HALF_HOURLY = { periods: [period(30, 200)] };
const figures = ({ finalEstimateYen, finalOnceYen }) => ({ yen: finalEstimateYen, onceYen: finalOnceYen });

test('End stores the running amount, within a minute of the clock, and the times shown cost the same', () => {
  const stays = fc.tuple(anyUnsettledRules, anyDiscount, anyStart, anyElapsed, fc.nat(59_999));
  fc.assert(
    fc.property(stays, ([rules, discount, startedAt, elapsed, seconds]) => {
      const record = recordOf(rules, startedAt, { discount });
      const at = startedAt + elapsed + (seconds % 2 ? seconds : 0);
      const ending = endingAt(record, at);
      expect(figures(ending)).toEqual(feeAt(stayOf(record), at));
      expect(figures(ending)).toEqual(feeAt(stayOf(record), ending.endedAt));
      expect(figures(endingAsShown(record, ending))).toEqual(figures(ending));
      expect(Math.abs(ending.endedAt - at)).toBeLessThanOrEqual(MINUTE_MS);
      expect(ending.endedAt).toBeGreaterThanOrEqual(startedAt);
    }),
    { seed: 12, numRuns: 800 },
  );
});

test.each([
  ['10:20:50', '11:20:10', 400, '10:20〜11:20（1時間）'],
  ['10:20:10', '11:20:50', 600, '10:20〜11:21（1時間1分）'],
  ['10:20:10', '11:05:50', 400, '10:20〜11:05（45分）'],
])('%s to %s is ¥%i and reads %s', (start, end, yen, words) => {
  const now = jst(`2027-01-06 ${end}`);
  const ending = endingAt(recordOf(HALF_HOURLY, jst(`2027-01-06 ${start}`)), now);
  expect([ending.finalEstimateYen, describeSpan(ending, now)]).toEqual([yen, words]);
});

test('after a correction, the seconds of the other time count for nothing', () => {
  for (const seconds of ['00', '01', '59']) {
    const record = recordOf(HALF_HOURLY, jst(`2027-01-06 08:00:${seconds}`), { endedAt: jst('2027-01-06 12:00:30') });
    const changed = withChange(record.session, { endedAt: jst('2027-01-06 09:00') });
    const preview = previewOf(record, changed, jst('2027-01-06 13:00'));
    expect([describeLength(preview), preview.finalEstimateYen]).toEqual(['1時間', 400]);
  }
});

test('an end that moves past midnight is not called tomorrow, and another year is named', () => {
  const now = jst('2026-12-31 23:59:50');
  const ending = endingAt(recordOf(HALF_HOURLY, jst('2026-12-31 22:59:10')), now);
  expect(describeSpan(ending, now)).toBe('昨日 22:59〜今日 0:00（1時間1分）');
  expect(describeSpan(ending, jst('2027-01-06 09:00'))).toBe('2026/12/31 22:59〜1/1 0:00（1時間1分）');
});

test('an unsettled cap gives both figures', () => {
  const rules = { periods: [period(60, 100)], caps: [rollingCap(1000, { repeats: 'unknown' })] };
  const now = jst('2027-01-08 14:00');
  const ending = endingAt(recordOf(rules, jst('2027-01-06 14:00')), now);
  expect(ending.finalEstimateYen).toBe(2000);
  expect(describeEnding(ending, now)).toContain('1回限りなら ¥3,400');
});

describe('a new time', () => {
  const times = { startedAt: jst('2027-01-06 14:00:30'), endedAt: jst('2027-01-06 15:00:10') };
  const now = jst('2027-01-27 12:00');

  test.each([
    [{ endedAt: jst('2027-01-06 13:59') }, '終了時刻は開始時刻（1/6 14:00）より後にしてください'],
    [{ startedAt: jst('2027-01-06 15:01') }, '開始時刻は終了時刻（1/6 15:00）より前にしてください'],
    [{ endedAt: jst('2027-01-27 12:01') }, '未来の時刻は指定できません'],
    [{ startedAt: jst('1999-01-06 14:00') }, '2000年より前の日付は指定できません'],
    [{ endedAt: jst('2027-01-06 14:00') }, undefined],
  ])('%j gives %s', (change, error) => expect(timesError(times, change, now)).toBe(error));

  test('names the clock when that stands before the start', () => {
    expect(timesError(times, { startedAt: jst('2027-01-06 13:55') }, jst('2027-01-06 09:00'))).toMatch('端末の時計');
  });

  test('is far off when it is over a week from the end', () => {
    expect(isFarOff(times, 'endedAt', jst('2027-01-26 15:00'), now)).toBe(true);
    expect(isFarOff(times, 'startedAt', jst('2026-12-26 15:00'), now)).toBe(true);
    expect(isFarOff(times, 'endedAt', jst('2027-01-12 15:00'), now)).toBe(false);
  });
});
