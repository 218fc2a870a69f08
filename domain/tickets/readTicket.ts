import type { LineRefs } from '@/domain/signs/draft';
import { exceedsLimits, layOut } from '@/domain/text/layout';
import type { TextLine } from '@/domain/text/lines';
import { normaliseRow } from '@/domain/text/normalise';
import { linesOf } from '@/domain/text/passage';
import { DAY_MS, fromJstFields, jstFields, MINUTE_MS } from '@/utils/jst';

import { findStamps, type Stamp } from './stamps';

export interface TicketReading {
  enteredAt: number | null;
  /** The words that the time came from. */
  lines: LineRefs;
  /** A time without a full date that is just ahead of now: a fast gate clock, or else a stay of almost a day. */
  nearFuture?: number;
}

type Time = Extract<Stamp, { kind: 'time' }>;
type DateStamp = Extract<Stamp, { kind: 'date' }>;

/** A time with the label and the date that belong to it. */
interface Moment {
  time: Time;
  label?: Stamp;
  date?: DateStamp;
}

const NEAR_FUTURE_MS = 15 * MINUTE_MS;
/** A short year is taken in the era that brings it this close to now. */
const NEAR_YEARS = 2;
const NOTHING: TicketReading = { enteredAt: null, lines: [] };

const isLabel = ({ kind }: Stamp): boolean => kind === 'entry' || kind === 'issue' || kind === 'other';
const isTime = (stamp: Stamp): stamp is Time => stamp.kind === 'time';
const isDate = (stamp: Stamp): stamp is DateStamp => stamp.kind === 'date';

/** Of the things in a row above, the one over the `index`th of `count` times. */
function over<T extends Stamp>(things: readonly T[], time: Time, index: number, count: number): T | undefined {
  if (things.length === count) return things[index];
  return [...things].reverse().sort((a, b) => Math.abs(a.x - time.x) - Math.abs(b.x - time.x))[0];
}

function toMoments(rows: readonly Stamp[][]): Moment[] {
  const moments: Moment[] = [];
  let labelsAbove: Stamp[] = [];
  let datesAbove: DateStamp[] = [];
  for (const row of rows) {
    const [times, labels, dates] = [row.filter(isTime), row.filter(isLabel), row.filter(isDate)];
    const trails = labels[0] !== undefined && times[0] !== undefined && row.indexOf(labels[0]) > row.indexOf(times[0]);
    times.forEach((time, index) => {
      const at = row.indexOf(time);
      const own = trails ? row.slice(at).find(isLabel) : row.slice(0, at).filter(isLabel).at(-1);
      const label = own ?? over(labelsAbove, time, index, times.length);
      const fitsAbove = !own || labelsAbove.every(({ kind }) => kind === own.kind);
      const date =
        over(dates, time, index, times.length) ?? (fitsAbove ? over(datesAbove, time, index, times.length) : undefined);
      moments.push({ time, label, date });
    });
    if (times.length > 0 || labels.length > 0)
      [labelsAbove, datesAbove] = times.length > 0 ? [[], []] : [labels, dates];
    else if (dates.length > 0) datesAbove = dates;
  }
  return moments;
}

/** The moments that may be the entry: those labelled so, or else the only kind of time on a ticket that shows no payment. */
function entryMoments(moments: readonly Moment[], stamps: readonly Stamp[], isReceipt: boolean): Moment[] {
  if (stamps.some(({ kind }) => kind === 'entry')) return moments.filter(({ label }) => label?.kind === 'entry');
  return isReceipt ? [] : moments.filter(({ label }) => label?.kind !== 'other');
}

/** The latest moment that fits and is not after `limit`. */
function latestUpTo({ hour, minute }: Time, date: DateStamp | undefined, limit: number): number | null {
  const today = jstFields(limit);
  const days = date
    ? [0, 1, 2, 3, 4].map((back) => ({ ...date.date, year: today.year - back }))
    : [today, jstFields(limit - DAY_MS)];
  return days.map((day) => fromJstFields({ ...day, hour, minute })).find((at) => at !== null && at <= limit) ?? null;
}

function resolve(time: Time, date: DateStamp | undefined, now: number): Omit<TicketReading, 'lines'> {
  if (date && date.date.years.length > 0) {
    const { years } = date.date;
    const year = years.find((one) => years.length === 1 || Math.abs(one - jstFields(now).year) <= NEAR_YEARS);
    return { enteredAt: year ? fromJstFields({ ...date.date, year, hour: time.hour, minute: time.minute }) : null };
  }
  const at = latestUpTo(time, date, now + NEAR_FUTURE_MS);
  return at !== null && at > now ? { enteredAt: null, nearFuture: at } : { enteredAt: at };
}

function readMoment(
  { time, label, date }: Moment,
  moments: readonly Moment[],
  stamps: readonly Stamp[],
  now: number,
): TicketReading {
  const isDamaged = stamps.some(({ kind, row }) => kind === 'broken' && (date ? row === time.row : true));
  if (isDamaged) return NOTHING;
  // A date with no label of its own dates the whole ticket.
  const free = stamps
    .filter(isDate)
    .filter(({ row }) => !stamps.some((other) => other.row === row && (isTime(other) || other.kind === 'other')));
  const day = date ?? (free.length === 1 ? free[0] : undefined);
  const lines = linesOf([time, ...(label ? [label] : []), ...(day ? [day] : [])]);
  // A dated payment or exit bounds an undated entry better than the clock does.
  const later = day ? undefined : moments.find((other) => other.date && other.label?.kind !== 'entry');
  const bound = later && resolve(later.time, later.date, now).enteredAt;
  return { ...(bound && bound <= now ? { enteredAt: latestUpTo(time, day, bound) } : resolve(time, day, now)), lines };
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
  const [first, ...others] = entryMoments(moments, stamps, isReceipt).map((moment) =>
    readMoment(moment, moments, stamps, now),
  );
  if (!first || others.some(({ enteredAt }) => enteredAt !== first.enteredAt)) return NOTHING;
  return first.enteredAt === null && first.nearFuture === undefined ? NOTHING : first;
}
