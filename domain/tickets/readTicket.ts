import type { LineRefs } from '@/domain/signs/draft';
import { exceedsLimits, layOut } from '@/domain/text/layout';
import type { TextLine } from '@/domain/text/lines';
import { normaliseRow } from '@/domain/text/normalise';
import { linesOf } from '@/domain/text/passage';
import { DAY_MS, fromJstFields, jstFields, MINUTE_MS } from '@/utils/jst';

import { type DateStamp, isDate, isTime, type Moment, type Time, toMoments } from './moments';
import { findStamps, type Stamp } from './stamps';

export interface TicketReading {
  enteredAt: number | null;
  /** The words that the time came from. */
  lines: LineRefs;
  /** What the ticket does not print, and was taken as the latest that fits. */
  missing?: 'date' | 'year';
  /** A time just ahead of now: a fast gate clock or, with no date, a stay of almost a day. */
  nearFuture?: number;
}

/** What holds for every time on the ticket. */
interface Whole {
  damagedRows: Set<number>;
  /** Rows with a 午前 or 午後 that belongs to no time. */
  strayHalves: Set<number>;
  /** A date with no label of its own, if there is just one. */
  date?: DateStamp;
  /** A dated payment or exit, which bounds an undated entry better than the clock does. */
  paidAt: number | null;
}

const NEAR_FUTURE_MS = 15 * MINUTE_MS;
/** A short year is taken in the era that brings it this close to now. */
const NEAR_YEARS = 2;
/** Far enough to reach a 29 February. */
const YEARS_BACK = [0, 1, 2, 3, 4];
const NOTHING: TicketReading = { enteredAt: null, lines: [] };

/** The moments that may be the entry: those labelled so, or else the only kind of time on a ticket that shows no payment. */
function entryMoments(moments: readonly Moment[], stamps: readonly Stamp[], isReceipt: boolean): Moment[] {
  if (stamps.some(({ kind }) => kind === 'entry')) return moments.filter(({ label }) => label?.kind === 'entry');
  return isReceipt ? [] : moments.filter(({ label }) => label?.kind !== 'other');
}

/** The latest moment that fits and is not after `limit`. */
function latestUpTo({ hour, minute }: Time, date: DateStamp | undefined, limit: number): number | null {
  const today = jstFields(limit);
  const days = date
    ? YEARS_BACK.map((back) => ({ ...date.date, year: today.year - back }))
    : [today, jstFields(limit - DAY_MS)];
  return days.map((day) => fromJstFields({ ...day, hour, minute })).find((at) => at !== null && at <= limit) ?? null;
}

function asPrinted({ hour, minute }: Time, { date }: DateStamp, now: number): number | null {
  const year = date.years.find((one) => date.years.length === 1 || Math.abs(one - jstFields(now).year) <= NEAR_YEARS);
  return year ? fromJstFields({ ...date, year, hour, minute }) : null;
}

function resolve(time: Time, date: DateStamp | undefined, now: number): Omit<TicketReading, 'lines'> {
  const limit = now + NEAR_FUTURE_MS;
  if (date && date.date.years.length > 0) {
    const enteredAt = asPrinted(time, date, now);
    return enteredAt !== null && enteredAt > now && enteredAt <= limit
      ? { enteredAt, nearFuture: enteredAt }
      : { enteredAt };
  }
  const at = latestUpTo(time, date, limit);
  const missing = date ? 'year' : 'date';
  return at !== null && at > now ? { enteredAt: null, nearFuture: at, missing } : { enteredAt: at, missing };
}

function surveyWhole(stamps: readonly Stamp[], moments: readonly Moment[], now: number): Whole {
  const rowsWith = (test: (stamp: Stamp) => boolean): Set<number> => new Set(stamps.filter(test).map(({ row }) => row));
  const taken = rowsWith((stamp) => isTime(stamp) || stamp.kind === 'other');
  const free = stamps.filter(isDate).filter(({ row }) => !taken.has(row));
  const payment = moments.find(({ date, label }) => date && label?.kind !== 'entry');
  const paidAt = payment ? resolve(payment.time, payment.date, now).enteredAt : null;
  return {
    damagedRows: rowsWith(({ kind }) => kind === 'broken'),
    strayHalves: rowsWith(({ kind }) => kind === 'half'),
    date: free.length === 1 ? free[0] : undefined,
    paidAt: paidAt !== null && paidAt <= now ? paidAt : null,
  };
}

function isDamaged({ time, date, followsFigures }: Moment, { damagedRows, strayHalves }: Whole): boolean {
  const hasTwoReadings = time.hour <= 12 && !time.saysHalf;
  if (hasTwoReadings && [-1, 0, 1].some((away) => strayHalves.has(time.row + away))) return true;
  // With no date of its own, the damaged figures anywhere else may be its date.
  return date ? damagedRows.has(time.row) : followsFigures || damagedRows.size > 0;
}

function readMoment(moment: Moment, whole: Whole, now: number): TicketReading {
  if (isDamaged(moment, whole)) return NOTHING;
  const { time, label, date = whole.date } = moment;
  const lines = linesOf([time, label, date].filter((stamp) => stamp !== undefined));
  if (date || whole.paidAt === null) return { ...resolve(time, date, now), lines };
  return { enteredAt: latestUpTo(time, undefined, whole.paidAt), missing: 'date', lines };
}

/** The entry time on a parking ticket, or none where it is in doubt. A full date is given as read, even a future one. */
export function readTicket(lines: readonly TextLine[], now: number): TicketReading {
  if (exceedsLimits(lines)) return NOTHING;
  const passages = layOut(lines).map(normaliseRow);
  const rows = passages.map(findStamps);
  const stamps = rows.flat();
  const moments = toMoments(rows);
  const isReceipt = passages.some(
    ({ text }) => /領収|証明書|レシート|receipt|合計|お?預り|釣/.test(text) && !/ください|ます/.test(text),
  );
  const whole = surveyWhole(stamps, moments, now);
  const [first, ...others] = entryMoments(moments, stamps, isReceipt).map((moment) => readMoment(moment, whole, now));
  const momentOf = ({ enteredAt, nearFuture }: TicketReading): number | undefined => enteredAt ?? nearFuture;
  if (!first || momentOf(first) === undefined) return NOTHING;
  return others.every((other) => momentOf(other) === momentOf(first)) ? first : NOTHING;
}
