import { describeRules } from '@/domain/fees/describe';
import { readSign } from '@/domain/signs/readSign';

import { readCases } from '../support/cases';
import { opening, period, plan, rollingCap } from '../support/plans';
import { drawGrid, expandCase, toLines } from './cases';
import { scoreDraft } from './score';

test.each([
  ...['signs', 'signs-hard', 'blind-signs', 'unseen-signs'].flatMap((set) => readCases(`${set}.jsonl`)),
  ...['signs-tuning', 'signs-held-out'].flatMap((set) => readCases(`${set}.jsonl`)).map((one) => expandCase(one)),
])('$id', (sign) => {
  expect(scoreDraft(sign.expect, readSign(sign.lines))).toBe('right');
});

test.each([0.05, -0.05])('at a slope of %p no sign is silently wrong', (tilt) => {
  const signs = readCases('signs-tuning.jsonl').map((one) => expandCase(one, tilt));
  expect(signs.filter((sign) => scoreDraft(sign.expect, readSign(sign.lines)) === 'wrong').map(({ id }) => id)).toEqual(
    [],
  );
});

test.each([
  ['30分 200円;1日最大 1,000円', '当日24時まで', '当日24時まで 最大¥1,000'],
  ['8:00～22:00 30分 200円', '無料', '22:00〜8:00 無料'],
  ['8-20時 30分200円;20-8時 60分100円;夜間最大 400円', '20:00〜8:00', '20:00〜8:00 最大¥400'],
  ['普通車 30分 200円;ハイルーフ車 30分 300円', 'ハイルーフ車', '終日 30分 ¥300'],
  ['30分以内無料;60分 300円', '入庫した時から', '30分以内の出庫は無料'],
  ['30分 208円', '合っている', '終日 30分 ¥208'],
])('%s is settled by one tap on %s', (sign, label, rule) => {
  const { questions } = readSign(toLines(sign));
  expect(questions).toHaveLength(1);
  const choice = questions[0].choices.find((one) => one.label === label);
  const settled = readSign(toLines(sign), { [questions[0].id]: choice.id });
  expect(settled.questions).toEqual([]);
  expect(describeRules(settled.plan).join()).toContain(rule);
});

test('a draft names the car park, points at its words and lists the rest', () => {
  const draft = readSign(toLines('さくら町第2パーキング;30分 200円;24時間最大 900円;前向き駐車にご協力ください'));
  expect(draft.plan.name).toBe('さくら町第2パーキング');
  expect(draft.sources).toMatchObject({ name: [0], periods: [{ lines: [1] }], caps: [{ lines: [2] }] });
  expect(draft.plan.caps).toMatchObject([{ repeats: 'unknown' }]);
  expect(draft.unusedLines).toEqual([3]);
});

/** Answers each question in turn by the label of its choice. */
function settle(sign, ...labels) {
  const answers = {};
  for (const label of labels) {
    const [{ id, choices }] = readSign(toLines(sign), answers).questions;
    answers[id] = choices.find((choice) => choice.label.includes(label)).id;
  }
  const draft = readSign(toLines(sign), answers);
  expect(draft.questions).toEqual([]);
  return draft;
}

test('vehicle and season are one question, and the answer goes in the name', () => {
  const sign = '空港パーキング;|通常期|多客期;普通車|60分 100円|60分 200円;大型車|60分 300円|60分 600円';
  expect(readSign(toLines(sign)).questions).toMatchObject([{ text: 'どれにあてはまりますか？' }]);
  expect(settle(sign, '多客期・大型車').plan).toMatchObject({
    name: '空港パーキング（多客期・大型車）',
    autoNamed: false,
    periods: [period(60, 600)],
  });
});

test('free time for certain hours only turns on when the car came', () => {
  const sign = '8:00~18:00 最初の60分無料 以降30分 100円;18:00~8:00 60分 100円';
  expect(settle(sign, '8:00〜18:00').plan).toMatchObject({
    openings: [opening(60)],
    name: expect.stringContaining('8:00〜18:00に入庫'),
  });
  expect(settle(sign, '18:00〜8:00').plan.openings).toEqual([]);
});

test('a cap whose price is damaged leaves its row to complete', () => {
  expect(readSign(toLines('20分 100円;12時間最大 ,500円')).questions).toMatchObject([
    { lines: [1], blank: { cap: { kind: 'rolling', hours: 12 } } },
  ]);
});

test('days that are listed with a special day keep their price whatever is answered', () => {
  const sign = '30分 200円;24時間最大 1,000円;金曜日と祝前日は1,500円';
  expect(settle(sign, 'どれでもない').plan.caps).toMatchObject([
    { amountYen: 1000 },
    { amountYen: 1500, dayType: ['fri'] },
  ]);
  expect(settle(sign, '祝前日').plan.caps).toMatchObject([{ amountYen: 1500, dayType: 'all' }]);
});

test.each([
  ['8:00〜19:59', '20:00〜7:59'],
  ['8:01〜20:00', '20:01〜8:00'],
  ['8時〜19時59分', '20時〜7時59分'],
  ['8時1分〜20時', '20時1分〜8時'],
])('%s and %s meet on the hour', (day, night) => {
  expect(readSign(toLines(`${day} 30分 200円;${night} 60分 100円;${night} 最大 400円`))).toMatchObject({
    questions: [],
    plan: {
      periods: [period(30, 200, 480, 1200), period(60, 100, 1200, 480)],
      caps: [{ windowStartMin: 1200, windowEndMin: 480 }],
    },
  });
});

test('a case whose price the sign does not give has no amount, in the words of the sign', () => {
  const sign = '30分 200円;※イベント開催日は特別料金となります';
  expect(settle(sign, 'どれでもない').plan.hasUnsupported).toBe(false);
  expect(settle(sign, 'イベント').plan).toMatchObject({
    hasUnsupported: true,
    unsupportedNote: '※イベント開催日は特別料金となります',
  });
});

test.each([
  ['30分 200円;2,000円以上お買上げで60分無料;5,000円以上お買上げで120分無料', '5,000円', { minutes: 120, yen: 0 }],
  ['30分 200円;2,000円以上お買上げで60分無料', '使わない', { minutes: 0, yen: 0 }],
  ['30分 300円;店内で1,000円以上ご利用の方は600円引き', '600円', { minutes: 0, yen: 600 }],
  ['最初の30分無料;30分 200円;図書館ご利用の方は2時間無料', '図書館', { minutes: 90, yen: 0 }],
  ['最初の30分無料;30分 200円;お買上げでさらに2時間無料', 'さらに', { minutes: 120, yen: 0 }],
])('in %s, the answer %s sets the discount and leaves the plan alone', (sign, label, discount) => {
  const draft = settle(sign, label);
  expect(draft.discount).toEqual(discount);
  expect(draft.plan).toEqual(readSign(toLines(sign)).plan);
});

test('readings that fit equally are asked about only if they differ in fee', () => {
  const sign = (weekend) => `30分 200円;24時間最大 900円;平日限定;24時間最大 ${weekend}円`;
  expect(readSign(toLines(sign(900))).questions).toEqual([]);
  expect(readSign(toLines(sign(600))).questions).toMatchObject([
    { text: '「平日限定」は、どちらの料金のことですか？' },
  ]);
});

test('a gap between the boxes settles whose label is whose', () => {
  const at = (text, y) => ({ text, box: { x: 0.2, y, width: 0.6, height: 0.08 } });
  const capOf = (y) => {
    const draft = readSign([
      at('30分 200円', 0),
      at('24時間最大 900円', 0.2),
      at('平日限定', y),
      at('12時間最大 600円', 0.5),
    ]);
    expect(draft.questions).toEqual([]);
    return draft.plan.caps.find(({ dayType }) => dayType === 'weekday').hours;
  };
  expect([capOf(0.29), capOf(0.41)]).toEqual([24, 12]);
});

test("a row's id stays with its price whatever is answered", () => {
  const sign = '30分 200円;夜間 22:00~8:00 500円';
  const [asCap, asFlat] = [settle(sign, '最大料金'), settle(sign, '一律')];
  expect(asFlat.sources.periods.map(({ id }) => id)).toEqual(
    [...asCap.sources.periods, ...asCap.sources.caps].map(({ id }) => id),
  );
});

test('what is taken for granted is said', () => {
  const { remarks } = readSign(toLines('平日 30分 200円;休日 30分 300円;営業時間 8:00~22:00'));
  expect(remarks.map(({ lines }) => lines)).toEqual([[1], [2]]);
});

test('a doubtful price is confirmed, and a doubtful notice is not', () => {
  const lines = toLines('30分 200円;前向き駐車にご協力ください').map((line) => ({ ...line, doubtful: true }));
  const { questions } = readSign(lines);
  expect(questions).toMatchObject([{ lines: [0], choices: [{ id: 'yes' }] }]);
  expect(readSign(lines, { [questions[0].id]: 'yes' }).questions).toEqual([]);
});

test('cells that the reader joined are parted again', () => {
  const sign = '平日 土日祝;8:00～20:00 30分 300円 30分 400円;20:00～8:00 60分 100円 60分 100円';
  for (const lines of [toLines(sign), drawGrid(sign)]) {
    const { plan: draft, questions } = readSign(lines);
    expect(questions).toEqual([]);
    expect(draft.periods).toContainEqual(period(30, 400, 480, 1200, 'weekendHoliday'));
  }
});

test.each([
  ['10,000 lines', Array(10_000).fill({ text: '30分 200円' })],
  ['an enormous line', [{ text: '1'.repeat(1_000_000) }]],
])('%s: no plan, and the limit is stated', (_, lines) => {
  expect(readSign(lines)).toMatchObject({ plan: null, questions: [{ text: expect.stringContaining('500行') }] });
});

describe('the score', () => {
  const base = { periods: [period(30, 200)], caps: [rollingCap(1000)] };
  const score = (change) =>
    scoreDraft(
      { plan: plan({ ...base, openings: [opening(30)] }) },
      { plan: plan({ ...base, openings: [opening(30)], ...change }), questions: [] },
    );

  test.each([
    { openings: [] },
    { openings: [opening(30, [], { freeKind: 'grace' })] },
    { openings: [opening(30, [[90, 200]])] },
    { caps: [rollingCap(1000, { repeats: false })] },
    { caps: [rollingCap(1000, { dayType: 'monToSat' })] },
    { caps: [rollingCap(1000, { kind: 'calendarDay' })] },
  ])('tells apart %j', (change) => expect(score(change)).toBe('wrong'));

  test('goes by fees, not fields', () => {
    expect(score({ periods: [period(30, 200, 480, 1200), period(30, 200, 1200, 480)] })).toBe('right');
  });
});

test('a doubtful line of English is asked about, since it may be a misread condition', () => {
  const lines = [...toLines('30分 200円;24時間最大 1,000円'), { text: 'WeGkdays only', doubtful: true }];
  expect(readSign(lines).questions[0]).toMatchObject({ id: 'doubtful-2', lines: [2] });
});
