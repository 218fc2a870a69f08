import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip, Choices } from '@/components/ui/Chips';
import { Fold } from '@/components/ui/Fold';
import { MomentField } from '@/components/ui/MomentField';
import { Notice } from '@/components/ui/Notice';
import { describeNoAmount } from '@/domain/fees/describe';
import { feeAt, feeOutlook } from '@/domain/fees/estimate';
import type { PlanContent } from '@/domain/fees/rules';
import { formatMoment } from '@/utils/format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { Amount } from './Amount';
import { StepChart } from './StepChart';

const SNAP_MS = 10 * MINUTE_MS;
const FURTHEST_DAYS = 366;
const RANGES = [
  [12, '12時間'],
  [24, '24時間'],
] as const;
const NUDGES = [
  [-30, '−30分'],
  [30, '＋30分'],
  [180, '＋3時間'],
] as const;

/** The coming steps, and the fee for a leaving time picked on them. */
export function LeavingFee({
  rules,
  startedAt,
  now,
}: {
  rules: PlanContent;
  startedAt: number;
  now: number;
}): ReactElement {
  const [hours, setHours] = useState<12 | 24>(12);
  const snap = (at: number): number => Math.max(Math.round(at / SNAP_MS), Math.ceil(now / SNAP_MS)) * SNAP_MS;
  const [picked, setPicked] = useState<number | null>(() => snap(now + HOUR_MS));
  const inRange = picked !== null && picked >= now - MINUTE_MS && picked <= now + FURTHEST_DAYS * DAY_MS;
  const leaving = inRange ? Math.max(picked, now) : null;
  const fee = leaving === null ? null : feeAt(rules, startedAt, leaving);
  const outlook = feeOutlook(rules, startedAt, now, { forMs: hours * HOUR_MS, maxSteps: Infinity });

  return (
    <Card>
      {leaving !== null && fee && 'yen' in fee ? (
        <Amount
          label={`${formatMoment(leaving, now)}に出庫すると`}
          yen={fee.yen}
          stay={{ rules, startedAt, until: leaving, ongoing: false }}
        />
      ) : (
        <Notice
          icon="time"
          title={fee && 'reason' in fee ? describeNoAmount(fee) : 'いまから1年以内の出庫時刻を選んでください'}
        />
      )}
      {'steps' in outlook && (
        <StepChart
          outlook={outlook}
          from={now}
          to={now + hours * HOUR_MS}
          marked={leaving !== null && fee && 'yen' in fee ? { at: leaving, yen: fee.yen } : null}
          onPick={(at) => setPicked(snap(at))}
        />
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {NUDGES.map(([minutes, label]) => (
          <Chip key={label} label={label} onPress={() => setPicked(snap((leaving ?? now) + minutes * MINUTE_MS))} />
        ))}
      </View>
      <Choices label="グラフの範囲" options={RANGES} value={hours} onChange={setHours} />
      <Fold label="出庫の日時を指定">
        <MomentField value={picked} now={now} onChange={setPicked} />
      </Fold>
    </Card>
  );
}
