import * as fc from 'fast-check';

import { feeAt } from '@/domain/fees/estimate';
import { activityWording, feeFrames } from '@/domain/glance/frames';
import { HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { jst, period, plan } from '../support/plans';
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

test('every frame is true from its start on, however late the next one comes', () => {
  fc.assert(
    fc.property(anyStay, ({ parked, now }) => {
      const frames = feeFrames(parked, now);
      expect(frames[0].from).toBe(now);
      expect(frames.length).toBeLessThanOrEqual(50);
      frames.forEach((frame, index) => {
        expectTrue(textOf(frame), parked, frame.from);
        const next = frames[index + 1];
        if (!next) return;
        // On time, a frame gives way within the minute that it names, and shows the engine's amount until then.
        const [{ at, yen }] = readClaims(textOf(frame), now);
        expect(next.from).toBeGreaterThan(frame.from);
        expect(next.from - at).toBeLessThanOrEqual(MINUTE_MS);
        expect(feeAt(parked.rules, parked.startedAt, Math.max(frame.from, next.from - 2))).toEqual({ yen });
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
      expectTrue(textOf(stale), parked, staleAt);
      expect(readClaims(textOf(stale), now)[0].yen).toBeLessThanOrEqual(
        feeAt(parked.rules, parked.startedAt, staleAt).yen,
      );
    }),
    RUNS,
  );
});
