/** Random tariffs, each drawn in a random wording and layout, with the plan that it stands for. */
import * as fc from 'fast-check';

import { dayCap, opening, period, plan, rollingCap, windowCap } from '../../support/plans';
import { drawGrid } from '../cases';

const half = (hour) => (hour < 12 ? `午前${hour}時` : `午後${hour - 12}時`);
const twoDigits = (hour) => String(hour).padStart(2, '0');

const wording = fc.record({
  hours: fc.constantFrom(
    (from, to) => `${from}:00～${to}:00`,
    (from, to) => `${twoDigits(from)}:00-${twoDigits(to)}:00`,
    (from, to) => `${from}時から${to < from ? '翌' : ''}${to}時まで`,
    (from, to) => `${from}時〜${to}時`,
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
    [
      ['平日', 'weekday'],
      ['土日祝', 'weekendHoliday'],
    ],
    [
      ['月～金', 'weekday'],
      ['土・日・祝', 'weekendHoliday'],
    ],
    [
      ['月～土', 'monToSat'],
      ['日祝', 'sundayHoliday'],
    ],
  ),
  once: fc.constantFrom('※最大料金は1回限り', '最大料金の繰り返し適用はありません'),
  repeats: fc.constantFrom('', '※最大料金は繰り返し適用されます'),
  notice: fc.constantFrom('千円札のみ使用できます', '駐車券紛失時は7,000円', 'TEL 0120-12-3456', '高さ2.1m以下', ''),
  title: fc.constantFrom('', '', 'ご利用料金', 'みどり町パーキング'),
});

const unit = fc.tuple(fc.constantFrom(15, 20, 30, 60), fc.constantFrom(100, 110, 200, 300));
const prices = fc.record({
  day: unit,
  night: unit,
  cap: fc.integer({ min: 7, max: 20 }).map((hundreds) => hundreds * 100),
  nightCap: fc.constantFrom(330, 400, 440, 500, 550, 600),
});
const tariff = fc.record({
  opens: fc.integer({ min: 6, max: 10 }),
  closes: fc.integer({ min: 17, max: 22 }),
  hasBands: fc.boolean(),
  ratesByDay: fc.boolean(),
  capsByDay: fc.boolean(),
  cap: fc.constantFrom(null, 12, 24, 'date'),
  hasNightCap: fc.boolean(),
  once: fc.boolean(),
  start: fc.constantFrom(null, null, null, 'free', 'grace', 'tiers'),
  byDay: fc.tuple(prices, prices),
});

/** The prices of a tariff, each as its days, its hours, its words and its row of the plan. */
function entriesOf(terms, words) {
  const { opens, closes, once } = terms;
  const onDays = (byDay, entries) =>
    (byDay ? words.days : [['', 'all']]).flatMap(([days, dayType], at) =>
      entries(terms.byDay[at], dayType).map((entry) => ({ days, hours: '', what: '', ...entry })),
    );
  const rates = onDays(terms.ratesByDay, ({ day, night }, dayType) =>
    (terms.hasBands
      ? [
          [day, opens, closes],
          [night, closes, opens],
        ]
      : [[day, 0, 24]]
    ).map(([[minutes, yen], from, to]) => ({
      hours: terms.hasBands ? words.hours(from, to) : '',
      price: words.rate(minutes, words.yen(yen)),
      row: period(minutes, yen, from * 60, to * 60, dayType),
    })),
  );
  const caps = onDays(terms.capsByDay, ({ cap, nightCap }, dayType) => {
    const more = { dayType, repeats: !once };
    const long = terms.cap && {
      what: `${terms.cap === 'date' ? '当日' : `入庫後${terms.cap}時間`}${words.cap}`,
      price: words.yen(cap),
      row: terms.cap === 'date' ? dayCap(cap, more) : rollingCap(cap, { hours: terms.cap, ...more }),
    };
    const night = terms.hasNightCap && {
      what: `夜間${words.cap}`,
      hours: words.hours(closes, opens),
      price: words.yen(nightCap),
      row: windowCap(nightCap, closes * 60, opens * 60, more),
    };
    return [long, night].filter(Boolean);
  });
  return { rates, caps };
}

const STARTS = {
  free: [['最初の30分無料'], opening(30)],
  grace: [['20分以内の出庫は無料'], opening(20, [], { freeKind: 'grace' })],
  tiers: [
    ['1時間まで 200円', '2時間まで 350円'],
    opening(0, [
      [60, 200],
      [120, 350],
    ]),
  ],
};

const words = (...parts) => parts.filter(Boolean).join(' ');
const labelOf = ({ what, hours }) => words(what, hours);
const scopeOf = ({ days, hours }) => words(days, hours);
const byDays = (entries) =>
  [...new Set(entries.map(({ days }) => days))].map((days) => [days, entries.filter((entry) => entry.days === days)]);

/** Each gives the rows of a list of entries. `|` parts cells, and `^` merges a cell with the one above. */
const LAYOUTS = {
  inline: (entries) => entries.map((entry) => words(entry.days, labelOf(entry), entry.price)),
  beside: (entries) =>
    entries.map((entry) => [words(entry.days, labelOf(entry)), entry.price].filter(Boolean).join('|')),
  above: (entries) => entries.flatMap((entry) => [scopeOf(entry), words(entry.what, entry.price)]),
  below: (entries) => entries.flatMap((entry) => [words(entry.what, entry.price), scopeOf(entry)]),
  belowInBrackets: (entries) =>
    entries.flatMap((entry) => [words(entry.what, entry.price), scopeOf(entry) && `(${scopeOf(entry)})`]),
  inBrackets: (entries) =>
    entries.map((entry) => words(entry.what, entry.price) + (scopeOf(entry) && `（${scopeOf(entry)}）`)),
  bands: (entries) =>
    byDays(entries).flatMap(([days, some]) => [
      `【${days || '全日'}】`,
      ...some.map((entry) => words(labelOf(entry), entry.price)),
    ]),
  prose: (entries) => [entries.map((entry) => words(entry.days, labelOf(entry), entry.price)).join('、')],
  columns: (entries) => {
    const groups = byDays(entries);
    if (groups.length < 2) return LAYOUTS.inline(entries);
    const cells = (at) => groups.map(([, some]) => some[at].price);
    return [
      `|${groups.map(([days]) => days).join('|')}`,
      ...groups[0][1].map((entry, at) => [labelOf(entry) || '終日', ...cells(at)].join('|')),
    ];
  },
  merged: (entries) =>
    byDays(entries).flatMap(([days, some]) =>
      some.map((entry, at) => `${at ? '^' : days || '全日'}|${labelOf(entry) || '終日'}|${entry.price}`),
    ),
};

function drawSign([terms, style, layout, hasBoxes, tilt]) {
  const { rates, caps } = entriesOf(terms, style);
  const [start, startsWith] = STARTS[terms.ratesByDay || terms.hasBands ? null : terms.start] ?? [[], null];
  const later =
    terms.start === 'tiers' && startsWith ? rates.map((rate) => ({ ...rate, price: `以降 ${rate.price}` })) : rates;
  const sections = terms.ratesByDay === terms.capsByDay ? [[...later, ...caps]] : [later, caps];
  const rows = [
    style.title,
    ...start,
    ...sections.flatMap((entries) => (entries.length > 0 ? LAYOUTS[layout](entries) : [])),
    caps.length > 0 && (terms.once ? style.once : style.repeats),
    style.notice,
  ].filter(Boolean);
  const text = rows.join(';');
  const isBoxed = hasBoxes || text.includes('|');
  return {
    layout,
    text,
    lines: isBoxed ? drawGrid(text, tilt) : rows.map((row) => ({ text: row })),
    plan: plan({
      openings: startsWith ? [startsWith] : [],
      periods: rates.map(({ row }) => row),
      caps: caps.map(({ row }) => row),
    }),
  };
}

export const anySign = fc
  .tuple(tariff, wording, fc.constantFrom(...Object.keys(LAYOUTS)), fc.boolean(), fc.constantFrom(0, 0, 0, 0.04, -0.05))
  .map(drawSign);
