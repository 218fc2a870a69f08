import * as fc from 'fast-check';

import { BLANK_PLAN, DAY_NAMES, NAMED_DAY_TYPES } from '@/domain/fees/rules';

export const jst = (text) => Date.parse(`${text.replace(' ', 'T')}+09:00`);

export const period = (unitMinutes, unitYen, startMin = 0, endMin = 1440, dayType = 'all') => ({
  dayType,
  startMin,
  endMin,
  fromMinutes: 0,
  unitMinutes,
  unitYen,
});
export const rollingCap = (amountYen, more = {}) => ({
  kind: 'rolling',
  hours: 24,
  amountYen,
  dayType: 'all',
  fromMinutes: 0,
  repeats: true,
  ...more,
});
export const windowCap = (amountYen, windowStartMin, windowEndMin, more = {}) => ({
  kind: 'window',
  windowStartMin,
  windowEndMin,
  amountYen,
  dayType: 'all',
  fromMinutes: 0,
  repeats: true,
  ...more,
});
export const dayCap = (amountYen, more = {}) => ({
  kind: 'calendarDay',
  amountYen,
  dayType: 'all',
  fromMinutes: 0,
  repeats: true,
  ...more,
});
/** `tiers` are `[untilMinutes, yen]` pairs. */
export const opening = (freeMinutes, tiers = [], more = {}) => ({
  dayType: 'all',
  freeMinutes,
  freeKind: 'deduct',
  tiers: tiers.map(([untilMinutes, yen]) => ({ untilMinutes, yen })),
  ...more,
});
export const plan = (more) => ({ ...BLANK_PLAN, name: 'テスト駐車場', autoNamed: false, ...more });

const timeOfDay = fc.oneof(
  fc.integer({ min: 0, max: 23 }).map((hour) => hour * 60),
  fc.integer({ min: 0, max: 1439 }),
);
const unitMinutes = fc.constantFrom(1, 7, 12, 15, 20, 30, 60, 90, 720, 1440);
const yen = fc.constantFrom(0, 100, 110, 200, 330, 500);

const unitOrFlat = fc.oneof({ arbitrary: unitMinutes, weight: 5 }, fc.constant('window'));
const someDays = fc.subarray([...DAY_NAMES], { minLength: 1, maxLength: 5 });
const specificDays = fc.oneof(fc.constantFrom(...NAMED_DAY_TYPES.slice(1)), someDays);

/** Periods that cover the day once for `dayType`. */
const wholeDay = (dayType) =>
  fc.oneof(
    {
      weight: 8,
      arbitrary: fc
        .uniqueArray(fc.tuple(timeOfDay, unitOrFlat, yen), { minLength: 1, maxLength: 3, selector: ([start]) => start })
        .map((rows) => rows.sort((a, b) => a[0] - b[0]))
        .map((rows) =>
          rows.map(([start, minutes, price], i) =>
            period(minutes, price, start, rows[(i + 1) % rows.length][0] || 1440, dayType),
          ),
        ),
    },
    fc.constantFrom(300, 1000).map((price) => [period('stay', price, 0, 1440, dayType)]),
  );

const firstRates = fc.oneof(
  wholeDay('all'),
  fc.tuple(wholeDay('weekday'), wholeDay('weekendHoliday')).map((days) => days.flat()),
  fc.tuple(wholeDay('monToSat'), wholeDay('sundayHoliday')).map((days) => days.flat()),
  fc.tuple(wholeDay('all'), specificDays.chain(wholeDay)).map(([all, specific]) => [...all, specific[0]]),
);

const laterRates = fc
  .uniqueArray(
    fc.tuple(fc.constantFrom(50, 180, 1440, 2000), fc.oneof(fc.constant('all'), specificDays).chain(wholeDay)),
    { maxLength: 2, selector: ([fromMinutes]) => fromMinutes },
  )
  .map((rows) => rows.map(([fromMinutes, [first]]) => ({ ...first, fromMinutes })));

const openingOn = (dayType) =>
  fc
    .tuple(
      fc.constantFrom(0, 0, 15, 30, 95, 1440),
      fc.constantFrom('deduct', 'grace'),
      fc.array(fc.tuple(unitMinutes, yen), { maxLength: 3 }),
    )
    .filter(([freeMinutes, , rises]) => freeMinutes > 0 || rises.length > 0)
    .map(([freeMinutes, freeKind, rises]) => {
      let [until, total] = [freeKind === 'deduct' ? freeMinutes : 0, 0];
      const tiers = rises.map(([minutes, more]) => [(until += minutes), (total += more)]);
      return opening(freeMinutes, tiers, { dayType, freeKind: freeMinutes > 0 ? freeKind : 'deduct' });
    });

const cap = (repeats) =>
  fc
    .tuple(
      fc.oneof(
        fc.record({ kind: fc.constant('rolling'), hours: fc.constantFrom(1, 3, 5, 12, 24, 24, 24, 48, 168) }),
        fc.constant({ kind: 'calendarDay' }),
        fc.record({
          kind: fc.constant('window'),
          windowStartMin: timeOfDay,
          windowEndMin: timeOfDay.map((m) => m || 1440),
        }),
      ),
      fc.record({
        amountYen: fc.constantFrom(0, 300, 550, 1200, 2500),
        dayType: fc.oneof(fc.constant('all'), specificDays),
        fromMinutes: fc.constantFrom(0, 0, 0, 0, 1, 1440, 2880),
        repeats,
      }),
    )
    .map(([span, terms]) => ({ ...span, ...terms }));

const rulesWith = (repeats) =>
  fc
    .record({
      openings: fc
        .tuple(
          fc.option(openingOn('all'), { freq: 2 }),
          fc.oneof(fc.constant(null), fc.constant(null), specificDays.chain(openingOn)),
        )
        .map((rows) => rows.filter(Boolean)),
      periods: fc.tuple(firstRates, fc.oneof(fc.constant([]), laterRates)).map((rows) => rows.flat()),
      caps: fc.array(cap(repeats), { maxLength: 4 }),
      limitMinutes: fc.constantFrom(null, null, 60, 2880),
      rounding: fc.constantFrom('up', 'up', 'down'),
      hasUnsupported: fc.constant(false),
    })
    .map((rules) => ({ ...rules }));

/** Any valid rules with no gap, and no cap unsettled. */
export const anyRules = rulesWith(fc.constantFrom(true, true, false));

/** The same, where caps may not say whether they repeat. */
export const anyUnsettledRules = rulesWith(fc.constantFrom('unknown', 'unknown', true, false));

export const anyDiscount = fc.record({ minutes: fc.constantFrom(0, 0, 30, 125), yen: fc.constantFrom(0, 0, 100, 650) });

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
