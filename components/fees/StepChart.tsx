import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { Txt } from '@/components/ui/Txt';
import { type ChartRange, feeChart } from '@/domain/feeChart';
import { describeAmount } from '@/domain/fees/describe';
import type { FeeOutlook } from '@/domain/fees/estimate';
import { usePalette } from '@/hooks/usePalette';
import { useSize } from '@/hooks/useSize';
import { clamp } from '@/utils/clamp';
import { formatYen } from '@/utils/format';
import { HOUR_MS } from '@/utils/jst';

/** The drawing is stretched to its box, and its lines keep their width. */
const STROKE = { fill: 'none', vectorEffect: 'non-scaling-stroke' } as const;
/** More time marks than this get a label on every other one. */
const MOST_TIME_LABELS = 4;
/** A label further left would touch the yen marks. */
const LEAST_LABEL_X = 8;

interface Props {
  outlook: FeeOutlook;
  now: number;
  range: ChartRange;
  marked: number | null;
  onPick: (at: number) => void;
}

/** The total against time. Tapping it or dragging along it picks a moment. */
export function StepChart({ outlook, now, range, marked, onPick }: Props): ReactElement {
  const palette = usePalette();
  const [size, onLayout] = useSize();
  const { line, onceLine, last, yenMarks, timeMarks, xOf } = feeChart(outlook, now, range);
  const grid = [...yenMarks.map(({ y }) => `M0 ${y}H100`), ...timeMarks.map(({ x }) => `M${x} 0V100`)].join('');
  const labelled = timeMarks
    .filter(({ x }) => x >= LEAST_LABEL_X)
    .filter((_, index, all) => all.length <= MOST_TIME_LABELS || index % 2 === 0);

  const pick = ({ x }: { x: number }): void => {
    if (size) onPick(now + clamp(x / size.width, 0, 1) * range.hours * HOUR_MS);
  };
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(pick),
    Gesture.Tap().runOnJS(true).maxDistance(8).onStart(pick),
  );

  return (
    <View>
      <View className="mb-5 flex-row gap-1.5">
        <View aria-hidden className="flex-col-reverse items-end justify-between">
          {yenMarks.map(({ yen }) => (
            <Txt key={yen} size="barLabel" tone="muted">
              {formatYen(yen)}
            </Txt>
          ))}
        </View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            role="img"
            aria-label={`料金の推移。現在${describeAmount(outlook)}、${range.label}で${describeAmount(last)}`}
            collapsable={false}
            onLayout={onLayout}
            className="my-2 mr-1 h-24 flex-1"
          >
            <Svg width="100%" height="100%" viewBox="0 -2 100 104" preserveAspectRatio="none">
              <Path d={`${line}V100H0Z`} fill={palette.tint} />
              <Path {...STROKE} d={grid} stroke={palette.line} />
              {onceLine && <Path {...STROKE} d={onceLine} stroke={palette.warn} strokeWidth={1.5} />}
              <Path {...STROKE} d={line} stroke={palette.action} strokeWidth={2.5} strokeLinejoin="round" />
              {marked !== null && (
                <Path {...STROKE} d={`M${xOf(marked)} -2V102`} stroke={palette.soon} strokeWidth={2} />
              )}
            </Svg>
            {labelled.map(({ x, label }) => (
              <Txt
                key={label}
                size="barLabel"
                tone="muted"
                style={{ left: `${x}%` }}
                className="absolute top-full -ml-6 w-12 text-center"
              >
                {label}
              </Txt>
            ))}
          </View>
        </GestureDetector>
      </View>
      {onceLine && (
        <Txt size="caption" tone="warn">
          細い線は、最大料金が1回限りの場合です。
        </Txt>
      )}
    </View>
  );
}
