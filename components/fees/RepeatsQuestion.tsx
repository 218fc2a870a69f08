import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { Amount } from '@/domain/fees/estimate';
import { useSettleRepeats } from '@/hooks/useSettleRepeats';
import { formatYen } from '@/utils/format';

interface Props {
  sessionId: string;
  amount: Amount;
  /** For a forecast, when the amount is owed: `明日 9:00`. */
  when?: string;
}

/** Both readings of a cap that does not say whether it repeats, where they differ. One tap settles it. */
export function RepeatsQuestion({ sessionId, amount, when = '' }: Props): ReactElement | null {
  const settleRepeats = useSettleRepeats(sessionId);
  if (amount.onceYen === null) return null;
  const answers = [
    [true, '繰り返し', amount.yen],
    [false, '1回限り', amount.onceYen],
  ] as const;
  return (
    <View className="gap-1.5 rounded-[18px] bg-warn-tint p-2">
      <View className="flex-row flex-wrap px-1">
        <Txt size="small" heavy tone="warn" className="shrink">
          最大料金は繰り返し適用されますか？
        </Txt>
        {when !== '' && <Txt size="small" tone="warn">{`${when}の金額が変わります`}</Txt>}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {answers.map(([repeats, label, yen]) => (
          <Tappable
            key={label}
            once
            onPress={() => settleRepeats(repeats)}
            className="min-h-12 grow items-center justify-center rounded-[14px] bg-card px-2"
          >
            <Txt size="small" heavy>{`${label} ${formatYen(yen)}`}</Txt>
          </Tappable>
        ))}
      </View>
    </View>
  );
}
