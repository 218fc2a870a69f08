import { useState } from 'react';

import { changeTimes } from '@/actions/sessions';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { isLongAgo, type SessionRecord, type Times, timesError } from '@/domain/sessions';
import { formatClock, formatDate } from '@/utils/format';

import { useAttempt } from './useAttempt';
import { useFeeClock } from './useClock';
import { useRoutes } from './useRoutes';

export interface TimeChange {
  /** Null while what is typed is no time. */
  value: number | null;
  setValue: (value: number | null) => void;
  error: string | undefined;
  /** The session's times with the change; null while it cannot be made. */
  proposed: Times | null;
  now: number;
  save: () => Promise<void>;
}

const currentTime = (): number => Date.now();

/** A correction of a session's start or end, from the time editor or from a ticket. */
export function useTimeChange(
  { session }: SessionRecord,
  field: keyof Times,
  initial: number | null,
  source: 'manual' | 'ticketScan',
): TimeChange {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const routes = useRoutes();
  const attempt = useAttempt();
  const now = useFeeClock(session.startedAt);
  const [entry, setEntry] = useState(() => ({ value: initial, at: currentTime() }));
  const [tried, setTried] = useState(false);
  const { value } = entry;
  const change = value === null ? null : { [field]: value };
  const refusal = change ? timesError(session, change, Math.max(now, entry.at)) : undefined;

  return {
    value,
    setValue: (next) => setEntry({ value: next, at: currentTime() }),
    error: refusal ?? (tried && !change ? '日付と時刻を入力してください' : undefined),
    proposed: change && !refusal ? { startedAt: session.startedAt, endedAt: session.endedAt, ...change } : null,
    now,
    async save() {
      setTried(true);
      if (value === null || !change || refusal) return;
      if (field === 'startedAt' && isLongAgo(value, session.endedAt ?? currentTime())) {
        const sure = await dialogs.confirm({
          icon: 'calendar',
          title: '7日以上前の日時です',
          message: `${formatDate(value)} ${formatClock(value)} を開始時刻にしますか？`,
          action: 'この日時にする',
        });
        if (!sure) return;
      }
      if (await attempt(() => changeTimes(runtime, session.id, change, source))) routes.goBack();
    },
  };
}
