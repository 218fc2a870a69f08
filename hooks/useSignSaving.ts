import { useRef, useState } from 'react';

import type { Start } from '@/actions/parking';
import { savePlan } from '@/actions/plans';
import { applySign, type ConfirmedSign } from '@/actions/scannedSign';
import { type Dialogs, useDialogs } from '@/context/dialogs';
import { useRuntime, useSnapshot } from '@/context/runtime';
import { formatDuration, formatMoment } from '@/utils/format';
import { MINUTE_MS } from '@/utils/jst';

import { retrying } from './useAttempt';
import { useLeaveGuard } from './useLeaveGuard';
import { usePark } from './usePark';
import { useRoutes } from './useRoutes';

export type { ConfirmedSign };

export type SignUse = 'park' | 'apply' | 'save';

export interface SignSaving {
  /** What the plan can be used for besides saving. It holds still while a save is under way. */
  offered: 'park' | 'apply';
  save: (use: SignUse, sign: ConfirmedSign) => Promise<void>;
}

/** Within this long of the scan, the driver is taken to be still in the car park. */
const STILL_AT_SIGN_MS = 2 * MINUTE_MS;

/** The car stood there when the sign was scanned, so the stay starts then. Null if the driver backs out. */
async function settleStart(dialogs: Dialogs, scannedAt: number): Promise<Start | null> {
  const tappedAt = Date.now();
  if (tappedAt - scannedAt <= STILL_AT_SIGN_MS) return { startedAt: Math.min(scannedAt, tappedAt) };
  const then = formatMoment(scannedAt, tappedAt);
  const choice = await dialogs.ask({
    icon: 'time',
    title: 'いつから駐車していますか？',
    message: `この画面を開いてから${formatDuration(tappedAt - scannedAt)}たちました。ピンは、車のそばにいるときだけ立てます。`,
    choices: [
      { id: 'then', label: `${then}から（いま車のそば）` },
      { id: 'away', label: `${then}から（車を離れた）` },
      { id: 'now', label: 'いまから（いま車のそば）' },
    ],
  });
  if (!choice) return null;
  return choice === 'now' ? {} : { startedAt: scannedAt, awayFromCar: choice === 'away' };
}

/** The ways out of a sign's review. Each says what became of the plan. */
export function useSignSaving(scannedAt: number, edited: boolean): SignSaving {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const routes = useRoutes();
  const park = usePark();
  const release = useLeaveGuard(edited);
  const current = useSnapshot(({ active }) => (active ? 'apply' : 'park'));
  const [held, setHeld] = useState<SignSaving['offered'] | null>(null);
  const busy = useRef(false);

  const finish = (message: string): void => {
    dialogs.toast(message, { lasting: true });
    release();
  };

  const saveOnly = async ({ plan }: ConfirmedSign): Promise<void> => {
    await savePlan(runtime, plan);
    finish(`プランを保存しました${runtime.state.get().active ? '。いまの駐車には使っていません' : ''}`);
    routes.goBack();
  };

  const apply = async (sign: ConfirmedSign, done: string): Promise<void> => {
    const sessionId = runtime.state.get().active?.session.id;
    if (!sessionId) return saveOnly(sign);
    const { photoLost } = await applySign(runtime, sessionId, sign);
    finish(photoLost ? `${done}。看板の写真は保存できませんでした` : done);
    routes.popTo('ActiveSession');
  };

  const run = async (use: SignUse, sign: ConfirmedSign): Promise<unknown> => {
    if (use === 'save') return retrying(dialogs, () => saveOnly(sign));
    if (use === 'apply') return retrying(dialogs, () => apply(sign, '保存して、いまの駐車に適用しました'));
    // The stay is written first, so that a plan that fails to save does not lose the time and the pin.
    const start = await settleStart(dialogs, scannedAt);
    return start && (await park(start)) && retrying(dialogs, () => apply(sign, 'この料金で駐車を記録しました'));
  };

  return {
    offered: held ?? current,
    async save(use, sign) {
      if (busy.current) return;
      busy.current = true;
      setHeld(current);
      await run(use, sign);
      busy.current = false;
      setHeld(null);
    },
  };
}
