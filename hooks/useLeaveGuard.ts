import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from '@/context/dialogs';

import { useRoutes } from './useRoutes';

/** Asks before a screen with unsaved text is left, unless it `mustLeave`. Call the result once the text is saved, to leave unasked. */
export function useLeaveGuard(unsaved: boolean, mustLeave?: () => boolean): () => void {
  const dialogs = useDialogs();
  const routes = useRoutes();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      released.current ||
      mustLeave?.() ||
      (await dialogs.confirm({
        icon: 'create',
        title: '入力した内容を破棄しますか？',
        message: 'まだ保存されていません。',
        action: data.action.type === 'REPLACE' ? '破棄して進む' : '破棄して戻る',
        danger: true,
        cancel: '入力を続ける',
      }));
    if (leave) routes.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
