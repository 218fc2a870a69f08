import * as fc from 'fast-check';
import * as v from 'valibot';

import { BLANK_QUICK_FORM } from '@/constants/quickForm';
import { spanKey } from '@/domain/fees/capBlocks';
import { feeAt } from '@/domain/fees/estimate';
import { feeRulesSchema } from '@/domain/fees/schema';
import { newStay } from '@/domain/fees/stay';
import { BLANK_FORM, planToForm, STARTER_KEY, withRow, withRowChanged } from '@/domain/plans/form';
import { capsToOffer, gapsOf, openingForOtherDays } from '@/domain/plans/offers';
import { planToQuick, quickToForm } from '@/domain/plans/quick';
import { readPlanForm } from '@/domain/plans/readForm';
import { capRow, rateRow } from '@/domain/plans/rows';
import { startEditing } from '@/domain/plans/start';
import { tableLines } from '@/domain/plans/table';

import { anyElapsed, anyStart, anyUnsettledRules, jst, opening, period, plan, rollingCap } from '../support/plans';
import { cap, entered, free, hours, length, messages, rate, tiers } from './typing';

const reopened = (content) => readPlanForm(planToForm(content)).plan;
const quick = (figures) => quickToForm({ ...BLANK_QUICK_FORM, ...figures });
/** Such a plan is a parking meter, which the form reads as a flat fee. */
const isMeter = ({ periods, limitMinutes }) => periods.some(({ unitMinutes }) => unitMinutes === limitMinutes);
/** The form reads caps of one span against each other, as 'caps of one span' below shows. */
const hasCapsAlike = ({ caps }) => new Set(caps.map(spanKey)).size < caps.length;

test('any plan comes back from its form unchanged', () =>
  fc.assert(
    fc.property(anyUnsettledRules, fc.boolean(), (rules, hasUnsupported) => {
      fc.pre(!isMeter(rules) && !hasCapsAlike(rules));
      const content = plan({ ...rules, hasUnsupported, unsupportedNote: '提携割引' });
      expect(reopened(content)).toEqual(content);
    }),
    { seed: 4, numRuns: 500 },
  ));

test('any plan of format 1 opens, and saves with the same fees', () => {
  const minutes = fc.integer({ min: 1, max: 1440 });
  const yen = fc.constantFrom(0, 100, 100_000);
  const formatOne = fc.record({
    freeMinutes: fc.constantFrom(0, 30, 1440),
    freeKind: fc.constantFrom('deduct', 'grace'),
    firstBlock: fc.option(fc.record({ minutes, yen })),
    rounding: fc.constantFrom('up', 'down'),
    periods: fc
      .tuple(fc.nat(1439), fc.nat(1439), minutes, yen, minutes, yen)
      .map(([from, to, ...prices]) => [
        period(prices[0], prices[1], from, to),
        ...(from === to ? [] : [period(prices[2], prices[3], to, from)]),
      ]),
    caps: fc.array(
      fc.record({
        kind: fc.constantFrom('rolling', 'calendarDay', 'window'),
        hours: fc.integer({ min: 1, max: 168 }),
        windowStartMin: fc.constantFrom(0, 480, 1200),
        windowEndMin: fc.constantFrom(0, 480, 1440),
        amountYen: fc.constantFrom(0, 900, 1_000_000),
        dayType: fc.constantFrom('all', 'weekday', 'sundayHoliday'),
        repeats: fc.boolean(),
      }),
      { maxLength: 3 },
    ),
  });
  fc.assert(
    fc.property(formatOne, anyStart, anyElapsed, (stored, startedAt, elapsed) => {
      const content = plan(v.parse(feeRulesSchema, stored));
      fc.pre(!hasCapsAlike(content));
      const fee = (rules) => feeAt(newStay(rules, startedAt), startedAt + elapsed);
      expect(fee(reopened(content))).toEqual(fee(content));
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('whatever is typed, the form gives either a message or a plan that storage reads back', () => {
  const texts = fc.constantFrom(
    '',
    '0',
    '1',
    '30',
    '２４',
    '1440',
    '99999999',
    '1.5',
    '-1',
    '無料',
    '4日目',
    '8:30',
    'あ',
  );
  const retype = (value, next) => {
    if (Array.isArray(value)) return value.map((each) => (typeof each === 'string' ? each : retype(each, next)));
    if (typeof value === 'string') return /^[\d:]*$/.test(value) ? (next() ?? value) : value;
    if (typeof value !== 'object' || value === null) return value;
    return Object.fromEntries(Object.entries(value).map(([name, each]) => [name, retype(each, next)]));
  };
  const sometimes = fc.oneof({ arbitrary: fc.constant(null), weight: 12 }, texts);
  fc.assert(
    fc.property(anyUnsettledRules, fc.infiniteStream(sometimes), (rules, stream) => {
      const reading = readPlanForm(retype(planToForm(plan(rules)), () => stream.next().value));
      if (reading.plan) expect(v.parse(feeRulesSchema, reading.plan)).toEqual(reading.rules);
      else expect(reading.problems).not.toEqual([]);
    }),
    { seed: 6, numRuns: 500 },
  );
});

describe('the quick form', () => {
  test('takes figures as people type them, and leaves open whether its cap repeats', () => {
    const form = quick({ minutes: '３０分', yen: ' ¥200 ', capYen: '１，２００円', freeMinutes: '1時間' });
    expect(readPlanForm(form).plan).toMatchObject({
      name: '30分 ¥200・最大¥1,200',
      autoNamed: true,
      openings: [opening(60)],
      periods: [period(30, 200)],
      caps: [rollingCap(1200, { repeats: 'unknown' })],
    });
  });

  test.each(['0', '０分'])('takes %s minutes of free time for none', (freeMinutes) =>
    expect(readPlanForm(quick({ minutes: '30', yen: '200', freeMinutes })).plan.openings).toEqual([]),
  );

  test('opens on a plan only if it can say all of it', () => {
    const simple = plan({ periods: [period(30, 200)], caps: [rollingCap(1200)] });
    expect(readPlanForm(quickToForm(planToQuick(simple))).plan).toEqual(simple);
    expect(planToQuick({ ...simple, caps: [rollingCap(1200, { hours: 12 })] })).toBeNull();
    expect(planToQuick({ ...simple, limitMinutes: 2880 })).toBeNull();
  });

  test('carries even unfinished figures into the editor', () => {
    const { form, start } = startEditing(null, {
      quick: { ...BLANK_QUICK_FORM, minutes: '30', yen: '200', capYen: '1.2' },
    });
    expect(form.rows).toMatchObject([{ unitYen: '200' }, { amountYen: '1.2', key: start.key }]);
  });
});

test('an automatic name follows the figures, and a typed name stays', () => {
  const raised = (name) => {
    const saved = readPlanForm(quick({ minutes: '30', yen: '200', name })).plan;
    return readPlanForm(withRowChanged(planToForm(saved), 'rate.0', { unitYen: '300' })).plan.name;
  };
  expect(raised('')).toBe('30分 ¥300');
  expect(raised('駅前 ¥200')).toBe('駅前 ¥200');
});

test('each wrong field has its own message, from the top down', () => {
  const form = withRow(
    quick({ minutes: '0', yen: '1.200', capYen: '0', freeMinutes: '1441' }),
    capRow({ amountYen: 500, dayType: [] }),
    'asked',
  );
  expect(Object.entries(messages(form))).toEqual([
    ['opening/freeMinutes', '0〜1,440分で入力してください'],
    ['starter/unitMinutes', '1〜1,440分で入力してください'],
    ['starter/unitYen', expect.stringContaining('小数点')],
    ['cap/amountYen', expect.stringContaining('1円以上')],
    ['asked/kind', '区切りを選んでください'],
    ['asked/dayType', '曜日を1つ以上選んでください'],
  ]);
});

test.each([
  [{ '3時間': '500', '1時間': '600' }, 'tiers.1.untilMinutes', '長く'],
  [{ '1時間': '500', '3時間': '300' }, 'tiers.1.yen', '合計'],
  [{ '1時間': '500', 時間: '', '3時間': '' }, 'tiers.2.yen', '入力してください'],
  [{ 時間: '' }, 'tiers.0.untilMinutes', '入力してください'],
])('the tiers %j are refused at %s', (rows, field, words) => {
  const [problem] = readPlanForm(entered(tiers(rows), rate('30分', '100'))).problems;
  expect(problem).toMatchObject({ field: expect.stringContaining(field), message: expect.stringContaining(words) });
});

test.each([
  ['all', 'all', true],
  ['all', 'weekday', false],
  ['weekday', 'weekendHoliday', false],
  ['monToSat', 'weekendHoliday', true],
  ['weekday', ['fri', 'sat'], true],
])('%s and %s over the same hour overlap: %s', (first, second, overlaps) => {
  const form = planToForm(plan({ periods: [period(30, 200, 1200, 480, first), period(60, 100, 420, 600, second)] }));
  expect(Object.keys(messages(form))).toEqual(overlaps ? ['rate.1/overlap'] : []);
});

test('two rows of free time may not share a day', () => {
  const form = entered(rate('30分', '100'), free('60分', { dayType: 'weekday' }), free('30分', { dayType: ['fri'] }));
  expect(Object.values(messages(form))).toEqual([expect.stringContaining('上の「平日」の行と曜日が重なっています')]);
});

test("an opening for other days begins with every day's free time, and asks which days", () => {
  const form = entered(rate('30分', '100'), free('30分'));
  const added = withRow(form, openingForOtherDays(form.rows[0], readPlanForm(form).terms), 'other');
  expect(messages(added)).toEqual({ 'other/dayType': '曜日を1つ以上選んでください' });
  const { openings } = readPlanForm(withRowChanged(added, 'other', { dayType: 'weekday' })).rules;
  expect(openings).toEqual([opening(30), opening(30, [], { dayType: 'weekday' })]);
});

test('a rate typed as free passes by the minute, so that charging resumes on time', () =>
  expect(readPlanForm(entered(rate('60分', '0'))).rules.periods).toEqual([period(1, 0)]));

test('a name counts characters, so forty emoji fit and forty-one do not', () => {
  const form = entered(rate('30分', '200'));
  expect(messages({ ...form, name: '🚗'.repeat(40) })).toEqual({});
  expect(messages({ ...form, name: '🚗'.repeat(41) })).toEqual({ name: '40文字以内で入力してください' });
});

describe('with unsupported conditions', () => {
  const unsupported = { ...BLANK_FORM, hasUnsupported: true };

  test('a plan may have no rates, which no other may', () => {
    expect(readPlanForm(unsupported).plan.periods).toEqual([]);
    expect(messages({ ...BLANK_FORM, rows: [] }).rows).toMatch('1つ以上');
  });

  test.each([hours('8', '20'), { dayType: 'weekday' }, { unitMinutes: length('30分') }])(
    'a row with only %j is asked about, not dropped',
    (typed) => expect(messages(withRowChanged(unsupported, STARTER_KEY, typed))).toHaveProperty(['starter/unitYen']),
  );
});

test('a removed row counts for nothing, and comes back as it was', () => {
  const content = plan({ periods: [period(30, 200)], caps: [rollingCap(1200), rollingCap(600, { hours: 3 })] });
  const removed = withRowChanged(planToForm(content), 'cap.0', { removed: true });
  expect(readPlanForm(removed).plan.caps).toEqual([content.caps[1]]);
  expect(readPlanForm(withRowChanged(removed, 'cap.0', { removed: false })).plan).toEqual(content);
});

test('filling the gaps that are offered leaves none, and no overlap', () =>
  fc.assert(
    fc.property(anyUnsettledRules, fc.nat(), (rules, dropped) => {
      const periods = rules.periods.filter((_, index) => index !== dropped % rules.periods.length);
      const gappy = planToForm(plan({ ...rules, periods, caps: [] }));
      const gaps = gapsOf(readPlanForm(gappy).terms);
      const filled = readPlanForm(gaps.reduce((form, gap) => withRow(form, rateRow({ ...gap, unitYen: 0 })), gappy));
      expect([filled.problems, gapsOf(filled.terms)]).toEqual([[], []]);
    }),
    { seed: 7, numRuns: 300 },
  ));

test('the editor opens at a gap with its hours and days filled in', () => {
  const content = plan({ periods: [period(30, 200, 480, 1200), period(60, 100, 1200, 480, 'weekday')] });
  const { form, start } = startEditing(content, { atGap: true });
  const row = form.rows.find(({ key }) => key === start.key);
  expect(row).toMatchObject({ dayType: 'weekendHoliday', startMin: '20:00', endMin: '8:00', unitYen: '' });
});

test("a weekday cap for the day's hours is followed by offers of the other days' and the night's", () => {
  const daytime = { kind: 'window', windowStartMin: '8', windowEndMin: '20', dayType: 'weekday' };
  const form = entered(rate('30分', '200', hours('8', '20')), rate('60分', '100'), cap('1500', daytime));
  const { terms, rules } = readPlanForm(form);
  expect(capsToOffer(rules.caps[0], terms)).toMatchObject([
    { dayType: 'weekendHoliday', windowStartMin: 480, windowEndMin: 1200 },
    { dayType: 'all', windowStartMin: 1200, windowEndMin: 480 },
  ]);
});

describe('caps of one span', () => {
  const withCaps = (...caps) => entered(rate('30分', '200'), ...caps);
  const feeFor = (form, start, hoursParked) =>
    feeAt(newStay(readPlanForm(form).rules, jst(start)), jst(start) + hoursParked * 3_600_000);

  test.each([
    ['1500', 'weekendHoliday', 1500],
    ['900', 'weekendHoliday', 900],
    ['1500', ['fri', 'sat'], 1500],
  ])("¥%s for %s beats every day's on a Saturday, and leaves a Wednesday alone", (yen, dayType, saturday) => {
    const form = withCaps(cap('1200'), cap(yen, { dayType }));
    expect([feeFor(form, '2027-01-09 09:00', 6).yen, feeFor(form, '2027-01-06 09:00', 6).yen]).toEqual([
      saturday,
      1200,
    ]);
  });

  test.each([
    ['for the same days', [cap('900'), cap('1900')], '重なっています'],
    ['that share a day', [cap('900', { dayType: 'weekday' }), cap('1900', { dayType: ['fri'] })], '重なっています'],
    [
      'of which one may hold only once',
      [cap('900', { repeats: false }), cap('1900', { repeats: 'unknown' })],
      '重なっています',
    ],
    [
      'that leave one no day',
      [cap('900'), cap('1000', { dayType: 'weekday' }), cap('1100', { dayType: 'weekendHoliday' })],
      'どの曜日にも',
    ],
  ])('%s are refused', (_, caps, words) =>
    expect(Object.values(messages(withCaps(...caps)))).toEqual([expect.stringContaining(words)]),
  );

  test("every day's keeps to the days that have none of their own", () => {
    const form = withCaps(cap('1200'), cap('1500', { dayType: 'weekendHoliday' }), cap('900', { dayType: ['fri'] }));
    expect(readPlanForm(form).rules.caps[0].dayType).toEqual(['mon', 'tue', 'wed', 'thu']);
  });

  test('a cheaper one that holds once hands over to one that repeats', () =>
    expect(feeFor(withCaps(cap('900', { repeats: false }), cap('1200')), '2027-01-06 09:00', 40).yen).toBe(2100));

  test('a later one settles that the first repeats', () => {
    const later = ['laterCap', { fromMinutes: length('4日目'), amountYen: '700' }];
    const form = withCaps(cap('1400', { repeats: 'unknown' }), later);
    expect(feeFor(form, '2027-01-06 09:00', 119)).toMatchObject({ yen: 5600, onceYen: null });
  });

  test('whatever the form makes of them, it reads back the same', () =>
    fc.assert(
      fc.property(anyUnsettledRules, (rules) => {
        const saved = reopened(plan(rules));
        fc.pre(saved !== null && !isMeter(rules));
        expect(reopened(saved)).toEqual(saved);
      }),
      { seed: 8, numRuns: 500 },
    ));
});

test('a limit typed as its button words it is in minutes, and makes a meter of a rate as long', () => {
  const form = entered(rate('60分', '300'), ['limit', {}]);
  const { rules } = readPlanForm(
    withRowChanged(form, 'limit', { limitMinutes: { ...form.rows[1].limitMinutes, text: '60' } }),
  );
  expect(rules).toMatchObject({ limitMinutes: 60, periods: [period('stay', 300)] });
});

test.each([
  ['終日', []],
  ['以降', [tiers({ '1時間': '300' })]],
])('a night fee beside the rate shown as %s says which row needs hours', (shown, steps) => {
  const form = entered(rate('30分', '200'), ...steps, ['perNight', { ...hours('22', '8'), unitYen: '900' }]);
  expect(Object.values(messages(form))).toEqual([
    `「${shown}」と時間帯が重なっています。その行を開いて、開始・終了を入力してください`,
  ]);
});

test("a tier added beside some days' free time asks for its days, and says where it does not hold", () => {
  const form = entered(rate('30分', '200'), free('60分', { dayType: 'weekday' }), tiers({ '3時間': '500' }));
  expect(Object.values(messages(form))).toEqual(['曜日を1つ以上選んでください']);
  const { rules } = readPlanForm(withRowChanged(form, form.rows[1].key, { dayType: 'all' }));
  expect(tableLines(rules)[1]).toEqual({ days: '全日', hours: '3時間まで', price: '¥500', note: '平日を除く' });
});
