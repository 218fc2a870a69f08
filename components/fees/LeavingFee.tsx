import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { Fold } from '@/components/ui/Fold';
import { MomentField } from '@/components/ui/MomentField';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { CHART_RANGES, type ChartRange } from '@/domain/feeChart';
import { describeNoAmount } from '@/domain/fees/describe';
import type { Leaving } from '@/hooks/useLeaving';
import { formatMoment } from '@/utils/format';
import { MINUTE_MS } from '@/utils/jst';

import { Amount, FeeCaveats } from './Amount';
import { StepChart } from './StepChart';

const NUDGES = [
  [-30, '−30分'],
  [30, '＋30分'],
  [180, '＋3時間'],
  [1440, '＋1日'],
] as const;

function TriedFee({ leaving: { tried, now, limit }, note }: Props): ReactElement {
  if (!tried) return <Notice icon="time" title="いまから1年以内の出庫時刻を選んでください" />;
  const label = `${formatMoment(tried.at, now)}に出庫すると`;
  if (tried.at > limit && now <= limit) {
    return <Notice look="danger" icon="alert-circle" title={`${label}制限時間を過ぎます`} />;
  }
  if ('reason' in tried.fee) return <Notice icon="pricetag" title={describeNoAmount(tried.fee)} />;
  return (
    <View>
      <Amount label={label} amount={tried.fee} />
      <FeeCaveats note={note} followsEntryDay={tried.followsEntryDay} />
    </View>
  );
}

interface Props {
  leaving: Leaving;
  /** The plan's note on conditions that the amount leaves out. */
  note: string;
}

/** The fee for a leaving time, picked on the chart of the coming steps or typed. */
export function LeavingFee({ leaving, note }: Props): ReactElement {
  const { now, outlook, picked, tried, pick, pickNear } = leaving;
  const [range, setRange] = useState<ChartRange>(CHART_RANGES[0]);
  const charted = 'steps' in outlook;
  return (
    <Card>
      <TriedFee leaving={leaving} note={note} />
      {charted && (
        <>
          <StepChart outlook={outlook} now={now} range={range} marked={tried?.at ?? null} onPick={pickNear} />
          <View role="radiogroup" aria-label="グラフの範囲" className="flex-row flex-wrap gap-1.5">
            {CHART_RANGES.map((each) => (
              <Chip key={each.label} label={each.label} chosen={each === range} onPress={() => setRange(each)} />
            ))}
          </View>
        </>
      )}
      <Fold label="出庫の日時を指定" needed={!charted}>
        <View className="flex-row flex-wrap gap-1.5">
          {NUDGES.map(([minutes, label]) => (
            <Chip key={label} label={label} onPress={() => pickNear((tried?.at ?? now) + minutes * MINUTE_MS)} />
          ))}
        </View>
        <MomentField value={picked} now={now} onChange={pick} />
        {tried && picked !== null && tried.at - picked >= MINUTE_MS && (
          <Txt size="small" tone="muted">{`今日は過ぎたので、${formatMoment(tried.at, now)}とします。`}</Txt>
        )}
      </Fold>
    </Card>
  );
}
