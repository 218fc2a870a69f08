import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Field, FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { describeNoAmount } from '@/domain/fees/describe';
import { findGaps } from '@/domain/fees/periods';
import { type CapRow, type PeriodRow, type PlanForm, withCap, withPeriod } from '@/domain/plans/form';
import type { PlanFormState } from '@/hooks/usePlanForm';

import { DayBars } from './DayBars';
import { RareFields } from './RareFields';
import { CapFields, PeriodFields } from './RowFields';
import { SampleFees } from './SampleFees';

interface Props {
  editor: PlanFormState;
  onChange: (form: PlanForm) => void;
  /** Told which part the driver is on: `name`, `free`, `firstBlock`, `unsupported`, `period.<key>` or `cap.<key>`. */
  onTouch?: (part: string) => void;
  /** Shown beside a cap's repeat switch, by the row's key. */
  capRemarks?: Map<number | undefined, string>;
}

/** The full editor, for saved plans and scanned drafts alike. */
export function PlanFields({ editor, onChange, onTouch, capRemarks }: Props): ReactElement {
  const { form, reading, status } = editor;
  const edit = (part: string, change?: Partial<PlanForm>): void => {
    onTouch?.(part);
    if (change) onChange({ ...form, ...change });
  };
  const bindRow = <Row extends PeriodRow | CapRow>(kind: 'period' | 'cap', rows: Row[], row: Row) => {
    const part = `${kind}.${row.key}`;
    const list = `${kind}s`;
    const setRows = (next: Row[]): void => edit(part, { [list]: next });
    return {
      row,
      title: `${kind === 'cap' ? '最大料金' : '時間料金'}${rows.indexOf(row) + 1}`,
      status: (field: string) => status(`${part}.${field}`),
      onChange: (change: Partial<Row>) => setRows(rows.map((each) => (each === row ? { ...row, ...change } : each))),
      onTouch: () => edit(part),
      onRemove: () => setRows(rows.filter((each) => each !== row)),
    };
  };

  return (
    <>
      {form.hasUnsupported && (
        <Notice
          look="warn"
          icon="alert-circle"
          title={describeNoAmount({ reason: 'unsupported' })}
          text={`${form.unsupportedNote}\nこのままでは金額を表示しません。`.trim()}
        >
          <ActionButton
            look="outline"
            label="この条件を除いて計算する"
            onPress={() => edit('unsupported', { hasUnsupported: false })}
          />
        </Notice>
      )}
      <Card>
        <Field
          label="プラン名"
          placeholder="例 駅前パーキング"
          value={form.name}
          onChangeText={(name) => edit('name', { name })}
          onFocus={() => edit('name')}
          {...status('name')}
        />
      </Card>
      {form.periods.map((row) => (
        <PeriodFields key={row.key} {...bindRow('period', form.periods, row)} />
      ))}
      <FieldError error={reading.errors.periods} />
      <DayBars hours={reading.hours} onFill={(period) => onChange(withPeriod(form, period))} />
      <ActionButton
        look="outline"
        icon="add"
        label="時間料金を追加"
        onPress={() => onChange(withPeriod(form, findGaps(reading.hours)[0] ?? {}))}
      />
      {form.caps.map((row) => (
        <CapFields key={row.key} {...bindRow('cap', form.caps, row)} remark={capRemarks?.get(row.key)} />
      ))}
      <FieldError error={reading.errors.caps} />
      <ActionButton
        look="outline"
        icon="add"
        label="最大料金を追加"
        onPress={() => onChange(withCap(form, { kind: 'rolling', hours: 24 }))}
      />
      <RareFields editor={editor} edit={edit} />
      <SampleFees rules={reading.rules} />
    </>
  );
}
