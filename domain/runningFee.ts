/** What a driver is told about a stay under way: the amount, and what comes next. */
import { formatMoment, formatYen } from '@/utils/format';

import { capOutlastsItsDay, comingCap, reachedCap } from './fees/capState';
import { describeAmount } from './fees/describe';
import { type Amount, estimateFee, type FeeStep, type NoAmount } from './fees/estimate';
import type { Stay } from './fees/stay';
import { countdown, type LeaveBy, leaveByAt, leaveByProspect, limitOf, type Prospect } from './leaveBy';
import { isClockBehind } from './stayTimes';

/** An amount that turns on whether a cap repeats; `when` is empty for now, or says when in words. */
export interface Doubt {
  amount: Amount;
  when: string;
}

export function firstDoubt(shown: readonly FeeStep[], now: number): Doubt | null {
  const step = shown.find(({ onceYen }) => onceYen !== null);
  return step ? { amount: step, when: step.at > now ? formatMoment(step.at, now) : '' } : null;
}

export interface RunningFee {
  amount: Amount | NoAmount;
  /** The next rise, the cap and the leave-by time, in that order, each where there is one. */
  prospects: Prospect[];
  /** The first amount shown that an unsettled cap leaves open. */
  doubt: Doubt | null;
  /** Whether a cap runs on into a day on which it does not hold. */
  followsEntryDay: boolean;
}

interface Part {
  prospect: Prospect;
  step?: FeeStep;
}

const calm = (text: string): Prospect => ({ text, aside: '', mood: 'calm' });

/** No rise past the time limit is announced, since paying it buys no time. */
function nextRise(yen: number, next: FeeStep | null, limit: number, now: number): Part | null {
  if (now > limit) return null;
  if (!next || next.at >= limit) {
    return { prospect: calm(next || limit < Infinity ? '制限時間まで同額' : 'しばらく料金は上がりません') };
  }
  const from = `${formatMoment(next.at, now)}から`;
  const prospect = countdown(`${from} ${describeAmount(next)}`, next.at, now);
  if (next.yen > yen || next.onceYen === null) return { prospect, step: next };
  // Only the one-time reading of an unsettled cap rises.
  return {
    prospect: { ...prospect, text: `${from} ${formatYen(next.onceYen)}`, aside: '（1回限りなら）' },
    step: next,
  };
}

function capPart(stay: Stay, limit: number, now: number): Part | null {
  if (now > limit) return null;
  const reached = reachedCap(stay, now);
  if (reached) {
    const aside = `（${formatMoment(reached.at, now)}まで）`;
    return { prospect: { text: '最大料金に到達', aside, mood: 'capped' } };
  }
  const coming = comingCap(stay, now);
  if (!coming || coming.at >= limit || coming.amount.yen === 0) return null;
  return {
    prospect: calm(`${formatMoment(coming.at, now)}に最大 ${describeAmount(coming.amount)}`),
    step: { ...coming.amount, at: coming.at },
  };
}

/** Where the next rise is the one that reaches the cap, one line says both. */
function joined(rise: Part | null, cap: Part | null): Part[] {
  if (rise?.step && rise.step.at === cap?.step?.at) {
    return [{ step: cap.step, prospect: { ...rise.prospect, text: cap.prospect.text } }];
  }
  return [rise, cap].filter((part) => part !== null);
}

/** The engine counts a moment before the start as the start, which on a screen would be a false ¥0. */
export const clockFault = (stay: Stay | null, now: number): NoAmount | null =>
  stay && isClockBehind(stay, now) ? { reason: 'clockBehind' } : null;

export function runningFee(stay: Stay | null, times: readonly LeaveBy[], now: number): RunningFee {
  const leaveBy = leaveByAt(times, now);
  const leaving = leaveBy ? [leaveByProspect(leaveBy, now)] : [];
  const estimate = clockFault(stay, now) ?? estimateFee(stay, now);
  if (!stay || 'reason' in estimate)
    return { amount: estimate, prospects: leaving, doubt: null, followsEntryDay: false };

  const limit = limitOf(times);
  const parts = joined(nextRise(estimate.yen, estimate.next, limit, now), capPart(stay, limit, now));
  const steps = parts.flatMap(({ step }) => step ?? []);
  return {
    amount: estimate,
    prospects: [...parts.map(({ prospect }) => prospect), ...leaving],
    doubt: firstDoubt([{ ...estimate, at: now }, ...steps], now),
    followsEntryDay: capOutlastsItsDay(stay, now, Infinity),
  };
}

const MOODS_BY_URGENCY = ['overdue', 'soon', 'capped'] as const;

export const moodOf = (prospects: readonly Prospect[]): Prospect['mood'] =>
  MOODS_BY_URGENCY.find((urgent) => prospects.some(({ mood }) => mood === urgent)) ?? 'calm';
