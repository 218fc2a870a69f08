import { useSnapshot } from '@/context/runtime';
import type { LeaveBy } from '@/domain/leaveBy';
import { reminderId } from '@/domain/reminders';
import { formatMoment } from '@/utils/format';

/** When the reminder of the active stay's leave-by time rings, as it is really scheduled, or why it will not. */
export function useReminderNote(leaveBy: LeaveBy | null, now: number): string {
  const off = useSnapshot(({ appState }) => appState.reminderLeadMin === null);
  const ringsAt = useSnapshot(({ active, appState }) =>
    active && leaveBy ? appState.reminderLog[reminderId(active.session.id, leaveBy.at)] : undefined,
  );
  if (off) return 'お知らせは設定でオフです';
  if (ringsAt === undefined) return '通知を許可するとお知らせします';
  return `${formatMoment(ringsAt, now)}にお知らせ${ringsAt > now ? 'します' : 'しました'}`;
}
