/** Gives each time on a ticket the label and the date that belong to it. */
import type { Stamp } from './stamps';

export type Time = Extract<Stamp, { kind: 'time' }>;
export type DateStamp = Extract<Stamp, { kind: 'date' }>;

export interface Moment {
  time: Time;
  label?: Stamp;
  date?: DateStamp;
  /** Whether figures that were not understood stand just before the time, where its date would. */
  followsFigures: boolean;
}

interface Heading {
  labels: Stamp[];
  dates: DateStamp[];
}

const isLabel = ({ kind }: Stamp): boolean => kind === 'entry' || kind === 'issue' || kind === 'other';
export const isTime = (stamp: Stamp): stamp is Time => stamp.kind === 'time';
export const isDate = (stamp: Stamp): stamp is DateStamp => stamp.kind === 'date';

/** Of the things in a row, the one that goes with the `index`th of `count` times: in turn, or else the nearest. */
function partner<T extends Stamp>(things: readonly T[], time: Time, index: number, count: number): T | undefined {
  if (things.length === count) return things[index];
  let nearest = things[0];
  for (const thing of things) if (Math.abs(thing.x - time.x) <= Math.abs(nearest!.x - time.x)) nearest = thing;
  return nearest;
}

/** Each time's label in its own row: the last before it, or the next after it where the row opens with a time. */
function ownLabels(row: readonly Stamp[]): Map<Stamp, Stamp | undefined> {
  const trails = row.findIndex(isLabel) > row.findIndex(isTime);
  const labels = new Map<Stamp, Stamp | undefined>();
  let label: Stamp | undefined;
  for (const stamp of trails ? [...row].reverse() : row) {
    if (isLabel(stamp)) label = stamp;
    else labels.set(stamp, label);
  }
  return labels;
}

function momentsIn(row: readonly Stamp[], above: Heading): Moment[] {
  const dates = row.filter(isDate);
  const own = ownLabels(row);
  const afterFigures = new Set(row.filter((_, index) => row[index - 1]?.kind === 'figures'));
  const kindsAbove = [...new Set(above.labels.map(({ kind }) => kind))];
  return row.filter(isTime).map((time, index, { length }) => {
    const label = own.get(time);
    const fitsAbove = !label || kindsAbove.every((kind) => kind === label.kind);
    return {
      time,
      followsFigures: afterFigures.has(time),
      label: label ?? partner(above.labels, time, index, length),
      date: partner(dates.length === 0 && fitsAbove ? above.dates : dates, time, index, length),
    };
  });
}

export function toMoments(rows: readonly Stamp[][]): Moment[] {
  let above: Heading = { labels: [], dates: [] };
  return rows.flatMap((row) => {
    if (row.some(isTime)) {
      const moments = momentsIn(row, above);
      above = { labels: [], dates: [] };
      return moments;
    }
    const [labels, dates] = [row.filter(isLabel), row.filter(isDate)];
    if (labels.length > 0) above = { labels, dates };
    else if (dates.length > 0) above = { ...above, dates };
    return [];
  });
}
