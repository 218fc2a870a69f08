/** What is stored, and said, when a stay ends. */
import { dequal } from 'dequal';

import { formatMoment, formatYen } from '@/utils/format';
import { MINUTE_MS } from '@/utils/jst';

import type { AppState } from './appState';
import { describeAmount } from './fees/describe';
import {
  type FinalEstimate,
  finalEstimate,
  type HistoryEntry,
  NO_FINAL_ESTIMATE,
  type Session,
  type SessionRecord,
  stayOf,
} from './sessions';
import {
  describeLength,
  describeTimes,
  isClockBehind,
  type Span,
  type Times,
  wholeMinute,
  withChange,
} from './stayTimes';

export type Ending = Span & FinalEstimate;

/** Long enough to notice a slip, and too short to have parked anywhere else. */
const RESUMABLE_MS = 10 * MINUTE_MS;

const UNTIMED = '端末の時計がずれていたため、時間と金額は不明です';
export const PLAN_DAMAGED = '料金プランの記録が壊れています';

const noAmount = (finalEstimateReason: string): FinalEstimate => ({ ...NO_FINAL_ESTIMATE, finalEstimateReason });

/** Whether the stay was ended by a clock that stood before its start, so that its stored length means nothing. */
export const isUntimed = ({ finalEstimateReason }: FinalEstimate): boolean => finalEstimateReason === UNTIMED;

const untimedFrom = (startedAt: number): Ending => ({ startedAt, endedAt: startedAt, ...noAmount(UNTIMED) });

/** A session's times, without the end that only stands in for one that is not known. */
export const knownTimes = (session: Session): Times => ({
  startedAt: session.startedAt,
  endedAt: isUntimed(session) ? null : session.endedAt,
});

/** The stay priced over exactly this span. */
function endingOver({ session, plan }: SessionRecord, { startedAt, endedAt }: Span): Ending {
  const stay = stayOf({ session: { ...session, startedAt }, plan });
  return { startedAt, endedAt, ...(session.planDamaged ? noAmount(PLAN_DAMAGED) : finalEstimate(stay, endedAt)) };
}

const inWholeMinutes = ({ startedAt, endedAt }: Span): Span => ({
  startedAt: wholeMinute(startedAt),
  endedAt: wholeMinute(endedAt),
});

/** The stay over a span that the driver has set or seen, and so without its seconds. */
export const endingAsShown = (record: SessionRecord, span: Span): Ending => endingOver(record, inWholeMinutes(span));

/** An ended stay priced again, after a change to its plan or its discount, just as if End had found it so. */
export const repriced = (record: SessionRecord, endedAt: number): Partial<Ending> =>
  isUntimed(record.session) ? {} : endingAt(record, endedAt);

/**
 * The stay if it ends when the clock reads `at`. It costs what the running estimate showed then. Where only the
 * seconds make that differ from what the times shown would cost, the end moves into the neighbouring minute.
 */
export function endingAt(record: SessionRecord, at: number): Ending {
  const { startedAt } = record.session;
  if (isClockBehind(record.session, at)) return untimedFrom(startedAt);
  const exact = endingOver(record, { startedAt, endedAt: at });
  const costsTheSame = (span: Span): boolean => {
    const { finalEstimateYen, finalOnceYen } = endingOver(record, span);
    return finalEstimateYen === exact.finalEstimateYen && finalOnceYen === exact.finalOnceYen;
  };
  const endedAt = [at, wholeMinute(at) + MINUTE_MS, wholeMinute(at) - 1].find(
    (end) =>
      end >= startedAt &&
      [inWholeMinutes({ startedAt, endedAt: end }), { startedAt, endedAt: end }].every(costsTheSame),
  );
  return { ...exact, endedAt: endedAt ?? at };
}

/**
 * What a correction of a session's times changes in it, which is nothing if they read as before. An end that is not
 * corrected is one that bears out the amount, or stays unknown.
 */
export function retimed(record: SessionRecord, change: Partial<Span>): Partial<Ending> {
  const { session } = record;
  const known = knownTimes(session);
  if (dequal(withChange(known, change), withChange(known, {}))) return {};
  const kept = known.endedAt === null ? known : endingAt(record, known.endedAt);
  const { startedAt, endedAt } = withChange(kept, change);
  if (endedAt !== null) return endingAsShown(record, { startedAt, endedAt });
  return isUntimed(session) ? untimedFrom(startedAt) : { startedAt };
}

/** A stay as a correction shows it. One that is `ongoing` is given as if it ended now. */
export type Preview = Ending & { ongoing: boolean };

/** The stay as it would be after a correction of its times. */
export function previewOf(record: SessionRecord, change: Partial<Span>, now: number): Preview {
  const session = { ...record.session, ...retimed(record, change) };
  const { endedAt } = session;
  return endedAt === null
    ? { ...endingAt({ ...record, session }, now), ongoing: true }
    : { ...session, endedAt, ongoing: false };
}

/** `¥1,200`, `¥1,200〜` while a cap is unsettled, or null. */
export const describeFinalAmount = ({ finalEstimateYen: yen, finalOnceYen: onceYen }: FinalEstimate): string | null =>
  yen === null ? null : describeAmount({ yen, onceYen });

/** The lines that go under an ending's amount. */
export function describeEnding(ending: Ending, now: number): string {
  if (isUntimed(ending)) {
    return `端末の時計が、開始時刻（${formatMoment(ending.startedAt, now)}）より前になっています。いま終了すると、時間と金額は残りません。`;
  }
  const once = ending.finalOnceYen === null ? null : `最大料金が1回限りなら ${formatYen(ending.finalOnceYen)}`;
  return [describeTimes(ending, now), describeLength(ending), ending.finalEstimateReason ?? once]
    .filter(Boolean)
    .join('\n');
}

/** Whether `entry` was ended so lately that it may have been a slip. */
export const isResumable = (entry: HistoryEntry, lastEnd: AppState['lastEnd'], now: number): boolean =>
  lastEnd?.sessionId === entry.id && Math.abs(now - lastEnd.at) < RESUMABLE_MS;
