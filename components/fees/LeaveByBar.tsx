import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Txt } from '@/components/ui/Txt';
import { leaveByProspect } from '@/domain/leaveBy';
import type { Leaving } from '@/hooks/useLeaving';
import { useReminderLead } from '@/hooks/useReminderLead';
import { formatMoment } from '@/utils/format';

import { ProspectLine } from './Prospects';

/** Fee details' footer: the stay's leave-by time, and the way to make the time being tried into it. */
export function LeaveByBar({ leaving }: { leaving: Leaving }): ReactElement {
  const { now, tried, limit, leaveBy, choose } = leaving;
  const [lead] = useReminderLead();
  const offered = tried && tried.at !== leaveBy?.at && tried.at > now && tried.at <= limit ? tried.at : null;
  return (
    <>
      {leaveBy && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <ProspectLine lead prospect={leaveByProspect(leaveBy, now)} />
            <Txt size="caption" tone="muted">
              {lead === null ? 'お知らせは設定でオフになっています' : `お知らせは${lead}分前です`}
            </Txt>
          </View>
          {leaveBy.kind === 'chosen' && <ActionButton look="soft" label="解除" onPress={() => choose(null)} />}
        </View>
      )}
      {offered !== null && (
        <ActionButton
          icon="alarm"
          label={`${formatMoment(offered, now)}を出庫時刻にする`}
          onPress={() => choose(offered)}
        />
      )}
    </>
  );
}
