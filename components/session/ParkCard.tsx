import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Amount, CURRENT_FEE, FeeCaveats } from '@/components/fees/Amount';
import { Prospects } from '@/components/fees/Prospects';
import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { SHADOWS } from '@/constants/palette';
import { PARK_HERE } from '@/constants/wording';
import { describeNoAmount } from '@/domain/fees/describe';
import type { SessionRecord } from '@/domain/sessions';
import { describeSpot } from '@/domain/spot';
import { useFixInHand } from '@/hooks/useFixInHand';
import { useHomeRecord } from '@/hooks/useHome';
import { usePark } from '@/hooks/usePark';
import { useRoutes } from '@/hooks/useRoutes';
import { useRunningFee } from '@/hooks/useRunningFee';

import { Stopwatch } from './Stopwatch';

function Parked({ record }: { record: SessionRecord }): ReactElement {
  const { amount, prospects, followsEntryDay } = useRunningFee(record);
  const spot = describeSpot(record.session);
  return (
    <View className="gap-2">
      <View className="px-1">
        <Txt size="small" heavy>
          駐車中 <Stopwatch startedAt={record.session.startedAt} size="small" />
        </Txt>
        {'yen' in amount ? (
          <>
            <Amount label={CURRENT_FEE} amount={amount} />
            <FeeCaveats brief note={record.plan?.unsupportedNote ?? ''} followsEntryDay={followsEntryDay} />
          </>
        ) : (
          <Txt size="title" heavy tone="muted">
            {describeNoAmount(amount)}
          </Txt>
        )}
      </View>
      <Prospects prospects={prospects} />
      {spot !== '' && (
        <View className="flex-row items-center gap-1.5 px-1">
          <Icon name="location" tone="on-tint" />
          <Txt testID="spot" size="title" heavy numberOfLines={1} className="flex-1">
            {spot}
          </Txt>
        </View>
      )}
    </View>
  );
}

/** Home's card: the one big button, or the stay under way in short. */
export function ParkCard(): ReactElement {
  useFixInHand();
  const active = useHomeRecord();
  const routes = useRoutes();
  const park = usePark();
  const parkHere = async (): Promise<void> => {
    if (await park()) routes.navigate('ActiveSession');
  };
  return (
    <View style={SHADOWS.raised} className="gap-2 rounded-[35px] bg-card p-4">
      {active ? (
        <>
          <Parked record={active} />
          <ActionButton icon="map" label="料金と場所を見る" onPress={() => routes.navigate('ActiveSession')} />
          <ActionButton look="soft" icon="car-sport" label={PARK_HERE} onPress={parkHere} />
        </>
      ) : (
        <>
          <Tappable
            once
            onPress={parkHere}
            className="min-h-36 items-center justify-center gap-1 rounded-[24px] border-2 border-action bg-ink p-4"
          >
            <Icon name="car-sport" size={48} tone="gold" />
            <Txt size="headline" heavy tone="gold">
              {PARK_HERE}
            </Txt>
          </Tappable>
          <Txt size="small" tone="muted" className="text-center">
            いまの時刻と場所を記録します
          </Txt>
        </>
      )}
    </View>
  );
}
