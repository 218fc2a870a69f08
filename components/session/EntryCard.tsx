import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Disclaimer } from '@/components/fees/Amount';
import { CARD } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { SHADOWS } from '@/constants/palette';
import type { HistoryEntry } from '@/domain/sessions';
import { useRoutes } from '@/hooks/useRoutes';
import { formatClock, formatDate, formatDuration, formatYen } from '@/utils/format';

/** An ended session in short, which opens its details. */
export function EntryCard({ entry }: { entry: HistoryEntry }): ReactElement {
  const routes = useRoutes();
  const { id, startedAt, endedAt, addressLabel, planName, finalEstimateYen, finalEstimateReason } = entry;
  return (
    <Tappable
      testID="history-entry"
      onPress={() => routes.navigate('PastSession', { sessionId: id })}
      style={SHADOWS.soft}
      className={`${CARD} mb-3`}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Txt size="small" heavy className="shrink">
          {`${formatDate(startedAt)} ${formatClock(startedAt)}`}
        </Txt>
        <Pill look="gold" label={formatDuration(endedAt - startedAt)} />
      </View>
      <View className="gap-0.5">
        {finalEstimateYen === null ? (
          <Txt heavy tone="muted">
            {finalEstimateReason}
          </Txt>
        ) : (
          <Txt size="headline" heavy>
            {formatYen(finalEstimateYen)}
          </Txt>
        )}
        <Txt size="small" tone="muted">
          {`${planName ? `${planName}\n` : ''}${addressLabel ?? '位置情報なし'}`}
        </Txt>
        {finalEstimateYen !== null && <Disclaimer />}
      </View>
    </Tappable>
  );
}
