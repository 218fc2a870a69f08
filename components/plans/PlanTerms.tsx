/** The parts of a plan that are no rows of its table. */
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Fold } from '@/components/ui/Fold';
import { Notice } from '@/components/ui/Notice';
import { Toggle } from '@/components/ui/Toggle';
import { describeNoAmount, suggestPlanName } from '@/domain/fees/describe';
import type { PlanFormState } from '@/hooks/usePlanForm';

const ROUNDINGS = [
  ['up', '切り上げ（通常）'],
  ['down', '切り捨て'],
] as const;

interface Props {
  editor: PlanFormState;
}

/** Left blank, it shows the name that the figures give. */
export function PlanName({ editor: { form, reading, change, touch, status } }: Props): ReactElement {
  return (
    <Field
      className="rounded-[24px] bg-card px-4 pb-3 pt-2.5"
      label="プラン名"
      placeholder={reading.rules ? suggestPlanName(reading.rules) : '空欄なら料金から付けます'}
      value={form.name}
      onChangeText={(name) => change({ name })}
      onFocus={() => touch('name')}
      {...status('name')}
    />
  );
}

export function PlanTerms({ editor: { form, change, touch, status } }: Props): ReactElement {
  const note = status('unsupportedNote');
  const setUnsupported = (hasUnsupported: boolean): void => {
    touch('unsupported');
    change({ hasUnsupported });
  };
  return (
    <Card>
      <Fold label="詳細" needed={form.hasUnsupported || form.rounding === 'down'} openRequest={note.focusRequest}>
        <Choices
          label="端数の扱い"
          options={ROUNDINGS}
          value={form.rounding}
          onChange={(rounding) => change({ rounding })}
        />
        <Toggle label="計算できない条件がある" value={form.hasUnsupported} onChange={setUnsupported} />
        {(form.hasUnsupported || form.unsupportedNote !== '') && (
          <Field
            label="条件のメモ"
            multiline
            value={form.unsupportedNote}
            onChangeText={(unsupportedNote) => change({ unsupportedNote })}
            onFocus={() => touch('unsupported')}
            {...note}
          />
        )}
      </Fold>
      {form.hasUnsupported && (
        <Notice
          look="warn"
          icon="alert-circle"
          title={describeNoAmount({ reason: 'unsupported' })}
          text="このままでは金額を表示しません。"
        >
          <ActionButton look="outline" label="この条件を除いて計算する" onPress={() => setUnsupported(false)} />
        </Notice>
      )}
    </Card>
  );
}
