import * as fc from 'fast-check';

import { BLANK_PLAN } from '@/domain/fees/rules';
import { BLANK_FORM, planToForm, STARTER_KEY, withRow, withRowChanged } from '@/domain/plans/form';
import { readPlanForm } from '@/domain/plans/readForm';
import { capRow } from '@/domain/plans/rows';
import { corrected, hasCorrections, NO_CORRECTIONS, withEdit, withoutRow } from '@/domain/review/corrections';

const rate = (unitYen, dayType = 'all') => ({
  dayType,
  startMin: 0,
  endMin: 1440,
  fromMinutes: 0,
  unitMinutes: 30,
  unitYen,
});
const cap = (amountYen, more = {}) => ({
  kind: 'calendarDay',
  dayType: 'all',
  fromMinutes: 0,
  repeats: true,
  amountYen,
  ...more,
});

/** Rows are given as objects, by key. */
function draft({ periods = {}, caps = {}, openings = {}, ...rest }) {
  const lists = { periods, caps, openings };
  const each = (pick) => Object.fromEntries(Object.entries(lists).map(([list, rows]) => [list, pick(rows)]));
  return planToForm({ ...BLANK_PLAN, ...rest, ...each(Object.values) }, each(Object.keys));
}

const edit = (corrections, drafted, change) => withEdit(corrections, drafted, change(corrected(drafted, corrections)));
const set = (key, fields) => (form) => withRowChanged(form, key, fields);
/** The plan after correcting one draft, and then giving the answer that makes the other. */
const across = (before, change, after) => readPlanForm(corrected(after, edit(NO_CORRECTIONS, before, change))).plan;

test('a corrected price outlasts the answer that adds the cap', () => {
  const before = draft({ periods: { a: rate(200) } });
  const after = draft({ periods: { a: rate(200) }, caps: { b: cap(900) } });
  expect(across(before, set('a', { unitYen: '300' }), after)).toMatchObject({ periods: [rate(300)], caps: [cap(900)] });
});

test('a corrected price follows its row from rate to cap', () => {
  const before = draft({ periods: { a: rate(200, 'weekday'), b: rate(900, 'weekendHoliday') } });
  const after = draft({ periods: { a: rate(200) }, caps: { b: cap(900) } });
  expect(across(before, set('b', { unitYen: '800' }), after).caps).toEqual([cap(800)]);
});

test('a tier that an answer adds stands beside a corrected one', () => {
  const tier = (hours, yen) => ({ untilMinutes: 60 * hours, yen });
  const tiered = (...tiers) =>
    draft({
      periods: { a: rate(200) },
      openings: { o: { dayType: 'all', freeMinutes: 0, freeKind: 'deduct', tiers } },
    });
  const before = tiered(tier(1, 300), tier(6, 900));
  const [first, second] = before.rows[0].tiers;
  const plan = across(
    before,
    set('o', { tiers: [{ ...first, yen: '400' }, second] }),
    tiered(tier(1, 300), tier(3, 600), tier(6, 900)),
  );
  expect(plan.openings[0].tiers).toEqual([tier(1, 400), tier(3, 600), tier(6, 900)]);
});

test('setting one condition aside does not set aside the next', () => {
  const noting = (unsupportedNote) => draft({ periods: { a: rate(200) }, hasUnsupported: true, unsupportedNote });
  const setAside = (form) => ({ ...form, hasUnsupported: false });
  expect(across(noting('特定日'), setAside, noting('特定日')).hasUnsupported).toBe(false);
  expect(across(noting('特定日'), setAside, noting('特定日、会員')).hasUnsupported).toBe(true);
});

test('with nothing read there is one empty rate, and what is typed in it stays when a plan arrives', () => {
  const nothing = draft({});
  expect(corrected(nothing, NO_CORRECTIONS)).toEqual(BLANK_FORM);
  const typed = edit(NO_CORRECTIONS, nothing, set(STARTER_KEY, { unitYen: '100' }));
  expect(corrected(draft({ caps: { b: cap(900) } }), typed).rows.map(({ key }) => key)).toEqual([STARTER_KEY, 'b']);
  expect(hasCorrections(withoutRow(typed, STARTER_KEY))).toBe(false);
});

describe('in any order', () => {
  /** Each of three answers changes the draft in its own way: a row's days, a new row, a row's span. */
  const drafted = (answers) =>
    draft({
      periods: { a: rate(200, answers.has(0) ? 'weekday' : 'all') },
      caps: { b: cap(900, answers.has(2) && { kind: 'rolling', hours: 24 }), ...(answers.has(1) && { c: cap(500) }) },
    });
  const yen = fc.integer({ min: 1, max: 9 }).map((hundreds) => `${hundreds}00`);
  const step = fc.oneof(
    fc.record({ toggle: fc.nat(2) }),
    fc.record({ key: fc.constant('a'), field: fc.constant('unitYen'), value: yen }),
    fc.record({ key: fc.constantFrom('b', 'c', 'own'), field: fc.constant('amountYen'), value: yen }),
    fc.record({ key: fc.constantFrom('a', 'b', 'c', 'own'), field: fc.constant('removed'), value: fc.boolean() }),
    fc.record({ key: fc.constant('own'), field: fc.constant('added') }),
    fc.record({ name: fc.string() }),
  );

  test('the table is the last draft with the last of each correction, and nothing else', () => {
    fc.assert(
      fc.property(fc.array(step, { maxLength: 25, size: 'max' }), (steps) => {
        const answers = new Set();
        let corrections = NO_CORRECTIONS;
        const made = [];
        for (const { toggle, key, field, value, name } of steps) {
          const shown = corrected(drafted(answers), corrections);
          let change = set(key, { [field]: value });
          if (toggle !== undefined) change = void (answers.delete(toggle) || answers.add(toggle));
          else if (name !== undefined) change = (form) => ({ ...form, name });
          else if (field === 'added') change = (form) => withRow(form, capRow(cap(100)), key);
          else if (!shown.rows.some((row) => row.key === key)) change = undefined;
          if (!change) continue;
          made.push(change);
          corrections = edit(corrections, drafted(answers), change);
        }
        const answeredFirst = made.reduce((form, change) => change(form), drafted(answers));
        expect(corrected(drafted(answers), corrections)).toEqual(answeredFirst);
      }),
      { seed: 11, numRuns: 300 },
    );
  });
});
