import { feeBreakdown } from '@/domain/fees/breakdown';
import { capOutlastsItsDay } from '@/domain/fees/capState';
import { describeDays, describeNoAmount, describeRules } from '@/domain/fees/describe';
import { estimateFee, whyNoAmount } from '@/domain/fees/estimate';
import { findGaps, findOverlaps, firstGap } from '@/domain/fees/periods';
import { sampleFees } from '@/domain/fees/samples';
import { newStay } from '@/domain/fees/stay';

import { jst, opening, period, plan, rollingCap, windowCap } from '../support/plans';

const byDay = plan({ periods: [period(60, 200, 0, 1440, 'weekday'), period(60, 500, 0, 1440, 'weekendHoliday')] });

describe('beyond the holiday list', () => {
  test('a stay whose price hangs on the date gets a reason', () => {
    expect(estimateFee(newStay(byDay, jst('2051-01-04 10:00')), jst('2051-01-04 11:00'))).toEqual({
      reason: 'beyondHolidays',
    });
    const capped = plan({ periods: [period(60, 200)], caps: [rollingCap(500, { dayType: 'weekday' })] });
    expect(estimateFee(newStay(capped, jst('2051-01-04 10:00')), jst('2051-01-04 11:00'))).toEqual({
      reason: 'beyondHolidays',
    });
  });

  test('a stay that costs the same either way keeps its amount', () => {
    expect(
      estimateFee(newStay(plan({ periods: [period(60, 200)] }), jst('2051-01-04 10:00')), jst('2051-01-04 11:00')).yen,
    ).toBe(200);
    expect(estimateFee(newStay(byDay, jst('2051-01-07 10:00')), jst('2051-01-07 11:00')).yen).toBe(500);
  });

  test('an increase that hangs on the date is not announced', () => {
    expect(estimateFee(newStay(byDay, jst('2051-01-01 23:00')), jst('2051-01-01 23:30'))).toEqual({
      yen: 500,
      onceYen: null,
      next: null,
    });
  });
});

test('a wrong clock gets a reason at once', () => {
  expect(estimateFee(newStay(byDay, jst('2027-01-06 10:00')), jst('9999-01-01 00:00'))).toEqual({ reason: 'tooLong' });
});

test.each([
  [
    'rate',
    plan({ periods: [period(15, 330, 480, 1140), period(60, 110, 1140, 480)] }),
    '2027-06-07 07:30',
    '2027-06-07 08:10',
  ],
  ['dayType', byDay, '2027-06-11 23:30', '2027-06-12 00:10'],
  [
    'capBlock',
    plan({ periods: [period(60, 100)], caps: [windowCap(500, 1200, 480)] }),
    '2027-06-07 19:30',
    '2027-06-07 20:10',
  ],
])('the breakdown says when a unit ran across a %s boundary', (crossing, rules, start, now) => {
  expect(feeBreakdown(newStay(rules, jst(start)), jst(now))[0].crossings).toEqual([crossing]);
  expect(feeBreakdown(newStay(rules, jst(start)), jst(start) + 60_000)[0].crossings).toEqual([]);
});

test('a night under one rate and one cap is one line, across midnight', () => {
  const rules = plan({ periods: [period(60, 100)], caps: [windowCap(500, 1200, 480)] });
  expect(feeBreakdown(newStay(rules, jst('2027-06-07 20:00')), jst('2027-06-08 08:00'))).toMatchObject([
    { units: 12, yen: 500, cappedBy: rules.caps[0] },
  ]);
});

test('a weekday cap is remarked on only when it runs from Friday into Saturday', () => {
  const rules = plan({ periods: [period(60, 200)], caps: [rollingCap(900, { dayType: 'weekday' })] });
  const friday = jst('2027-06-11 10:00');
  expect(capOutlastsItsDay(newStay(rules, friday), friday, Infinity)).toBe(true);
  expect(capOutlastsItsDay(newStay(rules, friday), jst('2027-06-11 12:00'), jst('2027-06-11 12:00'))).toBe(false);
  expect(capOutlastsItsDay(newStay(rules, jst('2027-06-10 10:00')), jst('2027-06-10 12:00'), Infinity)).toBe(false);
});

test.each([
  [[period(30, 200, 480, 1200)]],
  [[period(30, 200, 0, 1440, 'weekday')]],
  [[period(30, 200, 0, 1440, 'weekday'), period(30, 200, 0, 1440, 'sundayHoliday')]],
  [[period(30, 200, 480, 1200, 'weekday'), period(30, 200, 600, 1320, 'weekendHoliday'), period(60, 100, 1380, 60)]],
  [[period(30, 200, 480, 1200, 'weekday'), period(30, 200, 540, 1080, 'sundayHoliday'), period(30, 100, 600, 700)]],
])('filling each gap that is offered leaves no gap and no overlap: %j', (given) => {
  const periods = [...given];
  for (let round = 0; round < 10 && firstGap(periods) !== null; round++) periods.push(findGaps(periods)[0]);
  expect([firstGap(periods), findOverlaps(periods)]).toEqual([null, []]);
});

test('sample fees are given for each group of days that differs', () => {
  const groups = sampleFees(byDay, jst('2027-01-08 10:00'));
  expect(groups.map(({ label, amounts }) => ({ label, yen: amounts.map(({ yen }) => yen) }))).toEqual([
    { label: '平日', yen: [200, 600, 2400, 4800] },
    { label: '土日祝', yen: [500, 1500, 6000, 12_000] },
  ]);
});

test('rules read back as a sign would list them', () => {
  const caps = [rollingCap(1200, { hours: 12, dayType: 'weekday', repeats: false })];
  expect(
    describeRules(
      plan({ openings: [opening(90)], periods: [period(30, 200, 480, 1320), period(1, 0, 1320, 480)], caps }),
    ),
  ).toEqual([
    '最初の1時間30分無料',
    '8:00〜22:00 30分 ¥200',
    '22:00〜8:00 無料',
    '平日 入庫後12時間 最大¥1,200（1回限り）',
  ]);
});

test.each([
  [['tue'], '火曜'],
  [['fri', 'sat'], '金・土'],
  [['sun', 'mon', 'tue', 'wed', 'thu'], '日〜木'],
  [['mon', 'wed', 'thu', 'fri', 'holiday'], '月・水〜金・祝'],
  [['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'], '月〜日'],
])('the days %j read as %s', (names, words) => {
  expect(describeDays(names)).toBe(words);
});

test.each([
  [[period(30, 200, 480, 1200)], '20:00〜8:00'],
  [[period(30, 200, 0, 1440, 'weekday')], '土日祝 終日'],
  [[period(30, 200, 0, 1440, 'weekday'), period(30, 200, 0, 1440, 'sundayHoliday')], '土曜 終日'],
  [[{ ...period(60, 100), fromMinutes: 180 }], '終日'],
])('a gap is named by its days and its whole span: %j', (periods, words) => {
  expect(describeNoAmount(whyNoAmount(plan({ periods })))).toBe(`${words}の料金が未設定です`);
});
