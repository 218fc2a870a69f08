import { type ReactNode, useDeferredValue } from 'react';

/** For the end of a long page, which is out of view as the page opens. It is drawn once the rest has been. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
