import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { DISCLAIMER } from '@/constants/wording';
import { describeAmount } from '@/domain/fees/describe';
import type { FeeRules } from '@/domain/fees/rules';
import { SAMPLE_STAYS, sampleFees } from '@/domain/fees/samples';

/** Fees for a few stays on each group of days, to hold against the sign. */
export function SampleFees({ rules }: { rules: FeeRules }): ReactElement | null {
  const [today] = useState(Date.now);
  const groups = useMemo(() => sampleFees(rules, today), [rules, today]);
  if (!groups) return null;
  const unsettled = groups.some(({ amounts }) => amounts.some(({ onceYen }) => onceYen !== null));
  return (
    <View role="group" aria-label="料金の例" className="gap-2 rounded-[24px] bg-tint p-4">
      {groups.map(({ label, amounts }) => (
        <View key={label} className="flex-row flex-wrap gap-1">
          <Txt role="heading" aria-level={2} size="small" heavy className="w-full">
            {groups.length > 1 ? `料金の例（${label}）` : '料金の例'}
          </Txt>
          {amounts.map((amount, index) => (
            <Txt key={index} size="caption" className="grow basis-[3.5rem]">
              {`${SAMPLE_STAYS[index]?.label}\n`}
              <Txt size="small" heavy>
                {describeAmount(amount)}
              </Txt>
            </Txt>
          ))}
        </View>
      ))}
      <Txt size="caption">
        ひと晩は20時〜翌8時、ほかは10時入庫の例です。{unsettled && '「〜」は、最大料金が1回限りなら高くなります。'}
        {DISCLAIMER}
      </Txt>
    </View>
  );
}
