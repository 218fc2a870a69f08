import { useMemo, useState } from 'react';

import { capOutlastsItsDay } from '@/domain/fees/capState';
import { type Amount, feeAt, feeOutlook, type FeeOutlook, LOOKAHEAD_MS, type NoAmount } from '@/domain/fees/estimate';
import type { Stay } from '@/domain/fees/stay';
import { feeLadder, leavingTime, type Rung } from '@/domain/ladder';
import { type LeaveBy, leaveByAt, leaveByTimes, limitOf } from '@/domain/leaveBy';
import type { SessionRecord } from '@/domain/sessions';
import { HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { useFeeClock } from './useClock';
import { useStay } from './useRunningFee';
import { useStayChanges } from './useStayChanges';

const SNAP_MS = 10 * MINUTE_MS;

/** What Fee details knows: the coming fees, the time being tried, and the stay's leave-by time. */
export interface Leaving {
  now: number;
  stay: Stay | null;
  outlook: FeeOutlook | NoAmount;
  rungs: Rung[];
  /** As it was picked or typed; null while that is no time. */
  picked: number | null;
  pick: (at: number | null) => void;
  /** Picks the round time nearest to `at` that is still ahead. */
  pickNear: (at: number) => void;
  /** The time that `picked` means, and its fee; null if it has passed or is too far off. */
  tried: { at: number; fee: Amount | NoAmount; followsEntryDay: boolean } | null;
  /** The end of the time limit; infinite if there is none. */
  limit: number;
  leaveBy: LeaveBy | null;
  /** Makes a time the leave-by time, or takes the driver's own away. */
  choose: (at: number | null) => Promise<void>;
}

export function useLeaving(record: SessionRecord): Leaving {
  const { session } = record;
  const stay = useStay(record);
  const now = useFeeClock(session.startedAt);
  const { setLeaveBy } = useStayChanges(session.id);
  const times = leaveByTimes(session.leaveBy, stay);
  const limit = limitOf(times);
  const snap = (at: number): number => Math.max(Math.round(at / SNAP_MS), Math.ceil(now / SNAP_MS)) * SNAP_MS;
  const [picked, pick] = useState<number | null>(() => times.find(({ at }) => at > now)?.at ?? snap(now + HOUR_MS));
  const at = leavingTime(picked, now);

  const { outlook, rungs } = useMemo(() => {
    const ahead = feeOutlook(stay, now, { forMs: LOOKAHEAD_MS, maxSteps: Infinity });
    return { outlook: ahead, rungs: stay && 'steps' in ahead ? feeLadder(stay, ahead, limit, now) : [] };
  }, [stay, limit, now]);
  const tried = useMemo(() => {
    if (at === null) return null;
    return { at, fee: feeAt(stay, at), followsEntryDay: stay !== null && capOutlastsItsDay(stay, at, at) };
  }, [stay, at]);

  return {
    now,
    stay,
    outlook,
    rungs,
    picked,
    pick,
    pickNear: (near) => pick(snap(near)),
    tried,
    limit,
    leaveBy: leaveByAt(times, now),
    async choose(chosen) {
      if (chosen !== null) pick(chosen);
      // The limit sets itself, and follows a corrected start as a copy of it would not.
      await setLeaveBy(chosen !== null && chosen < limit ? chosen : null);
    },
  };
}
