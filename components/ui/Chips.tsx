import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldLabel } from './Field';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** Given only for one of a set of choices. */
  chosen?: boolean;
  /** Whether several of its set can be chosen at once. */
  multiple?: boolean;
}

export function Chip({ label, onPress, chosen, multiple = false }: ChipProps): ReactElement {
  return (
    <Tappable
      role={chosen === undefined ? 'button' : multiple ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      once={chosen !== undefined}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 max-w-full grow items-center justify-center rounded-[16px] px-2.5 ${chosen ? 'bg-action' : 'bg-field'}`}
    >
      <Txt size="small" heavy tone={chosen ? 'on-action' : 'body'}>
        {label}
      </Txt>
    </Tappable>
  );
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly (readonly [value: Value, label: string])[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

/** One of a few, under a label. */
export function Choices<Value>({ label, options, value, onChange }: ChoicesProps<Value>): ReactElement {
  return (
    <View className="gap-1.5">
      <FieldLabel label={label} />
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
        {options.map(([option, text]) => (
          <Chip key={text} label={text} chosen={option === value} onPress={() => onChange(option)} />
        ))}
      </View>
    </View>
  );
}
