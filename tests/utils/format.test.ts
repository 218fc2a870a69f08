import { formatDayClock, formatDuration, formatMoment, formatStopwatch } from '@/utils/format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { jst } from '../support/plans';

test.each([
  [DAY_MS - 1, '23:59:59'],
  [DAY_MS, '1日0時間'],
  [118 * HOUR_MS + 14_000, '4日22時間'],
])('the stopwatch at %d ms reads %s', (ms, text) => expect(formatStopwatch(ms)).toBe(text));

test.each([
  [90 * MINUTE_MS, '1時間30分'],
  [2 * DAY_MS, '2日間'],
  [118 * HOUR_MS + 5 * MINUTE_MS, '4日22時間5分'],
])('a length of %d ms reads %s', (ms, text) => expect(formatDuration(ms)).toBe(text));

test('a date shows its year only when that is not this year, in Japan', () => {
  const now = jst('2027-01-01 00:10');
  expect(formatDayClock(jst('2027-12-31 23:50'), now)).toBe('12/31 23:50');
  expect(formatDayClock(jst('2026-12-31 23:50'), now)).toBe('2026/12/31 23:50');
  expect(formatMoment(jst('2026-12-31 23:50'), now)).toBe('昨日 23:50');
  expect(formatMoment(jst('2028-01-01 09:00'), now)).toBe('2028/1/1 9:00');
});
