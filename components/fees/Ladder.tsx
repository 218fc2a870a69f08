import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { Rung } from '@/domain/ladder';
import type { Leaving } from '@/hooks/useLeaving';
import { formatMoment, formatYen } from '@/utils/format';

import { Disclaimer } from './Amount';

const ROW = 'min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 rounded-[14px] px-3 py-2.5';

function RungWords({ rung, now, chosen = false }: { rung: Rung; now: number; chosen?: boolean }): ReactElement {
  const { until, end, capped, yen, onceYen } = rung;
  const tone = chosen ? 'on-action' : capped ? 'good' : 'body';
  return (
    <>
      <Txt heavy tone={tone}>
        {end === 'open' ? 'しばらく' : `${formatMoment(until, now)}まで`}
      </Txt>
      <Txt heavy tone={tone} className="shrink">
        {`${formatYen(yen)}${capped ? '（最大）' : ''}${end === 'limit' ? '（制限時間）' : ''}`}
      </Txt>
      {onceYen !== null && (
        <Txt size="caption" tone={chosen ? tone : 'warn'} className="w-full text-right">
          {`1回限りなら ${formatYen(onceYen)}`}
        </Txt>
      )}
    </>
  );
}

function RungRow({ rung, leaving: { now, leaveBy, choose } }: { rung: Rung; leaving: Leaving }): ReactElement {
  if (rung.end === 'open') {
    return (
      <View className={ROW}>
        <RungWords rung={rung} now={now} />
      </View>
    );
  }
  const chosen = rung.until === leaveBy?.at;
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={() => choose(rung.until)}
      className={`${ROW} ${chosen ? 'bg-action' : 'bg-field'}`}
    >
      <RungWords rung={rung} now={now} chosen={chosen} />
    </Tappable>
  );
}

/** By when to leave for each amount. A tap on a rung makes its time the stay's leave-by time. */
export function Ladder({ leaving }: { leaving: Leaving }): ReactElement | null {
  const { rungs, showMoreRungs, choose } = leaving;
  const [first] = rungs;
  if (!first) return null;
  const free = first.yen === 0 && first.onceYen === null && first.end === 'rise';
  return (
    <Card
      title="いつまでに出る？"
      aside={
        free && (
          <View>
            <Chip label="無料のうちに" onPress={() => choose(first.until)} />
          </View>
        )
      }
    >
      <View role="radiogroup" aria-label="出庫時刻" className="gap-1">
        {rungs.map((rung) =>
          rung ? (
            <RungRow key={rung.until} rung={rung} leaving={leaving} />
          ) : (
            <Txt key="gap" aria-hidden tone="muted" className="text-center">
              …
            </Txt>
          ),
        )}
      </View>
      {showMoreRungs && <Chip label="もっと見る" onPress={showMoreRungs} />}
      <Disclaimer />
    </Card>
  );
}
