import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { describeAmount } from '@/domain/fees/describe';
import { type Rung, shownRungs } from '@/domain/ladder';
import type { Leaving } from '@/hooks/useLeaving';
import { formatMoment, formatYen } from '@/utils/format';

import { Disclaimer } from './Amount';
import { RepeatsQuestion } from './RepeatsQuestion';

const FIRST_RUNGS = 8;
const MORE_RUNGS = 24;

interface RowProps {
  rung: Rung;
  now: number;
  chosen: boolean;
  onPress: () => unknown;
}

function RungRow({ rung, now, chosen, onPress }: RowProps): ReactElement {
  const { until, end, capped, yen, onceYen } = rung;
  const tone = chosen ? 'on-action' : capped ? 'good' : 'body';
  const time = end === 'open' ? 'その先もしばらく' : `${formatMoment(until, now)}まで`;
  const remark = [capped && '（最大）', end === 'limit' && '（制限時間）'].filter(Boolean).join('');
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      disabled={end === 'open'}
      onPress={() => onPress()}
      className={`min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 rounded-[14px] px-3 py-2.5 ${chosen ? 'bg-action' : 'bg-field'}`}
    >
      <Txt heavy tone={tone}>{`${time} `}</Txt>
      <Txt heavy tone={tone} className="shrink">
        {`${onceYen === null ? describeAmount(rung) : formatYen(yen)}${remark}`}
      </Txt>
      {onceYen !== null && (
        <Txt size="caption" tone={chosen ? tone : 'warn'} className="w-full text-right">
          {`1回限りなら ${formatYen(onceYen)}`}
        </Txt>
      )}
    </Tappable>
  );
}

/** By when to leave for each amount. A tap on a rung makes its time the stay's leave-by time. */
export function Ladder({ sessionId, leaving }: { sessionId: string; leaving: Leaving }): ReactElement {
  const { rungs, now, leaveBy, choose } = leaving;
  const [count, setCount] = useState(FIRST_RUNGS);
  const free = rungs.find(({ yen, onceYen, end }) => yen === 0 && onceYen === null && end === 'rise');
  const doubted = rungs.find(({ onceYen }) => onceYen !== null);
  return (
    <Card
      title="いつまでに出る？"
      aside={
        free && (
          <View>
            <Chip label="無料のうちに" onPress={() => choose(free.until)} />
          </View>
        )
      }
    >
      <View role="radiogroup" aria-label="出庫時刻" className="gap-1">
        {shownRungs(rungs, count).map((rung) =>
          rung ? (
            <RungRow
              key={rung.until}
              rung={rung}
              now={now}
              chosen={rung.until === leaveBy?.at}
              onPress={() => choose(rung.until)}
            />
          ) : (
            <Txt key="gap" aria-hidden tone="muted" className="text-center">
              …
            </Txt>
          ),
        )}
      </View>
      {rungs.length > count && <Chip label="もっと見る" onPress={() => setCount(count + MORE_RUNGS)} />}
      <Disclaimer />
      {doubted && (
        <RepeatsQuestion sessionId={sessionId} amount={doubted} when={`${formatMoment(doubted.until, now)}まで`} />
      )}
    </Card>
  );
}
