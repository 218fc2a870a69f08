import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { MomentField } from '@/components/ui/MomentField';
import { Notice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { CHART_RANGES } from '@/domain/feeChart';
import { describeNoAmount } from '@/domain/fees/describe';
import type { Leaving } from '@/hooks/useLeaving';
import { formatMoment } from '@/utils/format';
import { DAY_MS, MINUTE_MS } from '@/utils/jst';

import { Amount, FeeCaveats } from './Amount';
import { StepChart } from './StepChart';

const NUDGES = [
  [-30, '−30分'],
  [30, '＋30分'],
  [180, '＋3時間'],
  [1440, '＋1日'],
] as const;

interface Props {
  leaving: Leaving;
  /** The plan's note on conditions that the amount leaves out. */
  note: string;
}

function TriedFee({ leaving: { tried, now, limit }, note }: Props): ReactElement {
  if (!tried) return <Notice icon="time" title="いまから1年以内の出庫時刻を選んでください" />;
  return (
    <View>
      {'reason' in tried.fee ? (
        <Notice icon="pricetag" title={describeNoAmount(tried.fee)} />
      ) : (
        <>
          <Amount label={`${formatMoment(tried.at, now)}に出庫すると`} amount={tried.fee} />
          <FeeCaveats note={note} followsEntryDay={tried.followsEntryDay} />
        </>
      )}
      {tried.at > limit && (
        <Txt size="small" heavy tone="danger">{`制限時間（${formatMoment(limit, now)}）を過ぎます`}</Txt>
      )}
    </View>
  );
}

function TimeFields({ leaving: { now, picked, tried, pick, pickNear } }: { leaving: Leaving }): ReactElement {
  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        {NUDGES.map(([minutes, label]) => (
          <Chip key={label} label={label} onPress={() => pickNear((tried?.at ?? now) + minutes * MINUTE_MS)} />
        ))}
      </View>
      <MomentField value={picked} now={now} onChange={pick} />
      {tried && picked !== null && tried.at - picked === DAY_MS && (
        <Txt size="small" tone="muted">{`今日は過ぎたので、${formatMoment(tried.at, now)}とします。`}</Txt>
      )}
    </>
  );
}

/** The fee for a leaving time, picked on the chart of the coming steps or typed. */
export function LeavingFee({ leaving, note }: Props): ReactElement {
  const { now, charted, tried, pickNear, range, setRange } = leaving;
  const [typing, setTyping] = useState(false);
  return (
    <Card>
      <TriedFee leaving={leaving} note={note} />
      {charted && (
        <>
          <StepChart outlook={charted} now={now} range={range} marked={tried?.at ?? null} onPick={pickNear} />
          <View className="flex-row flex-wrap gap-1.5">
            <View role="radiogroup" aria-label="グラフの範囲" className="max-w-full grow flex-row flex-wrap gap-1">
              {CHART_RANGES.map((each) => (
                <Chip key={each.label} label={each.label} chosen={each === range} onPress={() => setRange(each)} />
              ))}
            </View>
            <Tappable
              once
              aria-label="出庫の日時を指定"
              aria-expanded={typing}
              onPress={() => setTyping(!typing)}
              className="min-h-12 grow items-center justify-center rounded-[16px] border border-line px-2"
            >
              <Txt size="small" heavy>
                日時を指定
              </Txt>
            </Tappable>
          </View>
        </>
      )}
      {(typing || !charted) && <TimeFields leaving={leaving} />}
    </Card>
  );
}
