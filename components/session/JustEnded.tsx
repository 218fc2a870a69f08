import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Disclaimer } from '@/components/fees/Amount';
import { Chip } from '@/components/ui/Chips';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { SHADOWS } from '@/constants/palette';
import { describeFinalAmount, isUntimed } from '@/domain/ending';
import type { HistoryEntry } from '@/domain/sessions';
import { describeSpan } from '@/domain/stayTimes';
import { useFeeClock } from '@/hooks/useClock';
import { useJustEnded, useResume } from '@/hooks/useJustEnded';
import { useRoutes } from '@/hooks/useRoutes';

function Summary({ entry }: { entry: HistoryEntry }): ReactElement {
  const routes = useRoutes();
  const resume = useResume();
  const now = useFeeClock(0);
  const amount = describeFinalAmount(entry);
  return (
    <View testID="just-ended" style={SHADOWS.soft} className="rounded-[24px] bg-card px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Tappable
          onPress={() => routes.navigate('PastSession', { sessionId: entry.id })}
          className="shrink grow basis-[9rem]"
        >
          <Txt size="small" heavy tone="good">
            駐車を終了しました
          </Txt>
          <Txt size={amount ? 'headline' : 'small'} heavy>
            {amount ?? entry.finalEstimateReason}
          </Txt>
          {!amount && (
            <Txt size="small" heavy tone="muted">
              {isUntimed(entry) ? 'タップして時刻を直す' : 'タップして料金を設定'}
            </Txt>
          )}
        </Tappable>
        <View>
          <Chip label="駐車を再開" onPress={() => resume(entry.id)} />
        </View>
      </View>
      {!isUntimed(entry) && <Txt size="small">{describeSpan(entry, now)}</Txt>}
      {amount && <Disclaimer />}
    </View>
  );
}

/** The stay just ended, with the way to take that back. */
export function JustEnded(): ReactElement | null {
  const entry = useJustEnded();
  return entry && <Summary entry={entry} />;
}
