import { setDiscount, setLeaveBy, settleRepeats } from '@/actions/stay';
import { useRuntime } from '@/context/runtime';
import type { Discount } from '@/domain/fees/stay';

import { useAttempt } from './useAttempt';

/** Each resolves with whether it was saved. */
export interface StayChanges {
  setDiscount: (discount: Discount) => Promise<boolean>;
  settleRepeats: (repeats: boolean) => Promise<boolean>;
  setLeaveBy: (at: number | null) => Promise<boolean>;
}

/** What the driver can say about one stay, active or ended. */
export function useStayChanges(sessionId: string): StayChanges {
  const runtime = useRuntime();
  const attempt = useAttempt();
  return {
    setDiscount: (discount) => attempt(() => setDiscount(runtime, sessionId, discount)),
    settleRepeats: (repeats) => attempt(() => settleRepeats(runtime, sessionId, repeats)),
    setLeaveBy: (at) => attempt(() => setLeaveBy(runtime, sessionId, at)),
  };
}
