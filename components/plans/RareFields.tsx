import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Fold } from '@/components/ui/Fold';
import { Toggle } from '@/components/ui/Toggle';
import { Txt } from '@/components/ui/Txt';
import type { PlanForm } from '@/domain/plans/form';
import type { PlanFormState } from '@/hooks/usePlanForm';

import { Figure, PAIR } from './RowFields';

const FREE_KINDS = [
  ['deduct', '最初の分を差し引く'],
  ['grace', '時間内の出庫だけ無料'],
] as const;
const ROUNDINGS = [
  ['up', '切り上げ（通常）'],
  ['down', '切り捨て'],
] as const;

interface Props {
  editor: PlanFormState;
  /** Changes fields that belong to `part`; with no change, only says that the driver is on that part. */
  edit: (part: string, change?: Partial<PlanForm>) => void;
}

/** The fields that most car parks have no need of. Open whenever one of them holds something. */
export function RareFields({ editor: { form, status }, edit }: Props): ReactElement {
  const inUse = form.freeMinutes + form.firstBlockMinutes + form.firstBlockYen !== '' || form.rounding === 'down';
  const bind = (part: string) => ({
    row: form,
    status,
    placeholder: 'なし',
    onChange: (change: Partial<PlanForm>) => edit(part, change),
    onTouch: () => edit(part),
  });
  return (
    <Card>
      <Fold label="詳細" needed={inUse || form.hasUnsupported}>
        <View className={PAIR}>
          <Figure {...bind('free')} name="freeMinutes" label="無料時間" unit="分" />
        </View>
        {form.freeMinutes !== '' && (
          <Choices
            label="無料時間の扱い"
            options={FREE_KINDS}
            value={form.freeKind}
            onChange={(freeKind) => edit('free', { freeKind })}
          />
        )}
        <View className={PAIR}>
          <Figure {...bind('firstBlock')} name="firstBlockMinutes" label="最初の時間" unit="分" />
          <Figure {...bind('firstBlock')} name="firstBlockYen" label="最初の料金" unit="円" />
        </View>
        <Txt size="caption" tone="muted" className="ml-1">
          「最初の1時間400円、以降…」のような料金のときに入力します。
        </Txt>
        <Choices
          label="端数の扱い"
          options={ROUNDINGS}
          value={form.rounding}
          onChange={(rounding) => edit('rounding', { rounding })}
        />
        <Toggle
          label="計算できない条件がある（提携割引など）"
          value={form.hasUnsupported}
          onChange={(hasUnsupported) => edit('unsupported', { hasUnsupported })}
        />
        {(form.hasUnsupported || form.unsupportedNote !== '') && (
          <Field
            label="条件のメモ"
            multiline
            value={form.unsupportedNote}
            onChangeText={(unsupportedNote) => edit('unsupported', { unsupportedNote })}
            onFocus={() => edit('unsupported')}
            {...status('unsupportedNote')}
          />
        )}
      </Fold>
    </Card>
  );
}
