import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chips';
import { Field, FieldError } from '@/components/ui/Field';
import { Fold } from '@/components/ui/Fold';
import { Txt } from '@/components/ui/Txt';
import { describeDiscount } from '@/domain/fees/describe';
import type { Session } from '@/domain/sessions';
import { useDiscount } from '@/hooks/useDiscount';
import { formatMinutes } from '@/utils/format';

const VOUCHER_MINUTES = [30, 60, 120];

function Vouchers({ session }: { session: Session }): ReactElement {
  const form = useDiscount(session.id);
  const applied = describeDiscount(session.discount);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-1.5">
        {VOUCHER_MINUTES.map((minutes) => (
          <Chip key={minutes} label={`＋${formatMinutes(minutes)}`} onPress={() => form.addMinutes(minutes)} />
        ))}
      </View>
      <View className="flex-row items-end gap-1.5">
        <Field
          label="割引額"
          unit="円"
          inputMode="numeric"
          placeholder="例 300"
          value={form.typedYen}
          onChangeText={form.typeYen}
          onSubmitEditing={form.addYen}
          className="flex-1"
        />
        <ActionButton look="soft" label="追加" onPress={form.addYen} />
      </View>
      <FieldError error={form.error} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Txt
          size="small"
          heavy={applied !== ''}
          tone={applied ? 'good' : 'muted'}
          aria-live="polite"
          className="shrink"
        >
          {applied ? `割引 ${applied}` : 'この駐車だけに適用します。'}
        </Txt>
        {applied !== '' && <ActionButton look="danger" label="割引を取り消す" onPress={form.clear} />}
      </View>
    </View>
  );
}

/** Gives an active or an ended stay a discount of its own, or takes it back. */
export function DiscountFold({ session }: { session: Session }): ReactElement {
  return (
    <Fold label="割引・サービス券" needed={describeDiscount(session.discount) !== ''}>
      <Vouchers session={session} />
    </Fold>
  );
}
