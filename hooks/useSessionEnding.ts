import { claimInterstitial } from '@/actions/ads';
import { endParking } from '@/actions/parking';
import { deleteSession } from '@/actions/sessions';
import { DISCLAIMER } from '@/constants/wording';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { finalEstimate, type SessionRecord, stayOf } from '@/domain/sessions';
import { formatDuration, formatYen } from '@/utils/format';

import { useAttempt } from './useAttempt';
import { useRoutes } from './useRoutes';

/** The two ways out of a session, each behind its question. */
export function useSessionEnding({ session, plan }: SessionRecord): Record<'end' | 'remove', () => Promise<void>> {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const routes = useRoutes();
  const attempt = useAttempt();
  const isActive = session.endedAt === null;

  return {
    async end() {
      // The moment of the tap, so that the amount asked about is the amount kept.
      const endedAt = Date.now();
      const { finalEstimateYen: yen } = finalEstimate(stayOf({ session, plan }), endedAt);
      const fee = yen === null ? '' : `・${formatYen(yen)}\n${DISCLAIMER}`;
      const message = `${formatDuration(endedAt - session.startedAt)}${fee}`;
      if (!(await dialogs.confirm({ icon: 'flag', title: '駐車を終了しますか？', message, action: '終了する' })))
        return;
      if (!(await attempt(() => endParking(runtime, endedAt)))) return;
      // Naming the tab costs two more renders of every navigator, so it is named only when it must change.
      const onHome = !routes.getState().routes[0]?.state?.index;
      routes.popTo('Tabs', onHome ? undefined : { screen: 'ParkHere' });
      const ad = await claimInterstitial(runtime).catch(() => null);
      if (ad) routes.navigate('Interstitial', ad);
    },
    async remove() {
      const sure = await dialogs.confirm({
        icon: 'trash',
        title: isActive ? 'この記録を破棄しますか？' : 'この履歴を削除しますか？',
        message: `${isActive ? '履歴には残りません。' : ''}メモと写真も削除され、元に戻せません。`,
        action: isActive ? '破棄する' : '削除する',
        danger: true,
      });
      if (sure && (await attempt(() => deleteSession(runtime, session.id)))) routes.goBack();
    },
  };
}
