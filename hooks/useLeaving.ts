import { useMemo, useState } from 'react';

import { setLeaveBy } from '@/actions/stay';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { CHART_RANGES, type ChartRange } from '@/domain/feeChart';
import { capOutlastsItsDay } from '@/domain/fees/capState';
import { type Amount, feeAt, type FeeOutlook, feeOutlook, LOOKAHEAD_MS, type NoAmount } from '@/domain/fees/estimate';
import type { Stay } from '@/domain/fees/stay';
import { feeLadder, leavingTime, type Rung, shownRungs } from '@/domain/ladder';
import { type LeaveBy, leaveByAt, leaveByTimes, limitOf, upToLimit } from '@/domain/leaveBy';
import { clockFault, type Doubt, firstDoubt } from '@/domain/runningFee';
import type { SessionRecord } from '@/domain/sessions';
import { HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { retrying } from './useAttempt';
import { useFeeClock } from './useClock';
import { useStay } from './useRunningFee';

const SNAP_MS = 10 * MINUTE_MS;
const FIRST_RUNGS = 8;
const MORE_RUNGS = 24;

interface Tried {
  at: number;
  fee: Amount | NoAmount;
  followsEntryDay: boolean;
}

/** What Fee details knows: the coming fees, the time being tried, and the stay's leave-by time. */
export interface Leaving {
  now: number;
  stay: Stay | null;
  outlook: FeeOutlook | NoAmount;
  /** The part of the outlook that the chart draws; null with no amount, or past the time limit. */
  charted: FeeOutlook | null;
  range: ChartRange;
  setRange: (range: ChartRange) => void;
  /** Null stands for rungs that are left out. */
  rungs: (Rung | null)[];
  /** Null when every rung is shown. */
  showMoreRungs: (() => void) | null;
  /** As it was picked or typed; null while that is no time. */
  picked: number | null;
  pick: (at: number | null) => void;
  /** Picks the round time nearest to `at` that is still ahead. */
  pickNear: (at: number) => void;
  /** The time that `picked` means, and its fee; null if it has passed or is too far off. */
  tried: Tried | null;
  /** The first amount on the screen that an unsettled cap leaves open. */
  doubt: Doubt | null;
  /** The end of the time limit; infinite if there is none. */
  limit: number;
  leaveBy: LeaveBy | null;
  /** Makes a time the leave-by time, or takes the driver's own away. */
  choose: (at: number | null) => Promise<void>;
}

const snap = (at: number, now: number): number =>
  Math.max(Math.round(at / SNAP_MS), Math.ceil(now / SNAP_MS)) * SNAP_MS;

/** The driver's own leave-by time (now, once that has passed), or else about an hour ahead, within the limit. */
function firstPick(times: readonly LeaveBy[], now: number): number {
  const [first] = times;
  const at = first?.kind === 'chosen' ? first.at : Math.min(snap(now + HOUR_MS, now), limitOf(times));
  return Math.max(at, now);
}

export function useLeaving(record: SessionRecord): Leaving {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const { session } = record;
  const stay = useStay(record);
  const now = useFeeClock(session.startedAt);
  const times = leaveByTimes(session.leaveBy, stay);
  const limit = limitOf(times);
  const [range, setRange] = useState<ChartRange>(CHART_RANGES[0]);
  const [rungCount, setRungCount] = useState(FIRST_RUNGS);
  const [{ picked, pickedAt }, setPick] = useState(() => ({
    picked: firstPick(times, now) as number | null,
    pickedAt: now,
  }));
  const pick = (time: number | null): void => setPick({ picked: time, pickedAt: now });
  // What a pick means is settled when it is made: one that the clock then overtakes is now, and not tomorrow.
  const meant = leavingTime(picked, pickedAt);
  const at = meant === null ? null : Math.max(meant, now);

  const { outlook, ladder } = useMemo(() => {
    const ahead = clockFault(stay, now) ?? feeOutlook(stay, now, { forMs: LOOKAHEAD_MS, maxSteps: Infinity });
    return { outlook: ahead, ladder: stay && 'steps' in ahead ? feeLadder(stay, ahead, limit, now) : [] };
  }, [stay, limit, now]);
  const tried = useMemo(() => {
    if (at === null) return null;
    const fault = clockFault(stay, now);
    return { at, fee: fault ?? feeAt(stay, at), followsEntryDay: stay !== null && capOutlastsItsDay(stay, at, at) };
  }, [stay, at, now]);

  const charted = 'steps' in outlook && now <= limit ? upToLimit(outlook, limit) : null;
  const rungs = shownRungs(ladder, rungCount);
  const shown = [
    ...(tried && 'yen' in tried.fee ? [{ ...tried.fee, at: tried.at }] : []),
    ...rungs.flatMap((rung) => (rung ? [{ ...rung, at: rung.until }] : [])),
    ...(charted?.steps ?? []).filter((step) => step.at < now + range.hours * HOUR_MS),
  ];

  return {
    now,
    stay,
    outlook,
    charted,
    range,
    setRange,
    rungs,
    showMoreRungs: ladder.length > rungCount ? () => setRungCount(rungCount + MORE_RUNGS) : null,
    picked,
    pick,
    pickNear: (near) => pick(snap(near, now)),
    tried,
    doubt: firstDoubt(shown, now),
    limit,
    leaveBy: leaveByAt(times, now),
    async choose(chosen) {
      // The limit sets itself, and follows a corrected start as a copy of it would not.
      const own = chosen !== null && chosen < limit ? chosen : null;
      const saved = await retrying(dialogs, () => setLeaveBy(runtime, session.id, own));
      if (saved && chosen !== null) pick(chosen);
    },
  };
}
