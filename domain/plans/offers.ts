/** What the form can fill in for the driver, from what is already there. */
import { dequal } from 'dequal/lite';

import { findGaps, lastsAllDay, type PeriodHours } from '@/domain/fees/periods';
import type { Cap, CapSpan } from '@/domain/fees/rules';

import { LIMIT_KEY, type PlanForm } from './form';
import {
  capRow,
  LENGTH_UNITS,
  limitRow,
  type NewRow,
  openingRow,
  type OpeningText,
  type RateKind,
  rateRow,
  withTierAdded,
} from './rows';
import { daysLeftBy, hasReadableHours, holidaysAreApart, isWholeCap, type KeyedTerm, termsOfPart } from './terms';

/** The hours that no rate covers. While some rate's hours are unfinished, none can be told. */
export function gapsOf(terms: readonly KeyedTerm[]): PeriodHours[] {
  const periods = termsOfPart(terms, 'rate').map(({ value }) => value);
  return periods.every(hasReadableHours) ? findGaps(periods, holidaysAreApart(terms)) : [];
}

type Window = Extract<CapSpan, { kind: 'window' }>;

const distinct = <Value>(values: Value[]): Value[] =>
  values.filter((value, index) => values.findIndex((other) => dequal(value, other)) === index);

/** The hours of the rates that charge by time, which a cap most often shares. */
export const windowsOf = (terms: readonly KeyedTerm[]): Window[] =>
  distinct(
    termsOfPart(terms, 'rate')
      .map(({ value }) => value)
      .filter((period) => hasReadableHours(period) && !lastsAllDay(period))
      .filter(({ unitYen, unitMinutes }) => unitYen !== 0 && typeof unitMinutes === 'number')
      .map(({ startMin, endMin }) => ({ kind: 'window', windowStartMin: startMin, windowEndMin: endMin })),
  );

/** A cap with everything but its amount. */
export type CapOffer = CapSpan & Pick<Cap, 'dayType' | 'fromMinutes' | 'repeats'>;

const blocksOf = ({ amountYen, dayType, repeats, ...place }: Cap): CapSpan & { fromMinutes: number } => place;

const MOST_CAP_OFFERS = 3;

/** The caps that a sign with this one tends to have too: the same on the other days, and one for each rate's hours. */
export function capsToOffer(cap: Cap, terms: readonly KeyedTerm[]): CapOffer[] {
  if (Object.values(blocksOf(cap)).some(Number.isNaN)) return [];
  const caps = termsOfPart(terms, 'cap').map(({ value }) => value);
  const places = distinct([blocksOf(cap), ...windowsOf(terms).map((window) => ({ ...window, fromMinutes: 0 }))]);
  return places
    .flatMap((place) => {
      const taken = caps.filter((other) => dequal(blocksOf(other), place));
      const dayType = daysLeftBy(taken, terms);
      return dayType ? [{ ...place, dayType, repeats: cap.repeats }] : [];
    })
    .slice(0, MOST_CAP_OFFERS);
}

/** A row to open. With the key of one that is there, it takes that row's place. */
export interface Addition {
  row: NewRow;
  key?: string;
}

type Adder = (form: PlanForm, terms: readonly KeyedTerm[]) => Addition;

/** A rate for the first hours that have none. */
const addRate =
  (charge: RateKind): Adder =>
  (_form, terms) => {
    const [gap] = gapsOf(terms);
    return { row: { ...rateRow(gap), charge } };
  };

/** Free time and tiers share one row for the same days, so every day's is opened again. Beside rows for some days, a new one asks for its own. */
const addToOpening =
  (change: (row: OpeningText) => OpeningText): Adder =>
  ({ rows }, terms) => {
    const general = rows.find((row) => row.part === 'opening' && !row.removed && row.dayType === 'all');
    if (general?.part === 'opening') return { row: change(general), key: general.key };
    return { row: change(openingRow({ dayType: termsOfPart(terms, 'opening').length === 0 ? 'all' : [] })) };
  };

/** A row for some days replaces every day's whole, so it begins as a copy. Its days are those left, or yet to be chosen. */
export const openingForOtherDays = (row: OpeningText, terms: readonly KeyedTerm[]): OpeningText => ({
  ...row,
  dayType:
    daysLeftBy(
      termsOfPart(terms, 'opening').map(({ value }) => value),
      terms,
    ) ?? [],
});

export type AdderName =
  'rate' | 'cap' | 'freeTime' | 'tiers' | 'perStay' | 'perDay' | 'perNight' | 'laterRate' | 'laterCap' | 'limit';

const DAY_CAP = { kind: 'rolling', hours: 24 } as const;

/** Everything that can be added to a tariff. */
export const ADDERS: Record<AdderName, Adder> = {
  rate: addRate('metered'),
  cap: () => ({ row: capRow(DAY_CAP) }),
  freeTime: addToOpening((row) => row),
  tiers: addToOpening(withTierAdded),
  perStay: addRate('stay'),
  perDay: addRate('daily'),
  perNight: addRate('window'),
  laterRate: () => ({ row: { ...rateRow(), fromMinutes: { text: '', unit: LENGTH_UNITS.long[0] } } }),
  laterCap(_form, terms) {
    // A cap that takes over from another has its span, and says by that that the cap comes round again.
    const earlier = termsOfPart(terms, 'cap').find(({ value }) => isWholeCap(value))?.value;
    const row = capRow({ ...(earlier ? blocksOf(earlier) : DAY_CAP), repeats: true });
    return { row: { ...row, fromMinutes: { text: '', unit: LENGTH_UNITS.laterCap[0] } } };
  },
  limit: ({ rows }) => ({ row: rows.find(({ key }) => key === LIMIT_KEY) ?? limitRow(), key: LIMIT_KEY }),
};
