import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, Choices } from '@/components/ui/Chips';
import { FieldError } from '@/components/ui/Field';
import { Txt } from '@/components/ui/Txt';
import { dayNamesOf } from '@/domain/fees/days';
import { DAY_LABELS, DAY_TYPE_LABELS } from '@/domain/fees/describe';
import { DAY_NAMES, type DayName, type DayType } from '@/domain/fees/rules';

import type { Bound } from './inputs';

const USUAL = ['all', 'weekday', 'weekendHoliday'] as const;
type Option = (typeof USUAL)[number] | 'picked';
const OPTIONS: (readonly [Option, string])[] = [
  ...USUAL.map((dayType) => [dayType, DAY_TYPE_LABELS[dayType]] as const),
  ['picked', '選ぶ'] as const,
];

interface Props extends Bound<DayType> {
  /** Whether any row of the plan speaks of holidays. */
  holidaysApart: boolean;
}

/** The three usual sets of days, or any days one by one. */
export function DayPicker({ value, onChange, holidaysApart, ...status }: Props): ReactElement {
  const chosen = USUAL.find((dayType) => dayType === value) ?? 'picked';
  const names = value === 'all' ? [] : dayNamesOf(value);
  const toggle = (name: DayName): void =>
    onChange(DAY_NAMES.filter((each) => names.includes(each) !== (each === name)));
  return (
    <>
      <Choices<Option>
        label="曜日"
        options={OPTIONS}
        value={chosen}
        onChange={(option) => option !== chosen && onChange(option === 'picked' ? [] : option)}
      />
      {chosen === 'picked' && (
        <View role="group" aria-label="選ぶ曜日" className="gap-1.5">
          {[DAY_NAMES.slice(0, 4), DAY_NAMES.slice(4)].map((half) => (
            <View key={half[0]} className="flex-row gap-1.5">
              {half.map((name) => (
                <Chip
                  key={name}
                  multiple
                  label={DAY_LABELS[name]}
                  chosen={names.includes(name)}
                  onPress={() => toggle(name)}
                />
              ))}
            </View>
          ))}
          <Txt size="caption" tone="muted" className="ml-1">
            {holidaysApart ? '祝日は、曜日にかかわらず「祝」として扱います。' : '祝日は、その曜日と同じに扱います。'}
          </Txt>
        </View>
      )}
      <FieldError {...status} />
    </>
  );
}
