import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Txt } from '@/components/ui/Txt';
import { leaveByProspect } from '@/domain/leaveBy';
import type { Leaving } from '@/hooks/useLeaving';
import { useReminderNote } from '@/hooks/useReminderNote';
import { formatMoment } from '@/utils/format';

import { ProspectLine } from './Prospects';

/** Fee details' footer: the way to make the time being tried the leave-by time, or else the one that is set. */
export function LeaveByBar({ leaving }: { leaving: Leaving }): ReactElement {
  const { now, tried, limit, leaveBy, choose } = leaving;
  const reminderNote = useReminderNote(leaveBy, now);
  if (tried && tried.at !== leaveBy?.at && tried.at > now && tried.at <= limit) {
    const label = `${formatMoment(tried.at, now)}を出庫時刻にする`;
    return <ActionButton icon="alarm" label={label} onPress={() => choose(tried.at)} />;
  }
  if (!leaveBy) {
    return (
      <Txt size="small" tone="muted" className="min-h-13">
        この先の時刻を選ぶと、出庫時刻にできます。
      </Txt>
    );
  }
  return (
    <View className="min-h-13 flex-row items-center gap-2">
      <View className="flex-1">
        <ProspectLine prospect={leaveByProspect(leaveBy, now)} />
        {leaveBy.at > now && (
          <Txt size="barLabel" tone="muted">
            {reminderNote}
          </Txt>
        )}
      </View>
      {leaveBy.kind === 'chosen' && <ActionButton look="soft" label="解除" onPress={() => choose(null)} />}
    </View>
  );
}
