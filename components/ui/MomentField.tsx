import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';

import { formatClock, formatDate } from '@/utils/format';
import { fromJstMinute, jstMinute } from '@/utils/jst';

import { ActionButton } from './ActionButton';
import { FieldError } from './Field';
import type { MomentFieldProps } from './momentFieldProps';

/** A date and a time in JST, on the system's pickers: a dialog on Android, a wheel under the buttons on iOS. */
export function MomentField({ value, now, onChange, error }: MomentFieldProps): ReactElement {
  const [mode, setMode] = useState<'date' | 'time' | null>(null);
  const toggle = (next: 'date' | 'time'): void => {
    // A wheel reports nothing until it is turned, so what it first shows has to count as chosen.
    if (value === null && Platform.OS === 'ios') onChange(fromJstMinute(jstMinute(now)));
    setMode(mode === next ? null : next);
  };
  return (
    <View className="gap-2">
      <ActionButton
        look="soft"
        icon="calendar"
        label={value === null ? '日付を選ぶ' : formatDate(value)}
        onPress={() => toggle('date')}
      />
      <ActionButton
        look="soft"
        icon="time"
        label={value === null ? '時刻を選ぶ' : formatClock(value)}
        onPress={() => toggle('time')}
      />
      {mode && (
        <DateTimePicker
          mode={mode}
          value={new Date(value ?? now)}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          locale="ja-JP"
          timeZoneName="Asia/Tokyo"
          is24Hour
          onDismiss={() => setMode(null)}
          onValueChange={(_event, date) => {
            if (Platform.OS === 'android') setMode(null);
            onChange(fromJstMinute(jstMinute(date.getTime())));
          }}
        />
      )}
      <FieldError error={error} />
    </View>
  );
}
