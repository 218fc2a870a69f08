import { claimInterstitial } from '@/actions/ads';
import { endParking } from '@/actions/parking';
import { deleteSession } from '@/actions/sessions';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import type { SessionRecord } from '@/domain/sessions';

import { endQuestion } from './endQuestion';
import { useAttempt } from './useAttempt';
import { useRoutes } from './useRoutes';

/** What follows an End: Home, and the full-screen ad if one comes while the driver is still there. */
export function useAfterEnd(): () => Promise<void> {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const routes = useRoutes();
  const onHomeTab = (): boolean => !routes.getState().routes[0]?.state?.index;
  const onHome = (): boolean =>
    routes.getState().index === 0 && onHomeTab() && dialogs.state.get().questions.length === 0;
  return async () => {
    // Naming the tab draws every navigator twice more, a fifth of End's time, so it is named only when it must change.
    routes.popTo('Tabs', onHomeTab() ? undefined : { screen: 'ParkHere' });
    const ad = await claimInterstitial(runtime, onHome).catch(() => null);
    if (ad && onHome()) routes.navigate('Interstitial', ad);
  };
}

/** The two ways out of a session, each behind its question. */
export function useSessionEnding(record: SessionRecord): Record<'end' | 'remove', () => Promise<void>> {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const routes = useRoutes();
  const attempt = useAttempt();
  const afterEnd = useAfterEnd();
  const { id, endedAt } = record.session;
  const isActive = endedAt === null;

  return {
    async end() {
      const choice = await dialogs.ask({
        icon: 'flag',
        title: '駐車を終了しますか？',
        ...endQuestion(record, '終了する'),
      });
      const answeredAt = Date.now();
      if (choice === 'correct') routes.navigate('EditTime', { sessionId: id, field: 'endedAt' });
      if (choice === 'end' && (await attempt(() => endParking(runtime, answeredAt)))) await afterEnd();
    },
    async remove() {
      const sure = await dialogs.confirm({
        icon: 'trash',
        title: isActive ? 'この記録を破棄しますか？' : 'この履歴を削除しますか？',
        message: `${isActive ? '履歴には残りません。' : ''}メモと写真も削除され、元に戻せません。`,
        action: isActive ? '破棄する' : '削除する',
        danger: true,
      });
      if (sure && (await attempt(() => deleteSession(runtime, id)))) routes.goBack();
    },
  };
}
