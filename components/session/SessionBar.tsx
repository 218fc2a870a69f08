import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { SHADOWS } from '@/constants/palette';
import { ELAPSED } from '@/constants/wording';
import { describeAmount } from '@/domain/fees/describe';
import type { Amount } from '@/domain/fees/estimate';
import { useFeeClock } from '@/hooks/useClock';
import { useRoutes } from '@/hooks/useRoutes';
import { formatClock, formatMonthDay } from '@/utils/format';
import { jstDay } from '@/utils/jst';

import { Stopwatch } from './Stopwatch';

export const BAR_HEIGHT = 76;

interface Props {
  sessionId: string;
  startedAt: number;
  /** Gives it a ground, once the sheet has slid under it. */
  solid: boolean;
  /** Given once the sheet's own figure has slid out of view. */
  amount: Amount | null;
}

/** The back button and the floating pill of two figures. The start opens its correction. */
export function SessionBar({ sessionId, startedAt, solid, amount }: Props): ReactElement {
  const routes = useRoutes();
  const { top } = useSafeAreaInsets();
  const now = useFeeClock(startedAt);
  const start = jstDay(now) === jstDay(startedAt) ? '開始' : `${formatMonthDay(startedAt, now)} 開始`;
  return (
    <View
      style={{ paddingTop: top + 8 }}
      className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-4 pb-2 ${solid ? 'bg-card' : ''}`}
    >
      <RoundButton look="floating" icon="arrow-back" label="戻る" onPress={() => routes.goBack()} />
      <View style={SHADOWS.raised} className="flex-1 flex-row rounded-[24px] bg-card p-1">
        <View className="grow basis-3/5 items-center rounded-[20px] bg-header py-1">
          <Txt size="barLabel" heavy tone="on-header" numberOfLines={1}>
            {amount ? '目安・' : ELAPSED}
            {amount && <Stopwatch startedAt={startedAt} size="barLabel" tone="on-header" />}
          </Txt>
          {amount ? (
            <Txt testID="bar-amount" size="barTitle" heavy tone="on-header">
              {describeAmount(amount)}
            </Txt>
          ) : (
            <Stopwatch startedAt={startedAt} size="barTitle" tone="on-header" />
          )}
        </View>
        <Tappable
          aria-label={`${start} ${formatClock(startedAt)} を直す`}
          onPress={() => routes.navigate('EditTime', { sessionId, field: 'startedAt' })}
          className="basis-2/5 flex-row items-center"
        >
          <View className="flex-1 items-center">
            <Txt size="barLabel" heavy tone="muted" className="text-center">
              {start}
            </Txt>
            <Txt testID="started-at" size="barTitle" heavy>
              {formatClock(startedAt)}
            </Txt>
          </View>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </Tappable>
      </View>
    </View>
  );
}
