import * as fc from 'fast-check';

import { CHART_RANGES, feeChart } from '@/domain/feeChart';
import { feeAt, feeOutlook, LOOKAHEAD_MS } from '@/domain/fees/estimate';
import { newStay } from '@/domain/fees/stay';
import { feeLadder, leavingTime, shownRungs } from '@/domain/ladder';
import { leaveByTimes, limitOf } from '@/domain/leaveBy';
import { moodOf, runningFee } from '@/domain/runningFee';
import { formatMoment } from '@/utils/format';
import { HOUR_MS, MINUTE_MS } from '@/utils/jst';

import {
  anyDiscount,
  anyElapsed,
  anyStart,
  anyUnsettledRules,
  jst,
  period,
  plan,
  rollingCap,
  windowCap,
} from '../support/plans';

const START = jst('2027-01-06 09:10');
const at = (clock) => jst(`2027-01-06 ${clock}`);
const stayUnder = (rules) => newStay(plan(rules), START);

const CITY = stayUnder({
  periods: [period(15, 330, 480, 1200), period(60, 110, 1200, 480)],
  caps: [windowCap(3300, 480, 1200)],
});
const UNSETTLED = stayUnder({ periods: [period(30, 200)], caps: [rollingCap(1200, { repeats: 'unknown' })] });
const METER = stayUnder({ periods: [period(60, 300)], limitMinutes: 60 });

const told = (stay, now, chosen = null) => runningFee(stay, leaveByTimes(chosen, stay), now);
const outlookOf = (stay, now) => feeOutlook(stay, now, { forMs: LOOKAHEAD_MS, maxSteps: Infinity });
const ladderOf = (stay, now) => feeLadder(stay, outlookOf(stay, now), limitOf(leaveByTimes(null, stay)), now);

describe('under the amount', () => {
  test.each([
    ['a coming cap', CITY, at('10:13'), null, 'calm', ['10:25から ¥1,980（あと12分）', '11:25に最大 ¥3,300']],
    [
      'a rise within ten minutes',
      CITY,
      at('10:15'),
      null,
      'soon',
      ['10:25から ¥1,980（あと10分）', '11:25に最大 ¥3,300'],
    ],
    [
      'a reached cap',
      CITY,
      at('12:00'),
      null,
      'capped',
      ['20:10から ¥3,410（あと8時間10分）', '最大料金に到達（20:00まで）'],
    ],
    ['a rise that reaches the cap', CITY, at('11:12'), null, 'calm', ['11:25に最大 ¥3,300（あと13分）']],
    [
      'a cap that a voucher covers',
      { ...CITY, discount: { minutes: 0, yen: 3300 } },
      at('10:13'),
      null,
      'calm',
      ['20:10から ¥110（あと9時間57分）'],
    ],
    [
      'a choice with hidden seconds',
      null,
      at('14:00') + 1,
      at('15:00') + 10_000,
      'calm',
      ['15:00までに出庫（あと1時間）'],
    ],
    ['a limit', METER, at('09:30'), null, 'calm', ['制限時間まで同額', '制限時間 10:10まで（あと40分）']],
    ['a limit that has passed', METER, at('10:20'), null, 'overdue', ['制限時間 10:10を超過（10分）']],
    [
      'a passed limit after a passed choice',
      METER,
      at('10:20'),
      at('10:00'),
      'overdue',
      ['制限時間 10:10を超過（10分）'],
    ],
    ['a choice with no plan', null, at('09:30'), at('09:35'), 'soon', ['9:35までに出庫（あと5分）']],
    ['a choice at its last moment', null, at('09:35'), at('09:35'), 'soon', ['9:35までに出庫（まもなく）']],
    ['a choice just passed', null, at('09:35') + 1, at('09:35'), 'overdue', ['出庫時刻 9:35を超過']],
    [
      'a rise in one reading only',
      UNSETTLED,
      START + 30 * HOUR_MS + MINUTE_MS,
      null,
      'calm',
      ['15:40から ¥4,000（1回限りなら）'],
    ],
  ])('%s', (_, stay, now, chosen, mood, lines) => {
    const { prospects } = told(stay, now, chosen);
    expect([moodOf(prospects), prospects.map(({ text, aside }) => text + aside)]).toEqual([mood, lines]);
  });

  test('a clock set back before the start gives that reason, and no amount', () => {
    expect(told(CITY, at('08:00'))).toMatchObject({ amount: { reason: 'clockBehind' }, prospects: [] });
  });

  test('an unsettled cap is asked about only from when an amount shown turns on it', () => {
    expect(told(UNSETTLED, START + 26 * HOUR_MS).doubt).toBeNull();
    expect(told(UNSETTLED, START + 27 * HOUR_MS - MINUTE_MS).doubt).toMatchObject({
      when: '12:10',
      amount: { yen: 2400, onceYen: 2600 },
    });
    expect(told(UNSETTLED, START + 30 * HOUR_MS).doubt).toMatchObject({
      when: '',
      amount: { yen: 2400, onceYen: 3600 },
    });
  });
});

describe('the ladder', () => {
  test("runs up to the cap, whose rung ends with the cap's hours", () => {
    const now = at('10:00');
    const rows = shownRungs(ladderOf(CITY, now), 2).map(
      (rung) => rung && [formatMoment(rung.until, now), rung.yen, rung.capped],
    );
    expect(rows).toEqual([['10:10', 1320, false], ['10:25', 1650, false], null, ['20:00', 3300, true]]);
  });

  test('ends at a limit, and offers nothing past it', () => {
    expect(ladderOf(METER, at('09:30'))).toMatchObject([{ until: at('10:10'), yen: 300, end: 'limit' }]);
    expect(ladderOf(METER, at('10:20'))).toEqual([]);
  });

  test("leaving at a rung's time costs its amount", () => {
    fc.assert(
      fc.property(anyUnsettledRules, anyStart, anyElapsed, anyDiscount, (rules, startedAt, elapsed, discount) => {
        const stay = newStay(rules, startedAt, discount);
        const now = startedAt + elapsed;
        const rungs = shownRungs(ladderOf(stay, now), 8).filter(Boolean);
        for (const { until, yen, onceYen } of rungs) {
          expect(feeAt(stay, Math.max(until, now))).toEqual({ yen, onceYen });
        }
        expect(new Set(rungs.map(({ until }) => until)).size).toBe(rungs.length);
      }),
      { seed: 20270106, numRuns: 300 },
    );
  });
});

test.each([
  ['a time later today', at('22:00'), at('22:00')],
  ['a time of this morning', at('09:00'), jst('2027-01-07 09:00')],
  ['this minute', at('21:00'), at('21:00') + 30_000],
  ['yesterday', jst('2027-01-05 22:00'), null],
  ['two years ahead', jst('2029-01-06 09:00'), null],
])('in the evening, %s', (_, picked, meant) => expect(leavingTime(picked, at('21:00') + 30_000)).toBe(meant));

test('the chart has round yen marks, and whole hours or dates', () => {
  const now = at('10:13');
  const [hours, , days] = CHART_RANGES.map((range) => feeChart(outlookOf(CITY, now), now, range));
  expect(hours.yenMarks.map(({ yen }) => yen)).toEqual([0, 1000, 2000, 3000, 4000]);
  expect(hours.timeMarks.map(({ label }) => label)).toEqual(['12:00', '15:00', '18:00', '21:00']);
  expect(days.timeMarks.map(({ label }) => label)).toEqual(['1/7', '1/8', '1/9', '1/10', '1/11', '1/12', '1/13']);
});
