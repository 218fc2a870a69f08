import { useMemo } from 'react';

import { newStay, type Stay } from '@/domain/fees/stay';
import { leaveByTimes } from '@/domain/leaveBy';
import { type RunningFee, runningFee } from '@/domain/runningFee';
import type { SessionRecord } from '@/domain/sessions';

import { useFeeClock } from './useClock';

/** A session's stay. It keeps its identity while a note or the pin changes, so that those never run the engine. */
export function useStay({ session, plan }: SessionRecord): Stay | null {
  const { startedAt } = session;
  const { minutes, yen } = session.discount;
  return useMemo(() => plan && newStay(plan, startedAt, { minutes, yen }), [plan, startedAt, minutes, yen]);
}

/** The fee of the stay under way, worked out once for a whole screen. */
export function useRunningFee(record: SessionRecord): RunningFee {
  const { startedAt, leaveBy } = record.session;
  const stay = useStay(record);
  const now = useFeeClock(startedAt);
  return useMemo(() => runningFee(stay, leaveByTimes(leaveBy, stay), now), [stay, leaveBy, now]);
}
