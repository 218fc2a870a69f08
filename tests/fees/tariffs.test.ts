import { endedBreakdown, feeBreakdown } from '@/domain/fees/breakdown';
import { describeLine } from '@/domain/fees/describeLine';
import { estimateFee, feeAt } from '@/domain/fees/estimate';
import { newStay } from '@/domain/fees/stay';

import { dayCap, jst, opening, period, plan, rollingCap } from '../support/plans';

const june = (moment) => jst(`2027-06-${moment}`);
const later = (fromMinutes, row) => ({ ...row, fromMinutes });
const HOSPITAL = plan({
  openings: [
    opening(30, [
      [120, 200],
      [300, 500],
    ]),
  ],
  periods: [period(60, 200)],
});
const NIGHT = plan({ periods: [period(20, 100, 420, 1260), period('window', 900, 1260, 420)] });

const FLAT_WEEKEND = plan({
  periods: [period(60, 100, 0, 1440, 'weekday'), period('stay', 600, 0, 1440, 'weekendHoliday')],
});

// 7 June 2027 is a Monday.
test.each([
  ['a tier holds to its very end', HOSPITAL, '07 10:00', '07 15:00', 500],
  ["units count from the last tier's end", HOSPITAL, '07 10:00', '07 16:10', 900],
  ['a flat fee for the stay is owed once', plan({ periods: [period('stay', 600)] }), '07 20:00', '19 11:00', 600],
  [
    'a flat fee for the date is owed for each',
    plan({ periods: [period('window', 700)] }),
    '07 22:00',
    '09 01:00',
    2100,
  ],
  [
    'a flat fee is owed from its start when units round down',
    plan({ periods: [period('stay', 600)], rounding: 'down' }),
    '07 20:00',
    '07 20:01',
    600,
  ],
  ['a flat fee for the stay that is met on the way adds to it', FLAT_WEEKEND, '11 20:00', '13 12:00', 1000],
  ['units resume after the days of a flat fee, which is not owed twice', FLAT_WEEKEND, '13 20:00', '19 12:00', 12_600],
  ['a flat window is owed once it is touched', NIGHT, '07 20:50', '07 21:05', 1000],
  ['units resume as a flat window ends', NIGHT, '07 20:00', '08 07:50', 1500],
  [
    'a flat fee after tiers is the whole fee',
    { ...HOSPITAL, periods: [period('stay', 1000)] },
    '07 09:00',
    '07 16:00',
    1000,
  ],
  [
    'a later rate begins at its length, mid-unit',
    plan({ periods: [period(40, 100), later(180, period(60, 50))] }),
    '07 10:00',
    '07 13:01',
    550,
  ],
  [
    'a later cap may be the higher',
    plan({ periods: [period(60, 200)], caps: [rollingCap(700), rollingCap(1000, { fromMinutes: 1440 })] }),
    '07 10:00',
    '09 09:00',
    1700,
  ],
  [
    'the date of entry picks the opening',
    plan({ openings: [opening(60, [], { dayType: 'weekday' })], periods: [period(30, 200)] }),
    '11 23:30',
    '12 00:30',
    0,
  ],
])('%s', (_name, rules, from, to, yen) => {
  expect(feeAt(newStay(rules, june(from)), june(to))).toEqual({ yen, onceYen: null });
});

test('a holiday follows its day of the week unless the plan names holidays', () => {
  const comingOfAgeMonday = [jst('2027-01-11 09:00'), jst('2027-01-11 20:00')];
  const feeUnder = (weekend) => {
    const caps = [dayCap(900, { dayType: ['mon', 'tue', 'wed', 'thu', 'fri'] }), dayCap(1500, { dayType: weekend })];
    return feeAt(newStay(plan({ periods: [period(30, 200)], caps }), comingOfAgeMonday[0]), comingOfAgeMonday[1]).yen;
  };
  expect([feeUnder(['sat', 'sun']), feeUnder(['sat', 'sun', 'holiday']), feeUnder('weekendHoliday')]).toEqual([
    900, 1500, 1500,
  ]);
});

test('a time limit changes no amount, and a meter never rises', () => {
  const meter = plan({ periods: [period('stay', 300)], limitMinutes: 60 });
  expect(estimateFee(newStay(meter, june('07 10:00')), june('07 11:10'))).toEqual({
    yen: 300,
    onceYen: null,
    next: null,
  });
});

const wordsOf = (lines) => lines.map(describeLine).map(({ title, amount, notes }) => [title, amount, ...notes]);

test('the breakdown words tiers, flat fees and a discount as the sign and the voucher do', () => {
  expect(
    wordsOf(feeBreakdown(newStay(HOSPITAL, june('07 10:00'), { minutes: 60, yen: 100 }), june('07 17:10'))),
  ).toEqual([
    ['最初の30分無料', '¥0'],
    ['割引・サービス券 1時間', '¥0'],
    ['6/7 10:00〜16:00', '¥500', '5時間まで ¥500'],
    ['6/7 16:00〜18:00', '¥400', '60分 ¥200 × 2'],
    ['割引・サービス券 ¥100', '−¥100'],
  ]);
  expect(wordsOf(feeBreakdown(newStay(NIGHT, june('07 20:00')), june('08 06:00')))).toEqual([
    ['6/7 20:00〜21:00', '¥300', '20分 ¥100 × 3'],
    ['6/7 21:00〜6/8 7:00', '¥900', '一律 ¥900'],
  ]);
});

test("an ended stay's breakdown is its stored amount once the engine no longer agrees", () => {
  const stay = newStay(HOSPITAL, june('07 10:00'));
  expect(wordsOf(endedBreakdown(stay, june('07 11:00'), 300))).toEqual([
    ['終了時に計算した金額', '¥300', expect.any(String)],
  ]);
  const nowUnpriced = newStay({ ...HOSPITAL, periods: [] }, june('07 10:00'));
  expect(endedBreakdown(nowUnpriced, june('07 11:00'), 200)).toEqual([{ kind: 'stored', yen: 200 }]);
});
