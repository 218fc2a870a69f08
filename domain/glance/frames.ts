import { SHORT_DISCLAIMER } from '@/constants/wording';
import { formatClock, formatDayClock, formatYen } from '@/utils/format';
import { jstDay, SECOND_MS } from '@/utils/jst';

import { describeAmount, describeNoAmount } from '../fees/describe';
import {
  type Amount,
  feeAt,
  type FeeOutlook,
  feeOutlook,
  type FeeStep,
  LOOKAHEAD_MS,
  type NoAmount,
} from '../fees/estimate';
import { describeLeaveBy, describeOverdue, isOverdue, leaveByAt, limitOf, upToLimit } from '../leaveBy';
import type { ParkedCar } from '../parkedCar';

/** A day of half-hour units. Each one is a timeline entry, and iOS gives a widget little memory. */
const MAX_STEPS = 48;
/** As many later steps as fit on a stale Live Activity. */
const STALE_STEPS = 3;
/** iOS never shows an activity that is already stale when it starts. */
const LEAST_FRESH_MS = 5 * SECOND_MS;
const OPEN_THE_APP = '以降の料金はアプリで確認';

interface AmountWording {
  /** `1/6 14:30まで` or `1/6 14:30時点`. */
  when: string;
  /** `¥400`, or `¥600〜` for that much or more. */
  amount: string;
  /** What comes next, or why there is no amount. */
  note: string;
  disclaimer: string;
}

/**
 * What a glance says about the fee; a part that does not apply is empty.
 * The system may show it at any later time, so every amount carries its date and time and none is called current.
 */
export interface FeeWording extends AmountWording {
  /** `1/6 15:00までに出庫`, `制限時間 1/6 15:00を超過`. */
  leaveBy: string;
  overdue: boolean;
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

const reasonWording = (noAmount: NoAmount): AmountWording => ({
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

const untilWording = (amount: Amount, until: number, next: readonly FeeStep[]): AmountWording => ({
  when: `${formatDayClock(until)}まで`,
  amount: describeAmount(amount),
  note: describeSteps(next, until),
  disclaimer: SHORT_DISCLAIMER,
});

/** The total just after `at`, as the least that is owed from then on. */
function asOfWording({ stay }: ParkedCar, at: number, next: readonly FeeStep[]): AmountWording {
  const fee = feeAt(stay, at + 1);
  if ('reason' in fee) return reasonWording(fee);
  return {
    when: `${formatDayClock(at)}時点`,
    amount: `${formatYen(fee.yen)}〜`,
    note: describeSteps(next, at),
    disclaimer: SHORT_DISCLAIMER,
  };
}

function withLeaveBy({ leaveByTimes }: ParkedCar, wording: AmountWording, from: number): FeeWording {
  const time = leaveByAt(leaveByTimes, from);
  if (!time) return { ...wording, leaveBy: '', overdue: false };
  const overdue = isOverdue(time, from);
  return { ...wording, leaveBy: (overdue ? describeOverdue : describeLeaveBy)(time, formatDayClock(time.at)), overdue };
}

/** The steps that change a glance's one figure. */
function lookAhead({ stay, leaveByTimes }: ParkedCar, now: number): FeeOutlook | NoAmount {
  const outlook = feeOutlook(stay, now, { forMs: LOOKAHEAD_MS, maxSteps: MAX_STEPS });
  if ('reason' in outlook) return outlook;
  const known = upToLimit(outlook, limitOf(leaveByTimes));
  const steps = known.steps.filter(
    (step, index, all) => describeAmount(step) !== describeAmount(all[index - 1] ?? known),
  );
  return { ...known, steps };
}

function amountFrames(car: ParkedCar, now: number): (AmountWording & { from: number })[] {
  const outlook = lookAhead(car, now);
  if ('reason' in outlook) return [{ from: now, ...reasonWording(outlook) }];
  const { steps, knownUntil } = outlook;
  if (knownUntil < now) return [{ from: now, ...asOfWording(car, now - 1, []) }];

  // A step may rise only just after its moment, so its frame starts a millisecond later.
  const levels = [{ ...outlook, from: now }, ...steps.map((step) => ({ ...step, from: step.at + 1 }))];
  return [
    ...levels.map((level, index) => ({
      from: level.from,
      ...untilWording(level, steps[index]?.at ?? knownUntil, steps.slice(index, index + 1)),
    })),
    { from: knownUntil + 1, ...asOfWording(car, knownUntil, []) },
  ];
}

const comingLeaveBy = ({ leaveByTimes }: ParkedCar, now: number): number[] =>
  leaveByTimes.filter((time) => !isOverdue(time, now)).map(({ at }) => at);

/** A frame for `now`, one for each increase and one for each leave-by time, in order. The last one holds for good. */
export function feeFrames(car: ParkedCar, now: number): FeeFrame[] {
  const frames = amountFrames(car, now);
  const starts = new Set([...frames.map(({ from }) => from), ...comingLeaveBy(car, now).map((at) => at + 1)]);
  return [...starts]
    .sort((a, b) => a - b)
    .map((from) => ({ ...withLeaveBy(car, frames.filter((frame) => frame.from <= from).at(-1)!, from), from }));
}

/** The activity goes stale at the next increase or leave-by time, whichever comes first. */
export function activityWording(car: ParkedCar, now: number): ActivityWording {
  const [{ from: _, ...fresh }, next] = feeFrames(car, now) as [FeeFrame, ...FeeFrame[]];
  if (!next) return { fresh, stale: fresh, staleAt: null };

  const outlook = lookAhead(car, now);
  const later = 'steps' in outlook ? outlook.steps.filter(({ at }) => at >= next.from).slice(0, STALE_STEPS) : [];
  return {
    fresh,
    stale: withLeaveBy(car, asOfWording(car, next.from - 1, later), next.from),
    staleAt: Math.max(next.from, now + LEAST_FRESH_MS),
  };
}
