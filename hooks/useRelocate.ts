import { locate } from '@/actions/locate';
import { LOCATION_PROBLEMS } from '@/constants/wording';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { pinOf, type Session } from '@/domain/sessions';
import { formatDuration } from '@/utils/format';
import { MINUTE_MS } from '@/utils/jst';

import { retrying } from './useAttempt';

/** After this long the driver has probably walked away from the car. */
const GONE_A_WHILE_MS = 2 * MINUTE_MS;

/** Records where the driver is now as the car, asking first when that may well be wrong. */
export function useRelocate(session: Session): () => Promise<void> {
  const runtime = useRuntime();
  const dialogs = useDialogs();

  return async () => {
    const hasPin = pinOf(session) !== null;
    const parkedFor = Date.now() - session.startedAt;
    if (hasPin || parkedFor > GONE_A_WHILE_MS) {
      const why = hasPin ? '記録してあるピンは置き換わります。' : `駐車から${formatDuration(parkedFor)}たっています。`;
      const atCar = await dialogs.confirm({
        icon: 'locate',
        title: 'いま車のそばにいますか？',
        message: `${why}いまいる場所を車の位置として記録します。`,
        action: 'いまいる場所を記録',
      });
      if (!atCar) return;
    }
    await retrying(dialogs, async () => {
      const outcome = await locate(runtime, session.id, Date.now());
      if (outcome !== 'found' && outcome !== 'cancelled') dialogs.toast(LOCATION_PROBLEMS[outcome]);
    });
  };
}
