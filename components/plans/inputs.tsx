/** The kinds of field that a tariff's rows are made of. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { FieldStatus } from '@/hooks/usePlanForm';
import { formatTimeOfDay } from '@/utils/format';
import { type LengthUnit, parseTimeOfDay, type TypedLength } from '@/utils/typed';

/** Two fields side by side, or one over the other when the text is large. */
export const PAIR = 'flex-row flex-wrap gap-2';
const HALF = 'grow basis-[6.5rem]';

export interface Bound<Value> extends FieldStatus {
  value: Value;
  onChange: (value: Value) => void;
}

/** Gives a field its part of some typed text: the value, the way to change it, and its error. */
export type Binder<Text> = <Name extends keyof Text & string>(name: Name) => Bound<Text[Name]>;

export const binder =
  <Text,>(text: Text, change: (change: Partial<Text>) => void, status: (name: string) => FieldStatus): Binder<Text> =>
  (name) => ({
    value: text[name],
    onChange(value) {
      const part: Partial<Text> = {};
      part[name] = value;
      change(part);
    },
    ...status(name),
  });

interface Labelled {
  label: string;
  placeholder?: string;
}

export function FigureField({ onChange, ...field }: Bound<string> & Labelled & { unit: string }): ReactElement {
  return <Field inputMode="numeric" onChangeText={onChange} className={HALF} {...field} />;
}

/** A phone's number pad has no colon, so 830 is taken too, and shown back as 8:30. */
export function TimeField({ onChange, ...field }: Bound<string> & Labelled): ReactElement {
  const tidy = (): void => {
    const time = parseTimeOfDay(field.value);
    if ('value' in time && formatTimeOfDay(time.value) !== field.value) onChange(formatTimeOfDay(time.value));
  };
  return (
    <Field inputMode="numeric" selectTextOnFocus onChangeText={onChange} onBlur={tidy} className={HALF} {...field} />
  );
}

interface LengthProps extends Bound<TypedLength>, Labelled {
  units: readonly LengthUnit[];
}

/** A figure with a unit that a tap changes, since a number pad cannot type 時間. */
export function LengthField({ value, onChange, units, ...field }: LengthProps): ReactElement {
  const nextUnit = units[(units.indexOf(value.unit) + 1) % units.length] ?? value.unit;
  return (
    <Field
      inputMode={value.unit === '時間' ? 'decimal' : 'numeric'}
      value={value.text}
      onChangeText={(text) => onChange({ ...value, text })}
      className={HALF}
      accessory={
        <Tappable
          once
          aria-label={`${field.label}の単位：${value.unit}`}
          onPress={() => onChange({ ...value, unit: nextUnit })}
          className="min-h-12 min-w-12 flex-row items-center justify-end gap-0.5 pr-2"
        >
          <Txt size="small" heavy>
            {value.unit}
          </Txt>
          <Icon name="chevron-expand" size={14} tone="muted" />
        </Tappable>
      }
      {...field}
    />
  );
}

/** When a later rate or cap takes over. Nothing is drawn for one that holds from entry. */
export function LaterField(
  props: Omit<LengthProps, 'value' | 'label'> & { value: TypedLength | null },
): ReactElement | null {
  if (!props.value) return null;
  return (
    <View className={PAIR}>
      <LengthField {...props} value={props.value} label="いつから（入庫後）" />
    </View>
  );
}
