import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chips';
import type { TimeChange } from '@/hooks/useTimeChange';
import { formatDuration } from '@/utils/format';
import { DAY_MINUTES, MINUTE_MS } from '@/utils/jst';

interface Props {
  change: TimeChange;
  minutes: readonly number[];
  children?: ReactNode;
}

/** Chips that each move the time in the fields back by one step. */
export function TimeSteps({ change: { value, now, setValue }, minutes, children }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {minutes.map((step) => (
        <Chip
          key={step}
          label={step === DAY_MINUTES ? '1日前' : `${formatDuration(step * MINUTE_MS)}前`}
          onPress={() => setValue((value ?? now) - step * MINUTE_MS)}
        />
      ))}
      {children}
    </View>
  );
}
