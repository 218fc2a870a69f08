import { useState } from 'react';

import { askStore, type StoreAnswer, type StoreRequest } from '@/actions/ads';
import { SAVE_FAILED } from '@/constants/wording';
import { useDialogs } from '@/context/dialogs';
import { useRuntime, useSnapshot } from '@/context/runtime';

import { useLoaded } from './useLoaded';
import { useVisible } from './useVisible';

const ANSWERS: Record<StoreAnswer, string> = {
  purchased: '広告を非表示にしました',
  pending: 'お支払いの完了を待っています。完了すると広告が消えます',
  cancelled: '購入をキャンセルしました',
  unreachable: 'ストアに接続できませんでした。時間をおいてお試しください',
  silent: 'ストアから応答がありません。購入が済んでいれば、あとで広告が消えます',
  none: '復元できる購入が見つかりませんでした',
};

interface AdRemoval {
  removed: boolean;
  /** As the store writes it; null until the store has said. */
  price: string | null;
  /** The request that the store has yet to answer. */
  waitingFor: StoreRequest | null;
  ask: (request: StoreRequest) => Promise<void>;
}

export function useAdRemoval(): AdRemoval {
  const runtime = useRuntime();
  const { toast } = useDialogs();
  const removed = useSnapshot(({ appState }) => appState.adsRemoved);
  const price = useLoaded(useVisible() && !removed ? runtime.device.billing.price : null) ?? null;
  const [waitingFor, setWaitingFor] = useState<StoreRequest | null>(null);
  return {
    removed,
    price,
    waitingFor,
    async ask(request) {
      setWaitingFor(request);
      const answer = await askStore(runtime, request).catch(() => null);
      toast(answer ? ANSWERS[answer] : SAVE_FAILED);
      setWaitingFor(null);
    },
  };
}
