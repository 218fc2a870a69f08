import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Disclaimer } from '@/components/fees/Amount';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import type { FeeRules } from '@/domain/fees/rules';
import { SAMPLE_STAYS, sampleFees } from '@/domain/fees/samples';
import { formatYen } from '@/utils/format';

/** Fees for a few stays, to hold against the sign. */
export function SampleFees({ rules }: { rules: FeeRules | null }): ReactElement {
  const [today] = useState(Date.now);
  const groups = rules && sampleFees(rules, today);
  return (
    <Card title="料金の例">
      {groups?.map(({ label, yen }) => (
        <View key={label} className="gap-1">
          {groups.length > 1 && (
            <Txt size="small" heavy>
              {label}
            </Txt>
          )}
          <View className="flex-row flex-wrap gap-1.5">
            {SAMPLE_STAYS.map((stay, index) => (
              <View key={stay.label} className="min-w-[45%] grow basis-[7rem] rounded-[14px] bg-field px-3 py-2">
                <Txt size="caption" tone="muted">
                  {stay.label}（{stay.detail}）
                </Txt>
                <Txt heavy>{formatYen(yen[index] ?? 0)}</Txt>
              </View>
            ))}
          </View>
        </View>
      ))}
      {groups ? (
        <Disclaimer />
      ) : (
        <Txt size="small" tone="muted">
          料金を計算できる内容になると、看板と見比べるための例を表示します。
        </Txt>
      )}
    </Card>
  );
}
