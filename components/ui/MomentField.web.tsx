import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatClock } from '@/utils/format';
import { toJstDate } from '@/utils/jst';
import { parseMoment } from '@/utils/typed';

import { Field, FieldError } from './Field';
import type { MomentFieldProps } from './momentFieldProps';

/** With no value the date is today's, as on the phones' pickers, so that a time alone is enough. */
const textsOf = (value: number | null, now: number): { date: string; time: string; value: number | null } => ({
  date: toJstDate(value ?? now).replaceAll('-', '/'),
  time: value === null ? '' : formatClock(value),
  value,
});

/** Typed, because a browser's own date fields follow its language and not the page's. */
export function MomentField({ value, now, onChange, error, focusRequest }: MomentFieldProps): ReactElement {
  const [typed, setTyped] = useState(() => textsOf(value, now));
  const [left, setLeft] = useState(false);
  if (value !== typed.value) {
    const texts = textsOf(value, now);
    // A time that has only been given another day may be half typed, so its text stays.
    const sameClock = value !== null && texts.time === textsOf(typed.value, now).time;
    setTyped(sameClock ? { ...texts, time: typed.time } : texts);
  }

  const type = (date: string, time: string): void => {
    const parsed = parseMoment(date, time, now);
    const next = 'value' in parsed ? parsed.value : null;
    setTyped({ date, time, value: next });
    setLeft(false);
    onChange(next);
  };
  const parsed = parseMoment(typed.date, typed.time, now);
  const cause = 'error' in parsed && (error || (left && typed.date && typed.time)) ? parsed.error : undefined;
  const example = textsOf(now, now);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        <Field
          label="日付"
          value={typed.date}
          placeholder={`例 ${example.date}`}
          onChangeText={(date) => type(date, typed.time)}
          onBlur={() => setLeft(true)}
          className="shrink grow basis-[9rem]"
        />
        <Field
          label="時刻"
          value={typed.time}
          placeholder={`例 ${example.time}`}
          onChangeText={(time) => type(typed.date, time)}
          onBlur={() => setLeft(true)}
          className="grow basis-[5.5rem]"
        />
      </View>
      <FieldError error={cause ?? error} focusRequest={focusRequest} />
    </View>
  );
}
