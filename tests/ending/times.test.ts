import * as fc from 'fast-check';

import { describeEnding, endingAsShown, endingAt, previewOf, repriced, retimed } from '@/domain/ending';
import { feeAt } from '@/domain/fees/estimate';
import { NO_DISCOUNT } from '@/domain/fees/stay';
import { finalEstimate, newSession, stayOf } from '@/domain/sessions';
import { describeLength, describeSpan, isFarOff, onLikelyDay, timesError } from '@/domain/stayTimes';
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
    const changed = { endedAt: jst('2027-01-06 09:00') };
    const preview = previewOf(record, changed, jst('2027-01-06 13:00'));
    expect([describeLength(preview), preview.finalEstimateYen]).toEqual(['1時間', 400]);
  }
});

describe('a stored amount', () => {
  /** A stay as an End that paid no heed to the seconds stored it. */
  const ended = (rules, startedAt, endedAt) => {
    const record = recordOf(rules, startedAt, { endedAt });
    return withSession(record, finalEstimate(stayOf(record), endedAt));
  };
  const withSession = (record, change) => ({ ...record, session: { ...record.session, ...change } });
  const discounted = (record, discount) => {
    const changed = withSession(record, { discount });
    return withSession(changed, repriced(changed, changed.session.endedAt));
  };
  const stay = ended(HALF_HOURLY, jst('2027-01-06 10:20:10'), jst('2027-01-06 11:20:40'));

  test('falls by just the discount', () => {
    expect(discounted(stay, { minutes: 0, yen: 100 }).session.finalEstimateYen).toBe(500);
  });

  test('comes back when a discount is taken back', () => {
    const stays = fc.tuple(anyUnsettledRules, anyDiscount, anyStart, anyElapsed, fc.nat(59_999));
    fc.assert(
      fc.property(stays, ([rules, discount, startedAt, elapsed, seconds]) => {
        const record = ended(rules, startedAt, startedAt + elapsed + seconds);
        const back = discounted(discounted(record, discount), NO_DISCOUNT);
        expect(figures(back.session)).toEqual(figures(record.session));
      }),
      { seed: 11, numRuns: 800 },
    );
  });

  test('comes back when the start is moved back, and stands if a time is saved as it was', () => {
    const startingAt = (record, time) => withSession(record, retimed(record, { startedAt: jst(`2027-01-06 ${time}`) }));
    expect(startingAt(startingAt(stay, '09:00'), '10:20').session.finalEstimateYen).toBe(600);
    expect([startingAt(stay, '10:20'), retimed(stay, { endedAt: jst('2027-01-06 11:20') })]).toEqual([stay, {}]);
  });

  test('is the same whether the plan came before End or after', () => {
    const { session } = withSession(stay, endingAt({ ...stay, plan: null }, stay.session.endedAt));
    expect(repriced({ ...stay, session }, session.endedAt)).toEqual(endingAt(stay, stay.session.endedAt));
  });
});

test.each([
  // The field, the stay's start, the time first shown, now, the clock time given, and the day that it is taken for.
  ['endedAt', '06 19:00', '07 09:00', '07 09:00', '21:30', '06'],
  ['endedAt', '06 19:00', '07 09:00', '09 12:00', '21:30', '06'],
  ['endedAt', '06 19:00', '07 09:00', '07 09:00', '08:00', '07'],
  ['endedAt', '06 19:00', '07 09:00', '07 09:00', '12:00', '07'],
  ['endedAt', '06 14:00', '06 15:00', '09 12:00', '13:00', '06'],
  ['endedAt', '06 22:00', '06 23:50', '09 12:00', '00:20', '07'],
  ['startedAt', '06 23:52', '06 23:52', '07 00:01', '00:00', '07'],
  ['startedAt', '07 00:05', '07 00:05', '07 00:10', '23:55', '06'],
  ['startedAt', '06 14:00', '06 14:00', '06 14:10', '15:00', '06'],
  ['startedAt', '06 22:00', '06 22:00', '07 12:00', '09:00', '06'],
])('%s of a stay from %s, shown as %s at %s and set to %s, is on day %s', (field, start, old, now, clock, day) => {
  const on = (time) => jst(`2027-01-${time}`);
  const given = on(`${old.slice(0, 2)} ${clock}`);
  expect(onLikelyDay(given, on(old), { startedAt: on(start) }, field, on(now))).toBe(on(`${day} ${clock}`));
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
