import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chips';
import { Field, FieldError } from '@/components/ui/Field';
import { RoundButton } from '@/components/ui/RoundButton';
import { Toggle } from '@/components/ui/Toggle';
import { Txt } from '@/components/ui/Txt';
import { DAY_TYPE_LABELS } from '@/domain/fees/describe';
import { NAMED_DAY_TYPES } from '@/domain/fees/rules';
import type { CapRow, PeriodRow } from '@/domain/plans/form';
import type { FieldStatus } from '@/hooks/usePlanForm';
import { formatTimeOfDay } from '@/utils/format';
import { parseTimeOfDay } from '@/utils/typed';

const DAYS = NAMED_DAY_TYPES.map((dayType) => [dayType, DAY_TYPE_LABELS[dayType]] as const);
const CAP_KINDS = [
  ['rolling', '入庫後の時間'],
  ['calendarDay', '当日24時まで'],
  ['window', '時間帯'],
] as const;

/** Two fields side by side, or one over the other when the text is large. */
export const PAIR = 'flex-row flex-wrap gap-2';
const HALF = 'grow basis-[6.5rem]';

interface RowProps<Row> {
  title: string;
  row: Row;
  status: (field: string) => FieldStatus;
  onChange: (change: Partial<Row>) => void;
  onTouch: () => void;
  onRemove: () => void;
}

type AnyRowProps = RowProps<Pick<PeriodRow, 'dayType' | 'start' | 'end'>>;

function RowCard({ title, row, onChange, onRemove, children }: AnyRowProps & { children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <Card title={title} aside={<RoundButton icon="trash-outline" label={`${title}を削除`} onPress={onRemove} />}>
        {children}
        <Choices label="曜日" options={DAYS} value={row.dayType} onChange={(dayType) => onChange({ dayType })} />
      </Card>
    </View>
  );
}

/** A phone's number pad has no colon, so 830 is taken too, and shown back as 8:30. */
function HoursFields({ row, status, onChange, onTouch }: AnyRowProps): ReactElement {
  return (
    <View className={PAIR}>
      {(['start', 'end'] as const).map((field) => (
        <Field
          key={field}
          label={field === 'start' ? '開始' : '終了'}
          placeholder={field === 'start' ? '例 8:00' : '例 20:00'}
          inputMode="numeric"
          selectTextOnFocus
          value={row[field]}
          onChangeText={(text) => onChange({ [field]: text })}
          onFocus={onTouch}
          onBlur={() => {
            const time = parseTimeOfDay(row[field]);
            const tidy = 'value' in time ? formatTimeOfDay(time.value) : row[field];
            if (tidy !== row[field]) onChange({ [field]: tidy });
          }}
          className={HALF}
          {...status(field)}
        />
      ))}
    </View>
  );
}

interface FigureProps<Key extends string> extends Pick<AnyRowProps, 'status'> {
  label: string;
  unit: string;
  name: Key;
  row: Record<Key, string>;
  onChange: (change: Record<Key, string>) => void;
  onTouch?: () => void;
  placeholder?: string;
}

/** A number field bound to `row[name]`. */
export function Figure<Key extends string>(props: FigureProps<Key>): ReactElement {
  const { label, unit, name, row, status, onChange, onTouch, placeholder } = props;
  return (
    <Field
      label={label}
      unit={unit}
      placeholder={placeholder}
      inputMode="numeric"
      value={row[name]}
      onChangeText={(text) => onChange({ [name]: text } as Record<Key, string>)}
      onFocus={onTouch}
      className={HALF}
      {...status(name)}
    />
  );
}

export function PeriodFields(props: RowProps<PeriodRow>): ReactElement {
  return (
    <RowCard {...props}>
      <HoursFields {...props} />
      <FieldError error={props.status('hours').error} />
      <View className={PAIR}>
        <Figure {...props} name="minutes" label="単位時間" unit="分" placeholder="例 30" />
        <Figure {...props} name="yen" label="料金" unit="円" placeholder="例 200" />
      </View>
    </RowCard>
  );
}

export function CapFields(props: RowProps<CapRow> & { remark?: string }): ReactElement {
  const { row, status, onChange, remark } = props;
  return (
    <RowCard {...props}>
      <Choices label="種類" options={CAP_KINDS} value={row.kind} onChange={(kind) => onChange({ kind })} />
      <FieldError error={status('kind').error} />
      {row.kind === 'window' && <HoursFields {...props} />}
      <View className={PAIR}>
        {row.kind === 'rolling' && <Figure {...props} name="hours" label="入庫後" unit="時間" />}
        <Figure {...props} name="yen" label="最大料金" unit="円" placeholder="例 1200" />
      </View>
      <Toggle label="繰り返し適用する" value={row.repeats} onChange={(repeats) => onChange({ repeats })} />
      {remark && row.repeats && (
        <Txt size="small" tone="warn" className="ml-1">
          {remark}
        </Txt>
      )}
    </RowCard>
  );
}
