import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Txt } from '@/components/ui/Txt';
import { describeDiscount } from '@/domain/fees/describe';
import type { Discount } from '@/domain/fees/stay';
import { useFixInHand } from '@/hooks/useFixInHand';
import type { SignSaving, SignUse } from '@/hooks/useSignSaving';
import { formatClock } from '@/utils/format';

interface Props {
  offered: SignSaving['offered'];
  /** Whether the driver came to price the running stay. If not, saving alone leaves its plan be, and comes first. */
  forStay: boolean;
  scannedAt: number;
  discount: Discount | null;
  onSave: (use: SignUse) => void;
}

type Button = [use: SignUse, label: string];

const BUTTONS = {
  park: [
    ['save', '保存のみ'],
    ['park', 'この料金でここに駐車'],
  ],
  apply: [
    ['save', '保存のみ'],
    ['apply', '保存して計算'],
  ],
  save: [
    ['apply', 'いまの駐車に使う'],
    ['save', 'プランを保存'],
  ],
} satisfies Record<SignUse, [second: Button, main: Button]>;

export function SignFooter({ offered, forStay, scannedAt, discount, onSave }: Props): ReactElement {
  useFixInHand(offered === 'park');
  const notes = [
    offered === 'park' && `開始は${formatClock(scannedAt)}、ピンはいまいる場所`,
    discount && `今回の割引 ${describeDiscount(discount)}`,
  ].filter(Boolean);
  return (
    <>
      {notes.length > 0 && (
        <Txt size="caption" tone="muted" className="-mt-1.5 text-center">
          {notes.join('\n')}
        </Txt>
      )}
      <View className="flex-row flex-wrap gap-2">
        {BUTTONS[offered === 'apply' && !forStay ? 'save' : offered].map(([use, label], main) => (
          <ActionButton
            key={use}
            look={main ? 'main' : 'soft'}
            label={label}
            onPress={() => onSave(use)}
            className={main ? 'grow !px-2' : '!px-3'}
          />
        ))}
      </View>
    </>
  );
}
