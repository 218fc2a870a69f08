import { feeAt } from '@/domain/fees/estimate';
import { newStay } from '@/domain/fees/stay';
import { readPlanForm } from '@/domain/plans/readForm';
import { tableLines } from '@/domain/plans/table';

import { readCases } from '../support/cases';
import { cap, entered, free, hours, length, rate, tiers } from './typing';

const laterCap = (from, amountYen) => ['laterCap', { fromMinutes: length(from), amountYen }];
const dayCap = (amountYen, dayType) => cap(amountYen, { kind: 'calendarDay', dayType });
const limit = (words) => ['limit', { limitMinutes: length(words) }];

/** Each sign, typed with its own figures and no others. */
const TYPED = {
  'hard-21': [tiers({ '1時間': '0', '2時間': '300' }), rate('1時間', '100'), cap('900'), laterCap('5日目', '600')],
  'hard-23': [rate('60分', '300'), limit('60分')],
  'hard-24': [rate('30分', '200'), cap('1000'), limit('48時間')],
  'hard-59': [tiers({ '1時間': '200', '3時間': '500', '6時間': '700' }), ['perStay', { unitYen: '1000' }]],
  'hard-60': [tiers({ '30分': '0', '2時間': '200', '5時間': '500' }), rate('1時間', '200')],
  'hard-61': [
    rate('30分', '100'),
    ['laterRate', { fromMinutes: length('3時間'), unitMinutes: length('1時間'), unitYen: '100' }],
  ],
  'hard-62': [['perStay', { unitYen: '600' }]],
  'hard-63': [free('40分', { freeKind: 'grace' }), ['perStay', { unitYen: '400' }]],
  'hard-64': [['perDay', { unitYen: '700' }]],
  'hard-65': [rate('20分', '100', hours('7', '21')), ['perNight', { unitYen: '900' }]],
  'hard-66': [rate('30分', '200', hours('8', '22')), ['perNight', { unitYen: '1000' }]],
  'hard-75': [rate('30分', '200'), dayCap('900', ['mon', 'tue', 'wed', 'thu', 'sun']), dayCap('1500', ['fri', 'sat'])],
  'hard-76': [
    rate('20分', '100'),
    cap('600', { kind: 'window', windowStartMin: '9', windowEndMin: '18', dayType: ['tue'] }),
  ],
  'hard-77': [rate('1時間', '200'), cap('1400'), laterCap('4日目', '700')],
  'hard-78': [rate('30分', '150'), cap('1800'), laterCap('2日目', '1000')],
  'hard-81': [rate('30分', '200'), free('60分', { dayType: 'weekday' })],
  'hard-82': [
    tiers({ '2時間': '300' }, { dayType: 'weekday' }),
    rate('60分', '100', { dayType: 'weekday' }),
    tiers({ '1時間': '400' }, { dayType: 'weekendHoliday' }),
    rate('30分', '200'),
  ],
  'hard-84': [rate('30分', '150', hours('8', '21')), ['perNight', { unitYen: '1200' }]],
};

const CASES = readCases('signs-hard.jsonl');
const planOf = (id) => readPlanForm(entered(...TYPED[id])).plan;

test.each(Object.keys(TYPED))('%s, entered through the form, prices its worked stays', (id) => {
  const { stays, limitMinutes = null } = CASES.find((each) => each.id === id).expect;
  const plan = planOf(id);
  const fees = stays.map(({ startedAt, now }) => feeAt(newStay(plan, Date.parse(startedAt)), Date.parse(now)).yen);
  expect(fees).toEqual(stays.map(({ yen }) => yen));
  expect(plan.limitMinutes).toBe(limitMinutes);
});

test.each([
  [
    'hard-21',
    [
      '全日 1時間まで 無料',
      '2時間まで ¥300',
      '全日 以降 60分 ¥100',
      '全日 入庫後24時間 最大¥900',
      '全日 入庫後24時間 最大¥600 5日目以降',
    ],
  ],
  ['hard-23', ['全日 終日 1回 ¥300', '制限時間 1時間']],
  ['hard-61', ['全日 終日 30分 ¥100', '全日 3時間を超えた分 60分 ¥100']],
  ['hard-63', ['全日 40分以内の出庫 無料', '全日 終日 1回 ¥400']],
  ['hard-64', ['全日 終日 1日 ¥700 0:00で加算']],
  ['hard-65', ['全日 7:00〜21:00 20分 ¥100', '全日 21:00〜7:00 一律 ¥900']],
  ['hard-75', ['全日 終日 30分 ¥200', '日〜木 当日24時まで 最大¥900', '金・土 当日24時まで 最大¥1,500']],
])('the table of %s reads like its sign', (id, expected) => {
  const lines = tableLines(planOf(id)).map(({ days, hours, price, note }) => [days, hours, price, note]);
  expect(lines.map((cells) => cells.filter(Boolean).join(' '))).toEqual(expected);
});

test('「3日目以降」 of a cap by date begins on the third date, whatever the hour of entry', () => {
  const { plan } = readPlanForm(entered(rate('1時間', '500'), dayCap('1000', 'all'), laterCap('3日目', '600')));
  const stay = newStay(plan, Date.parse('2027-06-07T20:00+09:00'));
  expect(feeAt(stay, Date.parse('2027-06-09T12:00+09:00')).yen).toBe(2600);
});
