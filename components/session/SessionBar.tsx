import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/ui/RoundButton';
import { Txt } from '@/components/ui/Txt';
import { SHADOWS } from '@/constants/palette';
import { ELAPSED } from '@/constants/wording';
import type { Session } from '@/domain/sessions';
import { useFeeClock } from '@/hooks/useClock';
import { useRoutes } from '@/hooks/useRoutes';
import { formatClock, formatMonthDay } from '@/utils/format';
import { jstDay } from '@/utils/jst';

import { Stopwatch } from './Stopwatch';

/** The back button and the floating pill of two figures. `solid` gives it a ground, once the sheet has slid under it. */
export function SessionBar({ session, solid }: { session: Session; solid: boolean }): ReactElement {
  const routes = useRoutes();
  const { top } = useSafeAreaInsets();
  const now = useFeeClock(session.startedAt);
  return (
    <View
      style={{ paddingTop: top + 10 }}
      className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-2.5 px-4 pb-2.5 ${solid ? 'bg-card' : ''}`}
    >
      <RoundButton look="floating" icon="arrow-back" label="戻る" onPress={() => routes.goBack()} />
      <View style={SHADOWS.raised} className="flex-1 flex-row items-center rounded-[24px] bg-card p-1.5">
        <View className="grow items-center rounded-[18px] bg-gold px-3 py-1">
          <Txt size="barLabel" heavy tone="ink">
            {ELAPSED}
          </Txt>
          <Stopwatch startedAt={session.startedAt} size="barTitle" tone="ink" />
        </View>
        <View className="shrink grow items-center px-2">
          <Txt size="barLabel" heavy tone="muted">
            {`${jstDay(now) === jstDay(session.startedAt) ? '' : formatMonthDay(session.startedAt)} 開始`.trim()}
          </Txt>
          <Txt testID="started-at" size="barTitle" heavy>
            {formatClock(session.startedAt)}
          </Txt>
        </View>
      </View>
    </View>
  );
}
