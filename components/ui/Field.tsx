import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { FieldStatus } from '@/hooks/usePlanForm';
import { useReveal } from '@/hooks/useReveal';

import { Txt } from './Txt';

interface Props extends Omit<TextInputProps, 'onBlur' | 'onFocus'>, Partial<FieldStatus> {
  label: string;
  /** Such as 円, shown inside the field. */
  unit?: string;
  /** A control inside the field, at its end. */
  accessory?: ReactNode;
  onBlur?: () => void;
  onFocus?: () => void;
}

/** The small heading over a field or a set of choices, which carries the same words as its own label. */
export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <Txt aria-hidden size="caption" heavy tone="muted" className="ml-1">
      {label}
    </Txt>
  );
}

export function FieldError({ error, revealed = true, focusRequest = 0 }: Partial<FieldStatus>): ReactElement | null {
  const ref = useReveal(focusRequest);
  if (!error || !revealed) return null;
  return (
    <View ref={ref} collapsable={false}>
      <Txt role="alert" size="small" tone="danger" className="ml-1">
        {error}
      </Txt>
    </View>
  );
}

const borderOf = (wrong: boolean, focused: boolean): string =>
  wrong ? 'border-danger' : focused ? 'border-body' : 'border-field';

const textOf = ({ multiline, value }: TextInputProps): string =>
  multiline ? 'min-h-24 py-3 font-text' : `min-h-12 py-0 ${value ? 'font-heavy' : 'font-text'}`;

export function Field(props: Props): ReactElement {
  const { label, unit, accessory, error, revealed = true, focusRequest = 0, onBlur, onFocus, ...rest } = props;
  const { className = '', ...input } = rest;
  const palette = usePalette();
  const ref = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [left, setLeft] = useState(false);
  useEffect(() => {
    if (focusRequest > 0) ref.current?.focus();
  }, [focusRequest]);

  // An empty field that the driver only passed through is not yet a mistake.
  const shown = revealed || (left && input.value !== '') ? error : undefined;
  const whole = useReveal(focusRequest, focused);
  return (
    <View ref={whole} collapsable={false} className={`gap-1.5 ${className}`}>
      <FieldLabel label={label} />
      <View
        className={`flex-row items-center rounded-[18px] border-2 bg-field ${borderOf(shown !== undefined, focused)}`}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={shown !== undefined}
          placeholderTextColor={palette.muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            setLeft(true);
            onBlur?.();
          }}
          className={`w-0 flex-1 px-3 text-[1rem] text-body web:outline-none ${textOf(input)}`}
          {...input}
        />
        {unit && (
          <Txt size="small" tone="muted" className="pr-3">
            {unit}
          </Txt>
        )}
        {accessory}
      </View>
      {shown && <FieldError error={shown} />}
    </View>
  );
}
