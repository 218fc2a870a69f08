import { useCallback, useSyncExternalStore } from 'react';

import { MINUTE_MS, modulo, SECOND_MS } from '@/utils/jst';
import { everySecond } from '@/utils/ticks';

import { useVisible } from './useVisible';

/** The last whole minute from `origin`, and a millisecond more once that has passed, since a fee rises just after it. */
function lastMinute(now: number, origin: number): number {
  const past = modulo(now - origin, MINUTE_MS);
  return now - past + Math.min(past, 1);
}

/** Reads the clock each second from `origin` while the screen is in view, and redraws the caller when `read` changes. */
function useReading(origin: number, read: (now: number) => number): number {
  const visible = useVisible();
  const subscribe = useCallback(
    (changed: () => void) => (visible ? everySecond(origin, changed) : () => {}),
    [origin, visible],
  );
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}

/** The time since `startedAt`, in milliseconds, rounded down to the second. */
export const useElapsed = (startedAt: number): number =>
  useReading(startedAt, (now) => Math.max(0, now - startedAt - modulo(now - startedAt, SECOND_MS)));

/**
 * A moment with the date and the clock minute of now, at which a stay from `startedAt`, or from any whole minute,
 * has the length in minutes and the fee that it has now. It moves at most twice a minute.
 */
export const useFeeClock = (startedAt: number): number =>
  useReading(startedAt, (now) => Math.max(lastMinute(now, startedAt), lastMinute(now, 0)));
