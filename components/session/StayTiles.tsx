import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { isUntimed } from '@/domain/ending';
import type { Session } from '@/domain/sessions';
import { describeLength } from '@/domain/stayTimes';
import { useFeeClock } from '@/hooks/useClock';
import { useRoutes } from '@/hooks/useRoutes';
import { formatDayClock } from '@/utils/format';

const TILE = 'grow basis-[7rem] rounded-[18px] bg-field p-3';

function Figure({ label, value, editable }: { label: string; value: string; editable?: boolean }): ReactElement {
  return (
    <>
      <View className="flex-row items-center justify-between">
        <Txt size="caption" heavy tone="muted">
          {label}
        </Txt>
        {editable && <Icon name="pencil" size={14} tone="muted" />}
      </View>
      <Txt heavy>{value}</Txt>
    </>
  );
}

/** An ended session's start and end, each of which opens its editor, and its length. */
export function StayTiles({ session, endedAt }: { session: Session; endedAt: number }): ReactElement {
  const routes = useRoutes();
  const now = useFeeClock(0);
  const untimed = isUntimed(session);
  const ends = [
    ['startedAt', '開始', formatDayClock(session.startedAt, now)],
    ['endedAt', '終了', untimed ? '不明' : formatDayClock(endedAt, now)],
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {ends.map(([field, label, value]) => (
        <Tappable
          key={field}
          aria-label={`${label} ${value} を直す`}
          onPress={() => routes.navigate('EditTime', { sessionId: session.id, field })}
          className={TILE}
        >
          <Figure label={label} value={value} editable />
        </Tappable>
      ))}
      <View className={`${TILE} min-w-[60%]`}>
        <Figure label="駐車時間" value={untimed ? '不明' : describeLength({ ...session, endedAt })} />
      </View>
    </View>
  );
}
