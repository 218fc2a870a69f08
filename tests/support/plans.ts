import * as fc from 'fast-check';

import { BLANK_RULES, DAY_TYPES } from '@/domain/fees/rules';

export const jst = (text) => Date.parse(`${text.replace(' ', 'T')}+09:00`);

export const period = (unitMinutes, unitYen, startMin = 0, endMin = 1440, dayType = 'all') => ({
  dayType,
  startMin,
  endMin,
  unitMinutes,
  unitYen,
});
export const rollingCap = (amountYen, more = {}) => ({
  kind: 'rolling',
  hours: 24,
  amountYen,
  dayType: 'all',
  repeats: true,
  ...more,
});
export const windowCap = (amountYen, windowStartMin, windowEndMin, more = {}) => ({
  kind: 'window',
  windowStartMin,
  windowEndMin,
  amountYen,
  dayType: 'all',
  repeats: true,
  ...more,
});
export const plan = (more) => ({ ...BLANK_RULES, name: 'テスト駐車場', unsupportedNote: '', ...more });

const timeOfDay = fc.oneof(
  fc.integer({ min: 0, max: 23 }).map((hour) => hour * 60),
  fc.integer({ min: 0, max: 1439 }),
);
const unitMinutes = fc.constantFrom(1, 7, 12, 15, 20, 30, 60, 90, 720, 1440);
const yen = fc.constantFrom(0, 100, 110, 200, 330, 500);

/** Periods that cover the day once for `dayType`. */
const wholeDay = (dayType) =>
  fc
    .uniqueArray(fc.tuple(timeOfDay, unitMinutes, yen), { minLength: 1, maxLength: 3, selector: ([start]) => start })
    .map((rows) => rows.sort((a, b) => a[0] - b[0]))
    .map((rows) =>
      rows.map(([start, minutes, price], i) =>
        period(minutes, price, start, rows[(i + 1) % rows.length][0] || 1440, dayType),
      ),
    );

const periods = fc.oneof(
  wholeDay('all'),
  fc.tuple(wholeDay('weekday'), wholeDay('weekendHoliday')).map((days) => days.flat()),
  fc.tuple(wholeDay('monToSat'), wholeDay('sundayHoliday')).map((days) => days.flat()),
  fc
    .tuple(wholeDay('all'), fc.constantFrom(...DAY_TYPES.slice(1)).chain(wholeDay))
    .map(([all, specific]) => [...all, specific[0]]),
);

const cap = fc
  .tuple(
    fc.oneof(
      fc.record({ kind: fc.constant('rolling'), hours: fc.constantFrom(1, 3, 5, 12, 24, 48, 168) }),
      fc.constant({ kind: 'calendarDay' }),
      fc.record({
        kind: fc.constant('window'),
        windowStartMin: timeOfDay,
        windowEndMin: timeOfDay.map((m) => m || 1440),
      }),
    ),
    fc.record({
      amountYen: fc.constantFrom(0, 300, 550, 1200, 2500),
      dayType: fc.constantFrom('all', ...DAY_TYPES),
      repeats: fc.constantFrom(true, true, false),
    }),
  )
  .map(([span, terms]) => ({ ...span, ...terms }));

/** Any valid rules with no gap. */
export const anyRules = fc.record({
  freeMinutes: fc.constantFrom(0, 0, 15, 30, 95, 1440),
  freeKind: fc.constantFrom('deduct', 'grace'),
  firstBlock: fc.option(fc.record({ minutes: unitMinutes, yen }), { freq: 2 }),
  rounding: fc.constantFrom('up', 'up', 'down'),
  hasUnsupported: fc.constant(false),
  periods,
  caps: fc.array(cap, { maxLength: 4 }),
});

/** Starts around Golden Week 2027, on and off the minute. */
export const anyStart = fc
  .tuple(fc.integer({ min: 0, max: 14 * 48 }), fc.constantFrom(0, 0, 1, 59_999, 7 * 60_000 + 31_000))
  .map(([halfHours, ms]) => jst('2027-04-24 00:00') + halfHours * 1_800_000 + ms);

/** Stays of up to four days, often exactly on a unit's edge. */
export const anyElapsed = fc
  .tuple(
    fc.oneof(
      fc.integer({ min: 0, max: 240 }),
      fc.integer({ min: 0, max: 384 }).map((quarters) => quarters * 15),
    ),
    fc.constantFrom(0, 0, 1, -1, 30_000),
  )
  .map(([minutes, ms]) => Math.max(0, minutes * 60_000 + ms));
