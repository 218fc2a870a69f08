import { park, parkAgain } from '@/actions/parking';
import { SAVE_FAILED_ADVICE } from '@/constants/wording';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { haptics } from '@/services/haptics';
import { formatClock, formatMoment } from '@/utils/format';

import { useAttempt } from './useAttempt';

/** Parks as of the moment it is called, asking first if that would end a session. Resolves with whether it did. */
export function usePark(): () => Promise<boolean> {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const attempt = useAttempt();

  return async () => {
    const tappedAt = Date.now();
    let parked = false;
    await attempt(
      async () => {
        parked = await park(runtime, tappedAt);
        if (parked) return;
        const since = runtime.state.get().active?.session.startedAt ?? tappedAt;
        const replace = await dialogs.confirm({
          icon: 'car-sport',
          title: '駐車中の記録があります',
          message: `${formatMoment(since, tappedAt)}からの駐車を終了して、新しく記録しますか？`,
          action: '終了して新しく駐車',
        });
        if (!replace) return;
        await parkAgain(runtime, tappedAt);
        parked = true;
      },
      `${SAVE_FAILED_ADVICE}押した時刻（${formatClock(tappedAt)}）のまま記録します。`,
    );
    if (parked) haptics.success();
    return parked;
  };
}
