import { type ReactElement, useEffect, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { FieldStatus } from '@/hooks/usePlanForm';

import { Txt } from './Txt';

interface Props extends Omit<TextInputProps, 'onBlur' | 'onFocus'>, Partial<FieldStatus> {
  label: string;
  /** Such as 円, shown inside the field. */
  unit?: string;
  onBlur?: () => void;
  onFocus?: () => void;
}

export function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  if (!error) return null;
  return (
    <Txt role="alert" size="small" tone="danger" className="ml-1">
      {error}
    </Txt>
  );
}

export function Field(props: Props): ReactElement {
  const { label, unit, error, revealed = true, focusRequest = 0, onBlur, onFocus, className = '', ...input } = props;
  const palette = usePalette();
  const ref = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [left, setLeft] = useState(false);
  useEffect(() => {
    if (focusRequest > 0) ref.current?.focus();
  }, [focusRequest]);

  // An empty field that the driver only passed through is not yet a mistake.
  const shown = revealed || (left && input.value !== '') ? error : undefined;
  const border = shown ? 'border-danger' : focused ? 'border-body' : 'border-field';
  return (
    <View className={`gap-1.5 ${className}`}>
      <Txt aria-hidden size="caption" heavy tone="muted" className="ml-1">
        {label}
      </Txt>
      <View className={`flex-row items-center rounded-[18px] border-2 bg-field ${border}`}>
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
          className={`w-0 flex-1 px-3 text-[1rem] text-body web:outline-none ${input.value && !input.multiline ? 'font-heavy' : 'font-text'} ${input.multiline ? 'min-h-24 py-3' : 'min-h-12 py-0'}`}
          {...input}
        />
        {unit && (
          <Txt size="small" tone="muted" className="pr-3">
            {unit}
          </Txt>
        )}
      </View>
      <FieldError error={shown} />
    </View>
  );
}
