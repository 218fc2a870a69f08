import * as fc from 'fast-check';
import * as v from 'valibot';

import { firstGap } from '@/domain/fees/periods';
import { feeRulesSchema } from '@/domain/fees/schema';
import { readSign } from '@/domain/signs/readSign';

import { period, plan, rollingCap, windowCap } from '../support/plans';
import { drawGrid } from './cases';
import { scoreDraft } from './score';

const RUNS = { seed: 20270106, numRuns: 150 };

const clock = (hour) => `${hour}:00`;
const half = (hour) => (hour < 12 ? `午前${hour}時` : `午後${hour - 12}時`);
const style = fc.record({
  hours: fc.constantFrom(
    (from, to) => `${clock(from)}～${clock(to)}`,
    (from, to) => `${clock(from).padStart(5, '0')}-${clock(to).padStart(5, '0')}`,
    (from, to) => `${from}時から${to < from ? '翌' : ''}${to}時まで`,
    (from, to) => `${half(from)}〜${half(to)}`,
  ),
  yen: fc.constantFrom(
    (yen) => `${yen}円`,
    (yen) => `${yen.toLocaleString('en')}円`,
    (yen) => `¥${yen.toLocaleString('en')}`,
  ),
  rate: fc.constantFrom(
    (minutes, yen) => `${minutes}分 ${yen}`,
    (minutes, yen) => `${minutes}分ごとに${yen}`,
    (minutes, yen) => `${yen}／${minutes}分`,
  ),
  cap: fc.constantFrom('最大', '最大料金', '上限'),
  days: fc.constantFrom(
    [['', 'all']],
    [
      ['平日', 'weekday'],
      ['土日祝', 'weekendHoliday'],
    ],
    [
      ['月～土', 'monToSat'],
      ['日・祝', 'sundayHoliday'],
    ],
  ),
  layout: fc.constantFrom('inline', 'headings', 'columns', 'merged'),
  notice: fc.constantFrom('千円札のみ使用できます', '駐車券紛失時は7,000円', 'TEL 0120-12-3456', '高さ2.1m以下'),
  tilt: fc.constantFrom(0, 0, 0.04, -0.05),
});
const unit = fc.tuple(fc.constantFrom(15, 20, 30, 60), fc.constantFrom(100, 110, 200, 300));
const prices = fc.record({
  day: unit,
  night: unit,
  cap: fc.constantFrom(900, 1200, 1650),
  nightCap: fc.constantFrom(400, 550),
});
const tariff = fc.record({
  opens: fc.integer({ min: 6, max: 10 }),
  closes: fc.integer({ min: 17, max: 22 }),
  capHours: fc.constantFrom(0, 12, 24),
  hasNightCap: fc.boolean(),
  once: fc.boolean(),
  byDay: fc.tuple(prices, prices),
});

/** The rows of one kind of day, as `[label, price, period or cap]`. */
function rowsOf({ opens, closes, capHours, hasNightCap, once }, { day, night, cap, nightCap }, dayType, words) {
  const terms = { dayType, repeats: !once };
  const rate = ([minutes, yen], from, to) => [
    words.hours(from, to),
    words.rate(minutes, words.yen(yen)),
    period(minutes, yen, from * 60, to * 60, dayType),
  ];
  return [
    rate(day, opens, closes),
    rate(night, closes, opens),
    capHours && [`入庫後${capHours}時間${words.cap}`, words.yen(cap), rollingCap(cap, { hours: capHours, ...terms })],
    hasNightCap && [
      `夜間${words.cap} ${words.hours(closes, opens)}`,
      words.yen(nightCap),
      windowCap(nightCap, closes * 60, opens * 60, terms),
    ],
  ].filter(Boolean);
}

const LAYOUTS = {
  inline: (days) => days.flatMap(({ name, rows }) => rows.map(([label, price]) => `${name} ${label} ${price}`)),
  headings: (days) =>
    days.flatMap(({ name, rows }) => [`【${name || '全日'}】`, ...rows.map(([label, price]) => `${label}|${price}`)]),
  columns: (days) => [
    `|${days.map(({ name }) => name).join('|')}`,
    ...days[0].rows.map(([label], at) => [label, ...days.map(({ rows }) => rows[at][1])].join('|')),
  ],
  merged: (days) =>
    days.flatMap(({ name, rows }) =>
      rows.map(([label, price], at) => `${at ? '^' : name || '全日'}|${label}|${price}`),
    ),
};

const signs = fc.tuple(tariff, style).map(([terms, words]) => {
  const days = words.days.map(([name, dayType], at) => ({
    name,
    rows: rowsOf(terms, terms.byDay[at], dayType, words),
  }));
  const parts = days.flatMap(({ rows }) => rows.map((row) => row[2]));
  const caps = parts.filter(({ kind }) => kind);
  const text = [
    ...LAYOUTS[words.layout](days),
    ...(terms.once && caps.length > 0 ? ['※最大料金は1回限り'] : []),
    words.notice,
  ];
  return {
    lines: drawGrid(text.join(';'), words.tilt),
    plan: plan({ periods: parts.filter(({ kind }) => !kind), caps }),
  };
});

/** Every figure of the draft is printed on the sign, and a draft with no question can be saved. */
function expectNothingInvented(lines) {
  const { plan: draft, questions } = readSign(lines);
  const printed = lines.flatMap(({ text }) => text.replace(/,/g, '').match(/\d+/g) ?? []).map(Number);
  const figures = [
    ...(draft?.periods ?? []).flatMap(({ unitMinutes, unitYen }) => (unitYen > 0 ? [unitMinutes, unitYen].filter(Number) : [])),
    ...(draft?.caps ?? []).map(({ amountYen }) => amountYen),
  ];
  expect(printed).toEqual(expect.arrayContaining(figures));
  expect(questions.length > 0 || (v.is(feeRulesSchema, draft) && firstGap(draft.periods) === null)).toBe(true);
}

test('a plan written out as a sign comes back with the same fees', () => {
  fc.assert(
    fc.property(signs, (sign) => {
      expect(scoreDraft(sign, readSign(sign.lines))).toBe('right');
    }),
    RUNS,
  );
});

test('with a line dropped, no figure is invented', () => {
  fc.assert(
    fc.property(signs, fc.nat(), ({ lines }, at) =>
      expectNothingInvented(lines.filter((_, index) => index !== at % lines.length)),
    ),
    RUNS,
  );
});

test('with a digit garbled, no figure is invented', () => {
  fc.assert(
    fc.property(signs, fc.nat(), fc.nat(), fc.constantFrom('', '?', '8', 'ロ'), ({ lines }, line, digit, garble) => {
      const target = lines[line % lines.length];
      const digits = [...target.text.matchAll(/\d/g)];
      fc.pre(digits.length > 0);
      const { index } = digits[digit % digits.length];
      const text = target.text.slice(0, index) + garble + target.text.slice(index + 1);
      expectNothingInvented(lines.map((one) => (one === target ? { ...one, text } : one)));
    }),
    RUNS,
  );
});

test('any jumble of sign words gives a question or a plan that can be saved', () => {
  const word = fc.constantFrom(
    ...'30分 200円 0円 24時間 最大 平日 土 日祝 8:00~20:00 20:00~8:00 無料 以降 最初の なし を除く 1回限り 夜間 軽 ( ) ※ | ; ; ;'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 30 }), (words) => {
      const { plan: draft, questions } = readSign(drawGrid(words.join(' ').replace(/ ?([|;]) ?/g, '$1')));
      expect(questions.length > 0 || (v.is(feeRulesSchema, draft) && firstGap(draft.periods) === null)).toBe(true);
    }),
    { ...RUNS, numRuns: 1000 },
  );
});
