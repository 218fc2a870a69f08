import { SHORT_DISCLAIMER } from '@/constants/wording';
import { formatClock, formatDayClock, formatYen } from '@/utils/format';
import { jstDay, SECOND_MS } from '@/utils/jst';

import { describeNoAmount } from '../fees/describe';
import { feeAt, feeOutlook, type FeeStep, LOOKAHEAD_MS, type NoAmount } from '../fees/estimate';
import type { ParkedCar } from '../parkedCar';

/** A day of half-hour units. Each one is a timeline entry, and iOS gives a widget little memory. */
const MAX_STEPS = 48;
/** As many later steps as fit on a stale Live Activity. */
const STALE_STEPS = 3;
/** iOS never shows an activity that is already stale when it starts. */
const LEAST_FRESH_MS = 5 * SECOND_MS;
const OPEN_THE_APP = '以降の料金はアプリで確認';

/**
 * What a surface says about the fee; a part that does not apply is empty.
 * The system may show it at any later time, so every amount carries its date and time and none is called current.
 */
export interface FeeWording {
  /** `1/6 14:30まで` or `1/6 14:30時点`. */
  when: string;
  /** `¥400`, or `¥600〜` for that much or more. */
  amount: string;
  /** What comes next, or why there is no amount. */
  note: string;
  disclaimer: string;
}

/** The wording to show from `from` until the next frame. */
export interface FeeFrame extends FeeWording {
  from: number;
}

/** A Live Activity changes only once while the app sleeps: from `fresh` to `stale`. */
export interface ActivityWording {
  fresh: FeeWording;
  stale: FeeWording;
  staleAt: number | null;
}

const reasonWording = (noAmount: NoAmount): FeeWording => ({
  when: '',
  amount: '',
  note: describeNoAmount(noAmount),
  disclaimer: '',
});

/** `15:00から ¥800〜`. A step shows its date only when that differs from the time before it. */
function describeSteps(steps: readonly FeeStep[], after: number): string {
  const clauses = steps.map(({ at, yen }, index) => {
    const sameDay = jstDay(at) === jstDay(steps[index - 1]?.at ?? after);
    return `${sameDay ? formatClock(at) : formatDayClock(at)}から ${formatYen(yen)}〜`;
  });
  return clauses.join(' / ') || OPEN_THE_APP;
}

const untilWording = (yen: number, until: number, next: readonly FeeStep[]): FeeWording => ({
  when: `${formatDayClock(until)}まで`,
  amount: formatYen(yen),
  note: describeSteps(next, until),
  disclaimer: SHORT_DISCLAIMER,
});

/** The total just after `at`, as the least that is owed from then on. */
function asOfWording({ stay }: ParkedCar, at: number, next: readonly FeeStep[]): FeeWording {
  const fee = feeAt(stay, at + 1);
  if ('reason' in fee) return reasonWording(fee);
  return {
    when: `${formatDayClock(at)}時点`,
    amount: `${formatYen(fee.yen)}〜`,
    note: describeSteps(next, at),
    disclaimer: SHORT_DISCLAIMER,
  };
}

const lookAhead = ({ stay }: ParkedCar, now: number): ReturnType<typeof feeOutlook> =>
  feeOutlook(stay, now, { forMs: LOOKAHEAD_MS, maxSteps: MAX_STEPS });

/** A frame for `now` and one for each increase, in order. The last one holds for good. */
export function feeFrames(car: ParkedCar, now: number): FeeFrame[] {
  const outlook = lookAhead(car, now);
  if ('reason' in outlook) return [{ from: now, ...reasonWording(outlook) }];

  const { knownUntil } = outlook;
  const steps = outlook.steps.filter(({ at }) => at < knownUntil);
  // A step may rise only just after its moment, so its frame starts a millisecond later.
  const levels = [{ from: now, yen: outlook.yen }, ...steps.map(({ at, yen }) => ({ from: at + 1, yen }))];
  return [
    ...levels.map(({ from, yen }, index) => ({
      from,
      ...untilWording(yen, steps[index]?.at ?? knownUntil, steps.slice(index, index + 1)),
    })),
    { from: knownUntil + 1, ...asOfWording(car, knownUntil, []) },
  ];
}

export function activityWording(car: ParkedCar, now: number): ActivityWording {
  const outlook = lookAhead(car, now);
  if ('reason' in outlook) return { fresh: reasonWording(outlook), stale: reasonWording(outlook), staleAt: null };

  const { yen, steps, knownUntil } = outlook;
  const until = steps[0]?.at ?? knownUntil;
  return {
    fresh: untilWording(yen, until, steps.slice(0, 1)),
    stale: asOfWording(car, until, steps.slice(1, 1 + STALE_STEPS)),
    staleAt: Math.max(until + 1, now + LEAST_FRESH_MS),
  };
}
