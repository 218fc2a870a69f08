import { settleRepeats } from '@/actions/stay';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';

import { useAttempt } from './useAttempt';

/** Answers whether a stay's unsettled caps repeat. The question then goes, so a toast says what was answered. */
export function useSettleRepeats(sessionId: string): (repeats: boolean) => Promise<void> {
  const runtime = useRuntime();
  const { toast } = useDialogs();
  const attempt = useAttempt();
  return async (repeats) => {
    if (await attempt(() => settleRepeats(runtime, sessionId, repeats))) {
      toast(`最大料金を「${repeats ? '繰り返し' : '1回限り'}」にしました`);
    }
  };
}
