/** The chart of the coming fees, in hundredths of its width and height, so that drawing it needs no measuring. */
import { formatClock, formatMonthDay } from '@/utils/format';
import { fromJstMinute, HOUR_MS, jstMinute } from '@/utils/jst';

import type { Amount, FeeOutlook } from './fees/estimate';

export const CHART_RANGES = [
  { label: '12時間', hours: 12, markHours: 3 },
  { label: '24時間', hours: 24, markHours: 6 },
  { label: '7日間', hours: 168, markHours: 24 },
] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const MOST_YEN_MARKS = 4;
/** Steps closer together than this, about a pixel, are drawn as one. */
const FINEST_X = 0.25;

export interface FeeChart {
  /** SVG paths. `onceLine` is the reading in which an unsettled cap holds once, where that differs. */
  line: string;
  onceLine: string | null;
  /** The amount at the right edge. */
  last: Amount;
  yenMarks: { y: number; yen: number }[];
  timeMarks: { x: number; label: string }[];
  xOf: (at: number) => number;
}

/** The least of 100, 200, 500, 1,000 and so on that reaches `top` in few enough marks. */
function yenBetweenMarks(top: number): number {
  for (let power = 100; ; power *= 10) {
    const yen = [power, 2 * power, 5 * power].find((each) => each * MOST_YEN_MARKS >= top);
    if (yen) return yen;
  }
}

const higher = ({ yen, onceYen }: Amount): number => onceYen ?? yen;

export function feeChart(outlook: FeeOutlook, now: number, { hours, markHours }: ChartRange): FeeChart {
  const span = hours * HOUR_MS;
  const xOf = (at: number): number => ((at - now) / span) * 100;
  const steps = outlook.steps.filter(({ at }) => at < now + span);
  const drawn = [...new Map(steps.map((step) => [Math.floor(xOf(step.at) / FINEST_X), step])).values()];
  const last = steps.at(-1) ?? outlook;

  const between = yenBetweenMarks(higher(last));
  const marks = Math.max(1, Math.ceil(higher(last) / between));
  const yOf = (yen: number): number => 100 - (yen / (marks * between)) * 100;
  const path = (yenOf: (amount: Amount) => number): string =>
    `M0 ${yOf(yenOf(outlook))}${drawn.map((step) => `H${xOf(step.at)}V${yOf(yenOf(step))}`).join('')}H${Math.min(100, xOf(outlook.knownUntil))}`;

  const markMinutes = markHours * 60;
  const firstMark = Math.floor(jstMinute(now) / markMinutes) + 1;
  return {
    line: path(({ yen }) => yen),
    onceLine: [outlook, ...drawn].some(({ onceYen }) => onceYen !== null) ? path(higher) : null,
    last,
    yenMarks: Array.from({ length: marks + 1 }, (_, index) => ({ y: yOf(index * between), yen: index * between })),
    timeMarks: Array.from({ length: hours / markHours }, (_, index) => {
      const at = fromJstMinute((firstMark + index) * markMinutes);
      return { x: xOf(at), label: markHours < 24 ? formatClock(at) : formatMonthDay(at) };
    }),
    xOf,
  };
}
