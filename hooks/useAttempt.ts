import { useRef } from 'react';

import { SAVE_FAILED, SAVE_FAILED_ADVICE } from '@/constants/wording';
import { type Dialogs, useDialogs } from '@/context/dialogs';
import { DatabaseRefused } from '@/storage/database';

/** Runs a write, offering it again for as long as it fails. Resolves with whether it went through. */
export async function retrying(
  dialogs: Dialogs,
  write: () => Promise<unknown>,
  advice = SAVE_FAILED_ADVICE,
): Promise<boolean> {
  for (;;) {
    try {
      await write();
      return true;
    } catch (error) {
      console.warn(error);
      // The root then says that the file is damaged, and trying again would not help.
      if (error instanceof DatabaseRefused) return false;
      const again = await dialogs.confirm({
        icon: 'alert-circle',
        title: SAVE_FAILED,
        message: advice,
        action: 'もう一度試す',
      });
      if (!again) return false;
    }
  }
}

/** Like `retrying`, for a button: a tap that comes while the last one is still at work does nothing. */
export function useAttempt(): (write: () => Promise<unknown>, advice?: string) => Promise<boolean> {
  const dialogs = useDialogs();
  const busy = useRef(false);
  return async (write, advice) => {
    if (busy.current) return false;
    busy.current = true;
    const done = await retrying(dialogs, write, advice);
    busy.current = false;
    return done;
  };
}
