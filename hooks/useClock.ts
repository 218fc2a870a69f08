import { useCallback, useSyncExternalStore } from 'react';

import { MINUTE_MS, modulo, SECOND_MS } from '@/utils/jst';

import { useVisible } from './useVisible';

/** How long it is until just after the next whole `period` from `origin`. */
const untilNext = (now: number, origin: number, period: number): number => period - modulo(now - origin - 1, period);

/** The last whole minute from `origin`, and a millisecond more once that has passed, since a fee rises just after it. */
function lastMinute(now: number, origin: number): number {
  const past = modulo(now - origin, MINUTE_MS);
  return now - past + Math.min(past, 1);
}

/**
 * Redraws the caller when `read` gives a new value. It looks just after each whole second from `origin` and each
 * minute of the wall clock, so that it also follows a clock that has been set, or a computer that has slept.
 */
function useReading(origin: number, running: boolean, read: (now: number) => number): number {
  const subscribe = useCallback(
    (changed: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const wait = (): void => {
        const now = Date.now();
        timer = setTimeout(
          () => {
            changed();
            wait();
          },
          Math.min(untilNext(now, origin, SECOND_MS), untilNext(now, 0, MINUTE_MS)),
        );
      };
      if (running) wait();
      return () => clearTimeout(timer);
    },
    [origin, running],
  );
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}

/** The time since `startedAt`, in milliseconds, rounded down to the second. */
export const useElapsed = (startedAt: number): number =>
  useReading(startedAt, useVisible(), (now) => Math.max(0, now - startedAt - modulo(now - startedAt, SECOND_MS)));

/**
 * A moment with the date and the clock minute of now, at which a stay from `startedAt`, or from any whole minute,
 * has the length in minutes and the fee that it has now. It moves at most twice a minute.
 */
export const useClockReading = (startedAt: number, running: boolean): number =>
  useReading(startedAt, running, (now) => Math.max(lastMinute(now, startedAt), lastMinute(now, 0)));

/** `useClockReading` for a screen, which stands still while the screen is out of view. */
export const useFeeClock = (startedAt: number): number => useClockReading(startedAt, useVisible());
