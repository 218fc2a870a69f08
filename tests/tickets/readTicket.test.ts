import { offerFrom } from '@/domain/tickets/offer';
import { readTicket } from '@/domain/tickets/readTicket';

import { drawGrid } from '../signs/cases';
import { readCases } from '../support/cases';
import { jst } from '../support/plans';

const NOW = jst('2027-01-06 15:00');

test.each([...readCases('tickets.jsonl'), ...readCases('blind-tickets.jsonl')])(
  '$id',
  ({ lines, now, expect: { enteredAt } }) => {
    expect(readTicket(lines, Date.parse(now)).enteredAt).toBe(enteredAt && Date.parse(enteredAt));
  },
);

test.each(readCases('tickets-more.jsonl'))('$lines', ({ lines, enteredAt }) => {
  expect(readTicket(drawGrid(lines), NOW).enteredAt).toBe(enteredAt && jst(enteredAt));
});

test('a time just ahead of now is put to the driver, not moved back a day', () => {
  expect(readTicket([{ text: '駐車券' }, { text: '入庫 15:03' }], NOW)).toEqual({
    enteredAt: null,
    nearFuture: jst('2027-01-06 15:03'),
    missing: 'date',
    lines: [1],
  });
});

test('absurd input gives no time', () => {
  expect(readTicket(Array(10_000).fill({ text: '入庫 14:20' }), NOW).enteredAt).toBeNull();
});

const toLines = (ticket) => ticket.split(';').map((text) => ({ text }));

test.each([
  ...['午2:20', '後2:20', '午役2:20', '牛後 2:20', '午10:20', 'M2:20', 'P 2:20', 'PN2:20', '2:20 P', '2:20 午'],
  ...[
    '?4:20',
    '〓4:20',
    'ノ4:20',
    '\ufffd\ufffd2:20',
    '午前14:20',
    '14:2',
    '114:20',
    '25:10',
    '午後 01/06 2:20',
    '2:20;PM',
    ':3:20',
  ],
])('a damaged time gives none: 入庫 %s', (time) => {
  expect(readTicket(toLines(`入庫 ${time}`), NOW)).toEqual({ enteredAt: null, lines: [] });
});

test.each([
  ...['270105', '2027 01 05', '05 JAN 2027', 'Jan 5', '0105', '05'].map((date) => `入庫 ${date} 13:20`),
  '入庫;0105 13:20',
  '入庫 13:20 05 JAN 2027',
  '270105;入庫 13:20',
])('a date that is printed and not understood is not taken for today: %s', (ticket) => {
  expect(readTicket(toLines(ticket), NOW).enteredAt).toBeNull();
});

test.each([
  ['入庫 : 9:20', '09:20'],
  ['入庫 :10:20', '10:20'],
  ['車室 12 入庫 9:20', '09:20'],
  ['入庫 9:20 車室 12;004821', '09:20'],
  ['入庫 2:20 午後', '14:20'],
  ['入庫 1/6(水)9:20', '09:20'],
  ['入庫時刻:9:20', '09:20'],
  ['入庫 9:20 A棟', '09:20'],
  ['入庫 9:20;営業 午前8時から午後10時', '09:20'],
  ['Entry at 9:20', '09:20'],
  ['*入庫* 9:20', '09:20'],
])('%s is whole', (ticket, time) => {
  expect(readTicket(toLines(ticket), NOW).enteredAt).toBe(jst(`2027-01-06 ${time}`));
});

describe('at 15:00 on 6 January', () => {
  const offer = (lines) => offerFrom(readTicket(lines, NOW), lines, NOW);

  test.each([
    ['入庫 2027/01/05 14:20', '2027-01-05 14:20', undefined],
    ['入庫 14:20', '2027-01-06 14:20', '駐車券に日付がありません。今日として入力しました。'],
    ['入庫 1/5 14:20', '2027-01-05 14:20', '駐車券に年がありません。今年として入力しました。'],
  ])('%s is filled in', (ticket, at, note) => {
    expect(offer(toLines(ticket))).toEqual({ kind: 'time', at: jst(at), note });
  });

  test.each([
    ['入庫 15:30', { '昨日の15:30': '2027-01-05 15:30' }],
    ['入庫 1/7 9:00', { '2026年1月7日（水）の9:00': '2026-01-07 09:00' }],
    ['入庫 15:03', { たったいま: '2027-01-06 15:00', '昨日の15:03': '2027-01-05 15:03' }],
    ['入庫 1/6 15:03', { たったいま: '2027-01-06 15:00' }],
    ['入庫 2027/01/06 15:03', { たったいま: '2027-01-06 15:00' }],
    ['入庫 2027/01/06 15:20', { たったいま: '2027-01-06 15:00' }],
    ['入庫 2028/01/06 14:20', { たったいま: '2027-01-06 15:00' }],
  ])('%s is asked about', (ticket, choices) => {
    expect(offer(toLines(ticket)).choices).toEqual(
      Object.entries(choices).map(([label, at]) => ({ label, at: jst(at) })),
    );
  });

  test('a time on a doubtful line is asked about', () => {
    expect(offer([{ text: '入庫 2027/01/06 14:20', doubtful: true }]).kind).toBe('question');
  });
});

test('a ticket of 10,000 characters is still read', () => {
  const lines = Array(20).fill({ text: '入庫1:10 '.repeat(70) });
  expect(readTicket(lines, NOW).enteredAt).toBe(jst('2027-01-06 01:10'));
});
