import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { type Crossing, feeBreakdown, type FeeLine } from '@/domain/fees/breakdown';
import { describeCap, describeFreeTime, describeRate } from '@/domain/fees/describe';
import type { FeeRules } from '@/domain/fees/rules';
import { formatClock, formatDayClock, formatMinutes, formatYen } from '@/utils/format';
import { jstDay } from '@/utils/jst';

import { Disclaimer } from './Amount';

/** A longer stay's earlier lines are summed into one. */
const MOST_LINES = 30;

const CROSSINGS: Record<Crossing, string> = {
  rate: '料金の切り替わりをまたぐ単位は、始まった時点の料金で計算しています。',
  dayType: '日付をまたぐ単位は、始まった日の曜日の料金で計算しています。',
  capBlock: '最大料金の区切りをまたぐ単位は、始まった側の区切りに含めています。',
};

function Line({ title, yen, notes = [] }: { title: string; yen: number; notes?: string[] }): ReactElement {
  return (
    <View className="border-b border-line pb-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Txt size="small" heavy className="shrink">
          {title}
        </Txt>
        <Txt testID="line-yen" size="small" heavy>
          {formatYen(yen)}
        </Txt>
      </View>
      {notes.map((note) => (
        <Txt key={note} size="caption" tone="muted">
          {note}
        </Txt>
      ))}
    </View>
  );
}

function notesOn(line: FeeLine): string[] {
  const units = line.isFirstBlock
    ? `最初の${formatMinutes(line.unitMinutes)} ${formatYen(line.unitYen)}`
    : `${describeRate(line)}${line.unitYen > 0 ? ` × ${line.units}` : ''}`;
  const capped = line.cappedBy ? [`「${describeCap(line.cappedBy)}」を適用`] : [];
  return [units, ...capped, ...line.crossings.map((crossing) => CROSSINGS[crossing])];
}

const spanOf = ({ from, to }: FeeLine): string =>
  `${formatDayClock(from)}〜${jstDay(from) === jstDay(to) ? formatClock(to) : formatDayClock(to)}`;

const sumOf = (lines: FeeLine[]): number => lines.reduce((sum, { yen }) => sum + yen, 0);

/** The lines that add up to the amount. */
export function Breakdown({
  rules,
  startedAt,
  until,
}: {
  rules: FeeRules;
  startedAt: number;
  until: number;
}): ReactElement {
  const lines = feeBreakdown(rules, startedAt, until);
  const earlier = lines.slice(0, -MOST_LINES);
  const listed = lines.slice(-MOST_LINES);
  const freeTimeCounts = rules.freeMinutes > 0 && (rules.freeKind === 'deduct' || lines.length === 0);
  return (
    <View className="gap-2">
      {freeTimeCounts && <Line title={describeFreeTime(rules)} yen={0} />}
      {listed[0] && earlier.length > 0 && (
        <Line title={`${formatDayClock(listed[0].from)}までの小計`} yen={sumOf(earlier)} />
      )}
      {listed.map((line) => (
        <Line key={line.from} title={spanOf(line)} yen={line.yen} notes={notesOn(line)} />
      ))}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Txt heavy>合計</Txt>
        <Txt heavy>{formatYen(sumOf(lines))}</Txt>
      </View>
      <Disclaimer />
    </View>
  );
}
