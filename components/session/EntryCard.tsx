import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Disclaimer } from '@/components/fees/Amount';
import { Pill } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { SHADOWS } from '@/constants/palette';
import { describeFinalAmount, isUntimed, PLAN_DAMAGED } from '@/domain/ending';
import { type HistoryEntry, spotOf } from '@/domain/sessions';
import { describeLength } from '@/domain/stayTimes';
import { useRoutes } from '@/hooks/useRoutes';
import { useRecordReadAhead } from '@/hooks/useSessionRecord';
import { formatClock, formatDate } from '@/utils/format';

/** An ended session in short, which opens its details. */
export function EntryCard({ entry }: { entry: HistoryEntry }): ReactElement {
  const routes = useRoutes();
  const readAhead = useRecordReadAhead(entry.id);
  const amount = describeFinalAmount(entry);
  const memo = `${spotOf(entry)} ${entry.noteLine}`.trim();
  const planName = entry.planDamaged && amount ? PLAN_DAMAGED : entry.planName;
  return (
    <Tappable
      testID="history-entry"
      onPressIn={readAhead}
      onPress={() => routes.navigate('PastSession', { sessionId: entry.id })}
      style={SHADOWS.soft}
      className="mb-3 gap-1 rounded-[24px] bg-card p-4"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Txt size="small" heavy className="shrink">
          {`${formatDate(entry.startedAt)} ${formatClock(entry.startedAt)}`}
        </Txt>
        {!isUntimed(entry) && <Pill look="gold" label={describeLength(entry)} />}
      </View>
      <Txt size={amount ? 'headline' : 'body'} heavy tone={amount ? 'body' : 'muted'}>
        {amount ?? entry.finalEstimateReason}
      </Txt>
      {memo !== '' && (
        <Txt size="small" heavy numberOfLines={1}>
          {memo}
        </Txt>
      )}
      <Txt size="small" tone="muted">
        {`${planName ? `${planName}\n` : ''}${entry.addressLabel ?? '位置情報なし'}`}
      </Txt>
      {amount && <Disclaimer />}
    </Tappable>
  );
}
