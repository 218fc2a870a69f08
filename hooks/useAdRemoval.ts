import { useState } from 'react';

import { buyAdRemoval, restoreAdRemoval } from '@/actions/ads';
import { SAVE_FAILED } from '@/constants/wording';
import { useDialogs } from '@/context/dialogs';
import { useRuntime, useSnapshot } from '@/context/runtime';

const OUTCOMES = {
  purchased: '広告を非表示にしました',
  pending: 'お支払いの完了を待っています。完了すると広告が消えます',
  cancelled: '購入をキャンセルしました',
  unreachable: 'ストアに接続できませんでした。時間をおいてお試しください',
  none: '復元できる購入が見つかりませんでした',
};

export function useAdRemoval(): { removed: boolean; busy: boolean; buy: () => void; restore: () => void } {
  const runtime = useRuntime();
  const { toast } = useDialogs();
  const [busy, setBusy] = useState(false);
  const report = async (asking: Promise<keyof typeof OUTCOMES>): Promise<void> => {
    setBusy(true);
    toast(
      await asking.then(
        (outcome) => OUTCOMES[outcome],
        () => SAVE_FAILED,
      ),
    );
    setBusy(false);
  };
  return {
    removed: useSnapshot(({ appState }) => appState.adsRemoved),
    busy,
    buy: () => void report(buyAdRemoval(runtime)),
    restore: () => void report(restoreAdRemoval(runtime)),
  };
}
