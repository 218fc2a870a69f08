import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

import { locateAgain, savePlace } from '@/actions/locate';
import { lookForCar, NOT_AT_CAR } from '@/actions/lookout';
import { park, parkAgain, type Start } from '@/actions/parking';
import type { Runtime } from '@/actions/runtime';
import { SAVE_FAILED_ADVICE } from '@/constants/wording';
import { type Dialogs, useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { positionOf, STILL_PARKED_MS } from '@/domain/fixes';
import type { Place, SessionRecord } from '@/domain/sessions';
import { haptics } from '@/services/haptics';
import { formatClock, formatDuration, formatMoment } from '@/utils/format';

import { correctEnd, END_AND_PARK, endQuestion, type RootNavigation } from './endQuestion';
import { retrying, useAttempt } from './useAttempt';

type Park = (start?: Start) => Promise<boolean>;

/** Asks where the car is, when the session was written so long after its tap that the phone cannot tell. */
async function askWhereCarIs(runtime: Runtime, dialogs: Dialogs, tappedAt: number, tapped: Place): Promise<void> {
  const sessionId = runtime.state.get().active?.session.id;
  const then = positionOf(tapped);
  const choice = await dialogs.ask({
    icon: 'locate',
    title: '車はどこにありますか？',
    message: `駐車を記録しました。ボタンを押してから${formatDuration(Date.now() - tappedAt)}たっています。`,
    choices: [
      { id: 'here', label: 'いまいる場所' },
      ...(then ? [{ id: 'then', label: `${formatMoment(tappedAt, Date.now())}にいた場所` }] : []),
    ],
    cancel: 'ピンを立てない',
  });
  if (!choice || !sessionId) return;
  await retrying(dialogs, () =>
    choice === 'then' ? savePlace(runtime, sessionId, tapped) : locateAgain(runtime, sessionId),
  );
}

/** `usePark` for a caller that stands outside the navigation. */
export function useParkWith(navigation: RootNavigation): Park {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const attempt = useAttempt();

  /** When the new session starts, and the write that starts it. Null if the driver keeps the active one. */
  const makeWay = async (
    active: SessionRecord,
  ): Promise<{ at: number; write: typeof parkAgain | typeof park } | null> => {
    const choice = await dialogs.ask({
      icon: 'car-sport',
      title: '駐車中の記録があります',
      message: '終了して、新しく記録しますか？',
      ...endQuestion(active, END_AND_PARK),
    });
    const at = Date.now();
    if (choice !== 'correct') return choice && { at, write: parkAgain };
    await correctEnd(navigation, active.session.id, at);
    return runtime.state.get().active ? null : { at, write: park };
  };

  return async ({ awayFromCar, ...known } = {}) => {
    const tappedAt = Date.now();
    // The times follow the clock, but only at the tap is the driver known to be at the car.
    const lookout = awayFromCar ? NOT_AT_CAR : lookForCar(runtime, tappedAt);
    const { active } = runtime.state.get();
    const way = active ? await makeWay(active) : { at: tappedAt, write: park };
    const inDoubt = !awayFromCar && Date.now() - tappedAt > STILL_PARKED_MS;
    const parked =
      way !== null &&
      (await attempt(
        () => way.write(runtime, way.at, known, inDoubt ? NOT_AT_CAR : lookout),
        `${SAVE_FAILED_ADVICE}押した時刻（${formatClock(way.at)}）のまま記録します。`,
      ));
    if (!parked || inDoubt) lookout.cancel();
    if (!parked) return false;
    haptics.success();
    if (inDoubt) void askWhereCarIs(runtime, dialogs, tappedAt, lookout.place());
    return true;
  };
}

/** Parks as of the moment it is called, asking first if that would end a session. Resolves with whether it did. */
export const usePark = (): Park => useParkWith(use(NavigationContainerRefContext) as unknown as RootNavigation);
