import { useEffect, useState, startTransition } from 'react';

/** False for a screen's first frame, so that the tap is answered before the rest of it is built. */
export function useAfterPaint(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}
