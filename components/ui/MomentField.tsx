import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';

import { wholeMinute } from '@/domain/stayTimes';
import { formatClock, formatDate } from '@/utils/format';

import { ActionButton } from './ActionButton';
import { FieldError } from './Field';
import type { MomentFieldProps } from './momentFieldProps';

type Mode = 'date' | 'time';

/** A date and a time in JST, on the system's pickers: a dialog on Android, a wheel under the buttons on iOS. */
export function MomentField({ value, now, onChange, error, focusRequest }: MomentFieldProps): ReactElement {
  const [mode, setMode] = useState<Mode | null>(null);
  const picker = {
    value: new Date(value ?? now),
    timeZoneName: 'Asia/Tokyo',
    onValueChange: (_event: unknown, date: Date) => onChange(wholeMinute(date.getTime())),
  };
  const open = (next: Mode): void => {
    // Android's component would open its dialog again on every render, which undoes what the driver has turned.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, mode: next, is24Hour: true });
    // A wheel reports nothing until it is turned, so what it first shows has to count as chosen.
    if (value === null) onChange(wholeMinute(now));
    setMode(mode === next ? null : next);
  };
  return (
    <View className="gap-2">
      <ActionButton
        look="soft"
        icon="calendar"
        label={value === null ? '日付を選ぶ' : formatDate(value)}
        onPress={() => open('date')}
      />
      <ActionButton
        look="soft"
        icon="time"
        label={value === null ? '時刻を選ぶ' : formatClock(value)}
        onPress={() => open('time')}
      />
      {mode && <DateTimePicker {...picker} mode={mode} display="spinner" locale="ja-JP" />}
      <FieldError error={error} focusRequest={focusRequest} />
    </View>
  );
}
