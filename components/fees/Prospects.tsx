import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LOOKS } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { Prospect } from '@/domain/leaveBy';
import { moodOf } from '@/domain/runningFee';
import { useRoutes } from '@/hooks/useRoutes';

const MOOD_LOOKS = { calm: LOOKS.gold, capped: LOOKS.good, soon: LOOKS.warn, overdue: LOOKS.danger };

export function ProspectLine({ prospect, lead = false }: { prospect: Prospect; lead?: boolean }): ReactElement {
  const { text, aside, mood } = prospect;
  const tone = mood === 'calm' ? 'body' : MOOD_LOOKS[mood][1];
  return (
    <View className="flex-row flex-wrap items-baseline">
      <Txt size={lead ? 'body' : 'small'} heavy tone={tone} className="shrink">
        {text}
      </Txt>
      {aside !== '' && (
        <Txt size="small" tone={tone}>
          {aside}
        </Txt>
      )}
    </View>
  );
}

/** The next rise, the cap and the leave-by time, in the colour of the most pressing. It opens Fee details. */
export function Prospects({ prospects }: { prospects: readonly Prospect[] }): ReactElement | null {
  const routes = useRoutes();
  if (prospects.length === 0) return null;
  const mood = moodOf(prospects);
  return (
    <Tappable
      testID={`prospects-${mood}`}
      onPress={() => routes.navigate('FeeDetails')}
      className={`min-h-16 flex-row items-center rounded-[18px] py-2 pl-3 pr-2 ${MOOD_LOOKS[mood][0]}`}
    >
      <View className="flex-1 gap-0.5">
        {prospects.map((prospect, index) => (
          <ProspectLine key={index} prospect={prospect} lead={index === 0} />
        ))}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Tappable>
  );
}
