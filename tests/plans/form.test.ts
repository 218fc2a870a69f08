import * as fc from 'fast-check';

import { BLANK_FORM, planToForm, quickToForm, withCap, withPeriod } from '@/domain/plans/form';
import { readPlanForm } from '@/domain/plans/readForm';

import { anyRules, period, plan, rollingCap } from '../support/plans';

const named = (form) => ({ ...form, name: '駅前' });

test('any plan comes back from its form unchanged, but for free time passing by the minute', () =>
  fc.assert(
    fc.property(anyRules, (rules) => {
      const caps = rules.caps.filter(({ amountYen }) => amountYen > 0);
      const periods = rules.periods.map((each) => (each.unitYen === 0 ? { ...each, unitMinutes: 1 } : each));
      expect(readPlanForm(planToForm(plan({ ...rules, caps }))).plan).toEqual(plan({ ...rules, caps, periods }));
    }),
    { seed: 4, numRuns: 300 },
  ));

test('the quick form takes figures as people type them', () => {
  const form = quickToForm({ minutes: '３０分', yen: ' ¥200 ', capYen: '１，２００円', capKind: 'rolling' });
  expect(readPlanForm(form).rules).toMatchObject({ periods: [period(30, 200)], caps: [rollingCap(1200)] });
});

test('each wrong field has its own message', () => {
  const form = withCap(quickToForm({ minutes: '0', yen: '1.200', capYen: '0', capKind: 'rolling' }), {
    amountYen: 500,
  });
  expect(readPlanForm({ ...form, firstBlockMinutes: '60', freeMinutes: '1441' })).toMatchObject({
    plan: null,
    rules: null,
    errors: {
      name: 'プラン名を入力してください',
      freeMinutes: '0〜1,440分で入力してください',
      firstBlockYen: '入力してください',
      'period.0.minutes': '1〜1,440分で入力してください',
      'period.0.yen': expect.stringContaining('小数点'),
      'cap.0.yen': expect.stringContaining('1円以上'),
      'cap.1.kind': '種類を選んでください',
    },
  });
});

test.each([
  ['all', 'all', true],
  ['all', 'weekday', false],
  ['weekday', 'weekendHoliday', false],
  ['monToSat', 'weekendHoliday', true],
  ['weekday', 'monToSat', true],
])('%s and %s over the same hour overlap: %s', (first, second, overlaps) => {
  const form = withPeriod(
    planToForm(plan({ periods: [period(30, 200, 1200, 480, first)] })),
    period(60, 100, 420, 600, second),
  );
  expect(Object.keys(readPlanForm(form).errors)).toEqual(overlaps ? ['period.1.hours'] : []);
});

test('a name counts characters, so forty emoji fit and forty-one do not', () => {
  const form = planToForm(plan({ periods: [period(30, 200)] }));
  expect(readPlanForm({ ...form, name: '🚗'.repeat(40) }).errors).toEqual({});
  expect(readPlanForm({ ...form, name: '🚗'.repeat(41) }).errors).toEqual({ name: '40文字以内で入力してください' });
});

test('only a plan with unsupported conditions may have no rates', () => {
  expect(readPlanForm(named({ ...BLANK_FORM, hasUnsupported: true })).plan.periods).toEqual([]);
  expect(readPlanForm(named({ ...BLANK_FORM, periods: [] })).errors.periods).toMatch('1つ以上');
});
