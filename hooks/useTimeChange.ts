import { useState } from 'react';

import { endParking } from '@/actions/parking';
import { changeTimes } from '@/actions/sessions';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { knownTimes, type Preview, previewOf } from '@/domain/ending';
import type { SessionRecord } from '@/domain/sessions';
import { isFarOff, onLikelyDay, type Times, timesError } from '@/domain/stayTimes';
import { formatClock, formatDate, formatMoment } from '@/utils/format';
import { jstDay } from '@/utils/jst';

import { useAttempt } from './useAttempt';
import { useFeeClock } from './useClock';
import { useRoutes } from './useRoutes';
import { useAfterEnd } from './useSessionEnding';

export interface TimeChange {
  /** Null while what is typed is no time. */
  value: number | null;
  setValue: (value: number | null) => void;
  error: string | undefined;
  /** How often saving has been tried, so that each refusal is brought into view. */
  tries: number;
  before: Preview;
  /** Null while the change cannot be made. */
  after: Preview | null;
  now: number;
  save: () => Promise<void>;
}

interface Entry {
  field: keyof Times;
  /** Undefined for the current time. */
  initial: number | null | undefined;
  /** The start of the session that follows, which this one's end may not pass. */
  nextStart?: number;
  /** Whether a clock time that is given with no date may fall on another day than `initial`. */
  findsDay: boolean;
  /** Stores a time that has passed every check. */
  store: (at: number) => Promise<void>;
}

export const TIME_NAMES: Record<keyof Times, string> = { startedAt: '開始', endedAt: '終了' };

/** The time in the fields. Until the driver changes its date, `findDay` gives each new clock time its day. */
function useMoment(
  initial: number | null,
  findDay: ((at: number, old: number) => number) | null,
): [number | null, (next: number | null) => void] {
  // `old` is the time first shown, and null once the date is the driver's. `last` outlasts half-typed text.
  const [{ value, last, old }, setMoment] = useState({ value: initial, last: initial, old: initial });
  const setValue = (next: number | null): void => {
    if (next === null) return setMoment({ value: null, last, old });
    const undated = findDay !== null && old !== null && last !== null && jstDay(next) === jstDay(last);
    const at = undated ? findDay(next, old) : next;
    setMoment({ value: at, last: at, old: undated ? old : null });
  };
  return [value, setValue];
}

function useTimeEntry(record: SessionRecord, { field, initial, nextStart, findsDay, store }: Entry): TimeChange {
  const dialogs = useDialogs();
  const { session } = record;
  const now = useFeeClock(session.startedAt);
  const [value, setValue] = useMoment(
    initial === undefined ? now : initial,
    findsDay ? (at, old) => onLikelyDay(at, old, session, field, now) : null,
  );
  const [tries, setTries] = useState(0);
  const refusalOf = (at: number, clock: number): string | undefined =>
    timesError(knownTimes(session), { [field]: at }, clock) ??
    (nextStart !== undefined && at > nextStart
      ? `終了時刻は次の駐車の開始（${formatMoment(nextStart, clock)}）より前にしてください`
      : undefined);
  const missing = tries > 0 ? '日付と時刻を入力してください' : undefined;
  const error = value === null ? missing : refusalOf(value, now);

  return {
    value,
    setValue,
    error,
    tries,
    before: previewOf(record, {}, nextStart ?? now),
    after: value === null || error ? null : previewOf(record, { [field]: value }, now),
    now,
    async save() {
      setTries(tries + 1);
      if (value === null || refusalOf(value, Date.now())) return;
      const sure =
        !isFarOff(session, field, value, now) ||
        (await dialogs.confirm({
          icon: 'calendar',
          title: field === 'startedAt' ? '7日以上前の日時です' : '終了が7日以上動きます',
          message: `${formatDate(value)} ${formatClock(value)} を${TIME_NAMES[field]}時刻にしますか？`,
          action: 'この日時にする',
        }));
      if (sure) await store(value);
    },
  };
}

/** A correction of a session's start or end, from the time editor or from a ticket. */
export function useTimeChange(
  record: SessionRecord,
  field: keyof Times,
  initial: number | null,
  source: 'manual' | 'ticketScan',
): TimeChange {
  const runtime = useRuntime();
  const routes = useRoutes();
  const attempt = useAttempt();
  return useTimeEntry(record, {
    field,
    initial,
    // A ticket gives its own date.
    findsDay: source === 'manual',
    async store(at) {
      if (await attempt(() => changeTimes(runtime, record.session.id, { [field]: at }, source))) routes.goBack();
    },
  });
}

/** The End of the active session at a time that the driver gives. With a `nextStart`, the caller goes on to park. */
export function useCorrectedEnd(record: SessionRecord, nextStart: number | undefined): TimeChange {
  const runtime = useRuntime();
  const routes = useRoutes();
  const attempt = useAttempt();
  const afterEnd = useAfterEnd();
  return useTimeEntry(record, {
    field: 'endedAt',
    initial: nextStart,
    nextStart,
    findsDay: true,
    async store(corrected) {
      if (!(await attempt(() => endParking(runtime, { corrected })))) return;
      if (nextStart === undefined) await afterEnd();
      else routes.goBack();
    },
  });
}
