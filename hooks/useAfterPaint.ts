import { startTransition, useEffect, useState } from 'react';

/** Follows `value` one frame late, so that what it changes is built only after a tap has been answered. */
export function useFrameLate<Value>(value: Value, initial: Value = value): Value {
  const [late, setLate] = useState(initial);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setLate(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return late;
}

/** False for a screen's first frame. */
export const useAfterPaint = (): boolean => useFrameLate(true, false);
