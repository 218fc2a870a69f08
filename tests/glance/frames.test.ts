import * as fc from 'fast-check';

import { feeAt } from '@/domain/fees/estimate';
import { activityWording, feeFrames } from '@/domain/glance/frames';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { jst, period, plan, rollingCap } from '../support/plans';
import { car, START } from './support/cars';
import { anyStay, expectTrue, readClaims } from './support/truth';

const textOf = ({ when, amount, note, disclaimer }) => `${when} ${amount} ${note} ${disclaimer}`;
const RUNS = { seed: 20270106, numRuns: 300 };

test('a frame starts just after each increase', () => {
  const now = START + 45 * MINUTE_MS;
  expect(feeFrames(car(), now).slice(0, 2)).toMatchObject([
    { from: now, when: '1/6 14:30まで', amount: '¥400', note: '14:30から ¥600〜' },
    { from: START + HOUR_MS + 1, when: '1/6 15:00まで', amount: '¥600', note: '15:00から ¥800〜' },
  ]);
});

test('a step on the next day carries its date', () => {
  const startedAt = jst('2027-01-06 22:45');
  expect(activityWording(car({ startedAt }), startedAt + MINUTE_MS).stale).toMatchObject({
    when: '1/6 23:15時点',
    note: '23:45から ¥600〜 / 1/7 0:15から ¥800〜 / 0:45から ¥1,000〜',
  });
});

test('a fee that never rises is vouched for only as far as the engine looked', () => {
  expect(feeFrames(car({ rules: plan({ periods: [period(1, 0)] }) }), START)).toMatchObject([
    { when: '1/14 13:30まで', amount: '¥0', note: '以降の料金はアプリで確認' },
    { when: '1/14 13:30時点', amount: '¥0〜' },
  ]);
});

test('the amounts stop where the holiday list does', () => {
  const rules = plan({ periods: [period(60, 100, 0, 1440, 'weekday'), period(60, 300, 0, 1440, 'weekendHoliday')] });
  const startedAt = jst('2051-01-01 22:00');
  const parked = car({ rules, startedAt });
  expect(feeFrames(parked, startedAt + 1)).toMatchObject([
    { amount: '¥300' },
    { when: '1/2 0:00まで', amount: '¥600' },
    { amount: '', note: '祝日データのない日付のため計算できません' },
  ]);
});

test('an activity is not stale at its start, even on the very moment of an increase', () => {
  expect(activityWording(car(), START).staleAt).toBeGreaterThan(START + 1000);
});

test('a voucher comes off the amount', () => {
  const parked = car({ discount: { minutes: 60, yen: 100 } });
  expect(feeFrames(parked, START + 45 * MINUTE_MS)[0]).toMatchObject({ amount: '¥0', note: '14:30から ¥100〜' });
});

test('an unsettled cap shows the lower amount as "or more", once the two differ', () => {
  const rules = plan({ periods: [period(30, 200)], caps: [rollingCap(1200, { repeats: 'unknown' })] });
  expect(feeFrames(car({ rules }), START + 10 * HOUR_MS)[0].amount).toBe('¥1,200');
  expect(feeFrames(car({ rules }), START + 30 * HOUR_MS)[0]).toMatchObject({ amount: '¥2,400〜' });
});

describe('a leave-by time', () => {
  const METER = plan({ periods: [period(60, 300)], limitMinutes: 60 });

  test('gets a frame of its own, with or without a plan', () => {
    const parked = car({ rules: null, leaveBy: START + HOUR_MS });
    expect(feeFrames(parked, START)).toMatchObject([
      { leaveBy: '1/6 14:30までに出庫', overdue: false },
      { from: START + HOUR_MS + 1, leaveBy: '出庫時刻 1/6 14:30を超過', overdue: true },
    ]);
  });

  test('turns the activity stale if it comes before the next increase', () => {
    expect(activityWording(car({ leaveBy: START + 20 * MINUTE_MS }), START + MINUTE_MS)).toMatchObject({
      fresh: { amount: '¥200', overdue: false },
      stale: { when: '1/6 13:50時点', note: expect.stringMatching(/^14:00から ¥400〜/), overdue: true },
      staleAt: START + 20 * MINUTE_MS + 1,
    });
  });

  test('from a limit, offers no price for staying on', () => {
    const [before] = feeFrames(car({ rules: METER }), START + MINUTE_MS);
    expect(before).toMatchObject({ when: '1/6 14:30まで', amount: '¥300', leaveBy: '制限時間 1/6 14:30まで' });
    const after = feeFrames(car({ rules: METER }), START + 70 * MINUTE_MS);
    expect(after).toMatchObject([{ leaveBy: '制限時間 1/6 14:30を超過', overdue: true }]);
    expect([before.note, after[0].note].join()).not.toContain('¥');
  });
});

test('every frame is true from its start on, however late the next one comes', () => {
  fc.assert(
    fc.property(anyStay, ({ parked, now }) => {
      const frames = feeFrames(parked, now);
      expect(frames[0].from).toBe(now);
      expect(frames.length).toBeLessThanOrEqual(52);
      frames.forEach((frame, index) => {
        expectTrue(textOf(frame), parked, frame.from);
        expect(frame.overdue).toBe(parked.leaveByTimes.some(({ at }) => at < frame.from));
        const next = frames[index + 1];
        const [{ at, yen, relation }] = readClaims(textOf(frame), now - DAY_MS);
        if (!next || relation !== 'まで') return;
        // On time, a frame gives way by the minute that it names, and shows the engine's amount until then.
        expect(next.from).toBeGreaterThan(frame.from);
        expect(next.from - at).toBeLessThanOrEqual(MINUTE_MS);
        expect(feeAt(parked.stay, Math.max(frame.from, next.from - 2)).yen).toBe(yen);
      });
    }),
    RUNS,
  );
});

test('both faces of an activity are true', () => {
  fc.assert(
    fc.property(anyStay, ({ parked, now }) => {
      const { fresh, stale, staleAt } = activityWording(parked, now);
      expectTrue(textOf(fresh), parked, now);
      expectTrue(textOf(stale), parked, staleAt ?? now);
      expect(readClaims(textOf(stale), now)[0].yen).toBeLessThanOrEqual(feeAt(parked.stay, staleAt ?? now).yen);
    }),
    RUNS,
  );
});
