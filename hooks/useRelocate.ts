import { locateAgain, undoPinChange } from '@/actions/locate';
import type { Search } from '@/actions/runtime';
import { LOCATION_PROBLEMS } from '@/constants/wording';
import { useDialogs } from '@/context/dialogs';
import { useRuntime, useSnapshot } from '@/context/runtime';
import { STILL_AT_CAR_MS } from '@/domain/fixes';
import { pinOf, type Session } from '@/domain/sessions';
import { formatDuration } from '@/utils/format';
import { MINUTE_MS } from '@/utils/jst';

import { retrying, useAttempt } from './useAttempt';

const FAILURES = {
  ...LOCATION_PROBLEMS,
  tooRough: '誤差の大きい位置しか得られなかったため、ピンはそのままです。',
};

/** The search for the car's position that is under way, if any. */
export const useSearch = (): Search | null => useSnapshot(({ search }) => search);

/** Why the driver may no longer be where the pin should go, or null just after parking. */
function reasonToAsk(session: Session): string | null {
  const parkedFor = Date.now() - session.startedAt;
  if (pinOf(session)) return '記録してあるピンは置き換わります。';
  if (parkedFor >= MINUTE_MS) return `駐車から${formatDuration(parkedFor)}たっています。`;
  return parkedFor > STILL_AT_CAR_MS ? '駐車から少したっています。' : null;
}

/** Records where the driver is now as the car, asking first when that may be wrong. `onStart` is called once it is to go ahead. */
export function useRelocate(session: Session, onStart?: () => void): () => Promise<void> {
  const runtime = useRuntime();
  const dialogs = useDialogs();

  return async () => {
    const reason = reasonToAsk(session);
    const atCar =
      reason === null ||
      (await dialogs.confirm({
        icon: 'locate',
        title: 'いま車のそばにいますか？',
        message: `${reason}いまいる場所を車の位置として記録します。`,
        action: 'いまいる場所を記録',
      }));
    if (!atCar) return;
    onStart?.();
    await retrying(dialogs, async () => {
      const outcome = await locateAgain(runtime, session.id);
      if (outcome !== 'found' && outcome !== 'cancelled') dialogs.toast(FAILURES[outcome]);
    });
  };
}

/** The way to take back the last retry or move of the pin, or null if there was none. */
export function usePinUndo(): (() => Promise<unknown>) | null {
  const runtime = useRuntime();
  const attempt = useAttempt();
  const undoable = useSnapshot(({ placeToRestore }) => placeToRestore !== null);
  return undoable ? () => attempt(() => undoPinChange(runtime)) : null;
}
