import { useCallback, useSyncExternalStore } from 'react';

import { MINUTE_MS, modulo, SECOND_MS } from '@/utils/jst';

import { useVisible } from './useVisible';

/** Reads the clock just after each whole second from `origin`, and redraws the caller when `read` gives a new value. */
function useReading(origin: number, read: (now: number) => number): number {
  const visible = useVisible();
  const subscribe = useCallback(
    (changed: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const wait = (): void => {
        timer = setTimeout(
          () => {
            changed();
            wait();
          },
          SECOND_MS - modulo(Date.now() - origin - 1, SECOND_MS),
        );
      };
      if (visible) wait();
      return () => clearTimeout(timer);
    },
    [origin, visible],
  );
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}

/** The time since `startedAt`, in milliseconds, rounded down to the second. */
export const useElapsed = (startedAt: number): number =>
  useReading(startedAt, (now) => Math.max(0, now - startedAt - modulo(now - startedAt, SECOND_MS)));

/**
 * A moment that costs the same as now. A fee changes only on, or just after, a whole minute from the start,
 * so this moves once a minute.
 */
export const useFeeClock = (startedAt: number): number =>
  useReading(startedAt, (now) => {
    const past = modulo(now - startedAt, MINUTE_MS);
    return Math.max(startedAt, now - past + Math.min(past, 1));
  });
