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
    lines: [1],
  });
});

test('absurd input gives no time', () => {
  expect(readTicket(Array(10_000).fill({ text: '入庫 14:20' }), NOW).enteredAt).toBeNull();
});
