import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

import { placeInHand } from '@/actions/locate';
import { park, parkAgain, type Start } from '@/actions/parking';
import { SAVE_FAILED_ADVICE } from '@/constants/wording';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { haptics } from '@/services/haptics';
import { formatClock } from '@/utils/format';

import { correctEnd, END_AND_PARK, endQuestion, type RootNavigation } from './endQuestion';
import { useAttempt } from './useAttempt';

type Park = (start?: Start) => Promise<boolean>;

/** `usePark` for a caller that stands outside the navigation. */
export function useParkWith(navigation: RootNavigation): Park {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const attempt = useAttempt();

  const record = async (at: number, write: () => Promise<unknown>): Promise<boolean> => {
    const parked = await attempt(write, `${SAVE_FAILED_ADVICE}押した時刻（${formatClock(at)}）のまま記録します。`);
    if (parked) haptics.success();
    return parked;
  };

  return async (known) => {
    const tappedAt = Date.now();
    const start = { ...known, place: placeInHand(runtime, tappedAt) };
    const { active } = runtime.state.get();
    if (!active) return record(tappedAt, () => park(runtime, tappedAt, start));

    const choice = await dialogs.ask({
      icon: 'car-sport',
      title: '駐車中の記録があります',
      message: '終了して、新しく記録しますか？',
      ...endQuestion(active, END_AND_PARK),
    });
    if (!choice) return false;
    // The times follow the clock, but only at the tap is the driver known to have been at the car.
    const answeredAt = Date.now();
    const next = { startedAt: answeredAt, ...start };
    if (choice === 'end') return record(answeredAt, () => parkAgain(runtime, tappedAt, next, answeredAt));
    await correctEnd(navigation, active.session.id, answeredAt);
    return !runtime.state.get().active && record(answeredAt, () => park(runtime, tappedAt, next));
  };
}

/** Parks as of the moment it is called, asking first if that would end a session. Resolves with whether it did. */
export const usePark = (): Park => useParkWith(use(NavigationContainerRefContext) as unknown as RootNavigation);
