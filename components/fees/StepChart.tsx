import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { Txt } from '@/components/ui/Txt';
import type { FeeOutlook } from '@/domain/fees/estimate';
import { usePalette } from '@/hooks/usePalette';
import { useSize } from '@/hooks/useSize';
import { clamp } from '@/utils/clamp';
import { formatMoment, formatYen } from '@/utils/format';

const HEIGHT = 140;
const MARGIN = 8;

interface Props {
  outlook: FeeOutlook;
  from: number;
  to: number;
  marked: { at: number; yen: number } | null;
  onPick: (at: number) => void;
}

/** The total against time. Tapping it or dragging along it picks a moment. */
export function StepChart({ outlook, from, to, marked, onPick }: Props): ReactElement {
  const palette = usePalette();
  const [size, onLayout] = useSize();
  const width = Math.max(1, (size?.width ?? 0) - 2 * MARGIN);
  const top = outlook.steps.at(-1)?.yen ?? outlook.yen;
  const x = (at: number): number => MARGIN + ((at - from) / (to - from)) * width;
  const y = (yen: number): number => HEIGHT - MARGIN - (yen / Math.max(top, 1)) * (HEIGHT - 2 * MARGIN);
  const stairs = outlook.steps.map(({ at, yen }) => `H${x(at)}V${y(yen)}`).join('');
  const line = `M${x(from)} ${y(outlook.yen)}${stairs}H${x(Math.min(to, outlook.knownUntil))}`;

  const pick = (event: { x: number }): void => onPick(from + clamp((event.x - MARGIN) / width, 0, 1) * (to - from));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(pick),
    Gesture.Tap().runOnJS(true).maxDistance(8).onStart(pick),
  );

  return (
    <View className="gap-1">
      <Txt size="caption" tone="muted" className="text-right">
        {formatYen(top)}
      </Txt>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          role="img"
          aria-label={`料金の推移。現在${formatYen(outlook.yen)}、${formatMoment(to, from)}には${formatYen(top)}`}
          collapsable={false}
          onLayout={onLayout}
          style={{ height: HEIGHT }}
        >
          {size && (
            <Svg width={size.width} height={HEIGHT}>
              <Path d={`M${x(from)} ${y(top)}H${x(to)}M${x(from)} ${y(0)}H${x(to)}`} stroke={palette.line} />
              <Path d={`${line}V${y(0)}H${x(from)}Z`} fill={palette.gold} fillOpacity={0.35} />
              <Path d={line} fill="none" stroke={palette.action} strokeWidth={2.5} strokeLinejoin="round" />
              {marked && marked.at <= to && (
                <>
                  <Path d={`M${x(marked.at)} 0V${y(0)}`} stroke={palette.soon} strokeWidth={2} strokeDasharray="3 4" />
                  <Circle
                    cx={x(marked.at)}
                    cy={y(marked.yen)}
                    r={6}
                    fill={palette.soon}
                    stroke={palette.card}
                    strokeWidth={2}
                  />
                </>
              )}
            </Svg>
          )}
        </View>
      </GestureDetector>
      <View className="flex-row justify-between gap-2">
        {[from, (from + to) / 2, to].map((at) => (
          <Txt key={at} size="caption" tone="muted" className="shrink">
            {at === from ? 'いま' : formatMoment(at, from)}
          </Txt>
        ))}
      </View>
    </View>
  );
}
