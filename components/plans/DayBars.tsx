import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { describeHours } from '@/domain/fees/describe';
import { dayStretches, findGaps, type Stretch } from '@/domain/fees/periods';
import type { RatePeriod } from '@/domain/fees/rules';
import { dayGroups } from '@/domain/fees/samples';
import type { FormReading } from '@/domain/plans/readForm';
import { formatTimeRange, formatYen } from '@/utils/format';

type Hours = FormReading['hours'][number];

/** A shorter stretch has no room for its label. */
const LABELLED_MINUTES = 240;

function lookOf({ period, overlap }: Stretch<Hours>, hours: Hours[]) {
  if (overlap) return { label: '重複', surface: 'bg-alarm', tone: 'white' } as const;
  if (!period) return { label: '未設定', surface: 'bg-warn-tint', tone: 'warn' } as const;
  const label = period.unitYen === null ? '' : period.unitYen === 0 ? '無料' : formatYen(period.unitYen);
  const surface = hours.indexOf(period) % 2 === 0 ? 'bg-gold' : 'bg-mist';
  return { label, surface, tone: 'ink' } as const;
}

interface Props {
  hours: Hours[];
  onFill: (period: Partial<RatePeriod>) => void;
}

/** Midnight to midnight for each group of days: what is charged when, and the gaps and overlaps. */
export function DayBars({ hours, onFill }: Props): ReactElement {
  return (
    <Card title="1日の料金">
      {dayGroups(hours).map(({ label, kind }) => {
        const stretches = dayStretches(hours, kind).map((stretch) => ({ ...stretch, ...lookOf(stretch, hours) }));
        const spoken = stretches.map((each) => `${formatTimeRange(each.startMin, each.endMin)} ${each.label}`);
        return (
          <View key={label} role="img" aria-label={`${label}：${spoken.join('、')}`} className="gap-1">
            <Txt size="caption" heavy tone="muted">
              {label}
            </Txt>
            <View className="min-h-8 flex-row gap-0.5 overflow-hidden rounded-[10px]">
              {stretches.map(({ startMin, endMin, ...look }) => (
                <View
                  key={startMin}
                  style={{ flex: endMin - startMin }}
                  className={`justify-center overflow-hidden ${look.surface}`}
                >
                  {endMin - startMin >= LABELLED_MINUTES && (
                    <Txt size="caption" heavy tone={look.tone} numberOfLines={1} className="text-center">
                      {look.label}
                    </Txt>
                  )}
                </View>
              ))}
            </View>
          </View>
        );
      })}
      <View aria-hidden className="-mt-2 flex-row justify-between">
        {[0, 6, 12, 18, 24].map((hour) => (
          <Txt key={hour} size="caption" tone="muted">
            {hour}
          </Txt>
        ))}
      </View>
      {findGaps(hours).map((gap) => (
        <Notice
          key={describeHours(gap)}
          look="warn"
          icon="alert-circle"
          title={`${describeHours(gap)}の料金が未設定です`}
          text="このままでは料金を計算できません。"
        >
          <View className="flex-row flex-wrap gap-2">
            <ActionButton label="料金を入力" onPress={() => onFill(gap)} className="grow" />
            <ActionButton
              look="outline"
              label="無料にする"
              onPress={() => onFill({ ...gap, unitYen: 0 })}
              className="grow"
            />
          </View>
        </Notice>
      ))}
    </Card>
  );
}
